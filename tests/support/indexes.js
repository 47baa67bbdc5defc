import { readFileSync } from "node:fs";

const { indexes, fieldOverrides } = JSON.parse(readFileSync("firestore.indexes.json", "utf8"));

const INDEX_KIND_OF_OPERATOR = {
  EQUAL: "ASCENDING",
  IN: "ASCENDING",
  IS_NULL: "ASCENDING",
  ARRAY_CONTAINS: "CONTAINS",
  ARRAY_CONTAINS_ANY: "CONTAINS",
};

function filtersOf(where) {
  if (!where) return [];
  return (
    where.compositeFilter?.filters.flatMap(filtersOf) ?? [where.fieldFilter ?? where.unaryFilter]
  );
}

/** The index that a query needs: its `matched` fields in any order, then its `sorted` ones. */
function needsOf({ where, orderBy = [], aggregations = [] }) {
  const isOwnField = ({ field }) => field.fieldPath !== "__name__";
  const sorted = orderBy
    .filter(isOwnField)
    .map(({ field, direction }) => `${field.fieldPath} ${direction}`);
  const matched = [];
  for (const { field, op } of filtersOf(where).filter(isOwnField)) {
    const kind = INDEX_KIND_OF_OPERATOR[op];
    const isSorted = sorted.some((entry) => entry.startsWith(`${field.fieldPath} `));
    if (kind) matched.push(`${field.fieldPath} ${kind}`);
    else if (!isSorted) sorted.push(`${field.fieldPath} ASCENDING`);
  }
  const summed = aggregations.flatMap(({ sum }) => (sum ? `${sum.field.fieldPath} ASCENDING` : []));
  return { matched: matched.sort(), sorted: [...sorted, ...summed.sort()] };
}

function isExempt(collection, entry) {
  const [topField] = entry.split(/[. ]/);
  return fieldOverrides.some(
    ({ collectionGroup, fieldPath }) => collectionGroup === collection && fieldPath === topField,
  );
}

function serves(index, { matched, sorted }) {
  const entries = index.fields.map(
    ({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`,
  );
  const inNeededOrder = [
    ...entries.slice(0, matched.length).sort(),
    ...entries.slice(matched.length),
  ];
  return inNeededOrder.join() === [...matched, ...sorted].join();
}

/** The emulator answers any query, where Firestore refuses one that firestore.indexes.json lacks. */
export function missingIndexOf(query) {
  const collection = query.from[0].collectionId;
  const needs = needsOf(query);
  const entries = [...needs.matched, ...needs.sorted];
  const needsComposite = needs.sorted.length > 0 && entries.length > 1;
  const isServed = needsComposite
    ? indexes.some((index) => index.collectionGroup === collection && serves(index, needs))
    : !entries.some((entry) => isExempt(collection, entry));
  return isServed ? null : `${collection}: ${entries.join(", ")}`;
}
