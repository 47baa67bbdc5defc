import { rowsOf, unpackScorers, unpackTable } from "../functions/domain/standings/publicTable.js";
import { readAll } from "../functions/lib/documents.js";

/** A competition's `table` and `scorers`, from the documents that phones read. */
export async function readStandings(db, competitionId) {
  const [table, scorers] = await readAll(db, [
    db.doc(`tables/${competitionId}`),
    db.doc(`scorerLists/${competitionId}`),
  ]);
  return { table: rowsOf(unpackTable(table)), scorers: unpackScorers(scorers) };
}
