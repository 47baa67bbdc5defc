const MAX_REMEMBERED = 500;

export function columnNamesRef(db, editorId) {
  return db.collection("columnNames").doc(editorId);
}

/** What an editor has said of the columns that the app did not know, by each column's key. */
export async function readColumnNames(db, editorId) {
  const columns = (await columnNamesRef(db, editorId).get()).get("columns") ?? [];
  return Object.fromEntries(columns.map(({ key, field }) => [key, field]));
}

export async function rememberColumns(db, { editorId, reading, answers, remembered }) {
  const learnt = reading.columns
    .filter(({ key, field }) => answers[key] === field && remembered[key] !== field)
    .map(({ key, field }) => [key, field]);
  if (learnt.length === 0) return;

  const columns = Object.entries({ ...remembered, ...Object.fromEntries(learnt) })
    .map(([key, field]) => ({ key, field }))
    .slice(-MAX_REMEMBERED);
  await columnNamesRef(db, editorId).set({ columns });
}
