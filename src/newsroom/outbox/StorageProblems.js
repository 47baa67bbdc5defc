import { StyleSheet } from "react-native";
import { Button } from "../../components/Button.js";
import { Row } from "../../components/Layout.js";
import { Notice } from "../../components/Notice.js";
import { useServices } from "../../hooks/useServices.js";
import { DiscardButton } from "./DiscardButton.js";
import { useOutbox, useOutboxSnapshot } from "./useOutbox.js";

export function StorageFaultNotice() {
  if (!useOutboxSnapshot().hasStorageFault) return null;
  return (
    <Notice tone="error">
      {
        "Il telefono non riesce a salvare. Libera spazio, e tieni aperta l'app finché non è tutto inviato."
      }
    </Notice>
  );
}

export function UnreadableEntriesNotice() {
  const outbox = useOutbox();
  const { unreadable } = useOutboxSnapshot();
  const { dialogs } = useServices();
  if (unreadable.length === 0) return null;

  return (
    <>
      <Notice tone="warning">
        {
          "Sul telefono restano operazioni non inviate che l'app non sa leggere. Controlla le tue ultime partite."
        }
      </Notice>
      <Row>
        <Button
          compact
          variant="secondary"
          label="Condividi"
          onPress={() => dialogs.shareText(JSON.stringify(unreadable, null, 2))}
          style={styles.way}
        />
        <DiscardButton
          question="Scartare le operazioni illeggibili?"
          onDiscard={outbox.dropUnreadable}
          style={styles.way}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  way: { flexGrow: 1 },
});
