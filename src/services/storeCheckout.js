import { purchaseErrorListener, purchaseUpdatedListener, requestPurchase } from "expo-iap";

/** The checkout that a purchase of expo-iap was made for. iOS writes a UUID in capitals. */
export function checkoutIdOf(purchase) {
  return (purchase.appAccountToken ?? purchase.obfuscatedAccountIdAndroid)?.toLowerCase();
}

/** Google sells a subscription through one of its offers. We sell the base plan, at full price. */
export function basePlanOf(product) {
  return product.subscriptionOffers?.find((offer) => offer.id === offer.basePlanIdAndroid);
}

function requestFor(product, checkoutId) {
  const offerToken = basePlanOf(product)?.offerTokenAndroid;
  const offers = offerToken && { subscriptionOffers: [{ sku: product.id, offerToken }] };
  return {
    type: product.type,
    request: {
      apple: { sku: product.id, appAccountToken: checkoutId },
      google: { skus: [product.id], obfuscatedAccountId: checkoutId, ...offers },
    },
  };
}

/**
 * Opens the store's payment sheet and resolves to its purchase. The outcome may come from the call
 * or as an event: Android sends some errors only as events, and iOS drops an event it has sent before.
 */
export async function payInStore(product, checkoutId) {
  const listeners = [];
  try {
    return await new Promise((resolve, reject) => {
      function onPurchase(purchase) {
        if (checkoutIdOf(purchase) === checkoutId) resolve(purchase);
      }
      function onReply(reply) {
        const [purchase] = [reply].flat();
        if (purchase) resolve(purchase);
      }
      listeners.push(purchaseUpdatedListener(onPurchase), purchaseErrorListener(reject));
      requestPurchase(requestFor(product, checkoutId)).then(onReply, reject);
    });
  } finally {
    for (const listener of listeners) listener.remove();
  }
}
