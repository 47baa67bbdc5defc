import { invalidInput } from "../refusal.js";
import { isBlank } from "./cells.js";
import { columnsOf } from "./header.js";

// A line is `{ rawCells, cells }`: one row of a table, as it came and cleaned.

const CAPTION_WORDS = /^(ripos[ao]\b|total[ei]\b|total:?$)/i;
// What is left of an accented letter that was saved in one encoding and opened in another.
const DAMAGED_TEXT = /[\ufffd\u0080-\u009f‚ƒ†‡ˆ‰•˜]|[ÃÂ]\P{ASCII}|â€|\p{L}[?·…“]|\p{Ll}[ŠŽ—]/u;

function knownColumnCountOf({ fields }) {
  return fields.filter(Boolean).length;
}

function filledCellsOf(cells) {
  return cells.filter((cell) => !isBlank(cell));
}

/** A whole row in one cell, because it is separated in another way than the header. */
function isUnsplit({ rawCells }, header) {
  const [cell = "", ...others] = filledCellsOf(rawCells);
  return others.length === 0 && cell.split(/[,;\t]/).length >= knownColumnCountOf(header);
}

// A match whose notes say "Riposa Borgo" is still a match.
function isTotalOrRest({ cells }, { fields }, layout) {
  const cellOf = (field) => cells[fields.indexOf(field)] ?? "";
  const isComplete = Object.keys(layout.requiredColumns).every((field) => !isBlank(cellOf(field)));
  const telling = isComplete ? layout.clubFields.map(cellOf) : cells;
  return telling.some((cell) => CAPTION_WORDS.test(cell));
}

/** Titles such as "Girone di ritorno", totals, who rests, and the header again on each page. */
export function isCaption(line, header, layout) {
  const { cells } = line;
  const filled = filledCellsOf(cells);
  if (filled.length === 1) {
    const isSurname = header.fields[cells.indexOf(filled[0])] === "lastName";
    return !isSurname && !isUnsplit(line, header);
  }
  const isHeaderAgain = cells.every(
    (cell, index) => isBlank(cell) || cell.toLowerCase() === header.headings[index]?.toLowerCase(),
  );
  return isHeaderAgain || isTotalOrRest(line, header, layout);
}

/** Whether a line fills too many columns to be a title. */
export function isMostlyFilled({ cells }, header) {
  return filledCellsOf(cells).length > knownColumnCountOf(header) / 2;
}

export function readLine(line, header, layout) {
  const { rawCells, cells } = line;
  const { headings, fields } = header;
  if (isUnsplit(line, header)) {
    throw invalidInput("La riga usa un separatore diverso da quello dei nomi delle colonne.");
  }
  if (filledCellsOf(cells).every((cell) => headings.includes(cell))) {
    throw invalidInput("Da qui le colonne cambiano ordine: importa questa parte da sola.");
  }
  if (rawCells.some((cell, index) => fields[index] && DAMAGED_TEXT.test(cell))) {
    throw invalidInput("Ci sono lettere illeggibili: riscrivile e salva il file come CSV UTF-8.");
  }
  if (cells.slice(headings.length).some((cell) => cell !== "")) {
    throw invalidInput(
      "La riga ha più celle dei nomi di colonna: forse un nome contiene il separatore.",
    );
  }
  const byField = Object.keys(columnsOf(layout)).map((field) => [
    field,
    cells[fields.indexOf(field)] ?? "",
  ]);
  return layout.readRow(Object.fromEntries(byField));
}
