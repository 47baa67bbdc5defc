import { Refusal } from "../../functions/domain/refusal.js";

/** No answer came. The server may have acted all the same, so whatever is sent again must be safe. */
export class Unreachable extends Error {
  constructor(cause, message = "Il server non risponde. Controlla la connessione e riprova.") {
    super(message, { cause });
    this.name = "Unreachable";
  }
}

const SERVER_FAULT_CODES = ["internal", "data-loss"];

/** Whether the server said no to what was asked. After any other error the same call can work. */
export function isFinalAnswer(error) {
  if (!(error instanceof Refusal)) return false;
  return !SERVER_FAULT_CODES.includes(error.code) && error.code !== "unauthenticated";
}

/** Whether an error is a fault of the app or the server, and so belongs in the log. */
export function isFault(error) {
  if (error instanceof Refusal) return SERVER_FAULT_CODES.includes(error.code) && !error.reason;
  return !(error instanceof Unreachable);
}

/** The Italian sentence to show for any error. A library's own text is never shown. */
export function messageOf(error) {
  const isOurs = error instanceof Refusal || error instanceof Unreachable;
  return isOurs ? error.message : "Qualcosa non ha funzionato. Riprova.";
}

/** A connection can be up and dead, and then nothing fails by itself. */
export async function withDeadline(promise, milliseconds) {
  let timer;
  const deadline = new Promise((resolve, reject) => {
    timer = setTimeout(() => reject(new Unreachable()), milliseconds);
  });
  try {
    return await Promise.race([promise, deadline]);
  } finally {
    clearTimeout(timer);
  }
}
