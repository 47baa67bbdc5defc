import { isDeepStrictEqual } from "node:util";
import { PARTS } from "../domain/match/coverage.js";

// Only what someone entered is listed here. Whatever holds a player's name follows from it.
const RESULT_FIELDS = ["status", "homeScore", "awayScore", "awarded"];
const KICKOFF_FIELDS = ["day", "time", "kickoff", "groundId", "venue", "isRecovery"];
const COURSE_FIELDS = ["clock", "reopened", "extraTime", "shootOut"];
export const RESTORED_FIELDS = [...RESULT_FIELDS, ...KICKOFF_FIELDS, ...COURSE_FIELDS];
export const PAIRING_FIELDS = ["competitionId", "homeTeamId", "awayTeamId"];
const OTHER_FIELDS = ["matchday", "reportPublishedAt", "competitionOwnerId", ...PARTS];

const MATCH_FIELDS = [...RESTORED_FIELDS, ...PAIRING_FIELDS, ...OTHER_FIELDS];
const RECORD_FIELDS = [
  "doubledEvents",
  "lineups",
  "referee",
  "minutesOverrides",
  "ratings",
  "postponedFrom",
];

/** A field that the object lacks is null, which Firestore can store. */
export function pick(object, fields) {
  return Object.fromEntries(fields.map((field) => [field, object[field] ?? null]));
}

function differing(fields, first, second) {
  return fields.filter((field) => !isDeepStrictEqual(first[field] ?? null, second[field] ?? null));
}

function onlyIn(state, other) {
  const otherEvents = new Map(other.record.events.map((event) => [event.id, event]));
  const matchFields = [...RESULT_FIELDS, ...differing(MATCH_FIELDS, state.match, other.match)];
  return {
    match: pick(state.match, matchFields),
    record: pick(state.record, differing(RECORD_FIELDS, state.record, other.record)),
    events: state.record.events.flatMap((event, position) =>
      isDeepStrictEqual(event, otherEvents.get(event.id)) ? [] : [{ ...event, position }],
    ),
  };
}

/**
 * What differs between two states of a match, as `{ before, after }`, or null. Each half has the
 * result, the differing fields of `match` and `record`, and the differing `events`.
 */
export function differenceBetween(before, after) {
  const difference = { before: onlyIn(before, after), after: onlyIn(after, before) };
  return isDeepStrictEqual(difference.before, difference.after) ? null : difference;
}

/** Takes a difference back, from the state that it led to. Nothing derived is worked out again. */
export function stateBefore({ match, record }, { before, after }) {
  const events = record.events.filter((event) => !after.events.some(({ id }) => id === event.id));
  for (const { position, ...event } of before.events) events.splice(position, 0, event);
  return { match: { ...match, ...before.match }, record: { ...record, ...before.record, events } };
}
