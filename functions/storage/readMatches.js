import { entriesIn } from "../domain/competitions/schedule.js";
import { EMPTY_RECORD } from "../domain/match/matchRecord.js";
import { requireEntity } from "../lib/entities.js";

export function matchRefs(db, matchId) {
  return [db.collection("matches").doc(matchId), db.collection("matchRecords").doc(matchId)];
}

export function stateFrom(matchSnapshot, recordSnapshot) {
  const match = requireEntity("match", matchSnapshot);
  return { match, record: recordSnapshot.data() ?? EMPTY_RECORD };
}

/** `reader` is the database or a transaction. */
export async function readMatchState(db, matchId, reader = db) {
  const [matchSnapshot, recordSnapshot] = await reader.getAll(...matchRefs(db, matchId));
  return stateFrom(matchSnapshot, recordSnapshot);
}

export function coverageRef(db, matchId) {
  return db.collection("coverages").doc(matchId);
}

/** The teams that have a match in a competition. A transaction can read this, unlike a query. */
export async function readPlayingTeamIds({ db, reader = db }, competitionId) {
  const [schedule] = await reader.getAll(db.collection("schedules").doc(competitionId));
  const entries = entriesIn(schedule.data());
  return new Set(entries.flatMap(({ homeTeamId, awayTeamId }) => [homeTeamId, awayTeamId]));
}
