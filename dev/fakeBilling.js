import { givesAccess } from "../functions/domain/shop/entitlement.js";
import { isPlan, PLANS } from "../functions/domain/shop/products.js";
import { billingError } from "../src/lib/billingError.js";
import { newId } from "../src/lib/newId.js";
import { formatDecimal } from "../src/utils/numbers.js";
import { STORE_NAME, storeClientOf, transactionOf } from "./standIns/store/storeClient.js";

const SHOPPER_KEY = "standInShopper";

const formatPrice = (amount) => `${formatDecimal(amount, 2)} €`;
const areAlike = (first, second) => first === second || (isPlan(first) && isPlan(second));
const isRunningPlan = ({ productId, state }) => isPlan(productId) && givesAccess(state);
const isUnfinished = ({ isFinished, state }) =>
  !isFinished && (state === "pending" || givesAccess(state));

function createSignal() {
  const listeners = new Set();
  return {
    send: () => listeners.forEach((listener) => listener()),
    listen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/**
 * Billing on the stand-in store. `setOutcome` chooses how purchases end: "succeed", "fail",
 * "cancel", "pending", "unreachable", or "interrupt", where the store is paid and never answers.
 */
export function createFakeBilling({ url, storage }) {
  const askStore = storeClientOf(url);
  const paid = createSignal();
  const managing = createSignal();
  let outcome = "succeed";

  async function ask(path, body) {
    if (outcome === "unreachable") throw billingError("unreachable");
    return askStore(path, body).catch(() => Promise.reject(billingError("unreachable")));
  }

  async function listPurchases() {
    return ask(`/purchases?shopperId=${await storage.getItem(SHOPPER_KEY)}`);
  }

  async function pay(fields) {
    const shopperId = (await storage.getItem(SHOPPER_KEY)) ?? newId();
    await storage.setItem(SHOPPER_KEY, shopperId);
    return transactionOf(await ask("/purchases", { shopperId, ...fields }));
  }

  async function requireOnSale(productId) {
    const [prices, purchases] = await Promise.all([ask("/prices"), listPurchases()]);
    const held = purchases.filter((bought) => isRunningPlan(bought) || isUnfinished(bought));
    if (!prices[productId]) throw billingError("notOnSale");
    if (held.some((bought) => areAlike(bought.productId, productId))) {
      throw billingError(isPlan(productId) ? "alreadyOwned" : "earlierPaymentOpen");
    }
  }

  const billing = {
    store: STORE_NAME,
    listsPending: true,

    async getPlans() {
      const prices = await ask("/prices");
      return PLANS.map((plan) => {
        return { ...plan, price: formatPrice(prices[plan.id]), amount: prices[plan.id] };
      });
    },

    async getPrices(productIds) {
      const prices = await ask("/prices");
      const onSale = productIds.filter((id) => prices[id]);
      return Object.fromEntries(onSale.map((id) => [id, formatPrice(prices[id])]));
    },

    async purchase(productId, { checkoutId } = {}) {
      await requireOnSale(productId);
      if (outcome === "fail") throw billingError("failed");
      if (outcome === "cancel") return { status: "cancelled" };

      const transaction = await pay({ productId, checkoutId, isPending: outcome === "pending" });
      if (outcome === "pending") return { status: "pending" };
      if (outcome === "interrupt") return new Promise(() => {});
      return { status: "purchased", transaction };
    },

    restore: async () => (await listPurchases()).filter(isRunningPlan).map(transactionOf),
    getTransactions: async () => (await listPurchases()).filter(isUnfinished).map(transactionOf),
    finish: ({ transactionId }) => ask(`/purchases/${transactionId}/finish`, {}),
    onTransaction: paid.listen,
    manageSubscription: async () => managing.send(),
  };

  const controls = {
    listPurchases,
    onManage: managing.listen,
    getOutcome: () => outcome,

    setOutcome(chosen) {
      outcome = chosen;
    },

    /** Makes one of the store's EVENTS happen to a purchase. The store then tells the server. */
    async simulate({ transactionId }, event) {
      await askStore(`/purchases/${transactionId}/events`, { event, notifies: true });
      if (event === "approve") paid.send();
    },
  };

  return { ...billing, ...controls };
}
