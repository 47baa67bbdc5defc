import { randomUUID } from "node:crypto";
import { EventEmitter } from "node:events";
import { Platform } from "react-native";
import { PRICES } from "../../dev/standIns/store/purchases.js";
import { isPlan } from "../../functions/domain/shop/products.js";
import { formatDecimal } from "../../src/utils/numbers.js";

const isApple = Platform.OS === "ios";

const nativeError = (code) => Object.assign(new Error("The store failed."), { code });

function productOf(id) {
  const price = PRICES[id] ?? null;
  const cost = { price, displayPrice: price ? `${formatDecimal(price, 2)} €` : "" };
  const product = { id, platform: Platform.OS, type: isPlan(id) ? "subs" : "in-app", ...cost };
  if (isApple || !isPlan(id)) return product;

  const trial = { id: "trial", offerTokenAndroid: "trial-token", price: 0, displayPrice: "Gratis" };
  const basePlan = { id: "base", offerTokenAndroid: "base-token", ...cost };
  const offers = [trial, basePlan].map((offer) => ({ ...offer, basePlanIdAndroid: "base" }));
  return { ...product, subscriptionOffers: offers };
}

function purchaseFor(request, purchaseState, transactionDate) {
  const id = randomUUID();
  const ids = { id, transactionId: id, purchaseToken: randomUUID() };
  const shared = { ...ids, purchaseState, transactionDate, quantity: 1, isAutoRenewing: false };
  if (isApple) {
    const { sku: productId, appAccountToken } = request.request.apple;
    return { ...shared, store: "apple", productId, appAccountToken: appAccountToken.toUpperCase() };
  }
  const account = { obfuscatedAccountIdAndroid: request.obfuscatedAccountId };
  return { ...shared, store: "google", productId: request.skus[0], ...account };
}

/**
 * The native module under expo-iap, after its Swift and Kotlin sources. `setOutcome` takes the
 * stand-in's outcomes, and "unsupported". Google lists a pending purchase; Apple does not until it
 * is approved.
 */
export function aNativeStore() {
  const events = new EventEmitter();
  const unfinished = new Set();
  const purchases = [];
  let outcome = "succeed";

  const copyOf = (purchase) => ({ ...purchase, isAcknowledgedAndroid: !unfinished.has(purchase) });
  const isVisible = ({ purchaseState }) => !isApple || purchaseState === "purchased";
  const list = (isWanted) => purchases.filter(isVisible).filter(isWanted).map(copyOf);

  function fail(code) {
    events.emit("purchase-error", { code });
    throw nativeError(code);
  }

  async function requestPurchase(request) {
    if (outcome === "fail") return fail("purchase-error");
    if (outcome === "cancel") return fail("user-cancelled");

    const state = outcome === "pending" ? "pending" : "purchased";
    const purchase = purchaseFor(request, state, purchases.length + 1);
    const earlier = [...unfinished].find(({ productId }) => productId === purchase.productId);
    if (earlier) return isApple ? copyOf(earlier) : fail("already-owned");

    purchases.push(purchase);
    unfinished.add(purchase);
    if (!isVisible(purchase)) return fail("deferred-payment");
    events.emit("purchase-updated", copyOf(purchase));
    return isApple ? copyOf(purchase) : [copyOf(purchase)];
  }

  // Acknowledging a consumable leaves it owned, and a subscription cannot be consumed.
  async function finish(token, isRightKind) {
    const purchase = purchases.find(({ purchaseToken }) => purchaseToken === token);
    return isRightKind(purchase.productId) && unfinished.delete(purchase);
  }

  async function listAppleItems(alsoPublish, onlyActive) {
    const isPastItsDate = ({ expirationDateIOS }) => expirationDateIOS <= Date.now();
    const plans = list(({ productId }) => isPlan(productId));
    return onlyActive ? plans.filter((plan) => !isPastItsDate(plan)) : plans;
  }

  async function listGoogleItems() {
    if (outcome === "unreachable") throw nativeError("service-error");
    return list((purchase) => isPlan(purchase.productId) || unfinished.has(purchase));
  }

  // The module does not translate this call's errors, so Expo gives them all its own code.
  async function syncIOS() {
    if (outcome === "cancel" || outcome === "unreachable") throw nativeError("ERR_UNEXPECTED");
    return true;
  }

  const module = {
    async initConnection() {
      if (outcome === "unsupported" && !isApple) throw nativeError("init-connection");
      return outcome !== "unsupported";
    },
    async fetchProducts(appleRequest, googleSkus) {
      if (outcome === "unreachable") throw nativeError("query-product");
      const products = (googleSkus ?? appleRequest.skus).map(productOf);
      return isApple ? products.filter(({ price }) => price) : products;
    },
    addListener(name, listener) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
    requestPurchase: jest.fn(requestPurchase),
    getAvailableItems: isApple ? listAppleItems : listGoogleItems,
    getPendingTransactionsIOS: async () => list((purchase) => unfinished.has(purchase)),
    finishTransaction: ({ purchaseToken }) => finish(purchaseToken, () => true),
    acknowledgePurchaseAndroid: (token) => finish(token, isPlan),
    consumePurchaseAndroid: (token) => finish(token, (productId) => !isPlan(productId)),
    syncIOS,
    deepLinkToSubscriptionsAndroid: jest.fn(),
  };

  return {
    module,
    purchases,
    setOutcome(chosen) {
      outcome = chosen;
    },
    approvePending() {
      const purchase = purchases.find(({ purchaseState }) => purchaseState === "pending");
      purchase.purchaseState = "purchased";
      events.emit("purchase-updated", copyOf(purchase));
    },
  };
}
