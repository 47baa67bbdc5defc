import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Button } from "../../components/Button.js";
import { ListRow } from "../../components/ListRow.js";
import { Pill } from "../../components/Pill.js";
import { Sheet } from "../../components/Sheet.js";
import { Touchable } from "../../components/Touchable.js";
import { colors } from "../../theme/tokens.js";
import { useOutbox } from "./useOutbox.js";

/** How a match's entries stand, as the props of a Pill. */
export function statusOf(entries) {
  if (entries.some(({ refusal }) => refusal)) {
    return { icon: "alert-circle-outline", color: colors.red, label: "Invio fermo" };
  }
  if (entries.length > 0) {
    const label = `${entries.length} da inviare`;
    return { icon: "cloud-upload-outline", color: colors.amber, label };
  }
  return { icon: "cloud-done-outline", color: colors.green, label: "Tutto inviato" };
}

function WaitingEntries({ entries }) {
  const outbox = useOutbox();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={styles.status}>
        <Pill {...statusOf(entries)} />
      </Touchable>
      {isOpen && (
        <Sheet
          title="Da inviare"
          subtitle="Partono in quest'ordine appena c'è segnale, ma solo con l'app aperta."
          onClose={() => setIsOpen(false)}
        >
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
            <Button variant="secondary" label="Invia adesso" onPress={outbox.sendWaiting} />
          )}
        </Sheet>
      )}
    </>
  );
}

/** Says whether a match's taps have reached the server, and opens the list of those that wait. */
export function OutboxStatus({ entries }) {
  if (entries.length > 0) return <WaitingEntries entries={entries} />;
  return <Pill {...statusOf(entries)} style={styles.status} />;
}

const styles = StyleSheet.create({
  status: { flexShrink: 1 },
});
