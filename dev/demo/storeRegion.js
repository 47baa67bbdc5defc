import { tableRulesOf } from "../../functions/domain/standings/table.js";
import { documentsOf, entriesOf } from "../../functions/domain/projections/matchProjections.js";
import { SUMMARIES } from "../../functions/storage/summaries.js";
import { storePlayer, storeTeam } from "../../functions/storage/storeEntities.js";
import { writeInBatches } from "../../functions/lib/documents.js";

// Merging each match's entries one by one, as the server does, would take minutes for a region.
function sharedDocumentsOf({ competitions, matches }) {
  const shared = new Map(
    competitions.map((competition) => [
      `ledgers/${competition.id}`,
      { rules: tableRulesOf(competition), matches: {} },
    ]),
  );
  for (const state of matches) {
    for (const [path, entry] of Object.entries(entriesOf(state))) {
      if (!shared.has(path)) shared.set(path, { matches: {} });
      shared.get(path).matches[state.match.id] = entry;
    }
  }
  return [...shared];
}

/** Stores a generated region with all that the server derives from it. */
export async function storeRegion(db, region) {
  function storeMatchDocuments(writer, state) {
    for (const [path, data] of Object.entries(documentsOf(state))) writer.set(db.doc(path), data);
  }

  function storeShared(writer, [path, data]) {
    const reference = db.doc(path);
    const writeSummary = SUMMARIES[reference.parent.id];
    writer.set(reference, writeSummary ? { ...data, stale: false } : data);
    writeSummary?.({ db, writer }, reference.id, data);
  }

  await Promise.all([
    writeInBatches(db, region.competitions, (writer, competition) => {
      writer.set(db.collection("competitions").doc(competition.id), competition);
    }),
    writeInBatches(db, region.teams, (writer, team) => storeTeam({ db, writer }, team)),
    writeInBatches(
      db,
      region.players,
      (writer, player) => storePlayer({ db, writer }, player),
      200,
    ),
    writeInBatches(db, region.matches, storeMatchDocuments, 20),
    writeInBatches(db, sharedDocumentsOf(region), storeShared, 10),
  ]);
}
