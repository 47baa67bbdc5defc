import { invalidInput } from "../../domain/refusal.js";
import { calendarSheet } from "../../domain/sheets/calendarSheet.js";
import { requireSheetSize } from "../../domain/sheets/limits.js";
import { readTable } from "../../domain/sheets/readTable.js";
import { rosterSheet } from "../../domain/sheets/rosterSheet.js";
import { decodeText, tableOfText } from "./textTable.js";
import { tableOfWorkbook } from "./workbookTable.js";

export const SHEETS = { calendar: calendarSheet, roster: rosterSheet };

const ZIP_SIGNATURE = "504b0304";

async function tableOfFile({ name, bytes }, sheet) {
  if (/\.(xls|ods|numbers|pdf|docx?|zip)$/i.test(name)) {
    throw invalidInput("Questo tipo di file non si può leggere: salvalo come CSV o XLSX.");
  }
  // A file that came through a chat or a cloud drive may have lost its extension.
  const isZip = bytes.toString("hex", 0, 4) === ZIP_SIGNATURE;
  if (isZip || /\.xls[xm]$/i.test(name)) return tableOfWorkbook(bytes, sheet);
  return tableOfText(decodeText(bytes), sheet);
}

/** Reads pasted `{ text }` or a file's `{ name, bytes }` as a "calendar" or a "roster". */
export async function readSheet(kind, source) {
  const sheet = SHEETS[kind];
  const byteCount = Buffer.byteLength(source.bytes ?? source.text);
  requireSheetSize(byteCount);
  if (byteCount === 0) throw invalidInput("Il foglio è vuoto.");

  const table = source.bytes ? await tableOfFile(source, sheet) : tableOfText(source.text, sheet);
  return readTable(table, sheet);
}
