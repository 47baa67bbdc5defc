import { Refusal } from "../domain/refusal.js";
import { MINUTE } from "../domain/time.js";

const MAX_CALLS_A_MINUTE = 240;

// On "internal" the app keeps what it was sending, such as a payment to confirm, and tries again.
function tooManyCalls() {
  const message = "Troppe richieste in poco tempo da questo account. Riprova tra un minuto.";
  return new Refusal("internal", message, {}, "tooManyCalls");
}

/**
 * Gives `countCall(auth)`, which refuses an account that calls faster than anyone can tap. It counts
 * in the instance's memory, so a call costs no read or write for it. Editors are not counted: an
 * outbox sends a Sunday's results in one go.
 */
export function createCallLimit(now) {
  const countsByUser = new Map();
  let minuteEndsAt = 0;

  return function countCall(auth) {
    if (!auth || auth.token.role === "editor") return;
    if (now() >= minuteEndsAt) {
      countsByUser.clear();
      minuteEndsAt = now() + MINUTE;
    }
    const count = countsByUser.get(auth.uid) ?? 0;
    if (count >= MAX_CALLS_A_MINUTE) throw tooManyCalls();
    countsByUser.set(auth.uid, count + 1);
  };
}
