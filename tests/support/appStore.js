import express from "express";
import { jwtVerify } from "jose";
import { generateKeyPairSync, randomInt } from "node:crypto";
import { DAY } from "../../functions/domain/time.js";
import { createAppleStore } from "../../functions/services/stores/appleStore.js";
import { anAppleSigner } from "./appleCertificates.js";
import { serve } from "./loopbackApi.js";

const APP = { bundleId: "it.tribunetta.test", issuerId: "an-issuer", keyId: "A1B2C3" };
const NOT_FOUND = { errorCode: 4040010, errorMessage: "Transaction id not found." };

async function isOurToken({ headers }, publicKey) {
  const expected = { issuer: APP.issuerId, audience: "appstoreconnect-v1", maxTokenAge: "1h" };
  const token = headers.authorization.replace("Bearer ", "");
  const verified = await jwtVerify(token, publicKey, expected).catch(() => null);
  return verified?.payload.bid === APP.bundleId && verified.protectedHeader.kid === APP.keyId;
}

function apiOf({ sales, refundPages, failures }, signer, publicKey) {
  const api = express().use(express.json());

  api.use("/:environment", async (request, response, next) => {
    const failure = failures[request.params.environment];
    if (failure) response.status(failure.status).send(failure.body);
    else if (await isOurToken(request, publicKey)) next();
    else response.status(401).send("Unauthenticated");
  });

  api.param("id", (request, response, next, id) => {
    request.sale = sales.find(({ transaction }) => transaction.transactionId === id);
    if (request.sale?.transaction.environment === request.params.environment) next();
    else response.status(404).json(NOT_FOUND);
  });

  api.get("/:environment/inApps/v1/transactions/:id", async ({ sale }, response) => {
    response.json({ signedTransactionInfo: await signer.sign(sale.transaction) });
  });

  api.get("/:environment/inApps/v1/subscriptions/:id", async ({ sale }, response) => {
    const { originalTransactionId } = sale.transaction;
    const latest = sales.findLast(
      ({ transaction }) => transaction.originalTransactionId === originalTransactionId,
    );
    const item = {
      originalTransactionId,
      status: latest.status,
      signedTransactionInfo: await signer.sign(latest.transaction),
      signedRenewalInfo: await signer.sign(latest.renewal),
    };
    response.json({ bundleId: APP.bundleId, data: [{ lastTransactions: [item] }] });
  });

  api.post("/Production/inApps/v1/notifications/history", ({ query, body }, response) => {
    const page = Number(query.paginationToken ?? 0);
    const hasMore = page + 1 < refundPages.length;
    response.status(body.startDate < body.endDate ? 200 : 400).json({
      notificationHistory: refundPages[page] ?? [],
      hasMore,
      paginationToken: hasMore ? String(page + 1) : undefined,
    });
  });
  return api;
}

/**
 * The App Store Server API on loopback, and our `adapter` pointed at it. A test may set
 * `failures.Production` or `failures.Sandbox` to `{ status, body }`, and fill `refundPages`.
 */
export async function anAppStore(settings) {
  const signer = anAppleSigner();
  const { publicKey, privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const state = { sales: [], refundPages: [], failures: {} };
  const url = await serve(apiOf(state, signer, publicKey));

  function sell({ status, renewal, ...fields }) {
    const transactionId = String(randomInt(10 ** 12, 10 ** 13));
    const ids = { transactionId, originalTransactionId: transactionId, bundleId: APP.bundleId };
    const transaction = { ...ids, environment: "Production", ...fields };
    state.sales.push({ transaction, status, renewal });
    return transaction;
  }

  function sellPlan(fields) {
    const plan = { type: "Auto-Renewable Subscription", productId: "monthly" };
    const standing = { status: 1, renewal: { autoRenewStatus: 1 } };
    return sell({ ...plan, ...standing, expiresDate: Date.now() + 30 * DAY, ...fields });
  }

  async function notificationOf(notificationType, transaction) {
    const signedTransactionInfo = transaction && (await signer.sign(transaction));
    const data = { bundleId: transaction?.bundleId ?? APP.bundleId, signedTransactionInfo };
    return { body: { signedPayload: await signer.sign({ notificationType, data }) } };
  }

  return {
    ...state,
    sign: signer.sign,
    sellPlan,
    sellPhoto: (fields) => sell({ type: "Consumable", productId: "photos_1", ...fields }),
    notificationOf,
    adapter: createAppleStore({
      ...APP,
      privateKey: privateKey.export({ type: "pkcs8", format: "pem" }),
      rootFingerprint: signer.rootFingerprint,
      urls: { production: `${url}/Production`, sandbox: `${url}/Sandbox` },
      ...settings,
    }),
  };
}
