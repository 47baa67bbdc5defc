import pMap from "p-map";
import { channelIdOf } from "../../domain/alerts/alertMessages.js";
import { SECOND } from "../../domain/time.js";
import { outcomeOf, secondsToDeliver } from "./failures.js";

export const FCM_URL = "https://fcm.googleapis.com";

const REQUESTS_AT_ONCE = 100;
const REQUEST_DEADLINE = 10 * SECOND;

// FCM keeps only the last "notification" message for a phone that is out of reach, but every data
// message. expo-notifications draws an alert from these keys, and hands the app what is under "body".
function fcmMessageOf({ id, tag, kind, matchId, title, body, isQuiet }, token) {
  const forApp = JSON.stringify({ id, kind, matchId, isQuiet });
  return {
    token,
    data: { title, message: body, tag, channelId: channelIdOf({ isQuiet }), body: forApp },
    android: { priority: "high", ttl: `${secondsToDeliver(kind)}s` },
  };
}

async function failureOf(response) {
  const { error } = await response.json().catch(() => ({}));
  const reason = error?.details?.find(({ errorCode }) => errorCode)?.errorCode ?? error?.status;
  return { status: response.status, reason, isDead: reason === "UNREGISTERED" };
}

/**
 * Sends to Android phones through FCM's HTTP v1 API at `url`. `credential` is the Firebase app's.
 * firebase-admin's own sender has a fixed host, and takes any 404 for a dead token.
 */
export function createFcmSender({ url, projectId, credential }) {
  async function send(message, tokens) {
    const { access_token: accessToken } = await credential.getAccessToken();
    const failures = [];

    async function sendTo(token) {
      try {
        const response = await fetch(`${url}/v1/projects/${projectId}/messages:send`, {
          method: "POST",
          headers: { authorization: `Bearer ${accessToken}`, "content-type": "application/json" },
          body: JSON.stringify({ message: fcmMessageOf(message, token) }),
          signal: AbortSignal.timeout(REQUEST_DEADLINE),
        });
        // An unread reply would keep its connection from the next request.
        if (response.ok) await response.arrayBuffer();
        else failures.push({ token, ...(await failureOf(response)) });
      } catch (error) {
        failures.push({ token, reason: error.message, isDead: false });
      }
    }

    await pMap(tokens, sendTo, { concurrency: REQUESTS_AT_ONCE });
    return outcomeOf("FCM", failures);
  }

  return { send };
}
