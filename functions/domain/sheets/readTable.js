import { invalidInput, Refusal } from "../refusal.js";
import { nameKey } from "../search.js";
import { cleanCell, shortened } from "./cells.js";
import { bestSpellings } from "./clubs.js";
import { findHeader, requireWholeHeader } from "./header.js";
import { MOST_SHEET_ROWS, TOO_MANY_ROWS } from "./limits.js";
import { isCaption, isMostlyFilled, readLine } from "./lines.js";
import { skipUnknownColumns } from "./unknownColumns.js";

const LONGEST_CAPTION = 80;

function linesOf(table, firstRow) {
  const lines = [];
  for (const [index, rawCells] of table.entries()) {
    if (rawCells.some((cell) => cell.trim() !== ""))
      lines.push({ row: firstRow + index, rawCells });
    if (lines.length > MOST_SHEET_ROWS) throw invalidInput(TOO_MANY_ROWS);
  }
  return lines.map((line) => ({ ...line, cells: line.rawCells.map(cleanCell) }));
}

function claim(claims, rowByClaim, row) {
  const taken = claims.find(({ key }) => rowByClaim.has(key));
  if (taken) throw invalidInput(`${taken.clash}, alla riga ${rowByClaim.get(taken.key)}.`);
  for (const { key } of claims) rowByClaim.set(key, row);
}

function withOneSpellingPerClub(rows, { clubFields }) {
  const spellings = bestSpellings(rows.flatMap((row) => clubFields.map((field) => row[field])));
  return rows.map((row) => {
    const clubs = clubFields.map((field) => [field, spellings.get(nameKey(row[field]))]);
    return { ...row, ...Object.fromEntries(clubs) };
  });
}

function readLines(lines, header, sheet) {
  const rows = [];
  const errors = [];
  const skippedRows = [];
  const rowByClaim = new Map();
  for (const line of lines) {
    const { row, cells } = line;
    if (isCaption(line, header, sheet)) {
      skippedRows.push({ row, text: shortened(cells.join(" ").trim(), LONGEST_CAPTION) });
      continue;
    }
    try {
      const understood = readLine(line, header, sheet);
      claim(sheet.claimsOf(understood), rowByClaim, row);
      rows.push({ row, ...understood });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      errors.push({ row, message: error.message });
    }
  }
  return { rows: withOneSpellingPerClub(rows, sheet), errors, skippedRows };
}

// Sorting a sheet with its header leaves rows above it, which must not pass for titles.
function requireOnlyTitles(lines, header, sheet) {
  const filledLines = lines.filter((line) => isMostlyFilled(line, header));
  const [stray] = readLines(filledLines, header, sheet).rows;
  if (stray) {
    throw invalidInput(
      `Riga ${stray.row}: sta sopra i nomi delle colonne. Spostala sotto o toglila.`,
    );
  }
}

/**
 * Understands a table of texts as a `calendarSheet` or a `rosterSheet`. Gives the `rows` that it
 * understood, the `errors`, and what it passed over; `row` counts as a spreadsheet does.
 */
export function readTable(table, sheet) {
  const header = findHeader(table, sheet);
  requireWholeHeader(header, sheet);
  requireOnlyTitles(linesOf(table.slice(0, header.row - 1), 1), header, sheet);

  const lines = linesOf(table.slice(header.row), header.row + 1);
  const skippedColumns = skipUnknownColumns(lines, header, sheet);
  const { rows, errors, skippedRows } = readLines(lines, header, sheet);
  if (rows.length + errors.length === 0) {
    throw invalidInput("Sotto i nomi delle colonne non c'è nessuna riga da importare.");
  }
  return { rows, errors, skippedRows, skippedColumns };
}
