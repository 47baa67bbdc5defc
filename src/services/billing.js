import {
  deepLinkToSubscriptions,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  purchaseUpdatedListener,
  restorePurchases,
} from "expo-iap";
import { Platform } from "react-native";
import { isPlan, PLANS } from "../../functions/domain/shop/products.js";
import { Refusal } from "../../functions/domain/refusal.js";
import { billingError } from "../lib/billingError.js";
import { basePlanOf, checkoutIdOf, payInStore } from "./storeCheckout.js";

const STORE = Platform.OS === "ios" ? "apple" : "google";

const FAILURES = {
  [ErrorCode.NetworkError]: "unreachable",
  [ErrorCode.ServiceError]: "unreachable",
  [ErrorCode.ServiceDisconnected]: "unreachable",
  [ErrorCode.ServiceTimeout]: "unreachable",
  // Connecting needs no network: it fails on a phone that lacks Play billing.
  [ErrorCode.InitConnection]: "unsupported",
  [ErrorCode.BillingUnavailable]: "unsupported",
  [ErrorCode.IapNotAvailable]: "unsupported",
  [ErrorCode.ItemUnavailable]: "notOnSale",
  [ErrorCode.SkuNotFound]: "notOnSale",
  [ErrorCode.AlreadyOwned]: "alreadyOwned",
};

// expo-iap reports these as errors, though nothing went wrong.
const STATUSES = {
  [ErrorCode.UserCancelled]: "cancelled",
  [ErrorCode.DeferredPayment]: "pending",
  [ErrorCode.Pending]: "pending",
};

// Connecting costs nothing when already connected, and repairs a connection that was lost.
function connected(operation) {
  return async (...parameters) => {
    try {
      if (!(await initConnection())) throw billingError("unsupported");
      return await operation(...parameters);
    } catch (error) {
      throw error instanceof Refusal ? error : billingError(FAILURES[error.code] ?? "unreachable");
    }
  };
}

// `purchaseToken` is the signed transaction on iOS, and Google's token on Android.
function transactionOf(purchase) {
  return {
    store: STORE,
    transactionId: STORE === "apple" ? purchase.transactionId : purchase.purchaseToken,
    productId: purchase.productId,
    checkoutId: checkoutIdOf(purchase) ?? null,
    proof: purchase.purchaseToken,
    isPending: purchase.purchaseState === "pending",
    purchase,
  };
}

// Android also lists the products that it could not find, with no price.
async function productsOnSale(productIds) {
  const type = productIds.every(isPlan) ? "subs" : "in-app";
  const products = await fetchProducts({ skus: productIds, type });
  return products.filter((product) => product.displayPrice);
}

async function getPlans() {
  const products = await productsOnSale(PLANS.map((plan) => plan.id));
  return PLANS.flatMap((plan) => {
    const product = products.find(({ id }) => id === plan.id);
    if (!product) return [];
    const { displayPrice, price } = basePlanOf(product) ?? product;
    return [{ ...plan, price: displayPrice, amount: price }];
  });
}

async function getPrices(productIds) {
  const products = await productsOnSale(productIds);
  return Object.fromEntries(products.map(({ id, displayPrice }) => [id, displayPrice]));
}

function resultOf(bought, checkoutId) {
  if (bought.purchaseState === "pending") return { status: "pending" };
  // In place of charging again, iOS can hand back an earlier payment that is still unfinished.
  const isEarlierPayment = !isPlan(bought.productId) && checkoutIdOf(bought) !== checkoutId;
  if (isEarlierPayment) throw billingError("earlierPaymentOpen");
  return { status: "purchased", transaction: transactionOf(bought) };
}

function resultOfError({ code }, productId) {
  if (code === ErrorCode.AlreadyOwned && !isPlan(productId)) {
    throw billingError("earlierPaymentOpen");
  }
  if (!STATUSES[code]) throw billingError(FAILURES[code] ?? "failed");
  return { status: STATUSES[code] };
}

// Apple's plans share a group and replace each other. Google would charge for both.
async function refuseSecondPlan(productId) {
  if (STORE === "apple" || !isPlan(productId)) return;
  const owned = await getAvailablePurchases({ includeSuspendedAndroid: true });
  if (owned.some((bought) => isPlan(bought.productId))) throw billingError("alreadyOwned");
}

async function purchase(productId, { checkoutId } = {}) {
  const [product] = await productsOnSale([productId]);
  if (!product) throw billingError("notOnSale");
  await refuseSecondPlan(productId);
  const payment = payInStore(product, checkoutId);
  return payment.then(
    (bought) => resultOf(bought, checkoutId),
    (error) => resultOfError(error, productId),
  );
}

function isPaidPlan({ productId, purchaseState }) {
  return isPlan(productId) && purchaseState !== "pending";
}

// iOS asks for the store's password, and a cancelled prompt has no code of its own. So after any
// failure, what the phone already knows still counts.
async function restoreFromApple() {
  const isSynced = await restorePurchases().then(
    () => true,
    () => false,
  );
  // A subscription in grace is past its date, so it is not among the "active" items.
  const history = await getAvailablePurchases({ onlyIncludeActiveItemsIOS: false });
  const [latest] = history
    .filter(isPaidPlan)
    .sort((first, second) => second.transactionDate - first.transactionDate);
  if (!latest && !isSynced) throw billingError("notRestored");
  return latest ? [transactionOf(latest)] : [];
}

async function restore() {
  if (STORE === "apple") return restoreFromApple();
  return (await getAvailablePurchases()).filter(isPaidPlan).map(transactionOf);
}

// Google lists a consumable until it is consumed, and a subscription for as long as it runs.
async function getTransactions() {
  if (STORE === "apple") return (await getPendingTransactionsIOS()).map(transactionOf);
  const owned = await getAvailablePurchases();
  const isFinished = (bought) => isPlan(bought.productId) && bought.isAcknowledgedAndroid;
  return owned.filter((bought) => !isFinished(bought)).map(transactionOf);
}

function finish(transaction) {
  const isConsumable = !isPlan(transaction.productId);
  return finishTransaction({ purchase: transaction.purchase, isConsumable });
}

function onTransaction(listener) {
  const subscription = purchaseUpdatedListener(() => listener());
  return () => subscription.remove();
}

/** Billing on the App Store and Google Play, as billing.phone.test.js describes it. */
export function createBilling({ packageName }) {
  function manageSubscription(planId) {
    return deepLinkToSubscriptions({ skuAndroid: planId, packageNameAndroid: packageName });
  }

  return {
    store: STORE,
    listsPending: STORE === "google",
    getPlans: connected(getPlans),
    getPrices: connected(getPrices),
    purchase: connected(purchase),
    restore: connected(restore),
    getTransactions: connected(getTransactions),
    finish: connected(finish),
    manageSubscription: connected(manageSubscription),
    onTransaction,
  };
}
