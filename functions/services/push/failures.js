import * as logger from "firebase-functions/logger";
import { DAY, HOUR, SECOND } from "../../domain/time.js";

/** How long an alert waits for a phone that is off. A score is soon old news; a new time is not. */
export function secondsToDeliver(kind) {
  return (["change", "photos"].includes(kind) ? DAY : 2 * HOUR) / SECOND;
}

function isPassing({ status }) {
  return !Number.isInteger(status) || status === 429 || status >= 500;
}

/**
 * A sender's answer from its failures, each `{ token, isDead, status, reason }`, where `status` is
 * the HTTP status if there was a reply. What is refused for good is only logged: a wrong key or
 * payload of ours must not cost anyone their token.
 */
export function outcomeOf(serviceName, failures) {
  const tokensOf = (some) => some.map(({ token }) => token);
  const troubles = failures.filter(({ isDead }) => !isDead);
  if (troubles.length > 0) {
    const reasons = [...new Set(troubles.map(({ reason }) => reason))];
    logger.warn(`${serviceName} did not take ${troubles.length} alerts`, { reasons });
  }
  return {
    deadTokens: tokensOf(failures.filter(({ isDead }) => isDead)),
    failedTokens: tokensOf(troubles.filter(isPassing)),
  };
}
