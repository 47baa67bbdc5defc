import { Refusal } from "./refusal.js";

/** The shape of stored documents and of calls that this code speaks. Each migration raises it. */
export const FORMAT = 9;

/** Raise it when an older app would misread a reply or a public document. */
const MIN_APP_FORMAT = 2;

/** The first release names no format, in its calls or in its database. */
export const FIRST_FORMAT = 1;

// "internal" is the code on which every app, the first included, keeps its taps and tries again.
function refusalToWaitOn(reason, message) {
  return new Refusal("internal", message, {}, reason);
}

export function appTooOld() {
  return refusalToWaitOn(
    "appTooOld",
    "Questa versione di Tribunetta è troppo vecchia: aggiornala dallo store. Ciò che è da inviare resta sul telefono.",
  );
}

export function serverUpgrading() {
  return refusalToWaitOn("serverUpgrading", "Stiamo aggiornando il servizio. Riprova tra poco.");
}

/** Refuses a call from an app that is too old for this server, or newer than it. */
export function requireAppFormat(format) {
  if (!Number.isInteger(format) || format < MIN_APP_FORMAT) throw appTooOld();
  if (format > FORMAT) throw serverUpgrading();
}
