import { Component } from "react";
import { colors } from "../theme/tokens.js";
import { EmptyState } from "./EmptyState.js";

export class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch() {
    this.props.onError?.();
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <EmptyState
        icon="bandage-outline"
        color={colors.red}
        title="Qualcosa è andato storto"
        sentence="L'app ha avuto un problema. Quello che avevi già salvato è al sicuro."
        action={{ label: "Ricomincia", onPress: () => this.setState({ hasFailed: false }) }}
      />
    );
  }
}
