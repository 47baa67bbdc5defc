import { isUnplayed } from "../domain/match/resultEntry.js";
import { coverageRef, matchRefs, stateFrom } from "./readMatches.js";
import { storeMatches } from "./storeMatch.js";

async function readIfBare({ db, reader }, matchId, mayGo) {
  const references = [
    ...matchRefs(db, matchId),
    db.collection("reports").doc(matchId),
    coverageRef(db, matchId),
  ];
  const [matchSnapshot, recordSnapshot, report, coverage] = await reader.getAll(...references);
  if (!matchSnapshot.exists || report.exists) return null;

  const { match, record } = stateFrom(matchSnapshot, recordSnapshot);
  // Having a whole season is no claim on one of its matches.
  const isUnassigned = Object.values(coverage.get("assignees") ?? {}).every(
    (id) => !id || id === match.competitionOwnerId,
  );
  const isBare = isUnassigned && mayGo(match) && record.playerIds.length === 0;
  return isBare ? { match, record } : null;
}

/**
 * Of up to `MAX_QUERY_VALUES` matches, the states of those that `mayGo` and on which nobody has
 * worked or is to work.
 */
export async function readBareFixtures(store, matchIds, mayGo = isUnplayed) {
  const media = store.db
    .collection("mediaOriginals")
    .where("matchId", "in", matchIds)
    .select("matchId");
  const { docs: items } = await store.reader.get(media);
  const withoutMedia = matchIds.filter((id) => !items.some((item) => item.get("matchId") === id));
  const found = await Promise.all(withoutMedia.map((id) => readIfBare(store, id, mayGo)));
  return found.filter(Boolean);
}

export function deleteBareFixtures(store, states) {
  for (const { match } of states) store.writer.delete(coverageRef(store.db, match.id));
  storeMatches(
    store,
    states.map((before) => ({ before, after: null })),
  );
}
