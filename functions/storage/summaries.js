import { GrpcStatus } from "firebase-admin/firestore";
import { competitionStatsPath, idsOfTeamStats } from "../domain/projections/statsPaths.js";
import { standingsOf } from "../domain/standings/standings.js";
import { squadOf } from "../domain/stats/squads.js";
import { writeMapEntry } from "../lib/mapEntries.js";

const MAX_ATTEMPTS = 8;

function writeStandings({ db, writer }, competitionId, ledger) {
  writer.set(db.collection("standings").doc(competitionId), standingsOf(ledger));
}

function writeSquad({ db, writer }, teamStatsId, teamStats) {
  const { competitionId, teamId } = idsOfTeamStats(teamStatsId);
  const reference = db.doc(competitionStatsPath(competitionId));
  writeMapEntry(writer, reference, { map: "squads", key: teamId, value: squadOf(teamStats) });
}

/**
 * By collection, how a shared document is summed up. Whoever changes such a document sets its
 * `stale` flag in the same write, and calls `refreshSummaries` once that write is committed.
 */
export const SUMMARIES = { ledgers: writeStandings, teamStats: writeSquad };

export function hasSummary(reference) {
  return reference.parent.id in SUMMARIES;
}

// The precondition fails if a newer entry came in meanwhile, so an older summary never wins.
async function refreshSummary(db, reference) {
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt += 1) {
    const snapshot = await reference.get();
    if (!snapshot.get("stale")) return;

    const writer = db.batch();
    writer.update(reference, { stale: false }, { lastUpdateTime: snapshot.updateTime });
    SUMMARIES[reference.parent.id]({ db, writer }, reference.id, snapshot.data());
    try {
      await writer.commit();
      return;
    } catch (error) {
      if (error.code !== GrpcStatus.FAILED_PRECONDITION) throw error;
    }
  }
}

export async function refreshSummaries({ db }, stalePaths) {
  await Promise.all([...new Set(stalePaths)].map((path) => refreshSummary(db, db.doc(path))));
}

/** Finishes the work of a function that died between storing a match and summing it up. */
export async function refreshStaleSummaries({ db }) {
  for (const collection of Object.keys(SUMMARIES)) {
    const stale = await db.collection(collection).where("stale", "==", true).select().get();
    for (const snapshot of stale.docs) await refreshSummary(db, snapshot.ref);
  }
}
