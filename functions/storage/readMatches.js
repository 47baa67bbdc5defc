import { chunksOf } from "../domain/chunks.js";
import { isLeagueMatchday } from "../domain/competitions/schedule.js";
import { EMPTY_RECORD, namedPlayerIds } from "../domain/match/matchRecord.js";
import { playerSummaryOf } from "../domain/players/player.js";
import { entityRef, requireEntity } from "../lib/entities.js";
import { damagedDocument, requireWhole } from "../schemas/damage.js";

export function matchRefs(db, matchId) {
  return [db.collection("matches").doc(matchId), db.collection("matchRecords").doc(matchId)];
}

// A play-off match that had lost its stage would count in the league's table.
function requirePlaceInStage({ id, matchday, stage, tie }) {
  if (isLeagueMatchday(matchday)) return;
  if (!stage) throw damagedDocument(`matches/${id}`, "stage");
  if (!stage.group && !tie) throw damagedDocument(`matches/${id}`, "tie");
}

/** A `{ match, record }` that can be worked on. A match has no record until it first changes. */
export function requireWholeState(storedMatch, storedRecord) {
  const match = requireWhole(`matches/${storedMatch.id}`, storedMatch);
  requirePlaceInStage(match);
  const recordPath = `matchRecords/${match.id}`;
  const record = storedRecord ? requireWhole(recordPath, storedRecord) : EMPTY_RECORD;

  // The score is counted from the events, so a loss among them would silently change it.
  const hadEvents = match.clock !== null || match.homeScore + match.awayScore > 0;
  const areEventsLost = storedRecord
    ? hadEvents && record.events.length === 0
    : match.homeScore !== null;
  if (areEventsLost) throw damagedDocument(recordPath, "events");
  for (const field of ["type", "teamId"]) {
    const index = record.events.findIndex((event) => event[field] === undefined);
    if (index >= 0) throw damagedDocument(recordPath, `events.${index}.${field}`);
  }
  if (namedPlayerIds(record).some((id) => !record.people[id])) {
    throw damagedDocument(recordPath, "people");
  }
  return { match, record };
}

export function stateFrom(matchSnapshot, recordSnapshot) {
  return requireWholeState(requireEntity("match", matchSnapshot), recordSnapshot.data());
}

/** `reader` is the database or a transaction. */
export async function readMatchState(db, matchId, reader = db) {
  const [matchSnapshot, recordSnapshot] = await reader.getAll(...matchRefs(db, matchId));
  return stateFrom(matchSnapshot, recordSnapshot);
}

/** The states of those of the matches that exist, in one round trip. */
export async function readMatchStates({ db, reader = db }, matchIds) {
  if (matchIds.length === 0) return [];
  const snapshots = await reader.getAll(...matchIds.flatMap((id) => matchRefs(db, id)));
  return chunksOf(snapshots, 2)
    .filter(([match]) => match.exists)
    .map(([match, record]) => stateFrom(match, record));
}

/** By id, the summary that a record keeps of each of these players who exists. */
function peopleFrom(playerSnapshots) {
  const found = playerSnapshots.filter((snapshot) => snapshot.exists);
  return Object.fromEntries(
    found.map((snapshot) => [snapshot.id, playerSummaryOf(requireEntity("player", snapshot))]),
  );
}

export async function readPeople({ db, reader = db }, playerIds) {
  const references = [...new Set(playerIds)].map((id) => entityRef(db, "player", id));
  return references.length > 0 ? peopleFrom(await reader.getAll(...references)) : {};
}

export function coverageRef(db, matchId) {
  return db.collection("coverages").doc(matchId);
}

/** The id, matchday, day and teams of each match of a competition, from one document. */
export async function readSchedule({ db, reader = db }, competitionId) {
  const [schedule] = await reader.getAll(db.collection("schedules").doc(competitionId));
  return Object.entries(schedule.get("matches") ?? {}).map(([id, entry]) => ({ ...entry, id }));
}

/** The teams that have a match in a competition. */
export async function readPlayingTeamIds(source, competitionId) {
  const entries = await readSchedule(source, competitionId);
  return new Set(entries.flatMap(({ homeTeamId, awayTeamId }) => [homeTeamId, awayTeamId]));
}
