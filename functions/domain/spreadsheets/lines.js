import { invalidInput } from "../refusal.js";
import { isBlank, isTotal } from "./cells.js";

// A line is `{ row, rawCells, cells, filled }`: one row of a table as it came, cleaned, and
// without its blank cells.

const REST = /^\W*((turno di )?ripos[ao]\b|sosta\b|bye$)|\bripos[ao]\W*$/i;
// What is left of an accented letter that was saved in one encoding and opened in another.
const DAMAGED_TEXT = /[\ufffd\u0080-\u009f‚ƒ†‡ˆ‰•˜]|[ÃÂ]\P{ASCII}|â€|\p{L}[?·…“]|\p{Ll}[ŠŽ—]/u;
const FEWEST_UNSPLIT_CELLS = 3;

function knownColumnCountOf({ fields }) {
  return fields.filter(Boolean).length;
}

/** A whole row in one cell, because it is separated in another way than the header. */
function isUnsplit({ rawCells, filled }, header) {
  if (filled.length !== 1) return false;
  const cellCount = rawCells.join("").split(/[,;\t]/).length;
  return cellCount >= Math.max(FEWEST_UNSPLIT_CELLS, knownColumnCountOf(header));
}

/** A title such as "Girone di ritorno", whatever stands beside it in columns that are not read. */
export function isCaption(line, header, layout) {
  const { cells, filled } = line;
  const read = cells.filter((cell, index) => header.fields[index] && !isBlank(cell));
  const saysSo = (texts) => layout.isCaption(texts, header.fields[cells.indexOf(texts[0])]);
  return (read.length === 0 || saysSo(filled) || saysSo(read)) && !isUnsplit(line, header);
}

/** The header again, as on each page, or a line of dashes. */
export function isHeaderAgain({ cells }, { headings }) {
  return cells.every(
    (cell, index) => isBlank(cell) || cell.toLowerCase() === headings[index]?.toLowerCase(),
  );
}

// A match whose notes say "Riposa Borgo" is still a match.
export function isTotalOrRest({ cells }, { fields }, layout) {
  const names = fields.flatMap((field, index) =>
    layout.nameFields.includes(field) ? (cells[index] ?? "") : [],
  );
  const telling = names.some(isBlank) ? cells : names;
  return (
    names.some((name) => /^-{2,}$/.test(name)) ||
    telling.some((cell) => isTotal(cell) || REST.test(cell))
  );
}

/** Whether a line fills too many columns to be a title. */
export function isMostlyFilled({ filled }, header) {
  return filled.length > Math.max(1, knownColumnCountOf(header) / 2);
}

/** A line's cells by field. A field that has no column gets "". */
export function cellsByField(line, header, layout) {
  const { rawCells, cells, filled } = line;
  const { headings, fields } = header;
  if (isUnsplit(line, header)) {
    throw invalidInput("La riga usa un separatore diverso da quello dei nomi delle colonne.");
  }
  if (filled.every((cell) => headings.includes(cell))) {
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
  const cellOf = (field) => [field, cells[fields.indexOf(field)] ?? ""];
  return Object.fromEntries(Object.keys(layout.columns).map(cellOf));
}
