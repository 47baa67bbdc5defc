import { fitsScope, namesCompetition, scopeOf } from "../competitions/scope.js";
import { birthYearsIn, withYearAsCategory } from "./birthYears.js";
import { scan } from "./mentions.js";
import { readLoosely, readPairing } from "./messageMatch.js";
import {
  announcesUnfinished,
  canLeadTo,
  CORRECTION,
  namesOnlyCompetition,
  qualifiesResults,
  retractsResult,
  SCORERS_LABEL,
  scoresIn,
  spreadScoreIn,
  whatIsSaid,
} from "./messageText.js";
import { pairingsIn } from "./pairs.js";
import { doubtful, DOUBTS } from "./readings.js";

const MAX_HEADING_LENGTH = 60;
const MAX_LINES_OF_ONE_MATCH = 8;
const HEADING_LASTS_MINUTES = 10;

// Parts of a text are joined with "§", so that no pattern runs from one into the next.

/** The readings of a text that names one match or several. `heading` is what stood above it. */
function readText({ scanned, pairings }, { heading, message }) {
  const { text } = scanned;
  const isList = pairings.length > 1;
  const clues = { scanned, message, years: birthYearsIn({ scanned, pairings }, message.day) };
  const parts = pairings.map(({ end, between }, at) => ({
    before: at === 0 ? text.slice(0, pairings[0].start) : "",
    between,
    after: text.slice(end, pairings[at + 1]?.start),
  }));
  const scopeFor = (own) => scopeOf(namesCompetition(scopeOf(own)) ? own : `${own} § ${heading}`);
  const saidIn = (part) => whatIsSaid({ ...part, before: `${heading} § ${part.before}` });

  if (pairings.length === 0) {
    const says = saidIn({ before: "", between: "", after: `§ ${spreadScoreIn(text)} § ${text}` });
    const isNews = says && (scanned.mentions.length > 0 || scoresIn(text).length > 0);
    return isNews ? [readLoosely({ ...clues, says, scope: scopeFor(text) })] : [];
  }

  // Between two matches of one line, a category or a score may be that of either.
  const isMixed = isList && parts.some(({ after }) => namesCompetition(scopeOf(after)));
  const hasScoresFirst = isList && scoresIn(parts[0].before).length > 0;
  return pairings.flatMap((pairing, at) => {
    const { between, after } = parts[at];
    const said = saidIn({ before: parts[0].before, between, after });
    if (!said) return [];
    const says = hasScoresFirst ? { ...said, doubt: DOUBTS.unclearScore } : said;
    const scope = scopeFor(isMixed ? "" : [parts[0].before, between, after].join(" § "));
    return [readPairing(pairing, { ...clues, says, scope })];
  });
}

function scanLines(lines, { vocabulary }) {
  const scanned = scan(lines.map(({ text }) => text).join("\n"), vocabulary);
  return { lines, scanned, pairings: pairingsIn(scanned) };
}

/** A message's lines in groups: a match with its scorers, a heading, or anything else. */
function entriesOf(message, index) {
  const single = message.lines.map((line) => scanLines([line], index));
  if (single.length === 1) return single;

  const hasScore = ({ scanned }) => scoresIn(scanned.text).length > 0;
  const isShort = message.lines.length <= MAX_LINES_OF_ONE_MATCH;
  if (message.sender && isShort && single.filter(hasScore).length <= 1) {
    const whole = scanLines(message.lines, index);
    if (whole.pairings.length <= 1) return [whole];
  }

  const entries = [];
  for (const entry of single) {
    const previous = entries.at(-1);
    const isScorers = entry.scanned.text.replace(/^\P{L}+/u, "").search(SCORERS_LABEL) === 0;
    const goesOn = isScorers && previous?.pairings.length === 1 && previous.lines.length === 1;
    if (goesOn) entries.splice(-1, 1, scanLines([...previous.lines, ...entry.lines], index));
    else entries.push(entry);
  }
  return entries;
}

