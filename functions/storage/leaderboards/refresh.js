import pMap from "p-map";
import { competitionStatsPath } from "../../domain/projections/statsPaths.js";
import { readAll } from "../../lib/documents.js";
import { entityRef } from "../../lib/entities.js";
import { readHiddenIds } from "../hiddenPlayers.js";
import { leaderboardEntriesOf, removeFromLeaderboards, storeInLeaderboards } from "./write.js";

/** The lists repeat a competition's name, place and teams. `before` is null for a new one. */
export function noteCompetitionChange(store, before, after) {
  if (!before) return;
  const hasMoved = before.season !== after.season || before.category !== after.category;
  if (hasMoved) removeFromLeaderboards(store, before);
  store.writer.set(store.db.doc(competitionStatsPath(after.id)), { stale: true }, { merge: true });
}

/** Brings one competition's players in the region's lists up to date. */
export function rankCompetition(db, competitionId) {
  const competitionRef = entityRef(db, "competition", competitionId);
  const statsRef = db.doc(competitionStatsPath(competitionId));

  return db.runTransaction(async (transaction) => {
    const [competition, stats] = await readAll(transaction, [competitionRef, statsRef]);
    if (!competition || !stats?.stale) return;

    const entries = leaderboardEntriesOf(competition, stats.squads, await readHiddenIds(db));
    storeInLeaderboards({ db, writer: transaction }, competitionId, entries);
    transaction.update(statsRef, { stale: false });
  });
}

/** Ranks each competition that has changed, one at a time, since they share their documents. */
export async function refreshLeaderboards({ db }) {
  const stale = await db.collection("competitionStats").where("stale", "==", true).select().get();
  await pMap(stale.docs, ({ id }) => rankCompetition(db, id), {
    concurrency: 1,
    stopOnError: false,
  });
}
