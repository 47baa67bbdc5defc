import { invalidInput } from "../refusal.js";

const MOST_SHEET_BYTES = 5 * 1024 * 1024;
export const MOST_SHEET_ROWS = 20_000;
export const IMPORT_SECONDS = 540;

export const TOO_MANY_ROWS = "Il foglio ha più di 20.000 righe: dividilo in più parti.";

export function requireSheetSize(byteCount) {
  if (byteCount > MOST_SHEET_BYTES)
    throw invalidInput("Il foglio supera i 5 MB: dividilo in più parti.");
}
