import { useMutation } from "@tanstack/react-query";
import {
  formatFullScore,
  haveSameFullScore,
} from "../../../functions/domain/match/resultLabels.js";
import { Button } from "../../components/Button.js";
import { Stack } from "../../components/Layout.js";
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
  return <Notice>{`Adesso: ${now}. Con la proposta: ${then}.`}</Notice>;
}

// The key holds whatever changes the answer under the editor's eyes.
function usePreview({ id, sentAt }, match) {
  const { userId } = useAccount();
  const moment = [sentAt, match.status, formatFullScore(match)];
  const queryKey = userKeyOf(userId, "proposals.preview", id, ...moment);
  return useServerQuery("proposals.preview", { id }, { queryKey });
}

/** What a proposal would change, and its owner's keys. The desk's key also takes the match back. */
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
  const isBusy = accepting.isPending || declining.isPending;

  return (
    <QueryState query={preview}>
      {({ score, outcomes, commands, record }) => (
        <>
          <Verdict score={score} outcomes={outcomes} />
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
          <Stack gap={space.small}>
            {outcomes.map((outcome) => (
              <Button
                key={formatFullScore(outcome.score)}
                compact
                variant={outcomes.length > 1 ? "secondary" : "primary"}
                label={
                  outcomes.length > 1 ? `È finita ${formatFullScore(outcome.score)}` : "Accetta"
                }
                busy={accepting.isPending && accepting.variables === outcome.score}
                disabled={isBusy}
                onPress={() => accepting.mutate(outcome.score)}
              />
            ))}
            {isOwner && proposal.status === "pending" && (
              <Button
                compact
                variant="plain"
                label="Rifiuta"
                disabled={isBusy}
                onPress={() => declining.mutate()}
              />
            )}
          </Stack>
        </>
      )}
    </QueryState>
  );
}
