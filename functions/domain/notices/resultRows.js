import { daysBetween } from "../time.js";
import { isOfRound, preferring } from "./fixtures.js";
import { scan } from "./mentions.js";
import {
  aboutUnclearNames,
  bestNamed,
  fitsHeading,
  isFollowed,
  isOfAnotherSeason,
} from "./officialRows.js";
import { isNameLike, pairingsIn } from "./pairs.js";
import { among, doubtful, DOUBTS, readingOf, resultOf, saysNothingSure } from "./readings.js";
import { resultColumnsOf } from "./resultColumns.js";
import { datesIn } from "./text.js";

const NEAR_DAYS = 3;
const RECENT_DAYS = 9;
const MIN_ROWS_OF_A_GIRONE = 4;

function whatRowSays({ outcome, footnotes }) {
  const { home, away, ending = "", sign, code, letter } = outcome;
  const remark = footnotes.find(({ text }) => !/^disputata/i.test(text))?.text.trim();
  const unexplained = sign ?? code ?? letter ?? remark;
  const doubt =
    unexplained && `Il comunicato scrive «${unexplained}»: controlla che cosa significa.`;
  if (/^rinv/i.test(code)) return { statements: [{ kind: "postponed" }] };
  if (!home) return saysNothingSure(doubt ?? DOUBTS.noScore);
  if (/c/i.test(ending)) return saysNothingSure(DOUBTS.shootOut);
  return { statements: [{ ...resultOf(home, away), ...(ending && { extraTime: true }) }], doubt };
}

function scopesFitting(fixture, { scopes }) {
  return scopes.filter((scope) => fitsHeading(fixture.scope, scope));
}

function isOfRowsRound(fixture, row) {
  return scopesFitting(fixture, row).some(({ round }) => round && isOfRound(fixture, round));
}

function isOnRowsDay(fixture, { day, notedDays, today }) {
  const days = [...notedDays, day].filter(Boolean);
  if (days.length === 0)
    return fixture.day <= today && daysBetween(fixture.day, today) <= RECENT_DAYS;
  return days.some((each) => Math.abs(daysBetween(fixture.day, each)) <= NEAR_DAYS);
}

/** The day to store with a result: its footnote's, or its heading's if the match was moved. */
function playedDayOf(fixture, row) {
  const { notedDays, day, today } = row;
  if (notedDays.length > 0) return notedDays.length === 1 ? notedDays[0] : null;
  const wasMoved =
    !isOnRowsDay(fixture, row) || fixture.status === "postponed" || fixture.day > today;
  return wasMoved ? day : null;
}

function whatRowIsAbout(row, { vocabulary }) {
  const scanned = scan(row.names, vocabulary);
  const [pairing] = pairingsIn(scanned);
  const fits = (fixture) => scopesFitting(fixture, row).length > 0;
  const isPossible = (fixture) =>
    fits(fixture) && (isOfRowsRound(fixture, row) || isOnRowsDay(fixture, row));
  const isOutside = ({ start }) => start < pairing.start || start >= pairing.end;
  if (!pairing || scanned.tokens.filter(isOutside).some(isNameLike)) {
    return aboutUnclearNames(scanned, isPossible);
  }

  const fitting = pairing.fixtures.filter(fits);
  const possible = preferring(fitting.filter(isPossible), (fixture) => isOfRowsRound(fixture, row));
  const fixtures = bestNamed(possible, pairing);
  if (fixtures.some((fixture) => pairing.namings.get(fixture).isClear)) return among(fixtures);
  if (fixtures.length > 0 || fitting.length === 0) return aboutUnclearNames(scanned, isPossible);
  return among(bestNamed(fitting, pairing), DOUBTS.otherDay);
}

function readRow(printed, { index, today }) {
  const noted = printed.footnotes.map(({ text }) => datesIn(text)[0]?.day);
  const row = { ...printed, today, notedDays: [...new Set(noted.filter(Boolean))] };
  const about = whatRowIsAbout(row, index);
  const candidates = about.candidates.map((candidate) => {
    const day = playedDayOf(candidate.fixture, row);
    return day ? { ...candidate, day } : candidate;
  });
  const hasImpossibleDay = candidates.some(
    ({ fixture, day = fixture.day }) =>
      (row.outcome.home && day > today) || isOfAnotherSeason(fixture, day),
  );
  const reading = readingOf(whatRowSays(row), {
    candidates,
    doubt: hasImpossibleDay ? DOUBTS.otherDay : about.doubt,
  });

  const isInOurBlock = row.scopes.every((scope) => scope.round && isFollowed(scope, index));
  const isWorthShowing =
    isInOurBlock || (candidates.length > 0 && reading.doubt !== DOUBTS.noScore);
  const lines = [{ row: row.row, text: row.text }];
  return { reading: { ...reading, lines }, hasMatch: !about.doubt, isWorthShowing };
}

function readColumn(rows, circumstances) {
  const read = rows.map((row) => readRow(row, circumstances));
  const matched = read.filter(({ hasMatch }) => hasMatch);
  // Each province has a "Girone A", whose clubs also play in the leagues that we follow.
  const isAnotherLeague = rows.length >= MIN_ROWS_OF_A_GIRONE && matched.length <= rows.length / 4;
  if (isAnotherLeague) {
    return matched.map(({ reading }) => ({
      ...reading,
      ...doubtful(DOUBTS.otherLeague, reading.facts),
    }));
  }
  return read.filter(({ isWorthShowing }) => isWorthShowing).map(({ reading }) => reading);
}

/** The readings of a comunicato's official results. Each line has the `heading` that it is under. */
export function readResultRows(lines, circumstances) {
  return resultColumnsOf(lines, circumstances.index).flatMap((rows) =>
    readColumn(rows, circumstances),
  );
}
