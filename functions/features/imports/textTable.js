import iconv from "iconv-lite";
import { detect } from "jschardet";
import Papa from "papaparse";
import { invalidInput } from "../../domain/refusal.js";
import { findColumns } from "../../domain/spreadsheets/columns.js";
import { findHeader } from "../../domain/spreadsheets/header.js";
import { MAX_SPREADSHEET_ROWS, TOO_MANY_ROWS } from "../../domain/spreadsheets/limits.js";
import { LAYOUTS } from "../../domain/spreadsheets/readWorksheets.js";

const detectEncodings = ["UTF-8", "windows-1252", "UTF-16LE", "UTF-16BE"];
const DELIMITERS = ["\t", ";", ",", "|"];
const PREVIEW_ROWS = 50;

export function decodeText(bytes) {
  try {
    return iconv.decode(bytes, detect(bytes, { detectEncodings }).encoding);
  } catch {
    throw invalidInput("Il file non è un testo leggibile: salvalo come CSV UTF-8 o XLSX.");
  }
}

/**
 * A spreadsheet copies `"G. Verdi" sintetico` as it is, where a CSV parser expects its quotes to be
 * escaped. In a file, a quote that is never closed stays an error: the file may have been cut short.
 */
function withOwnQuotesEscaped(text, delimiter, isPasted) {
  const inside = delimiter === "\t" ? '[^"\\t]*' : '[^"]*';
  const border = `${delimiter}\\n`;
  const quoted = `"${inside}(?:""${inside})*" *(?![^${border}])`;
  const startingWithQuote = new RegExp(`(?<![^${border}])(?:${quoted}|("[^${border}]*))`, "g");
  return text.replace(startingWithQuote, (cell, unescaped) => {
    const isOwn = unescaped && (isPasted || /^"[^"]+"/.test(cell));
    return isOwn ? `"${cell.replaceAll('"', '""')}"` : cell;
  });
}

function startOf(text, delimiter) {
  const { data } = Papa.parse(text, { delimiter, preview: PREVIEW_ROWS });
  return data.map((rawCells, index) => ({ row: index + 1, rawCells }));
}

/** The one under which most headings appear, since a title would mislead a guess; else the commonest. */
function delimiterOf(text) {
  const trials = DELIMITERS.map((delimiter) => {
    const table = startOf(text, delimiter);
    const splits = table.flatMap(({ rawCells }) => rawCells).length - table.length;
    const counts = Object.values(LAYOUTS).map((layout) => findHeader(table, layout).knownCount);
    return { delimiter, knownCount: Math.max(...counts), splits };
  });
  trials.sort(
    (first, second) => second.knownCount - first.knownCount || second.splits - first.splits,
  );
  return trials[0].delimiter;
}

export function hasCalendarHeader(text) {
  return findColumns(startOf(text, delimiterOf(text)), LAYOUTS.calendar).isRecognised;
}

/** The `{ row, rawCells }` of each line that is not empty. */
export function tableOfText(text, { isPasted }) {
  const lines = text.replace(/\r\n?/g, "\n");
  const delimiter = delimiterOf(lines);
  const table = [];
  let row = 0;
  Papa.parse(withOwnQuotesEscaped(lines, delimiter, isPasted), {
    delimiter,
    step({ data: rawCells, errors }) {
      row += 1;
      if (errors.length > 0) {
        throw invalidInput(`Riga ${row}: ci sono virgolette fuori posto o non chiuse.`);
      }
      if (rawCells.some((cell) => cell.trim() !== "")) table.push({ row, rawCells });
      if (table.length > MAX_SPREADSHEET_ROWS + PREVIEW_ROWS) throw invalidInput(TOO_MANY_ROWS);
    },
  });
  return table;
}
