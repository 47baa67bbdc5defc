import pLimit from "p-limit";
import { MINUTE, SECOND } from "../../../functions/domain/time.js";
import { Unreachable } from "../../lib/errors.js";

const MAX_MATCHES_AT_ONCE = 10;
const FIRST_RETRY_DELAY = 2 * SECOND;
const MAX_RETRY_DELAY = 2 * MINUTE;
// Nothing tells the phone that a dead connection has come back, and a goal may be waiting for it.
export const MAX_SIGNAL_RETRY_DELAY = 15 * SECOND;

function retryDelayOf(error, earlierFailures) {
  const maxDelay = error instanceof Unreachable ? MAX_SIGNAL_RETRY_DELAY : MAX_RETRY_DELAY;
  return Math.min(FIRST_RETRY_DELAY * 2 ** earlierFailures, maxDelay);
}

/**
 * Runs `sendNext(matchId)` for as long as `canSend(matchId)`: one call at a time for a match, and
 * different matches side by side. A match whose call fails is tried again, later each time.
 */
export function createScheduler({ canSend, sendNext }) {
  const limit = pLimit(MAX_MATCHES_AT_ONCE);
  const attempts = new Map();
  const retryTimers = new Map();

  function retryLater(matchId, error, earlierFailures) {
    const retry = () => sendMatch(matchId, earlierFailures + 1);
    retryTimers.set(matchId, setTimeout(retry, retryDelayOf(error, earlierFailures)));
  }

  async function attempt(matchId, earlierFailures) {
    try {
      while (canSend(matchId)) await limit(sendNext, matchId);
    } catch (error) {
      if (canSend(matchId)) retryLater(matchId, error, earlierFailures);
    }
    attempts.delete(matchId);
  }

  /** Resolves once the match has nothing left that can go, or a call has failed. */
  async function sendMatch(matchId, earlierFailures = 0) {
    clearTimeout(retryTimers.get(matchId));
    if (!attempts.has(matchId) && canSend(matchId)) {
      attempts.set(matchId, attempt(matchId, earlierFailures));
    }
    await attempts.get(matchId);
  }

  function cancelRetries() {
    for (const timer of retryTimers.values()) clearTimeout(timer);
  }

  return { sendMatch, cancelRetries };
}
