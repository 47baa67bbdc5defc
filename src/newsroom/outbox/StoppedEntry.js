import { StyleSheet } from "react-native";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Row, Stack } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { colors, space, tint } from "../../theme/tokens.js";
import { countOf } from "../../utils/numbers.js";
import { DiscardButton } from "./DiscardButton.js";
import { useOutbox } from "./useOutbox.js";

/** An entry that was refused or met a fault, and the ways out. `heldEntries` wait behind it. */
export function StoppedEntry({ entry, reason, heldEntries, onRepair }) {
  const outbox = useOutbox();
  const retry = () => outbox.replace({ ...entry, refusal: null });
  const drop = (entries) => outbox.drop(entries.map(({ id }) => id));

  return (
    <Card style={styles.card}>
      <Stack accessible role="alert" gap={space.tiny}>
        <Text variant="cardTitle" color={colors.red}>
          {entry.refusal ? "Rifiutato" : "Non inviato"}: {entry.label}
        </Text>
        <Text>{reason}</Text>
      </Stack>
      {entry.updateChange?.fields && (
        <Text selectable color={colors.secondary}>{`«${entry.updateChange.fields.text}»`}</Text>
      )}
      <Row wrap>
        {onRepair && <Button compact label="Correggi" onPress={onRepair} style={styles.way} />}
        <Button compact variant="secondary" label="Riprova" onPress={retry} style={styles.way} />
        <DiscardButton
          question={`Scartare «${entry.label}»?`}
          onDiscard={() => drop([entry])}
          style={styles.way}
        />
      </Row>
      {heldEntries.length > 0 && (
        <Row style={styles.held}>
          <Text variant="meta" style={styles.heldCount}>
            {countOf(heldEntries.length, "operazione aspetta", "operazioni aspettano")} dopo questa.
          </Text>
          <DiscardButton
            variant="plain"
            label="Scarta tutto"
            question="Scartare tutto ciò che è da inviare?"
            onDiscard={() => drop([entry, ...heldEntries])}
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
