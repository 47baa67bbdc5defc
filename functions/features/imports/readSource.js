import { scopeOf } from "../../domain/competitions/scope.js";
import { isCalendar, readCalendars } from "../../domain/notices/calendar.js";
import { invalidInput } from "../../domain/refusal.js";
import { requireSpreadsheetSize } from "../../domain/spreadsheets/limits.js";
import { readWorksheets } from "../../domain/spreadsheets/readWorksheets.js";
import { isWorkbook } from "./source.js";
import { decodeText, hasCalendarHeader, tableOfText } from "./textTable.js";
import { worksheetsOfWorkbook } from "./workbookTable.js";

function readFederationCalendar(text) {
  const gironi = readCalendars(text);
  if (gironi.length === 0) throw invalidInput("In questo calendario non trovo nessuna partita.");
  const partOf = ({ name, rows }) => ({ name, scope: scopeOf(name), rows });
  return {
    kind: "calendar",
    columns: [],
    missingColumns: [],
    skippedWorksheets: [],
    parts: gironi.filter(({ rows }) => rows.length > 0).map(partOf),
    errors: gironi.flatMap(({ errors }) => errors),
    skippedRows: [],
  };
}

/** Understands pasted `{ text }` or a file's `{ name, bytes }`, as `readWorksheets` describes. */
export async function readSource(source, choices) {
  const { name = "", bytes } = source;
  const byteCount = Buffer.byteLength(bytes ?? source.text);
  requireSpreadsheetSize(byteCount);
  if (byteCount === 0) throw invalidInput("Il foglio è vuoto.");
  if (/\.(xls|ods|numbers|docx?|zip)$/i.test(name)) {
    throw invalidInput("Questo tipo di file non si può leggere: salvalo come CSV o XLSX.");
  }
  if (/\.pdf$/i.test(name)) throw invalidInput("Un PDF si apre da Redazione → In arrivo.");
  if (bytes && isWorkbook(source))
    return readWorksheets(await worksheetsOfWorkbook(bytes), choices);

  const text = bytes ? decodeText(bytes) : source.text;
  if (isCalendar(text) && !hasCalendarHeader(text)) return readFederationCalendar(text);
  return readWorksheets([{ name: "", table: tableOfText(text, { isPasted: !bytes }) }], choices);
}
