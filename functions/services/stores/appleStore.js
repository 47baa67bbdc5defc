import { Refusal } from "../../domain/refusal.js";
import { createAppleApi } from "./appleApi.js";
import { readAppleSigned } from "./appleSignature.js";

/** Apple's own addresses, and the SHA-256 fingerprint of "Apple Root CA - G3". */
export const APPLE_SERVICE = {
  urls: {
    production: "https://api.storekit.apple.com",
    sandbox: "https://api.storekit-sandbox.apple.com",
  },
  rootFingerprint:
    "63:34:3A:BF:B8:9A:6A:03:EB:B5:7E:9B:3F:5F:A7:BE:7C:4F:5C:75:6F:30:17:B3:A8:C4:88:C3:65:3E:91:79",
};

const STATES = { 1: "active", 2: "expired", 3: "hold", 4: "grace", 5: "refunded" };

// Each renewal is a transaction of its own, so a subscription is known by its first one.
function hintOf({ type, transactionId, originalTransactionId }) {
  return type === "Auto-Renewable Subscription"
    ? { kind: "subscription", transactionId: originalTransactionId }
    : { kind: "consumable", transactionId };
}

function purchaseOf(transaction, standing) {
  return {
    purchaseId: hintOf(transaction).transactionId,
    previousId: null,
    productId: transaction.productId,
    checkoutId: transaction.appAccountToken?.toLowerCase() ?? null,
    isSandbox: transaction.environment !== "Production",
    ...standing,
  };
}

/** `settings` is `{ bundleId, issuerId, keyId, privateKey, ...APPLE_SERVICE }`. */
export function createAppleStore(settings) {
  const { bundleId, rootFingerprint } = settings;
  const api = createAppleApi(settings);

  async function requireSigned(signed) {
    const payload = await readAppleSigned(signed, rootFingerprint);
    if (!payload) throw new Error("The App Store's reply does not carry Apple's signature.");
    return payload;
  }

  async function readSubscription({ originalTransactionId }) {
    const reply = await api.lookUp("subscriptions", originalTransactionId);
    const latest = reply?.data
      .flatMap((group) => group.lastTransactions)
      .find((item) => item.originalTransactionId === originalTransactionId);
    if (!latest) return null;

    const transaction = await requireSigned(latest.signedTransactionInfo);
    const renewal = await requireSigned(latest.signedRenewalInfo);
    const state = STATES[latest.status] ?? "expired";
    const graceEnd = state === "grace" ? renewal.gracePeriodExpiresDate : null;
    return purchaseOf(transaction, {
      state,
      expiresAt: graceEnd ?? transaction.expiresDate,
      willRenew: renewal.autoRenewStatus === 1,
    });
  }

  async function readPurchase({ transactionId }) {
    const reply = await api.lookUp("transactions", transactionId);
    const transaction = reply && (await requireSigned(reply.signedTransactionInfo));
    if (transaction?.bundleId !== bundleId) return null;
    if (hintOf(transaction).kind === "subscription") return readSubscription(transaction);

    const state = transaction.revocationDate ? "refunded" : "active";
    return purchaseOf(transaction, { state, expiresAt: null, willRenew: false });
  }

  async function isProofOf({ purchaseId }, proof) {
    const transaction = await readAppleSigned(proof, rootFingerprint);
    return transaction?.bundleId === bundleId && hintOf(transaction).transactionId === purchaseId;
  }

  async function hintOfNotification({ data }) {
    if (data?.bundleId !== bundleId || !data.signedTransactionInfo) return null;
    return hintOf(await requireSigned(data.signedTransactionInfo));
  }

  async function readNotification({ body }) {
    const notification = await readAppleSigned(body?.signedPayload, rootFingerprint);
    if (!notification) throw new Refusal("unauthenticated", "Notifica non firmata da Apple.");
    return hintOfNotification(notification);
  }

  async function listRefunds({ from, to }) {
    const filter = { startDate: from, endDate: to, notificationType: "REFUND" };
    const hints = [];
    for (const signed of await api.listNotifications(filter)) {
      hints.push(await hintOfNotification(await requireSigned(signed)));
    }
    return hints.filter(Boolean);
  }

  return { readPurchase, isProofOf, readNotification, listRefunds };
}
