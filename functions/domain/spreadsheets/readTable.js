import { invalidInput, Refusal } from "../refusal.js";
import { nameKey } from "../search.js";
import { cleanCell, isBlank, shortened } from "./cells.js";
import { bestSpellings } from "./clubs.js";
import { findHeader, requireWholeHeader } from "./header.js";
import { MAX_SPREADSHEET_ROWS, TOO_MANY_ROWS } from "./limits.js";
import { isCaption, isMostlyFilled, readLine } from "./lines.js";

const MAX_CAPTION_LENGTH = 80;

function linesOf(table, firstRow) {
  const lines = [];
  for (const [index, rawCells] of table.entries()) {
    if (rawCells.some((cell) => cell.trim() !== ""))
      lines.push({ row: firstRow + index, rawCells });
    if (lines.length > MAX_SPREADSHEET_ROWS) throw invalidInput(TOO_MANY_ROWS);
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

function readLines(lines, header, layout) {
  const rows = [];
  const errors = [];
  const skippedRows = [];
  const rowByClaim = new Map();
  for (const line of lines) {
    const { row, cells } = line;
    if (isCaption(line, header, layout)) {
      skippedRows.push({ row, text: shortened(cells.join(" ").trim(), MAX_CAPTION_LENGTH) });
      continue;
    }
    try {
      const understood = readLine(line, header, layout);
      claim(layout.claimsOf(understood), rowByClaim, row);
      rows.push({ row, ...understood });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      errors.push({ row, message: error.message });
    }
  }
  return { rows: withOneSpellingPerClub(rows, layout), errors, skippedRows };
}

// Sorting a spreadsheet with its header leaves rows above it, which must not pass for titles.
function requireOnlyTitles(lines, header, layout) {
  const filledLines = lines.filter((line) => isMostlyFilled(line, header));
  const [stray] = readLines(filledLines, header, layout).rows;
  if (stray) {
    throw invalidInput(
      `Riga ${stray.row}: sta sopra i nomi delle colonne. Spostala sotto o toglila.`,
    );
  }
}

// Passing over a column of results would import played matches as still to be played.
function requireNothingLost({ name, cells }, { fields }, layout) {
  for (const { heading, readFrom, isLike } of layout.lookalikes) {
    const isAlreadyRead = readFrom.some((field) => fields.includes(field));
    if (!isAlreadyRead && cells.filter(isLike).length >= cells.length / 2) {
      throw invalidInput(
        `Non conosco la colonna «${name}»: se è «${heading}» chiamala così, altrimenti toglila.`,
      );
    }
  }
}

/** Names the filled columns that are not read. One that looks like a missing column is refused. */
function skipUnknownColumns(lines, header, layout) {
  const unknown = [...header.fields.keys()]
    .filter((index) => !header.fields[index])
    .map((index) => ({
      name: header.headings[index] || `${index + 1}ª, senza nome`,
      cells: lines.map(({ cells }) => cells[index] ?? "").filter((cell) => !isBlank(cell)),
    }))
    .filter(({ cells }) => cells.length > 0);

  for (const column of unknown) requireNothingLost(column, header, layout);
  return unknown.map(({ name }) => name);
}

/**
 * Understands a table of texts as a `calendarLayout` or a `rosterLayout`. Gives the `rows` that it
 * understood, the `errors`, and what it passed over; `row` counts as a spreadsheet does.
 */
export function readTable(table, layout) {
  const header = findHeader(table, layout);
  requireWholeHeader(header, layout);
  requireOnlyTitles(linesOf(table.slice(0, header.row - 1), 1), header, layout);

  const lines = linesOf(table.slice(header.row), header.row + 1);
  const skippedColumns = skipUnknownColumns(lines, header, layout);
  const { rows, errors, skippedRows } = readLines(lines, header, layout);
  if (rows.length + errors.length === 0) {
    throw invalidInput("Sotto i nomi delle colonne non c'è nessuna riga da importare.");
  }
  return { rows, errors, skippedRows, skippedColumns };
}
