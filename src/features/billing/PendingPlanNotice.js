import { Notice } from "../../components/Notice.js";
import { usePendingPlan } from "./usePendingPayments.js";

const AWAITED = "Pagamento in attesa. L'abbonamento si attiva appena lo store lo approva.";
const SENTENCES = {
  pending: AWAITED,
  requested: `${AWAITED} Se la richiesta è stata rifiutata, puoi ripeterla.`,
  paid: "Pagamento riuscito. L'abbonamento si attiva appena lo confermiamo.",
};

/** Shows nothing unless a subscription's payment is open. */
export function PendingPlanNotice() {
  const payment = usePendingPlan();
  if (!payment) return null;
  return (
    <Notice tone="warning" icon="time-outline">
      {SENTENCES[payment.state]}
    </Notice>
  );
}
