// Firestore sends each value with its name and its type, which is ten times the size of a score.
// So a long list that every reader downloads is stored as one text.

/** The text of `rows`, each reduced to the values of `fields`. */
export function packRows(rows, fields) {
  return JSON.stringify(rows.map((row) => fields.map((field) => row[field])));
}

export function unpackRows(text, fields) {
  const rowOf = (values) =>
    Object.fromEntries(fields.map((field, index) => [field, values[index]]));
  return JSON.parse(text).map(rowOf);
}
