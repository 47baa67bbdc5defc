import { useState } from "react";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Row, Stack } from "../../components/Layout.js";
import { ErrorNotice } from "../../components/Notice.js";
import { SwitchRow } from "../../components/SwitchRow.js";
import { Text } from "../../components/Text.js";
import { useIsOffline } from "../../hooks/useConnection.js";

/** `picking` is the mutation of `useMatchUploads`. */
export function AddMediaCard({ picking, hasVideo, isSendingVideo }) {
  const [hasConsent, setHasConsent] = useState(false);
  const isOffline = useIsOffline();

  function pickButtonProps(kind) {
    return {
      compact: true,
      busy: picking.isPending && picking.variables.kind === kind,
      disabled: !hasConsent || isOffline || picking.isPending,
      onPress: () =>
        picking.mutate({ kind, hasConsent, isReplacement: kind === "video" && hasVideo }),
    };
  }

  return (
    <Card>
      <SwitchRow
        label="Ho le liberatorie"
        hint="Di tutte le persone ritratte; per i minorenni, firmate dai genitori."
        value={hasConsent}
        onChange={setHasConsent}
      />
      <Row>
        <Stack grow>
          <Button label="Carica foto" {...pickButtonProps("photo")} />
        </Stack>
        {!isSendingVideo && (
          <Stack grow>
            <Button
              variant="secondary"
              label={hasVideo ? "Cambia video" : "Carica video"}
              {...pickButtonProps("video")}
            />
          </Stack>
        )}
      </Row>
      <Text variant="meta">
        Vanno subito in vendita. Foto fino a 50 MB, video fino a 20 GB. Togliamo sempre la posizione
        GPS.
      </Text>
      <ErrorNotice error={picking.error} />
    </Card>
  );
}
