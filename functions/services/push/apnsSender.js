import { createHash } from "node:crypto";
import apn from "@parse/node-apn";
import { SECOND } from "../../domain/time.js";
import { outcomeOf, secondsToDeliver } from "./failures.js";

export const APNS_SERVERS = {
  production: { address: "api.push.apple.com", port: 443 },
  sandbox: { address: "api.sandbox.push.apple.com", port: 443 },
};

const GONE = 410;

function notificationOf({ id, tag, kind, matchId, title, body, isQuiet }, bundleId) {
  return new apn.Notification({
    topic: bundleId,
    pushType: "alert",
    expiry: Math.floor(Date.now() / SECOND) + secondsToDeliver(kind),
    // APNs takes 64 bytes here, and a tag can be longer.
    collapseId: createHash("sha256").update(tag).digest("base64url"),
    threadId: matchId,
    alert: { title, body },
    ...(isQuiet ? { interruptionLevel: "passive" } : { sound: "default" }),
    // expo-notifications hands the app only what is under "body".
    payload: { body: { id, kind, matchId, isQuiet } },
  });
}

function failureOf({ device, status, response, error }) {
  const reason = response?.reason ?? error?.message;
  return { token: device, status, reason, isDead: status === GONE };
}

function isUnanswered({ status }) {
  return !Number.isInteger(status);
}

/** Sends to iPhones. `server` is one of `APNS_SERVERS`, and `privateKey` the text of a .p8 file. */
export function createApnsSender({ server, bundleId, teamId, keyId, privateKey }) {
  if (!server?.address) throw new Error("The APNs sender needs its server's address.");
  const token = { key: Buffer.from(privateKey), keyId, teamId };
  const connect = () => new apn.Provider({ ...server, token });
  let provider = connect();

  // node-apn would go on using a connection that has gone silent, as an idle instance's does.
  function replace(silent) {
    if (provider !== silent) return;
    provider = connect();
    // Not awaited: a silent connection may never finish closing.
    silent.shutdown();
  }

  async function sendOnce(notification, tokens) {
    const used = provider;
    const { failed } = await used.send(notification, tokens);
    if (failed.some(isUnanswered)) replace(used);
    return failed;
  }

  async function send(message, tokens) {
    const notification = notificationOf(message, bundleId);
    const failed = await sendOnce(notification, tokens);
    const refused = failed.filter((failure) => !isUnanswered(failure));
    const unanswered = failed.filter(isUnanswered).map(({ device }) => device);
    const failedAgain = await sendOnce(notification, unanswered);
    return outcomeOf("APNs", [...refused, ...failedAgain].map(failureOf));
  }

  return { send, close: () => provider.shutdown() };
}
