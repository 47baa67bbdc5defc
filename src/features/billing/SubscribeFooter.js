import { Button } from "../../components/Button.js";
import { ErrorNotice, Notice } from "../../components/Notice.js";
import { Text } from "../../components/Text.js";
import { useIsOffline } from "../../hooks/useConnection.js";
import { isSurelyOpen } from "./pendingPayments.js";
import { PendingPlanNotice } from "./PendingPlanNotice.js";
import { formatPlanPrice } from "./planLabels.js";
import { usePendingPlan } from "./usePendingPayments.js";

/** The Paywall's main button with its terms, under what became of the last try. */
export function SubscribeFooter({ plan, purchase, restore, onSubscribe }) {
  const isOffline = useIsOffline();
  const isUnconfirmed = purchase.error?.code === "unconfirmed";
  const pendingPlan = usePendingPlan();
  const awaitsApproval = pendingPlan !== null && isSurelyOpen(pendingPlan);

  return (
    <>
      {isUnconfirmed && <Notice tone="warning">{purchase.error.message}</Notice>}
      {!isUnconfirmed && <ErrorNotice error={purchase.error ?? restore.error} />}
      {!isUnconfirmed && !purchase.isPending && <PendingPlanNotice />}
      <Button
        label="Attiva l'abbonamento"
        busy={purchase.isPending || purchase.data === "granted"}
        disabled={!plan || isOffline || isUnconfirmed || awaitsApproval || restore.isPending}
        onPress={onSubscribe}
      />
      {plan && (
        <Text variant="meta" align="center">
          {isOffline
            ? "Per acquistare serve la connessione."
            : `${formatPlanPrice(plan)}, con rinnovo automatico.`}
        </Text>
      )}
    </>
  );
}
