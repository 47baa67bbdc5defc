import { disciplinePath, disciplineRulesOf } from "../../functions/domain/discipline/entries.js";
import { documentsOf, entriesOf } from "../../functions/domain/projections/matchProjections.js";
import { hasSummary, summariesOf } from "../../functions/domain/projections/summaries.js";
import { tableRulesOf } from "../../functions/domain/standings/table.js";
import { commitInBatches } from "../../functions/lib/commit.js";
import { markDataCurrent } from "../../functions/lib/dataFormat.js";
import { storeListing } from "../../functions/storage/directories.js";
import { storeSummaries } from "../../functions/storage/sharedDocuments.js";
import {
  storeClub,
  storeGround,
  storePlayer,
  storeTeam,
} from "../../functions/storage/storeEntities.js";

// Merging each match's entries one by one, as the server does, would take minutes for a region.
function sharedDocumentsOf({ competitions, matches }) {
  const shared = new Map(
    competitions.flatMap((competition) => [
      [`ledgers/${competition.id}`, { rules: tableRulesOf(competition), matches: {} }],
      [disciplinePath(competition.id), { rules: disciplineRulesOf(competition), matches: {} }],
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

function storeCompetitionAlone(store, competition) {
  store.writer.set(store.db.collection("competitions").doc(competition.id), competition);
  storeListing(store, null, competition);
}

// A generated region has no duplicates to look for.
function asCompared(entity) {
  return { ...entity, isCompared: true };
}

function storeMatchDocuments({ db, writer }, state) {
  for (const [path, data] of Object.entries(documentsOf(state))) writer.set(db.doc(path), data);
}

function storeWithSummaries(store, [path, data]) {
  store.writer.set(store.db.doc(path), hasSummary(path) ? { ...data, stale: false } : data);
  storeSummaries(store, summariesOf(path, data));
}

/**
 * Stores a generated region with all that the server derives from it. A match that fails
 * `hasDocuments` counts in tables, lists and statistics, but cannot be opened.
 */
export async function storeRegion(db, region, hasDocuments = () => true) {
  await markDataCurrent(db);
  await Promise.all([
    commitInBatches({ db }, region.competitions, storeCompetitionAlone),
    commitInBatches({ db }, region.grounds, storeGround),
    commitInBatches({ db }, region.clubs, storeClub),
    commitInBatches({ db }, region.teams.map(asCompared), storeTeam),
    commitInBatches({ db }, region.players.map(asCompared), storePlayer, 200),
    commitInBatches({ db }, region.matches.filter(hasDocuments), storeMatchDocuments, 20),
    commitInBatches({ db }, sharedDocumentsOf(region), storeWithSummaries, 10),
  ]);
}
