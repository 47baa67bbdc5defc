import { invalidInput } from "../refusal.js";
import { nameKey } from "../search.js";
import { cleanCell } from "./cells.js";

const MAX_TITLE_ROWS = 50;
const MAX_COLUMNS = 200;

export function columnsOf(layout) {
  return { ...layout.requiredColumns, ...layout.optionalColumns };
}

/** The field that each cell of a row would head, or undefined. */
function fieldsHeadedBy(headings, layout) {
  const columns = Object.entries(columnsOf(layout));
  return headings.map((heading) => {
    const key = nameKey(heading);
    return columns.find(([, keys]) => keys.includes(key))?.[0];
  });
}

/** The row that comes closest to a header: its `row`, `headings`, `fields` and `missing` ones. */
export function findHeader(table, layout) {
  const required = Object.keys(layout.requiredColumns);
  const candidates = table.slice(0, MAX_TITLE_ROWS).map((cells, index) => {
    const headings = cells.slice(0, MAX_COLUMNS).map(cleanCell);
    const fields = fieldsHeadedBy(headings, layout);
    const missing = required.filter((field) => !fields.includes(field));
    return { row: index + 1, headings, fields, missing };
  });
  const [closest] = candidates.sort(
    (first, second) => first.missing.length - second.missing.length,
  );
  return closest ?? { row: 1, headings: [], fields: [], missing: required };
}

export function requireWholeHeader({ headings, fields, missing }, layout) {
  if (missing.length > 0) {
    const names = missing.map((field) => `«${layout.requiredColumns[field][0]}»`).join(", ");
    throw invalidInput(`Nella riga con i nomi delle colonne non trovo: ${names}.`);
  }
  const repeated = fields.findIndex((field, index) => field && fields.indexOf(field) < index);
  if (repeated >= 0) {
    const first = headings[fields.indexOf(fields[repeated])];
    throw invalidInput(
      `Le colonne «${first}» e «${headings[repeated]}» dicono la stessa cosa: tienine una.`,
    );
  }
}
