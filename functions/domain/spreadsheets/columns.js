import { nameKey } from "../search.js";
import { cleanCell, isBlank, isTotal, shortened } from "./cells.js";
import { fieldsHeadedBy, findHeader, headingKeysOf } from "./header.js";
import { IGNORED } from "./questions.js";

const MAX_VALUES = 100;
const MAX_KEY_LENGTH = 60;
const MAX_SHOWN_LENGTH = 60;
const SAMPLE_SIZE = 3;

/** The first different texts of a column. */
function valuesOf(lines, index, heading) {
  const values = new Set();
  for (const { rawCells } of lines) {
    if (values.size === MAX_VALUES) break;
    values.add(rawCells[index] ?? "");
  }
  const cleaned = new Set([...values].map(cleanCell));
  return [...cleaned].filter((value) => !isBlank(value) && value !== heading);
}

function columnsUnder({ row, headings }, table, layout) {
  const below = table.filter((line) => line.row > row && !line.rawCells.some(isTotal));
  const withoutCaptions = below.filter(({ rawCells }) => rawCells.filter(Boolean).length > 1);
  const lines = withoutCaptions.length > 0 ? withoutCaptions : below;
  const names = headings.map((text) => nameKey(text).replace(/\W/g, "").slice(0, MAX_KEY_LENGTH));

  return headings.map((heading, index) => {
    const repeats = names.slice(0, index).filter((name) => name === names[index]).length;
    const place = names[index] ? [names[index], repeats] : ["", index, headings.length];
    return {
      key: [layout.kind, ...place].join("-"),
      heading,
      isNamed: names[index] !== "",
      title: shortened(heading, MAX_SHOWN_LENGTH) || `${index + 1}ª, senza nome`,
      values: valuesOf(lines, index, heading),
      lineCount: lines.length,
      candidates: fieldsHeadedBy(heading, layout),
    };
  });
}

function isOpen(field, columns, layout) {
  const rivals = [field, ...(layout.columns[field].unless ?? [])];
  return !columns.some((column) => rivals.includes(column.field));
}

function takeChoices(columns, layout, choices, source) {
  for (const column of columns.filter(({ field }) => !field)) {
    const field = choices[column.key];
    const isFree = Object.hasOwn(layout.columns, field) && isOpen(field, columns, layout);
    if (isFree || field === IGNORED) Object.assign(column, { field, source });
  }
}

// Plain headings go first: "Nome" is a first name beside "Cognome", and else may be the whole name.
function takeHeadings(columns, layout) {
  const plainestFirst = columns
    .filter(({ field }) => !field)
    .sort((first, second) => first.candidates.length - second.candidates.length);
  for (const column of plainestFirst) {
    const fitting = column.candidates.find(
      ({ field, isVague }) =>
        isOpen(field, columns, layout) && (!isVague || layout.columns[field].fits(column, columns)),
    );
    if (fitting) Object.assign(column, { field: fitting.field, source: "heading" });
  }
}

function takeGuesses(columns, layout) {
  const isOfNoUse = ({ heading }) =>
    headingKeysOf(heading, layout).some((key) => layout.otherHeadings.includes(key));
  const unknown = columns.filter((column) => column.values.length > 0 && !isOfNoUse(column));
  const hasHeader = columns.some(({ isNamed }) => isNamed);

  for (const field of hasHeader ? layout.guesses : [...layout.guesses, ...layout.blindGuesses]) {
    const { fits, isLikely = fits } = layout.columns[field];
    if (!isOpen(field, columns, layout)) continue;
    const column = unknown.find((candidate) => !candidate.field && isLikely(candidate, columns));
    if (column) Object.assign(column, { field, source: "guess" });
  }
}

/** A guess is a doubt, and so is a second "Data", and all of a table with no header. */
function isDoubt({ source, candidates }, header) {
  if (source === "answer") return false;
  return (
    source === "guess" ||
    header.row === 0 ||
    (!source && candidates.some(({ isVague }) => !isVague))
  );
}

/**
 * What each column of a table holds: by the editor's `answers`, by its heading, by what is
 * `remembered` of earlier answers, or else by a guess from its cells. Gives the header with the
 * `fields` in order, the `missing` ones, and the `columns` that have something in them.
 */
export function findColumns(table, layout, { answers = {}, remembered = {} } = {}) {
  const header = findHeader(table, layout);
  const columns = columnsUnder(header, table, layout);
  takeChoices(columns, layout, answers, "answer");
  takeHeadings(columns, layout);
  takeChoices(columns, layout, remembered, "memory");
  takeGuesses(columns, layout);

  const fields = columns.map(({ field }) => (field === IGNORED ? undefined : field));
  const shown = columns
    .filter(({ values }) => values.length > 0)
    .map((column) => ({
      key: column.key,
      title: column.title,
      sample: shortened(column.values.slice(0, SAMPLE_SIZE).join(" · "), MAX_SHOWN_LENGTH),
      field: column.field ?? IGNORED,
      isDoubt: isDoubt(column, header),
    }));
  const sureFields = fields.filter((_, index) => columns[index].source !== "guess");
  return {
    ...header,
    fields,
    columns: shown,
    missing: layout.missingOf(fields),
    isRecognised: header.row > 0 && layout.missingOf(sureFields).length === 0,
  };
}
