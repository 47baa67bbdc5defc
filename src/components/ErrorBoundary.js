import { useMutation, useQueryClient } from "@tanstack/react-query";
import { Component } from "react";
import { ServicesContext } from "../hooks/useServices.js";
import { renewQueries } from "../lib/queryClient.js";
import { colors } from "../theme/tokens.js";
import { EmptyState } from "./EmptyState.js";
import { ScrollPage } from "./Page.js";

function Failure({ onRetry }) {
  const queryClient = useQueryClient();
  const retry = useMutation({ mutationFn: () => renewQueries(queryClient), onSuccess: onRetry });
  return (
    <EmptyState
      icon="bandage-outline"
      color={colors.red}
      title="Qualcosa è andato storto"
      sentence="L'app ha avuto un problema. Quello che avevi già salvato è al sicuro."
      action={{ label: "Riprova", busy: retry.isPending, onPress: () => retry.mutate() }}
    />
  );
}

/** Logs what its children throw, and offers to try again. `isScreen` keeps the way back. */
export class ErrorBoundary extends Component {
  static contextType = ServicesContext;
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch(error, { componentStack }) {
    this.context.logger.error("A screen could not be drawn", error, { componentStack });
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    const failure = <Failure onRetry={() => this.setState({ hasFailed: false })} />;
    return this.props.isScreen ? <ScrollPage title="Tribunetta">{failure}</ScrollPage> : failure;
  }
}

/** A navigator's `screenLayout`: a broken screen leaves the others, and the outbox, at work. */
export function withErrorBoundary({ children }) {
  return <ErrorBoundary isScreen>{children}</ErrorBoundary>;
}
