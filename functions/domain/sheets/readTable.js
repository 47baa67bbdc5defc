import { invalidInput, Refusal } from "../refusal.js";
import { nameKey } from "../search.js";
import { cleanCell, isBlank } from "./cells.js";
import { bestSpellings } from "./clubs.js";
import { columnsOf, findHeader, requireWholeHeader } from "./header.js";
import { MOST_SHEET_ROWS, TOO_MANY_ROWS } from "./limits.js";

const CAPTION_WORDS = /^(ripos[ao]\b|total[ei]?:?$)/i;
const DAMAGED_TEXT = /\ufffd|[ÃÂ][\u0080-\u00bf]|â€/;

// Titles such as "Girone di ritorno", totals, who rests, and the header again on each page.
function isCaption(cells, headings, fields) {
  const filled = cells.filter((cell) => !isBlank(cell));
  const isLoneCell = filled.length === 1 && fields[cells.indexOf(filled[0])] !== "lastName";
  const isHeaderAgain = filled.every((cell) => headings.includes(cell));
  const hasCaptionWord = cells.some(
    (cell, index) => fields[index] !== "lastName" && CAPTION_WORDS.test(cell),
  );
  return isLoneCell || isHeaderAgain || hasCaptionWord;
}

function readRow({ rawCells, cells }, { headings, fields }, sheet) {
  if (rawCells.some((cell) => DAMAGED_TEXT.test(cell))) {
    throw invalidInput("Ci sono lettere illeggibili: riscrivile e salva il file come CSV UTF-8.");
  }
  if (cells.slice(headings.length).some((cell) => cell !== "")) {
    throw invalidInput(
      "La riga ha più celle dei nomi di colonna: forse un nome contiene il separatore.",
    );
  }
  const byField = Object.keys(columnsOf(sheet)).map((field) => [
    field,
    cells[fields.indexOf(field)] ?? "",
  ]);
  return sheet.readRow(Object.fromEntries(byField));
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

/**
 * Understands a table of texts as a `calendarSheet` or a `rosterSheet`. Gives the `rows` that it
 * understood, the `errors`, and what it passed over; `row` counts as a spreadsheet does.
 */
export function readTable(table, sheet) {
  const header = findHeader(table, sheet);
  const headings = (table[header.index] ?? []).map(cleanCell);
  requireWholeHeader(header, headings, sheet);

  const lines = table
    .map((rawCells, index) => ({ row: index + 1, rawCells }))
    .slice(header.index + 1)
    .filter(({ rawCells }) => rawCells.some((cell) => cell.trim() !== ""));
  if (lines.length > MOST_SHEET_ROWS) throw invalidInput(TOO_MANY_ROWS);

  const rows = [];
  const errors = [];
  const skippedRows = [];
  const rowByClaim = new Map();
  for (const { row, rawCells } of lines) {
    const cells = rawCells.map(cleanCell);
    if (isCaption(cells, headings, header.fields)) {
      skippedRows.push({ row, text: cells.join(" ").trim().slice(0, 80) });
      continue;
    }
    try {
      const understood = readRow({ rawCells, cells }, { headings, fields: header.fields }, sheet);
      claim(sheet.claimsOf(understood), rowByClaim, row);
      rows.push({ row, ...understood });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      errors.push({ row, message: error.message });
    }
  }
  if (rows.length + errors.length === 0)
    throw invalidInput("Sotto i nomi delle colonne non c'è nessuna riga da importare.");

  const skippedColumns = headings.filter(
    (heading, index) => heading !== "" && !header.fields[index],
  );
  return { rows: withOneSpellingPerClub(rows, sheet), errors, skippedRows, skippedColumns };
}
