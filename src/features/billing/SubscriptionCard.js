import { useNavigation } from "@react-navigation/native";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Row, Stack } from "../../components/Layout.js";
import { ErrorNotice } from "../../components/Notice.js";
import { Pill } from "../../components/Pill.js";
import { Text } from "../../components/Text.js";
import { useToast } from "../../components/Toast.js";
import { colors, space } from "../../theme/tokens.js";
import { ManageButton } from "./ManageButton.js";
import { PendingPlanNotice } from "./PendingPlanNotice.js";
import { RestoreButton } from "./RestoreButton.js";
import { useEntitlement } from "./useEntitlement.js";
import { useRestore } from "./usePurchase.js";
import { useSubscriptionStatus } from "./useSubscriptionStatus.js";

function Offer({ restore }) {
  const navigation = useNavigation();
  const toast = useToast();
  const onSuccess = () => toast("Acquisti ripristinati.");

  return (
    <Stack gap={space.tiny}>
      <Button
        label="Scopri i piani"
        variant="secondary"
        onPress={() => navigation.navigate("Paywall")}
      />
      <RestoreButton
        busy={restore.isPending}
        onPress={() => restore.mutate(undefined, { onSuccess })}
      />
      <ErrorNotice error={restore.error} />
    </Stack>
  );
}

function UnknownStatus({ query }) {
  return (
    <Card title="Abbonamento">
      <Text color={colors.secondary}>
        {query.isFetching ? "Controllo in corso…" : "Lo controlliamo appena torna la connessione."}
      </Text>
    </Card>
  );
}

export function SubscriptionCard() {
  const { pendingQuery } = useEntitlement();
  const { plan, label, color, sentence, canManage, canSubscribe } = useSubscriptionStatus();
  // Held here, since a restore can make a guest, whose status is unknown for a moment.
  const restore = useRestore();
  if (pendingQuery) return <UnknownStatus query={pendingQuery} />;

  return (
    <Card>
      <Row>
        <Stack grow>
          <Text variant="cardTitle" role="heading">
            {plan ? `Abbonamento ${plan.name.toLowerCase()}` : "Abbonamento"}
          </Text>
        </Stack>
        {label && <Pill label={label} color={color} />}
      </Row>
      <Text color={colors.secondary}>{sentence}</Text>
      {canManage && <ManageButton />}
      {canSubscribe && <PendingPlanNotice />}
      {canSubscribe && <Offer restore={restore} />}
    </Card>
  );
}
