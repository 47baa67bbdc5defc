import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Button } from "../../components/Button.js";
import { ListRow } from "../../components/ListRow.js";
import { Pill } from "../../components/Pill.js";
import { Sheet } from "../../components/Sheet.js";
import { Touchable } from "../../components/Touchable.js";
import { colors } from "../../theme/tokens.js";
import { useOutbox, useSendingStatus, useUnsentEntries } from "./useOutbox.js";

export const STATUS_LOOKS = {
  sent: { icon: "cloud-done-outline", color: colors.green },
  waiting: { icon: "cloud-upload-outline", color: colors.amber },
  stopped: { icon: "alert-circle-outline", color: colors.red },
};

function WaitingEntries({ matchId, status }) {
  const outbox = useOutbox();
  const entries = useUnsentEntries(matchId);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={styles.status}>
        <Pill label={status.label} {...STATUS_LOOKS[status.state]} />
      </Touchable>
      {isOpen && (
        <Sheet title="Da inviare" subtitle={status.explanation} onClose={() => setIsOpen(false)}>
          <ScrollView>
            {entries.map(({ id, label, refusal }) => (
              <ListRow
                key={id}
                icon={refusal ? "alert-circle-outline" : "time-outline"}
                color={refusal ? colors.red : undefined}
                title={label}
                subtitle={refusal}
              />
            ))}
          </ScrollView>
          {entries.every(({ refusal }) => !refusal) && (
            <Button
              variant="secondary"
              label="Invia adesso"
              onPress={() => outbox.sendWaiting(matchId)}
            />
          )}
        </Sheet>
      )}
    </>
  );
}

/** Says whether a match's taps have reached the server, and opens the list of those that wait. */
export function OutboxStatus({ matchId }) {
  const status = useSendingStatus(matchId);
  if (status.state !== "sent") return <WaitingEntries matchId={matchId} status={status} />;
  return <Pill label={status.label} {...STATUS_LOOKS.sent} style={styles.status} />;
}

const styles = StyleSheet.create({
  status: { flexShrink: 1 },
});
