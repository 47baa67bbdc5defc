import { JWT, OAuth2Client } from "google-auth-library";
import { STORE_TIMEOUT } from "./storeRequest.js";

const PUBLISHER_SCOPE = "https://www.googleapis.com/auth/androidpublisher";

// The library has no setting for a service account's token address, so its transport is given one.
function onlyTo(address) {
  const fetchImplementation = (url, options) => fetch(address, options);
  return { transporterOptions: { fetchImplementation, timeout: STORE_TIMEOUT } };
}

/** A function that gives an access token for the Play Developer API, kept until it expires. */
export function createTokenSource({ serviceAccount, urls }) {
  const { client_email: email, private_key: key } = serviceAccount;
  const client = new JWT({ email, key, scopes: [PUBLISHER_SCOPE], ...onlyTo(urls.token) });
  return async () => (await client.getAccessToken()).token;
}

/** A function that says whether a request was pushed by Pub/Sub as our own service account. */
export function createPushCheck({ serviceAccount, packageName, urls }) {
  const client = new OAuth2Client(onlyTo(urls.certificates));

  return async function isPushedByGoogle({ headers }) {
    const idToken = headers.authorization?.match(/^Bearer (\S+)$/)?.[1];
    if (!idToken) return false;

    const { certs } = await client.getFederatedSignonCertsAsync();
    const ticket = await client
      .verifySignedJwtWithCertsAsync(idToken, certs, packageName, client.issuers)
      .catch(() => null);
    const claims = ticket?.getPayload();
    return claims?.email === serviceAccount.client_email && claims.email_verified === true;
  };
}
