import { invalidInput } from "../refusal.js";

const MAX_SPREADSHEET_BYTES = 5 * 1024 * 1024;
export const MAX_SPREADSHEET_ROWS = 20_000;
export const MAX_SPREADSHEET_COLUMNS = 200;
export const IMPORT_SECONDS = 540;

export const TOO_MANY_ROWS = "Il foglio ha più di 20.000 righe: dividilo in più parti.";

export function requireSpreadsheetSize(byteCount) {
  if (byteCount > MAX_SPREADSHEET_BYTES)
    throw invalidInput("Il foglio supera i 5 MB: dividilo in più parti.");
}
