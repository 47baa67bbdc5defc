import { STAFF_GRANT_ID, storeGrantOf } from "../../../functions/domain/shop/entitlement.js";
import { planOf } from "../../../functions/domain/shop/products.js";
import { dayOf } from "../../../functions/domain/time.js";
import { colors } from "../../theme/tokens.js";
import { formatLongDay } from "../../utils/dates.js";

const FAILED_PAYMENT = "Il rinnovo non è riuscito. Aggiorna il metodo di pagamento nello store";

const NONE = {
  sentence: "Cronache, pagelle, tabellini e le statistiche di ogni giocatore e di ogni squadra.",
  canSubscribe: true,
};
const STAFF = {
  label: "Incluso",
  color: colors.cyan,
  sentence: "Finché fai parte della redazione leggi tutto senza pagare.",
};
const ON_HOLD = {
  label: "Sospeso",
  color: colors.amber,
  sentence: "Lo store ha sospeso l'abbonamento. Riattivalo o aggiorna lì il metodo di pagamento.",
  canManage: true,
  isOnHold: true,
};

function runningStatus({ state, willRenew }, day) {
  if (state === "grace") {
    return { label: "Da pagare", color: colors.amber, sentence: `${FAILED_PAYMENT} entro ${day}.` };
  }
  const sentence = willRenew ? `Si rinnova ${day}.` : `Vale fino a ${day}, poi non si rinnova.`;
  return { label: "Attivo", color: colors.green, sentence };
}

function endedStatus({ state }, day) {
  return state === "refunded"
    ? { label: "Rimborsato", sentence: "Lo store ha rimborsato l'abbonamento." }
    : { label: "Scaduto", sentence: `È scaduto ${day}. Foto e video acquistati restano tuoi.` };
}

/** What to tell a reader about their subscription, and whether to offer a new one or the store. */
export function subscriptionStatusOf(entitlement, now) {
  const grant = storeGrantOf(entitlement);
  const day = grant && formatLongDay(dayOf(grant.expiresAt));

  if (grant && entitlement.active && grant.expiresAt > now) {
    return { ...runningStatus(grant, day), plan: planOf(grant.planId), canManage: true };
  }
  if (entitlement?.grants[STAFF_GRANT_ID]) return STAFF;
  if (!grant) return NONE;
  if (grant.state === "hold") return ON_HOLD;
  return { ...endedStatus(grant, day), color: colors.secondary, canSubscribe: true };
}
