import { wordsOf } from "../search.js";
import { cleanCell, isBlank } from "./cells.js";
import { isDate } from "./dateCells.js";
import { MAX_SPREADSHEET_COLUMNS } from "./limits.js";

const MAX_TITLE_ROWS = 50;
const MAX_HEADING_LENGTH = 60;

/** A heading whole, and without the words that add nothing: "Ora di gioco" is also "ora". */
export function headingKeysOf(heading, { idleWords }) {
  if (heading.length > MAX_HEADING_LENGTH) return [];
  const words = wordsOf(heading.replace(/\(.*\)/, "").replace(/(?<=[a-z])(?=[A-Z])/g, " "));
  return [words.join(""), words.filter((word) => !idleWords.includes(word)).join("")];
}

/** The fields that a heading may name. For one that `isVague`, the cells must confirm it. */
export function fieldsHeadedBy(heading, layout) {
  const keys = headingKeysOf(heading, layout);
  const isListedIn = (headings = []) => keys.some((key) => headings.includes(key));
  const fieldsListing = (list) =>
    Object.keys(layout.columns).filter((field) => isListedIn(layout.columns[field][list]));
  return [
    ...fieldsListing("vagueHeadings").map((field) => ({ field, isVague: true })),
    ...fieldsListing("headings").map((field) => ({ field, isVague: false })),
  ];
}

function knownCountOf(cells, layout) {
  const named = cells.flatMap((cell) => fieldsHeadedBy(cell, layout).at(-1)?.field ?? []);
  const isEnough = named.length > 1 || layout.missingOf(named).length === 0;
  return isEnough && !cells.some(isDate) ? named.length : 0;
}

/** Where no heading is known, a row of words above rows with figures is still a header. */
function rowOfWordsIn(rows) {
  const filledCountOf = ({ headings }) => headings.filter((cell) => !isBlank(cell)).length;
  const widest = Math.max(...rows.map(filledCountOf));
  const [first, second] = rows.filter((row) => filledCountOf(row) > Math.max(1, widest / 2));
  const hasFigures = ({ headings }) => headings.some((cell) => /^\d/.test(cell) || isDate(cell));
  return second && !hasFigures(first) && hasFigures(second) ? first : null;
}

/** A table's header: its `row`, its `headings` and how many are known. With none, `row` is 0. */
export function findHeader(table, layout) {
  const rows = table.slice(0, MAX_TITLE_ROWS).map(({ row, rawCells }) => {
    const headings = rawCells.slice(0, MAX_SPREADSHEET_COLUMNS).map(cleanCell);
    return { row, headings, knownCount: knownCountOf(headings, layout) };
  });
  const mostKnown = Math.max(1, ...rows.map(({ knownCount }) => knownCount));
  const header = rows.find(({ knownCount }) => knownCount === mostKnown) ?? rowOfWordsIn(rows);
  if (header) return header;

  const width = Math.max(0, ...rows.map(({ headings }) => headings.length));
  return { row: 0, headings: Array(width).fill(""), knownCount: 0 };
}
