import { useMutation } from "@tanstack/react-query";
import { StyleSheet } from "react-native";
import { formatCode } from "../../../functions/domain/teams/invitation.js";
import { dayOf, timeOf } from "../../../functions/domain/time.js";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Row, Stack } from "../../components/Layout.js";
import { ErrorNotice } from "../../components/Notice.js";
import { Text } from "../../components/Text.js";
import { useCall } from "../../hooks/useServer.js";
import { useServices } from "../../hooks/useServices.js";
import { colors, space } from "../../theme/tokens.js";
import { formatLongDay } from "../../utils/dates.js";

const WITHDRAW_QUESTION = {
  title: "Ritirare l'invito?",
  message: "Il codice non funzionerà più.",
  confirmLabel: "Ritira",
  destructive: true,
};

function expiryOf({ expiresAt }) {
  return `Vale una volta sola, fino a ${formatLongDay(dayOf(expiresAt))} alle ${timeOf(expiresAt)}.`;
}

function invitationTextOf(club, invitation, linkUrl) {
  return [
    `La redazione di Tribunetta ti invita a inviare i risultati di ${club.name}.`,
    `Nell'app apri Profilo, tocca «Ho un codice d'invito» e scrivi ${formatCode(invitation.code)}`,
    expiryOf(invitation),
    `${linkUrl}/invito/${invitation.code}`,
  ].join("\n");
}

export function InvitationCard({ club, invitation }) {
  const call = useCall();
  const { dialogs, linkUrl } = useServices();
  const withdrawal = useMutation({
    mutationFn: () =>
      call("correspondents.withdrawInvitation", { id: invitation.id, clubId: club.id }),
  });

  async function withdraw() {
    if (await dialogs.confirm(WITHDRAW_QUESTION)) withdrawal.mutate();
  }

  return (
    <Card>
      <Stack gap={space.tiny}>
        <Text
          selectable
          variant="figure"
          color={colors.cyan}
          align="center"
          maxFontSizeMultiplier={1.15}
          style={styles.code}
        >
          {formatCode(invitation.code)}
        </Text>
        <Text variant="meta" align="center">
          {expiryOf(invitation)}
        </Text>
      </Stack>
      <ErrorNotice error={withdrawal.error} />
      <Row>
        <Button
          compact
          variant="secondary"
          icon="share-outline"
          label="Condividi"
          onPress={() => dialogs.shareText(invitationTextOf(club, invitation, linkUrl))}
          style={styles.half}
        />
        <Button
          compact
          variant="destructive"
          label="Ritira"
          busy={withdrawal.isPending}
          onPress={withdraw}
          style={styles.half}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 2 },
  half: { flex: 1 },
});
