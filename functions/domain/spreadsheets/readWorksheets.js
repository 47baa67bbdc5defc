import { invalidInput } from "../refusal.js";
import { calendarLayout } from "./calendarLayout.js";
import { findColumns } from "./columns.js";
import { MAX_SPREADSHEET_ROWS, TOO_MANY_ROWS } from "./limits.js";
import { partsOf } from "./parts.js";
import { readTable } from "./readTable.js";
import { rosterLayout } from "./rosterLayout.js";

export const LAYOUTS = { calendar: calendarLayout, roster: rosterLayout };

const PERSON_FIELDS = ["firstName", "surnameAndName", "nameAndSurname", "birthYear"];

function withHeaders(worksheets, layout, choices) {
  return worksheets.map((worksheet) => ({
    ...worksheet,
    header: findColumns(worksheet.table, layout, choices),
  }));
}

function layoutOf(worksheets, remembered) {
  const headersAs = (layout) =>
    withHeaders(worksheets, layout, { remembered }).map(({ header }) => header);
  if (headersAs(calendarLayout).some(({ isRecognised }) => isRecognised)) return calendarLayout;

  const listsPeople = ({ isRecognised, fields }) =>
    isRecognised || PERSON_FIELDS.some((field) => fields.includes(field));
  return headersAs(rosterLayout).some(listsPeople) ? rosterLayout : calendarLayout;
}

/** Those that have the columns. Failing that, the longest and any that are laid out like it. */
function worksheetsToRead(worksheets, layout, remembered) {
  const headed = withHeaders(worksheets, layout, { remembered });
  const isBareCalendar = ({ row, missing, fields }) =>
    row === 0 && missing.length === 0 && fields.includes("day");
  const evident = headed.filter(({ header }) => header.isRecognised || isBareCalendar(header));
  if (evident.length > 0) return evident;

  const [longest] = [...headed].sort((first, second) => second.table.length - first.table.length);
  return headed.filter(({ header }) => header.headings.join() === longest.header.headings.join());
}

function columnsOf(worksheets) {
  const columns = worksheets.flatMap(({ header }) => header.columns);
  const doubtKeys = new Set(columns.filter(({ isDoubt }) => isDoubt).map(({ key }) => key));
  const byKey = new Map(columns.map((column) => [column.key, column]));
  return [...byKey.values()].map((column) => ({ ...column, isDoubt: doubtKeys.has(column.key) }));
}

function readAll(worksheets, layout, season) {
  const lines = worksheets.flatMap(({ table, header }) =>
    table.filter(({ row }) => row > header.row),
  );
  if (lines.length > MAX_SPREADSHEET_ROWS) throw invalidInput(TOO_MANY_ROWS);

  const readings = worksheets.map((worksheet) => readTable(worksheet, layout, season));
  const listed = (list) =>
    readings.flatMap((reading, index) => {
      if (worksheets.length === 1) return reading[list];
      return reading[list].map((item) => ({ ...item, worksheet: worksheets[index].name }));
    });
  const [rows, errors, skippedRows] = ["rows", "errors", "skippedRows"].map(listed);
  if (rows.length + errors.length === 0) {
    throw invalidInput("Sotto i nomi delle colonne non c'è nessuna riga da importare.");
  }
  return { parts: partsOf(rows, layout), errors, skippedRows };
}

/**
 * Understands a spreadsheet's `{ name, table }` worksheets. With no `kind`, the columns tell it.
 * Gives the `kind`, the `columns`, the `missingColumns` and, if none is missing, the `parts`, the
 * `errors` and what it passed over. A row's number is the spreadsheet's own, and where several
 * worksheets are read it also has its `worksheet`. A date with no year is of the `season`.
 */
export function readWorksheets(worksheets, { kind, answers, remembered, season }) {
  const filled = worksheets.filter(({ table }) => table.length > 0);
  if (filled.length === 0) throw invalidInput("Il foglio è vuoto.");

  const layout = LAYOUTS[kind] ?? layoutOf(filled, remembered);
  const chosen = worksheetsToRead(filled, layout, remembered);
  const headed = withHeaders(chosen, layout, { answers, remembered });
  const missing = [...new Set(headed.flatMap(({ header }) => header.missing))];
  const readNames = chosen.map(({ name }) => name);
  return {
    kind: layout.kind,
    columns: columnsOf(headed),
    missingColumns: missing.map((field) => layout.columns[field].label),
    skippedWorksheets: filled.map(({ name }) => name).filter((name) => !readNames.includes(name)),
    ...(missing.length > 0
      ? { parts: [], errors: [], skippedRows: [] }
      : readAll(headed, layout, season)),
  };
}

export function missingColumnsFaultOf({ missingColumns }) {
  if (missingColumns.length === 0) return null;
  return `Tra le colonne non trovo: ${missingColumns.map((name) => `«${name}»`).join(", ")}.`;
}

/** "Riga 4", or "Under 15, riga 4" */
export function rowLabelOf({ row, worksheet }) {
  return worksheet ? `${worksheet}, riga ${row}` : `Riga ${row}`;
}
