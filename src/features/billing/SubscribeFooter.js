import { Button } from "../../components/Button.js";
import { ErrorNotice, Notice } from "../../components/Notice.js";
import { Text } from "../../components/Text.js";
import { useIsOffline } from "../../hooks/useConnection.js";
import { formatPlanPrice } from "./planLabels.js";

const PENDING = "Pagamento in attesa. L'abbonamento si attiva appena lo store lo approva.";

/** The Paywall's main button with its terms, under what became of the last try. */
export function SubscribeFooter({ plan, purchase, restore, onSubscribe }) {
  const isOffline = useIsOffline();
  const isUnconfirmed = purchase.error?.code === "unconfirmed";
  const awaitsApproval = purchase.data === "pending";

  return (
    <>
      {isUnconfirmed && <Notice tone="warning">{purchase.error.message}</Notice>}
      {!isUnconfirmed && <ErrorNotice error={purchase.error ?? restore.error} />}
      {awaitsApproval && <Notice icon="time-outline">{PENDING}</Notice>}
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
