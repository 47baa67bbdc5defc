/** The `bracket` of `followPlan` with its stages as one text, for the reason given in packing.js. */
export function packBracket(bracket) {
  return { ...bracket, stages: JSON.stringify(bracket.stages, withFieldsInOrder) };
}

// Firestore gives a map's fields in any order, and the same stages must make the same text.
function withFieldsInOrder(name, value) {
  if (value === null || typeof value !== "object" || Array.isArray(value)) return value;
  const fields = Object.keys(value).sort();
  return Object.fromEntries(fields.map((field) => [field, value[field]]));
}

/** Nothing is stored for a competition that has no plan. */
export function unpackBracket(stored) {
  if (!stored) return { stages: [], tasks: [], missingLeagueResults: 0 };
  return { ...stored, stages: JSON.parse(stored.stages) };
}
