import { StyleSheet } from "react-native";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Row, Stack } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { useServices } from "../../hooks/useServices.js";
import { colors, space, tint } from "../../theme/tokens.js";
import { countOf } from "../../utils/numbers.js";
import { useOutbox } from "./useOutbox.js";

/** The entry that the server refused, its reason, and the ways out. `heldEntries` wait behind it. */
export function RefusedEntry({ entry, heldEntries, onRepair }) {
  const outbox = useOutbox();
  const { dialogs } = useServices();
  const retry = () => outbox.replace({ ...entry, refusal: null });

  async function drop(title, entries) {
    const message = "Quello che scarti non verrà inviato e non si può recuperare.";
    const isSure = await dialogs.confirm({
      title,
      message,
      confirmLabel: "Scarta",
      destructive: true,
    });
    if (isSure) outbox.drop(entries.map(({ id }) => id));
  }

  return (
    <Card style={styles.card}>
      <Stack accessible role="alert" gap={space.tiny}>
        <Text variant="cardTitle" color={colors.red}>
          Rifiutato: {entry.label}
        </Text>
        <Text>{entry.refusal}</Text>
      </Stack>
      <Row wrap>
        {onRepair && <Button compact label="Correggi" onPress={onRepair} style={styles.way} />}
        <Button compact variant="secondary" label="Riprova" onPress={retry} style={styles.way} />
        <Button
          compact
          variant="destructive"
          label="Scarta"
          onPress={() => drop(`Scartare «${entry.label}»?`, [entry])}
          style={styles.way}
        />
      </Row>
      {heldEntries.length > 0 && (
        <Row style={styles.held}>
          <Text variant="meta" style={styles.heldCount}>
            {countOf(heldEntries.length, "operazione aspetta", "operazioni aspettano")} la tua
            scelta.
          </Text>
          <Button
            compact
            variant="plain"
            label="Scarta tutto"
            onPress={() => drop("Scartare tutto ciò che è da inviare?", [entry, ...heldEntries])}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: tint(colors.red, 0.35), borderTopColor: colors.red },
  way: { flexGrow: 1 },
  held: { marginVertical: -space.small, marginRight: -space.medium },
  heldCount: { flex: 1 },
});