function readMessage(message, index) {
  const readings = [];
  let competition = "";
  let qualifier = "";
  for (const entry of entriesOf(message, index)) {
    const text = withYearAsCategory(entry.scanned.text, message.day);
    const heading = `${competition} § ${qualifier}`;
    const mayBeHeading =
      entry.pairings.length === 0 &&
      text.length <= MAX_HEADING_LENGTH &&
      scoresIn(text).length === 0;
    const scope = scopeOf(text);
    if (mayBeHeading && namesCompetition(scope)) competition = text;
    else if (mayBeHeading && scope.girone)
      competition = `${text} § ${competition.split("§").at(-1)}`;
    else if (mayBeHeading && qualifiesResults(text)) qualifier = text;

    const found = readText(entry, { heading: mayBeHeading ? "" : heading, message });
    readings.push(...found.map((reading) => ({ ...reading, lines: entry.lines })));
  }
  return readings;
}

const textOf = ({ lines }) => lines.map((line) => line.text).join("\n");

/** A message under its sender's `previous` one, if that was a heading such as "Juniores". */
function underHeading(message, previous, { vocabulary }) {
  if (!previous || message.minutes - previous.minutes > HEADING_LASTS_MINUTES) return message;
  const text = withYearAsCategory(textOf(previous), previous.day);
  if (text.length > MAX_HEADING_LENGTH || scoresIn(text).length > 0) return message;

  const isQualifier = announcesUnfinished(text) && scan(text, vocabulary).mentions.length === 0;
  if (!isQualifier && !namesOnlyCompetition(text)) return message;
  return { ...message, lines: [...previous.lines, ...message.lines] };
}

/** Whether a text such as "3-0 Rossi" tells of the goal that follows a result. */
function tellsOfNextGoal(text, fact) {
  const goalsOf = ({ homeScore, awayScore }) => homeScore + awayScore;
  const isNext = ({ result }) => canLeadTo(fact, result) && goalsOf(result) === goalsOf(fact) + 1;
  return /^\W*(\d|go+a?l\b)/i.test(text) && scoresIn(text).some(isNext);
}

/** A sender's last sure result, as their next message corrects it or adds its scorers; or null. */
function amended(earlier, message, readings) {
  const text = withYearAsCategory(textOf(message), message.day);
  const [fact] = earlier.facts;
  const lines = [...earlier.lines, ...message.lines];
  const scores = scoresIn(text).map(({ result }) => ({ ...fact, ...result }));
  const namesNoMatch = readings.every(({ facts }) => facts.length === 0);
  const isBareScore = !/\p{L}{2}/u.test(text.replace(/\b(final|finit)\w+|\bno\b|\bera\b/gi, ""));
  const isCorrection = namesNoMatch && scores.length > 0 && (isBareScore || CORRECTION.test(text));
  const namesBothClubs = readings.some(({ facts }) => facts.some(({ isGuess }) => !isGuess));

  if (isCorrection || (!namesBothClubs && tellsOfNextGoal(text, fact))) {
    return { ...doubtful(DOUBTS.contradiction, [fact, ...scores]), lines };
  }
  if (readings.length > 0) return null;
  if (text.search(SCORERS_LABEL) === 0) {
    const facts = earlier.facts.map((each) => ({ ...each, scorersText: text }));
    return { ...earlier, facts, lines };
  }
  if (namesOnlyCompetition(text) && !fitsScope(fact.fixture.scope, scopeOf(text))) {
    return { ...doubtful(DOUBTS.otherCompetition, earlier.facts), lines };
  }
  const isRetracted = scores.length === 0 && retractsResult(text);
  return isRetracted ? { ...doubtful(DOUBTS.maybeNotFinal, earlier.facts), lines } : null;
}

export function readChat(messages, index) {
  const readings = [];
  const lastResults = new Map();
  const lastMessages = new Map();
  for (const message of messages) {
    const senderAndDay = message.sender && `${message.sender} ${message.day}`;
    const found = readMessage(underHeading(message, lastMessages.get(senderAndDay), index), index);
    lastMessages.set(senderAndDay, message);
    const position = lastResults.get(senderAndDay);
    const amendment = position !== undefined && amended(readings[position], message, found);
    if (amendment) {
      readings[position] = amendment;
    } else if (found.length > 0) {
      const isOneResult =
        found.length === 1 && !found[0].doubt && found[0].facts[0].kind === "result";
      lastResults.set(senderAndDay, senderAndDay && isOneResult ? readings.length : undefined);
      readings.push(...found);
    }
  }
  return readings;
}
