import { playedDayFaultOf, requirePossibleDates, seasonFaultOf } from "../match/dates.js";
import { Refusal } from "../refusal.js";
import { stateWithFacts } from "./applyRow.js";
import { compareWithMatch } from "./compareRow.js";
import { insistsOn } from "./questions.js";
import { factsOfRow, formatFact } from "./rowFacts.js";

// What a league's rows and a cup's share. A step is a row with its `outcome`, `title` and `detail`.
// The `setting` has the `competition`, `editorId`, `now`, `answers`, `correctsResults`, and in
// `saidById` what earlier spreadsheets said.

export const wrong = (detail) => ({ outcome: "wrong", detail });

export const DELETED = {
  outcome: "kept",
  detail: "È stata eliminata: non viene ricreata.",
  facts: [],
  mayInsist: true,
};

export function withFaultFound(row, { competition }) {
  const isAlone = row.homeTeamId && row.homeTeamId === row.awayTeamId;
  if (isAlone) return { ...row, fault: "Con i nomi che hai unito, gioca contro sé stessa." };
  const fault = row.day && seasonFaultOf(row.day, competition.season);
  return fault ? { ...row, fault } : row;
}

export function judgeNew(row, { now }) {
  const fault = row.homeScore !== null && playedDayFaultOf(row.day, now);
  return fault ? wrong(fault) : { outcome: "new" };
}

export function comparisonOf(row, state, setting) {
  return compareWithMatch(row, state, {
    ...setting,
    said: setting.saidById[row.id],
    wasImported: row.wasImported,
    insists: insistsOn(row, setting.answers),
  });
}

/** The change is tried out, so that the preview names whatever the match would refuse. */
export function judgeStored(row, state, setting) {
  const verdict = comparisonOf(row, state, setting);
  if (verdict.outcome !== "changed") return verdict;
  try {
    requirePossibleDates(state, stateWithFacts(state, row, verdict.facts, setting), setting.now);
    return verdict;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return wrong(error.message);
  }
}

function roundOf({ round, tie, matchday, half, isMatchdayProposed }) {
  if (round) return tie?.leg === 2 ? `${round}, ritorno` : round;
  if (isMatchdayProposed) return `${matchday}ª giornata (dalla data)`;
  return half === "return" ? `${matchday}ª giornata (ritorno)` : `${matchday}ª giornata`;
}

export function stepOf(row, verdict) {
  const { day, time, place, result } = factsOfRow(row);
  const facts = verdict.detail
    ? [verdict.detail]
    : [roundOf(row), formatFact("day", day), time, place, result];
  const detail = [...facts, row.note].filter(Boolean).join(" · ");
  return { ...row, ...verdict, title: `${row.home} – ${row.away}`, detail };
}
