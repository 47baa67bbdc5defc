import { invalidInput } from "../refusal.js";

const MEGABYTE = 1024 * 1024;

export const MAX_PDF_PAGES = 300;
export const MAX_LINES = 30_000;
export const MAX_LINE_LENGTH = 600;
export const MAX_DECISIONS = 1000;
export const INBOX_SECONDS = 540;

export const TOO_MANY_LINES = "Il testo ha più di 30.000 righe: incolla solo quelle recenti.";

export function requireFileSize(byteCount) {
  if (byteCount > 20 * MEGABYTE)
    throw invalidInput("Il file supera i 20 MB: dividilo in più parti.");
}

export function requireTextSize(length) {
  if (length > 5 * MEGABYTE) throw invalidInput("Il testo supera i 5 MB: dividilo in più parti.");
}
