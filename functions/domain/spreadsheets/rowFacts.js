import { fixtureKeyOf } from "../competitions/schedule.js";
import { spelledOut } from "../dayLabels.js";
import { fullScoreOf } from "../match/deciders.js";
import { formatFullScore } from "../match/resultLabels.js";
import { placeOf } from "../teams/ground.js";

// A row and a match are compared by their facts, each a text or null. What spreadsheets have `said`
// of a match is a list of such texts for each fact, ending with the one that an import last stored.

export const FACTS = ["fixture", "day", "time", "place", "result"];

const POSTPONED = "Rinviata";
const REMEMBERED_VALUES = 4;

function placeTextOf(name, address) {
  return address && address !== name ? `${name}, ${address}` : name;
}

/** A tie's teams and matchday are its plan's to decide. */
export function factsOfRow(row) {
  const score = row.homeScore === null ? null : formatFullScore(row);
  return {
    fixture: row.round ? null : fixtureKeyOf(row),
    day: row.day,
    time: row.time,
    place: row.ground ? placeTextOf(row.ground.name, row.ground.address) : row.venue,
    result: row.isPostponed ? POSTPONED : score,
  };
}

function resultOf(match) {
  if (match.status === "postponed") return POSTPONED;
  if (match.awarded) return formatFullScore(match.awarded);
  return match.homeScore === null ? null : formatFullScore(fullScoreOf(match));
}

/** A match's address counts only against a `row` that gives one. */
export function factsOfMatch(match, row) {
  const place = placeOf(match);
  return {
    fixture: fixtureKeyOf(match),
    day: match.day,
    time: match.time,
    place: place && placeTextOf(place.name, row.ground && place.address),
    result: resultOf(match),
  };
}

export function formatFact(fact, value) {
  return fact === "day" && value ? spelledOut(value) : value;
}

/** What has been `said` after one more row, of whose facts the `stored` ones were saved. */
export function withSaid(said = {}, row, stored) {
  const facts = Object.entries(factsOfRow(row)).filter(([, value]) => value !== null);
  const lists = facts.map(([fact, value]) => {
    const earlier = said[fact] ?? [];
    const others = earlier.filter((other) => other !== value).slice(1 - REMEMBERED_VALUES);
    if (stored.includes(fact)) return [fact, [...others, value]];
    return [fact, earlier.includes(value) ? earlier : [value, ...others]];
  });
  return { ...said, ...Object.fromEntries(lists) };
}

/** As schedule entries, the fixtures that spreadsheets gave to matches since moved or deleted. */
export function formerEntriesOf(saidById, entries) {
  const storedKeys = new Set(entries.map(fixtureKeyOf));
  return Object.entries(saidById).flatMap(([id, { fixture = [], day = [] }]) =>
    fixture
      .filter((key) => !storedKeys.has(key))
      .map((key) => {
        const [matchday, homeTeamId, awayTeamId] = key.split(" ");
        return { id, matchday: Number(matchday), homeTeamId, awayTeamId, day: day.at(-1) ?? null };
      }),
  );
}
