import { useMutation } from "@tanstack/react-query";
import { resultLockOf } from "../../../functions/domain/match/resultEntry.js";
import { UNDER_WAY_STATUSES } from "../../../functions/domain/match/status.js";
import { Button } from "../../components/Button.js";
import { Row, Stack } from "../../components/Layout.js";
import { ErrorNotice } from "../../components/Notice.js";
import { Text } from "../../components/Text.js";
import { formatScore, scoreLabelOf } from "../../football/matches/labels.js";
import { useAccount } from "../../hooks/useAccount.js";
import { useToday } from "../../hooks/useNow.js";
import { useCall } from "../../hooks/useServer.js";
import { useServices } from "../../hooks/useServices.js";
import { colors, space } from "../../theme/tokens.js";
import { useStaffNames } from "../desk/useStaff.js";
import { RECLAIM_QUESTION } from "../matchDesk/CoverageMenu.js";
import { DiscardButton } from "../outbox/DiscardButton.js";
import { useOutbox, useSendingStatus } from "../outbox/useOutbox.js";

const LOCK_NOTES = {
  calledOff: "Annullata: una squadra si è ritirata.",
  early: "Non è ancora il suo giorno. Se è stata anticipata, correggi prima la data.",
  postponed: "Rinviata: fissa prima il recupero.",
  awarded: "Decisa a tavolino.",
  coveredLive: "Seguita in diretta: si corregge dai suoi eventi.",
};

function warningOf(match) {
  if (!UNDER_WAY_STATUSES.includes(match.status)) return null;
  return `Non è finita (${formatScore(match)}): salvare un risultato la chiude.`;
}

function AssignedNote({ match, isDesk }) {
  const nameOf = useStaffNames();
  const call = useCall();
  const { dialogs } = useServices();
  const reclaim = useMutation({
    mutationFn: () =>
      call("newsroom.assignMatch", { matchId: match.id, assignees: { ownerId: null } }),
  });

  async function askAndReclaim() {
    if (await dialogs.confirm(RECLAIM_QUESTION)) reclaim.mutate();
  }

  return (
    <>
      <Row>
        <Stack grow>
          <Text variant="meta">Affidata a {nameOf(match.ownerId)}</Text>
        </Stack>
        {isDesk && (
          <Button
            variant="secondary"
            compact
            label="Riprendi"
            busy={reclaim.isPending}
            onPress={askAndReclaim}
          />
        )}
      </Row>
      <ErrorNotice error={reclaim.error} />
    </>
  );
}

function unsentTextOf(unsent, { state, explanation }) {
  if (unsent.refusal) return "Salvalo di nuovo, oppure scartalo.";
  return state === "stopped" ? explanation : "Ancora sul telefono, da inviare.";
}

/** Under a result that is still in the outbox. A refused one has its reason above. */
export function UnsentNote({ unsent }) {
  const outbox = useOutbox();
  const status = useSendingStatus(unsent.matchId);
  return (
    <Row>
      <Stack grow>
        <Text variant="meta" color={status.state === "stopped" ? colors.red : colors.amber}>
          {unsentTextOf(unsent, status)}
        </Text>
      </Stack>
      <DiscardButton
        variant="plain"
        aria-label={`Scarta il risultato di ${unsent.matchTitle}`}
        question={`Scartare «${unsent.label}»?`}
        onDiscard={() => outbox.drop([unsent.id])}
      />
    </Row>
  );
}

/** Under digits that were typed before their match changed. */
export function OvertakenNote({ match, onKeep, onDiscard }) {
  const stored = scoreLabelOf(match);
  return (
    <Stack gap={space.tiny}>
      <Text variant="meta" role="alert" color={colors.red}>
        {stored
          ? `Dopo che l'hai scritto, la partita è cambiata: ora è ${stored}.`
          : "Dopo che l'hai scritto, la partita è cambiata."}
      </Text>
      <Row wrap>
        <Button compact variant="secondary" label="Scarta il mio" onPress={onDiscard} />
        <Button compact variant="plain" label="Tieni il mio" onPress={onKeep} />
      </Row>
    </Stack>
  );
}

/** Why a row is closed, or what to know before typing in it. */
export function RowNote({ match }) {
  const { userId } = useAccount();
  const lock = resultLockOf(match, useToday());
  if (lock) return <Text variant="meta">{LOCK_NOTES[lock]}</Text>;
  if (match.ownerId !== userId) {
    return <AssignedNote match={match} isDesk={match.competitionOwnerId === userId} />;
  }
  const warning = warningOf(match);
  return warning ? (
    <Text variant="meta" color={colors.amber}>
      {warning}
    </Text>
  ) : null;
}
