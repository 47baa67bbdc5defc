import { fitsScope } from "../competitions/scope.js";
import { defaultMatchLength } from "../teams/categories.js";
import { daysBetween, mondayOf } from "../time.js";
import { fitsBirthYear } from "./birthYears.js";
import { preferring } from "./fixtures.js";
import { eitherWay, swapped } from "./messageText.js";
import { looseCandidates } from "./pairs.js";
import { among, doubtful, DOUBTS, readingOf } from "./readings.js";
import { datesIn } from "./text.js";
import { isNumber } from "./words.js";

const RECENT_DAYS = 6;
const FRESH_DAYS = 4;
const NEARBY_DAYS = 21;
const SHORTEST_INTERVAL_MINUTES = 10;
const QUICKEST_MINUTES_A_GOAL = 12;

/** How many days before a message its text says that the match was, or null. */
function statedAgeOf(text, day) {
  const [date] = datesIn(text);
  const sinceMonday = daysBetween(mondayOf(day), day);
  if (date?.day) return daysBetween(date.day, day);
  if (/\b(oggi|stamattina|stamani|stasera)\b/i.test(text)) return 0;
  if (/(?<!altro )\bieri\b/i.test(text)) return 1;
  if (/\bsabato\b/i.test(text)) return (sinceMonday + 2) % 7;
  return /(?<!buona )\bdomenica\b/i.test(text) ? (sinceMonday + 1) % 7 : null;
}

function isRecentFor(says, { day }) {
  const daysAhead = says.statements[0].kind === "result" ? 0 : RECENT_DAYS;
  return (fixture) => {
    const age = daysBetween(fixture.day, day);
    return age <= RECENT_DAYS && age >= -daysAhead;
  };
}

function fitsClues(fixture, { scope, years }) {
  const fitsYear = (year) => !year.isClear || fitsBirthYear(fixture, year);
  return fitsScope(fixture.scope, scope) && years.every(fitsYear);
}

/** How long after its match's kick-off, on the same day, a result was sent. Null if unknown. */
function minutesPlayed({ fixture, kind }, { day, minutes }) {
  if (kind !== "result" || fixture.day !== day || !fixture.time || minutes === null) return null;
  const [hour, minute] = fixture.time.split(":").map(Number);
  return minutes - 60 * hour - minute;
}

// More goals than the minutes allow mean that the match was played earlier than is stored.
function mayBeRunningScore({ fixture, homeScore, awayScore }, played) {
  const isPossible = homeScore + awayScore <= 1 + played / QUICKEST_MINUTES_A_GOAL;
  const { matchLength, category } = fixture.competition;
  const lasts = (matchLength ?? defaultMatchLength(category)) + SHORTEST_INTERVAL_MINUTES;
  return played < lasts && isPossible;
}

// "Alba-Borgo 2-1 Borgo" has the winner's goals first.
function endsWithLoser({ fixture, homeScore, awayScore }, pairing, { tokens, mentions }) {
  if (homeScore === awayScore) return false;
  const loser = homeScore > awayScore ? fixture.away : fixture.home;
  const followsScore = ({ from }) =>
    from > pairing.to && isNumber(tokens[from - 1]) && tokens[from].follows === " ";
  return mentions.some(
    (mention) =>
      mention.to === tokens.length && followsScore(mention) && loser.names.includes(mention.name),
  );
}

/** A message whose clubs are not both clear. Unless it has two names in order, so is its score. */
export function readLoosely(clues) {
  const { scanned, says, years, message } = clues;
  const isRecent = isRecentFor(says, message);
  const isPossible = (fixture) => isRecent(fixture) && fitsClues(fixture, clues);
  const facts = looseCandidates(scanned, isPossible).flatMap((candidate) => {
    const isInOrder = candidate.spelling || says.statements.length > 1;
    const statements = isInOrder ? says.statements : eitherWay(says.statements[0]);
    // Remembered as a part of the club's name, a birth year would no longer tell the category.
    const holdsYear = years.some(({ text }) => candidate.spelling?.text.includes(text));
    const spelling = holdsYear ? undefined : candidate.spelling;
    return statements.map((statement) => ({ ...statement, ...candidate, spelling }));
  });
  return doubtful(facts.length > 0 ? DOUBTS.unclearName : DOUBTS.noMatch, facts);
}

function readWithoutRecentMatch(pairing, clues) {
  const { says, message } = clues;
  const isRecent = isRecentFor(says, message);
  const fits = (fixture) => fitsClues(fixture, clues);

  const reversed = pairing.reversed.filter((fixture) => fits(fixture) && isRecent(fixture));
  if (reversed.length > 0) {
    const statements = says.statements.map(swapped);
    return readingOf({ ...says, statements }, among(reversed, DOUBTS.reversed));
  }
  const elsewhere = pairing.fixtures.filter(isRecent);
  const isNearby = ({ day, status }) =>
    status === "postponed" || Math.abs(daysBetween(day, message.day)) <= NEARBY_DAYS;
  const nearby = pairing.fixtures.filter((fixture) => fits(fixture) && isNearby(fixture));
  if (nearby.length + elsewhere.length === 0) return readLoosely(clues);

  const candidates = [...nearby, ...elsewhere].map((fixture) => {
    const wasMoved = fixture.status === "postponed" || fixture.day > message.day;
    return { fixture, ...(wasMoved && { day: message.day }) };
  });
  const doubt = nearby.length > 0 ? DOUBTS.otherDay : DOUBTS.otherCompetition;
  return readingOf(says, { candidates, doubt });
}

/** Places what a message `says` about a pairing, by its `scope`, its birth `years` and its day. */
export function readPairing(pairing, clues) {
  const { scanned, says, years, message } = clues;
  const fitting = pairing.fixtures.filter((fixture) => fitsClues(fixture, clues));
  const recent = fitting.filter(isRecentFor(says, message));
  if (recent.length === 0) return readWithoutRecentMatch(pairing, clues);
  if (!recent.some((fixture) => pairing.namings.get(fixture).isClear)) return readLoosely(clues);

  const ageOf = ({ day }) => daysBetween(day, message.day);
  // Days after one match, the message may be of another that was brought forward or recovered.
  const isStale = recent.every((fixture) => ageOf(fixture) > FRESH_DAYS);
  const isOfToday = recent.some((fixture) => ageOf(fixture) === 0);
  const mayHaveMoved = (fixture) =>
    (isStale && ageOf(fixture) === -1) || (!isOfToday && fixture.status === "postponed");
  const rivals = [...new Set([...recent, ...fitting.filter(mayHaveMoved)])];

  const statedAge = statedAgeOf(scanned.text, message.day);
  const fixtures = preferring(rivals, (fixture) => ageOf(fixture) === statedAge);
  const reading = readingOf(
    says,
    among(fixtures, statedAge > RECENT_DAYS ? DOUBTS.otherDay : null),
  );
  if (reading.doubt) return reading;

  const [fact] = reading.facts;
  if (endsWithLoser(fact, pairing, scanned)) return doubtful(DOUBTS.unclearScore, eitherWay(fact));
  const isOfOthers = (year) => year.names.length === 0 && !fitsBirthYear(fact.fixture, year);
  if (years.some(isOfOthers)) return doubtful(DOUBTS.otherBirthYear, reading.facts);

  const played = minutesPlayed(fact, message);
  if (played === null) return reading;
  if (played <= 0) return doubtful(DOUBTS.beforeKickoff, reading.facts);
  const isEarly = !says.isFinal && !statedAge && mayBeRunningScore(fact, played);
  return isEarly ? doubtful(DOUBTS.maybeNotFinal, reading.facts) : reading;
}
