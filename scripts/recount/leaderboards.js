import { isDeepStrictEqual } from "node:util";
import { competitionStatsPath } from "../../functions/domain/projections/statsPaths.js";
import { writeMapEntries } from "../../functions/lib/mapEntries.js";
import { readHiddenIds } from "../../functions/storage/hiddenPlayers.js";
import {
  decompress,
  LEADERBOARD_COLLECTIONS,
} from "../../functions/storage/leaderboards/layout.js";
import { rankCompetition } from "../../functions/storage/leaderboards/refresh.js";
import { leaderboardEntriesOf } from "../../functions/storage/leaderboards/write.js";

// Another machine compresses the same data to other bytes.
function contentOf(entry) {
  if (Buffer.isBuffer(entry)) return decompress(entry);
  const squads = Object.entries(entry ?? {});
  return Object.fromEntries(squads.map(([teamId, bytes]) => [teamId, decompress(bytes)]));
}

/** What the region's lists hold: for each competition's id, its entries by path. */
async function readStoredEntries(db) {
  const entriesById = new Map();
  for (const collection of LEADERBOARD_COLLECTIONS) {
    const { docs } = await db.collection(collection).get();
    for (const snapshot of docs) {
      for (const [id, entry] of Object.entries(snapshot.get("competitions") ?? {})) {
        entriesById.set(id, { ...entriesById.get(id), [snapshot.ref.path]: entry });
      }
    }
  }
  return entriesById;
}

function wrongEntriesOf(rankedId, stored = {}, expected = {}) {
  return Object.keys({ ...stored, ...expected })
    .filter((path) => !isDeepStrictEqual(contentOf(stored[path]), contentOf(expected[path])))
    .map((path) => ({ path, rankedId }));
}

/**
 * Each `path` of the region's lists that does not follow from the statistics of the competition
 * `rankedId`. One that is waiting for the scheduled refresh is not wrong.
 */
export async function findWrongLeaderboards(db, competitions, lostPaths) {
  const [storedById, hiddenIds] = await Promise.all([readStoredEntries(db), readHiddenIds(db)]);
  const goneIds = [...storedById.keys()].filter((id) => !competitions.some((one) => one.id === id));
  const wrong = goneIds.flatMap((id) => wrongEntriesOf(id, storedById.get(id)));

  for (const competition of competitions) {
    const { id } = competition;
    const { stale, squads } = (await db.doc(competitionStatsPath(id)).get()).data() ?? {};
    if (stale || lostPaths.has(`competitions/${id}`)) continue;

    const expected = leaderboardEntriesOf(competition, squads, hiddenIds);
    wrong.push(...wrongEntriesOf(id, storedById.get(id), expected));
  }
  return wrong;
}

export async function repairLeaderboard(db, { path, rankedId }) {
  const stats = await db.doc(competitionStatsPath(rankedId)).get();
  const batch = db.batch();
  writeMapEntries(batch, db.doc(path), { map: "competitions", entries: { [rankedId]: null } });
  if (stats.exists) batch.update(stats.ref, { stale: true });
  await batch.commit();
  await rankCompetition(db, rankedId);
}
