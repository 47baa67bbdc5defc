import { groupsOf } from "../groupBy.js";
import { invalidInput } from "../refusal.js";
import { nameKey } from "../search.js";
import { isCalendar } from "./calendar.js";
import { readChat } from "./chat.js";
import { isComunicato, readComunicato } from "./comunicato.js";
import { indexFixtures, preferring } from "./fixtures.js";
import { MAX_LINE_LENGTH, MAX_LINES, TOO_MANY_LINES } from "./limits.js";
import { hasStamp, messagesOf } from "./messages.js";
import { canLeadTo, introducesScorers, SCORERS_LIST } from "./messageText.js";
import { doubtful, DOUBTS, identityOf, sure } from "./readings.js";
import { linesOf } from "./text.js";

const SAMPLED_LINES = 50;

function hasCells(text) {
  const lines = text.split(/[\r\n]+/, SAMPLED_LINES).filter((line) => line.trim() !== "");
  const separated = lines.filter((line) => /\t|[;,](?! )/.test(line.trimEnd()));
  return lines.length > 1 && separated.length > lines.length / 2;
}

/** "chat", "comunicato", or "sheet" for what is imported as a table: cells or a calendar. */
export function kindOf(text) {
  const lines = linesOf(text);
  if (lines.slice(0, SAMPLED_LINES).some(hasStamp)) return "chat";
  const hasResults = /RISULTATI UFFICIALI|AL PROGRAMMA GARE/i.test(text);
  if (isCalendar(text) && !hasResults) return "sheet";
  if (isComunicato(lines)) return "comunicato";
  return hasCells(text) ? "sheet" : "chat";
}

function keyOf({ kind, homeScore, awayScore, day, time, venue }) {
  return kind === "change"
    ? `${day} ${time} ${nameKey(venue ?? "")}`
    : `${kind} ${homeScore} ${awayScore}`;
}

/** The fact that has all that several tellings of it have. */
function joined(facts) {
  const texts = facts.map(({ scorersText }) => scorersText ?? "");
  const lists = preferring(texts, (text) => SCORERS_LIST.test(text));
  const likeliest = preferring(lists, introducesScorers);
  const [scorersText] = likeliest.sort((one, other) => other.length - one.length);
  return Object.assign({}, ...facts, { scorersText });
}

/** The different facts of some readings. One that names no ground agrees with one that does. */
function distinctFactsOf(readings) {
  const facts = readings.flatMap((reading) => reading.facts);
  const kickoffKeyOf = ({ fixture, day, time }) => `${fixture.id} ${day} ${time}`;
  const tellings = groupsOf(facts, kickoffKeyOf).flatMap((alike) => {
    const venue = alike.find((fact) => fact.venue)?.venue;
    return alike.map((fact) => ({ ...fact, venue: fact.venue || venue }));
  });
  return groupsOf(tellings, (fact) => `${fact.fixture.id} ${keyOf(fact)}`).map(joined);
}

/** One reading from all that speak of one match, or say the same of several. */
function merged(readings) {
  if (readings.length === 1) return readings[0];
  const lines = readings.flatMap((reading) => reading.lines);
  const facts = distinctFactsOf(readings);
  const isTold = (fact) =>
    readings.some(({ doubt, facts: [own] }) => !doubt && keyOf(own) === keyOf(fact));
  const { result, postponed, change } = Object.fromEntries(facts.map((fact) => [fact.kind, fact]));

  if (facts.every(isTold) && facts.length <= 2) {
    if (facts.length === 1) return { ...sure(facts[0]), lines };
    if (postponed && change) return { ...sure({ ...change, wasPostponed: true }), lines };
    if (result && change && change.day === (result.day ?? result.fixture.day)) {
      return { ...sure(result), lines };
    }
  }
  const [first] = readings;
  const doubt = facts.length > first.facts.length ? DOUBTS.contradiction : first.doubt;
  return { ...doubtful(doubt, facts), lines };
}

function subjectOf({ facts, lines }) {
  const matchIds = new Set(facts.map(({ fixture }) => fixture.id));
  const told = [identityOf(lines), ...matchIds].join("\n");
  return matchIds.size === 1 && !facts[0].isGuess ? facts[0].fixture.id : told;
}

// What was said during a match gives way to a later result that it can lead to.
function withoutRunningScores(readings) {
  const last = readings.at(-1);
  const [final] = last.facts;
  const leadsToFinal = ({ doubt, facts: [fact] }) =>
    doubt === DOUBTS.maybeNotFinal && canLeadTo(fact, final);
  return last.doubt ? readings : readings.filter((reading) => !leadsToFinal(reading));
}

/**
 * Matches a comunicato or a chat against the fixtures of some `competitions`, as `indexFixtures`
 * takes them. Gives its `readings`, a sure one at most for each match, the `sanctions` of
 * `readSanctionRows`, and the lines `passedOver`.
 */
export function readNotice(text, { competitions, today }) {
  const allLines = linesOf(text);
  if (allLines.length > MAX_LINES) throw invalidInput(TOO_MANY_LINES);
  const index = indexFixtures(competitions);
  const isShort = (line) => line.text.length <= MAX_LINE_LENGTH;
  const messages = messagesOf(allLines, today);

  const shortMessages = messages.map((each) => ({ ...each, lines: each.lines.filter(isShort) }));
  const { found, sanctions } =
    kindOf(text) === "comunicato"
      ? readComunicato(allLines.filter(isShort), { index, today })
      : { found: readChat(shortMessages, index), sanctions: [] };
  const readings = groupsOf(found, subjectOf).map(withoutRunningScores).map(merged);

  const readRows = new Set(
    [...readings, ...sanctions].flatMap(({ lines }) => lines.map(({ row }) => row)),
  );
  const passedOver = messages.flatMap(({ lines }) => lines).filter(({ row }) => !readRows.has(row));
  return { readings, sanctions, passedOver };
}
