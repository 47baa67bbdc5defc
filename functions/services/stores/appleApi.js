import { importPKCS8, SignJWT } from "jose";
import { requireSuccess, storeRequest } from "./storeRequest.js";

const LABEL = "The App Store";

// An id that is malformed, of the wrong kind, or not found.
const UNKNOWN_TRANSACTION_CODES = [4000006, 4000048, 4040010];

const isUnknown = ({ body }) => UNKNOWN_TRANSACTION_CODES.includes(body.errorCode);

// Until an app's first release, production answers 401 to everything.
const mayBeUnreleased = ({ status }) => status === 401;

/** The App Store Server API. */
export function createAppleApi({ bundleId, issuerId, keyId, privateKey, urls }) {
  async function send(url, body) {
    const token = await new SignJWT({ bid: bundleId })
      .setProtectedHeader({ alg: "ES256", kid: keyId, typ: "JWT" })
      .setIssuer(issuerId)
      .setAudience("appstoreconnect-v1")
      .setIssuedAt()
      .setExpirationTime("5m")
      .sign(await importPKCS8(privateKey, "ES256"));
    return storeRequest(url, { token, body });
  }

  /** Null for an unknown transaction. App Review and TestFlight buy in the sandbox. */
  async function lookUp(resource, transactionId) {
    const path = `/inApps/v1/${resource}/${encodeURIComponent(transactionId)}`;
    const production = await send(urls.production + path);
    const mayBeInSandbox = isUnknown(production) || mayBeUnreleased(production);
    const sandbox = mayBeInSandbox ? await send(urls.sandbox + path) : null;

    const reply = sandbox && !isUnknown(sandbox) ? sandbox : production;
    return isUnknown(reply) ? null : requireSuccess(LABEL, reply);
  }

  /** The signed payloads of the notifications that match `filter`, from every page. */
  async function listNotifications(filter) {
    const url = new URL(`${urls.production}/inApps/v1/notifications/history`);
    const payloads = [];
    let page;
    do {
      page = requireSuccess(LABEL, await send(url, filter));
      payloads.push(...(page.notificationHistory ?? []).map((item) => item.signedPayload));
      url.searchParams.set("paginationToken", page.paginationToken);
    } while (page.hasMore);
    return payloads;
  }

  return { lookUp, listNotifications };
}
