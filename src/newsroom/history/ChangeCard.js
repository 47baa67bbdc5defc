import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { dayOf, timeOf } from "../../../functions/domain/time.js";
import { Button, IconButton } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Row, Stack } from "../../components/Layout.js";
import { ErrorNotice } from "../../components/Notice.js";
import { Text } from "../../components/Text.js";
import { useToast } from "../../components/Toast.js";
import { useAccount } from "../../hooks/useAccount.js";
import { useToday } from "../../hooks/useNow.js";
import { useCall } from "../../hooks/useServer.js";
import { useServices } from "../../hooks/useServices.js";
import { space } from "../../theme/tokens.js";
import { capitalize, formatShortDay } from "../../utils/dates.js";
import { useStaffNames } from "../desk/useStaff.js";
import { useOutbox } from "../outbox/useOutbox.js";
import { describeChange, describeStanding } from "./describeChange.js";

const FOLDED_LINES = 5;

function restoreQuestionOf({ before }, title) {
  return {
    title: `Tornare a prima di «${title}»?`,
    message: `La partita torna così: «${describeStanding(before.match)}», con eventi, distinte e pagelle di allora. Anche da un ripristino si torna indietro.`,
    confirmLabel: "Ripristina",
  };
}

/** Who changed what, and when. The match's owner can go back to just before it. */
export function ChangeCard({ match, change, playerNames }) {
  const today = useToday();
  const { userId } = useAccount();
  const { dialogs } = useServices();
  const call = useCall();
  const outbox = useOutbox();
  const toast = useToast();
  const nameOf = useStaffNames();
  const [isUnfolded, setIsUnfolded] = useState(false);
  const [title, ...lines] = describeChange(change, match, playerNames);
  const shownLines = isUnfolded ? lines : lines.slice(0, FOLDED_LINES);
  const author = change.editorId ? capitalize(nameOf(change.editorId)) : "Il server";

  const restoring = useMutation({
    async mutationFn() {
      await outbox.requireSent(match.id);
      await call("matches.restore", { matchId: match.id, revision: change.revision });
    },
    onSuccess: () => toast("Partita ripristinata."),
  });

  async function restore() {
    if (await dialogs.confirm(restoreQuestionOf(change, title))) restoring.mutate();
  }

  return (
    <Card>
      <Row style={styles.row}>
        <Stack grow gap={space.tiny}>
          <Text variant="strong">{title}</Text>
          {shownLines.length > 0 && <Text>{shownLines.join("\n")}</Text>}
          <Text variant="meta">
            {`${author} · ${formatShortDay(dayOf(change.at), today)} alle ${timeOf(change.at)}`}
          </Text>
        </Stack>
        {match.ownerId === userId && (
          <IconButton
            icon="arrow-undo-outline"
            label={`Torna a prima di «${title}»`}
            disabled={restoring.isPending}
            onPress={restore}
          />
        )}
      </Row>
      {shownLines.length < lines.length && (
        <Button compact variant="plain" label="Mostra tutto" onPress={() => setIsUnfolded(true)} />
      )}
      <ErrorNotice error={restoring.error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start" },
});
