import { Refusal } from "../../domain/refusal.js";
import { isPlan } from "../../domain/shop/products.js";
import { createPushCheck, createTokenSource } from "./googleAuth.js";
import { parseConsumable, parseSubscription } from "./googlePurchases.js";
import { requireSuccess, storeRequest } from "./storeRequest.js";

export const GOOGLE_SERVICE = {
  urls: {
    api: "https://androidpublisher.googleapis.com",
    token: "https://oauth2.googleapis.com/token",
    certificates: "https://www.googleapis.com/oauth2/v1/certs",
  },
};

const LABEL = "Google Play";

// A token that is malformed, was never issued, or expired over 60 days ago.
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];
const VOIDED_SUBSCRIPTION = 1;

const KINDS = {
  subscription: { resource: "subscriptionsv2", purchaseOf: parseSubscription },
  consumable: { resource: "productsv2", purchaseOf: parseConsumable },
};

function hintOf(kind, { purchaseToken }) {
  return { kind, transactionId: purchaseToken };
}

// After a chargeback the purchase itself may still read as paid, so this hint carries the news.
function voidedHintOf(voided) {
  return { ...hintOf("consumable", voided), isVoided: true };
}

function hintOfNotification(notification) {
  const { subscriptionNotification, oneTimeProductNotification } = notification;
  const voided = notification.voidedPurchaseNotification;
  if (subscriptionNotification) return hintOf("subscription", subscriptionNotification);
  if (oneTimeProductNotification) return hintOf("consumable", oneTimeProductNotification);
  // One renewal can be voided while its subscription goes on.
  if (voided?.productType === VOIDED_SUBSCRIPTION) return hintOf("subscription", voided);
  return voided ? voidedHintOf(voided) : null;
}

/** `settings` is `{ packageName, serviceAccount, ...GOOGLE_SERVICE }`, with the key file parsed. */
export function createGoogleStore(settings) {
  const { packageName, urls } = settings;
  const purchasesUrl = `${urls.api}/androidpublisher/v3/applications/${packageName}/purchases`;
  const getToken = createTokenSource(settings);
  const isPushedByGoogle = createPushCheck(settings);

  async function send(path, body) {
    return storeRequest(`${purchasesUrl}/${path}`, { token: await getToken(), body });
  }

  async function readPurchase({ kind, transactionId }) {
    const { resource, purchaseOf } = KINDS[kind];
    const reply = await send(`${resource}/tokens/${encodeURIComponent(transactionId)}`);
    if (UNKNOWN_TOKEN_STATUSES.includes(reply.status)) return null;
    return purchaseOf(transactionId, requireSuccess(LABEL, reply));
  }

  // Google gives the purchase token to the buyer's phone alone, and it cannot be guessed.
  async function isProofOf({ purchaseId }, proof) {
    return proof === purchaseId;
  }

  async function acknowledge({ productId, purchaseId }) {
    const resource = isPlan(productId) ? "subscriptions" : "products";
    const path = `${resource}/${productId}/tokens/${encodeURIComponent(purchaseId)}:acknowledge`;
    requireSuccess(LABEL, await send(path, {}));
  }

  async function readNotification(request) {
    if (!(await isPushedByGoogle(request))) {
      throw new Refusal("unauthenticated", "Notifica non firmata da Google.");
    }
    const notification = JSON.parse(Buffer.from(request.body.message.data, "base64"));
    return notification.packageName === packageName ? hintOfNotification(notification) : null;
  }

  // Google refuses an end that is ahead of its own clock, and takes "now" when given none.
  async function listRefunds({ from }) {
    const query = new URLSearchParams({ startTime: from });
    const hints = [];
    let nextPageToken;
    do {
      const page = requireSuccess(LABEL, await send(`voidedpurchases?${query}`));
      hints.push(...(page.voidedPurchases ?? []).map(voidedHintOf));
      nextPageToken = page.tokenPagination?.nextPageToken;
      query.set("token", nextPageToken);
    } while (nextPageToken);
    return hints;
  }

  return { readPurchase, isProofOf, acknowledge, readNotification, listRefunds };
}
