import { invalidInput } from "../../domain/refusal.js";
import { calendarLayout } from "../../domain/spreadsheets/calendarLayout.js";
import { requireSpreadsheetSize } from "../../domain/spreadsheets/limits.js";
import { readTable } from "../../domain/spreadsheets/readTable.js";
import { rosterLayout } from "../../domain/spreadsheets/rosterLayout.js";
import { decodeText, tableOfText } from "./textTable.js";
import { tableOfWorkbook } from "./workbookTable.js";

export const LAYOUTS = { calendar: calendarLayout, roster: rosterLayout };

const ZIP_SIGNATURE = "504b0304";

async function tableOfFile({ name, bytes }, layout) {
  if (/\.(xls|ods|numbers|pdf|docx?|zip)$/i.test(name)) {
    throw invalidInput("Questo tipo di file non si può leggere: salvalo come CSV o XLSX.");
  }
  // A file that came through a chat or a cloud drive may have lost its extension.
  const isZip = bytes.toString("hex", 0, 4) === ZIP_SIGNATURE;
  if (isZip || /\.xls[xm]$/i.test(name)) return tableOfWorkbook(bytes, layout);
  return tableOfText(decodeText(bytes), layout);
}

/** Reads pasted `{ text }` or a file's `{ name, bytes }` as a "calendar" or a "roster". */
export async function readSpreadsheet(kind, source) {
  const layout = LAYOUTS[kind];
  const byteCount = Buffer.byteLength(source.bytes ?? source.text);
  requireSpreadsheetSize(byteCount);
  if (byteCount === 0) throw invalidInput("Il foglio è vuoto.");

  const table = source.bytes ? await tableOfFile(source, layout) : tableOfText(source.text, layout);
  return readTable(table, layout);
}
