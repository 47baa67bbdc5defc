import { fitsScope } from "../competitions/scope.js";
import { defaultMatchLength } from "../teams/categories.js";
import { mondayOf } from "../time.js";
import { preferring } from "./fixtures.js";
import { eitherWay, swapped } from "./messageText.js";
import { looseCandidates } from "./pairs.js";
import { among, doubtful, DOUBTS, readingOf } from "./readings.js";
import { datesIn, daysBetween } from "./text.js";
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

// More goals than the minutes allow mean that the match was played earlier than is stored.
function wasSentDuringPlay({ fixture, kind, homeScore, awayScore }, { day, minutes }) {
  if (kind !== "result" || fixture.day !== day || !fixture.time || minutes === null) return false;
  const [hour, minute] = fixture.time.split(":").map(Number);
  const played = minutes - 60 * hour - minute;
  const isPossible = homeScore + awayScore <= 1 + played / QUICKEST_MINUTES_A_GOAL;
  const { matchLength, category } = fixture.competition;
  const lasts = (matchLength ?? defaultMatchLength(category)) + SHORTEST_INTERVAL_MINUTES;
  return played > 0 && played < lasts && isPossible;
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
export function readLoosely({ scanned, says, scope, message }) {
  const isRecent = isRecentFor(says, message);
  const isPossible = (fixture) => isRecent(fixture) && fitsScope(fixture.scope, scope);
  const facts = looseCandidates(scanned, isPossible).flatMap((candidate) => {
    const isInOrder = candidate.spelling || says.statements.length > 1;
    const statements = isInOrder ? says.statements : eitherWay(says.statements[0]);
    return statements.map((statement) => ({ ...statement, ...candidate }));
  });
  return doubtful(facts.length > 0 ? DOUBTS.unclearName : DOUBTS.noMatch, facts);
}

function readWithoutRecentMatch(pairing, clues) {
  const { says, scope, message } = clues;
  const isRecent = isRecentFor(says, message);
  const fits = (fixture) => fitsScope(fixture.scope, scope);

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

/** Places what a message `says` about a pairing, by its `scope` and the day of the `message`. */
export function readPairing(pairing, clues) {
  const { scanned, says, scope, message } = clues;
  const fitting = pairing.fixtures.filter((fixture) => fitsScope(fixture.scope, scope));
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
  const isEarly = !says.isFinal && !statedAge && wasSentDuringPlay(fact, message);
  return isEarly ? doubtful(DOUBTS.maybeNotFinal, reading.facts) : reading;
}
