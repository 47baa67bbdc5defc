import { useMutation } from "@tanstack/react-query";
import { StyleSheet } from "react-native";
import {
  formatFullScore,
  haveSameFullScore,
} from "../../../functions/domain/match/resultLabels.js";
import { isFromClub, resultOf } from "../../../functions/domain/proposals/clubResults.js";
import { Button } from "../../components/Button.js";
import { Row, Stack } from "../../components/Layout.js";
import { ErrorNotice, Notice } from "../../components/Notice.js";
import { QueryState } from "../../components/QueryState.js";
import { Text } from "../../components/Text.js";
import { useToast } from "../../components/Toast.js";
import { useAccount } from "../../hooks/useAccount.js";
import { useCall, useServerQuery } from "../../hooks/useServer.js";
import { userKeyOf } from "../../lib/queryKeys.js";
import { space } from "../../theme/tokens.js";
import { useStaffNames } from "../desk/useStaff.js";
import { ProposedCommands } from "./ProposedCommands.js";

function Verdict({ score: stored, outcomes: [first, second] }) {
  if (second) {
    const [kept, proposed] = [first.score, second.score].map(formatFullScore);
    const sentence = `Il risultato salvato è ${kept}, la proposta dice ${proposed}. Com'è finita?`;
    return <Notice tone="warning">{sentence}</Notice>;
  }
  if (haveSameFullScore(first.score, stored)) {
    return (
      stored.homeScore !== null && <Text>{`Il risultato resta ${formatFullScore(stored)}.`}</Text>
    );
  }
  const [now, then] = [stored, first.score].map((score) =>
    score.homeScore === null ? "da giocare" : formatFullScore(score),
  );
  return <Notice>{`Adesso: ${now}\nCon la proposta: ${then}`}</Notice>;
}

function DecisionButtons({ proposal, outcomes, accepting, declining, canDecline }) {
  const disabled = accepting.isPending || declining.isPending;
  const button = { compact: true, disabled, style: styles.half };
  const isChoice = outcomes.length > 1;
  // A club's proposal is only its result, so to leave that out is to decline it.
  const takesNothing = ({ leftOut }) => isFromClub(proposal) && resultOf(proposal).id in leftOut;

  const acceptButtons = outcomes
    .filter((outcome) => !takesNothing(outcome))
    .map(({ score }) => (
      <Button
        key={formatFullScore(score)}
        variant={isChoice ? "secondary" : "primary"}
        label={isChoice ? `È finita ${formatFullScore(score)}` : "Accetta"}
        busy={accepting.isPending && accepting.variables === score}
        onPress={() => accepting.mutate(score)}
        {...button}
      />
    ));
  const declineButton = canDecline && (
    <Button variant="secondary" label="Rifiuta" onPress={() => declining.mutate()} {...button} />
  );

  return (
    <Stack gap={space.small}>
      {acceptButtons.length > 1 && <Row>{acceptButtons}</Row>}
      <Row>
        {declineButton}
        {acceptButtons.length === 1 && acceptButtons}
      </Row>
    </Stack>
  );
}

// The key holds whatever changes the answer under the editor's eyes.
function usePreview({ id, sentAt }, match) {
  const { userId } = useAccount();
  const moment = [sentAt, match.status, formatFullScore(match)];
  const queryKey = userKeyOf(userId, "proposals.preview", id, ...moment);
  return useServerQuery("proposals.preview", { id }, { queryKey });
}

/** What a proposal would change, and its buttons. A desk that accepts also takes the match back. */
export function ProposalDecision({ proposal, match }) {
  const { userId } = useAccount();
  const call = useCall();
  const toast = useToast();
  const nameOf = useStaffNames();
  const preview = usePreview(proposal, match);
  const isOwner = match.ownerId === userId;

  const accepting = useMutation({
    async mutationFn(score) {
      if (!isOwner) {
        await call("newsroom.assignMatch", { matchId: match.id, assignees: { ownerId: null } });
      }
      await call("proposals.accept", { id: proposal.id, score });
    },
    onSuccess: () => toast("Proposta accettata."),
  });
  const declining = useMutation({
    mutationFn: () => call("proposals.decline", { id: proposal.id }),
    onSuccess: () => toast("Proposta rifiutata. La ritrovi nella pagina della partita.", "info"),
  });

  return (
    <QueryState query={preview}>
      {({ score, outcomes, commands, record }) => (
        <>
          {(score.homeScore !== null || !isFromClub(proposal)) && (
            <Verdict score={score} outcomes={outcomes} />
          )}
          <ProposedCommands
            commands={commands}
            state={{ match, record }}
            newPlayers={proposal.newPlayers}
            leftOut={outcomes[0].leftOut}
          />
          {!isOwner && (
            <Text variant="meta">
              {`La partita è affidata a ${nameOf(match.ownerId)}: accettando la riprendi.`}
            </Text>
          )}
          <ErrorNotice error={accepting.error ?? declining.error} />
          <DecisionButtons
            proposal={proposal}
            outcomes={outcomes}
            accepting={accepting}
            declining={declining}
            canDecline={isOwner && proposal.status === "pending"}
          />
        </>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1, alignSelf: "stretch" },
});
