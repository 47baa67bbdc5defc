import express from "express";
import { jwtVerify, SignJWT } from "jose";
import { generateKeyPairSync, randomUUID } from "node:crypto";
import { DAY } from "../../functions/domain/time.js";
import { createGoogleStore } from "../../functions/services/stores/googleStore.js";
import { serve } from "./loopbackApi.js";

const PACKAGE_NAME = "it.tribunetta.test";
const EMAIL = "billing@tribunetta.test";
const ACCESS_TOKEN = "an-access-token";
const ACCOUNT_KEYS = generateKeyPairSync("rsa", { modulusLength: 2048 });
const GOOGLE_KEYS = generateKeyPairSync("rsa", { modulusLength: 2048 });

export const NOT_GOOGLES_KEY = ACCOUNT_KEYS.privateKey;

function refuse(response, code) {
  response.status(code).json({ error: { code, message: "The request failed." } });
}

function signInApiOf({ failures, signIns }) {
  const api = express.Router();

  api.post("/token", express.urlencoded(), async ({ body }, response) => {
    const { payload } = await jwtVerify(body.assertion, ACCOUNT_KEYS.publicKey);
    signIns.push(payload);
    if (failures.token) response.status(failures.token).json({ error: "invalid_grant" });
    else response.json({ access_token: ACCESS_TOKEN, expires_in: 3599, token_type: "Bearer" });
  });

  api.get("/certificates", (request, response) => {
    if (failures.certificates) refuse(response, failures.certificates);
    else response.json({ first: GOOGLE_KEYS.publicKey.export({ type: "spki", format: "pem" }) });
  });
  return api;
}

function purchasesApiOf({ sales, voidedPages, failures }) {
  const api = express.Router();

  api.use(({ headers }, response, next) => {
    if (headers.authorization !== `Bearer ${ACCESS_TOKEN}`) refuse(response, 401);
    else if (failures.api) refuse(response, failures.api);
    else next();
  });

  api.get("/:resource/tokens/:token", ({ params }, response) => {
    const sale = sales.get(`${params.resource}/${params.token}`);
    if (sale) response.json(sale);
    else refuse(response, 400);
  });

  api.post("/:resource/:productId/tokens/:token\\:acknowledge", ({ params }, response) => {
    const sale = sales.get(`${params.resource}v2/${params.token}`);
    sale.acknowledgementState = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED";
    response.status(204).end();
  });

  // Google leaves an empty list, and the last page's pagination, out of its reply.
  api.get("/voidedpurchases", ({ query }, response) => {
    const page = Number(query.token ?? 0);
    response.json({
      voidedPurchases: voidedPages[page]?.map((purchaseToken) => ({ purchaseToken })),
      tokenPagination: voidedPages[page + 1] && { nextPageToken: String(page + 1) },
    });
  });
  return api;
}

/** A Pub/Sub push of a real-time developer notification. `claims` and `key` alter its token. */
export async function aPlayNotification(news, { claims, key = GOOGLE_KEYS.privateKey } = {}) {
  const sender = { iss: "accounts.google.com", email: EMAIL, email_verified: true };
  const idToken = await new SignJWT({ ...sender, aud: PACKAGE_NAME, ...claims })
    .setProtectedHeader({ alg: "RS256", kid: "first" })
    .setIssuedAt()
    .setExpirationTime("1h")
    .sign(key);
  const notification = JSON.stringify({ version: "1.0", packageName: PACKAGE_NAME, ...news });
  return {
    headers: { authorization: `Bearer ${idToken}` },
    body: { message: { data: Buffer.from(notification).toString("base64") } },
  };
}

/**
 * The Play Developer API and Google's sign-in on loopback, and our `adapter` pointed at them. A
 * test may set `failures.api`, `.token` or `.certificates` to a status, and fill `voidedPages`.
 */
export async function aGooglePlay() {
  const state = { sales: new Map(), voidedPages: [], failures: {}, signIns: [] };
  const purchasesPath = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;
  const app = express().use(signInApiOf(state)).use(purchasesPath, purchasesApiOf(state));
  const url = await serve(app);

  function sell(resource, fields) {
    const token = `${randomUUID()}.AO-J1O_${randomUUID()}`;
    const sale = { acknowledgementState: "ACKNOWLEDGEMENT_STATE_PENDING", ...fields };
    state.sales.set(`${resource}/${token}`, sale);
    return { token, sale };
  }

  function sellPlan({ state = "ACTIVE", checkoutId, lineItem, ...fields } = {}) {
    const expiryTime = new Date(Date.now() + 30 * DAY).toISOString();
    const autoRenewingPlan = { autoRenewEnabled: true };
    return sell("subscriptionsv2", {
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      externalAccountIdentifiers: checkoutId && { obfuscatedExternalAccountId: checkoutId },
      lineItems: [{ productId: "monthly", expiryTime, autoRenewingPlan, ...lineItem }],
      ...fields,
    });
  }

  function sellPhoto({ state = "PURCHASED", ...fields } = {}) {
    return sell("productsv2", {
      purchaseStateContext: { purchaseState: state },
      productLineItem: [{ productId: "photos_1" }],
      ...fields,
    });
  }

  const privateKey = ACCOUNT_KEYS.privateKey.export({ type: "pkcs8", format: "pem" });
  const adapter = createGoogleStore({
    packageName: PACKAGE_NAME,
    serviceAccount: { client_email: EMAIL, private_key: privateKey },
    urls: { api: url, token: `${url}/token`, certificates: `${url}/certificates` },
  });
  return { ...state, sellPlan, sellPhoto, adapter };
}
