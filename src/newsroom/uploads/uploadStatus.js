import { Unreachable } from "../../lib/errors.js";

/** An "interrupted" upload lost its connection, and is tried again by itself. */
export function isUnderWay({ status }) {
  return ["waiting", "sending", "interrupted"].includes(status);
}

/** A "repeat" was on sale already. */
export function isOnSale({ status }) {
  return status === "done" || status === "repeat";
}

/** A "failed" upload can be tried again. A "refused" file would be refused again for what it is. */
export function hasFailed({ status }) {
  return status === "failed" || status === "refused";
}

export function needsItsFile(upload) {
  return isUnderWay(upload) || upload.status === "failed";
}

export function statusAfter(error) {
  if (error instanceof Unreachable) return "interrupted";
  return error.code === "invalid-argument" ? "refused" : "failed";
}

/** "Caricati 3 di 10" */
export function progressLabelOf(uploads) {
  return `Caricati ${uploads.filter(isOnSale).length} di ${uploads.length}`;
}

export function failuresLabelOf(uploads) {
  const count = uploads.filter(hasFailed).length;
  return count === 1 ? "1 file non caricato" : `${count} file non caricati`;
}
