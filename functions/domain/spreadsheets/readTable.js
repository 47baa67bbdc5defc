import { invalidInput, Refusal } from "../refusal.js";
import { cleanCell, isBlank, shortened } from "./cells.js";
import { clubKeysIn } from "./clubs.js";
import { cellsByField, isCaption, isHeaderAgain, isMostlyFilled, isTotalOrRest } from "./lines.js";

const MAX_CAPTION_LENGTH = 80;

function cleaned(line) {
  const cells = line.rawCells.map(cleanCell);
  return { ...line, cells, filled: cells.filter((cell) => !isBlank(cell)) };
}

/** `above` has the cells that captions and earlier rows leave to a row's blank ones. */
function readLines(lines, header, layout, { titles, season }) {
  const { fields } = header;
  const pairings = lines.flatMap(({ rawCells }) => rawCells[fields.indexOf("pairing")] ?? []);
  const clues = { season, clubKeys: clubKeysIn(pairings.map(cleanCell)) };
  const reading = { rows: [], errors: [], skippedRows: [] };
  let above = titles;

  function rowsIn(line) {
    if (isHeaderAgain(line, header)) return [];
    if (isCaption(line, header, layout)) {
      above = layout.afterCaption(above, line.filled.join(";"));
      return [];
    }
    const cells = cellsByField(line, header, layout);
    for (const field of layout.inheritedFields(cells, fields)) cells[field] ||= above[field] ?? "";
    // With no matchdays to mark the blocks, a blank date is a missing one.
    const day = fields.includes("matchday") ? cells.day : above.day;
    above = { ...cells, day, title: above.title, hasRows: true };
    if (isTotalOrRest(line, header, layout)) return [];

    const section = { title: above.title ?? "", category: cells.category, girone: cells.girone };
    return layout.readRows(cells, fields, clues).map((row) => ({ ...row, section }));
  }

  for (const { row, rawCells } of lines) {
    const line = cleaned({ rawCells });
    try {
      const rows = rowsIn(line);
      reading.rows.push(...rows.map((understood) => ({ row, ...understood })));
      if (rows.length > 0) continue;
      const text = shortened(line.cells.join(" ").trim(), MAX_CAPTION_LENGTH);
      reading.skippedRows.push({ row, text });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      reading.errors.push({ row, message: error.message });
    }
  }
  return reading;
}

// Sorting a spreadsheet with its header leaves rows above it, which must not pass for titles.
function requireOnlyTitles(lines, header, layout, season) {
  const filledLines = lines.filter((line) => isMostlyFilled(line, header));
  const [stray] = readLines(filledLines, header, layout, { titles: {}, season }).rows;
  if (stray) {
    throw invalidInput(
      `Riga ${stray.row}: sta sopra i nomi delle colonne. Spostala sotto o toglila.`,
    );
  }
}

/**
 * Understands a worksheet as a `calendarLayout` or a `rosterLayout`. Its `table` has the
 * `{ row, rawCells }` of each line that is not empty, and its `header` is from `findColumns`. Gives
 * the `rows` that it understood, each with its `section`, the `errors` and the `skippedRows`.
 */
export function readTable({ name, table, header }, layout, season) {
  const titleLines = table.filter(({ row }) => row < header.row).map(cleaned);
  requireOnlyTitles(titleLines, header, layout, season);

  const tab = /^[a-z]$/i.test(name) ? `Girone ${name}` : name;
  const titles = [tab, ...titleLines.map(({ filled }) => filled.join(";"))];
  const lines = table.filter(({ row }) => row > header.row);
  return readLines(lines, header, layout, {
    titles: titles.reduce(layout.afterCaption, {}),
    season,
  });
}
