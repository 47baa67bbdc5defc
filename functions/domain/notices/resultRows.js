import { isOfRound, preferring } from "./fixtures.js";
import { scan } from "./mentions.js";
import { aboutUnclearNames, bestNamed, fitsHeading, isFollowed } from "./officialRows.js";
import { isNameLike, pairingsIn } from "./pairs.js";
import { among, DOUBTS, readingOf, resultOf, saysNothingSure } from "./readings.js";
import { datesIn, daysBetween } from "./text.js";

export const BLOCK = /\bGIRONE:? (\w{1,5}) ?- ?(\d\d?)\S? ?Giornata(?: ?- ?([AR])\b)?/gi;
const FOOTNOTE = /\((\d\d?)\) ?- ?(disputata\D{1,8}[\d/. ]{5,9}\d\b|[^(]+)/gi;
const MARK = /^\((\d\d?)\) ?/;

const SCORE = "(?<!\\d)(?<home>[1-4]?\\d) ?- ?(?<away>[1-4]?\\d)(?![\\d/:])";
const ENDING = "\\(?(?<ending>d\\.?c\\.?r|d\\.?t\\.?s|D\\.?C\\.?R|D\\.?T\\.?S)\\.?\\)?";
const CODES =
  "RINV(?:IATA)?\\.?|[Rr]inv(?:iata|\\.)|SOSP(?:ESA)?\\.?|S\\.I\\.[A-Z]\\.?|N\\.[DP]\\.?";
const OUTCOME = new RegExp(
  `(?:${SCORE}(?: ?${ENDING})?(?: (?:- )?(?<sign>${CODES}|[A-Z*]))?|(?<code>${CODES})|- (?<letter>[A-Z]))(?= |$)`,
  "g",
);

const NEAR_DAYS = 3;
const RECENT_DAYS = 9;

/**
 * A line's rows, one for each column, as `{ names, outcome }`. A row ends at the first outcome that
 * follows two clubs: the "3 - 4" of "Milano 3 - 4 Mori" is none.
 */
function cellsOf(text, vocabulary) {
  const pairings = pairingsIn(scan(text, vocabulary));
  const cells = [];
  let start = 0;
  for (const { 0: found, index, groups } of text.matchAll(OUTCOME)) {
    const names = text.slice(start, index);
    const hasBothClubs =
      /\p{L}.*-.*\p{L}/u.test(names) || pairings.some(({ end }) => end > start && end <= index);
    if (!hasBothClubs) continue;
    cells.push({ text: (names + found).trim(), names: names.trim(), outcome: groups });
    start = index + found.length;
  }
  const rest = text.slice(start).trim();
  const hasPairing = pairings.some((pairing) => pairing.start >= start);
  return hasPairing ? [...cells, { text: rest, names: rest, outcome: {} }] : cells;
}

/** The blocks that stand side by side, with their rows and their footnotes. */
function bandsOf(lines, { vocabulary }) {
  const bands = [];
  for (const line of lines) {
    const blocks = [...line.text.matchAll(BLOCK)].map(([, girone, number, half = "A"]) => ({
      girone: /unico/i.test(girone) ? null : girone.toLowerCase(),
      round: { number: Number(number), half: half.toUpperCase() },
    }));
    const notes = [...line.text.replace(BLOCK, "").matchAll(FOOTNOTE)];
    const cells = cellsOf(line.text.replace(BLOCK, "").replace(FOOTNOTE, ""), vocabulary);
    const isHeader = blocks.length > 0 && cells.length + notes.length === 0;
    const hasRows = bands.at(-1)?.rows.length > 0;
    if (bands.at(-1)?.heading !== line.heading || (isHeader && hasRows)) {
      bands.push({ heading: line.heading, blocks: [], rows: [], notes: [] });
    }

    const isTwoColumns = blocks.length + notes.length + cells.length > 1;
    const columnOf = (text) => (isTwoColumns ? Number(!line.text.startsWith(text)) : null);
    const band = bands.at(-1);
    band.blocks.push(...blocks);
    band.notes.push(...notes.map(([all, mark, text]) => ({ mark, text, column: columnOf(all) })));
    band.rows.push(
      ...cells.map((cell) => ({ ...cell, row: line.row, column: columnOf(cell.text) })),
    );
  }
  return bands;
}

/** The footnotes that may be a row's. Each column counts its own from (1). */
function footnotesOf(row, { notes }) {
  const marked = notes.filter(({ mark }) => mark === row.names.match(MARK)?.[1]);
  if (row.column === null) return marked;
  const notOfOthers = preferring(marked, ({ column }) => [row.column, null].includes(column));
  return preferring(notOfOthers, ({ column }) => column === row.column);
}

function whatRowSays({ outcome }, footnotes) {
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

function readRow(row, band, { index, today }) {
  const { heading, blocks } = band;
  const footnotes = footnotesOf(row, band);
  const says = whatRowSays(row, footnotes);
  const notedDays = [...new Set(footnotes.map(({ text }) => datesIn(text)[0]?.day))].filter(
    Boolean,
  );
  const days = [...notedDays, heading.day].filter(Boolean);

  const scopes = blocks.map(({ girone, round }) => ({ ...heading.scope, girone, round }));
  if (scopes.length === 0) scopes.push(heading.scope);
  const scopesOf = (fixture) => scopes.filter((scope) => fitsHeading(fixture.scope, scope));
  const isOfItsRound = (fixture) =>
    scopesOf(fixture).some(({ round }) => round && isOfRound(fixture, round));
  function isOnItsDay(fixture) {
    if (days.length > 0)
      return days.some((day) => Math.abs(daysBetween(fixture.day, day)) <= NEAR_DAYS);
    return fixture.day <= today && daysBetween(fixture.day, today) <= RECENT_DAYS;
  }
  const isPossible = (fixture) =>
    isOfItsRound(fixture) || (scopesOf(fixture).length > 0 && isOnItsDay(fixture));

  function withDay(candidate) {
    const { fixture } = candidate;
    const wasMoved = !isOnItsDay(fixture) || fixture.status === "postponed" || fixture.day > today;
    const day =
      notedDays.length === 1 ? notedDays[0] : notedDays.length === 0 && wasMoved && heading.day;
    return day && day <= today ? { ...candidate, day } : candidate;
  }

  const scanned = scan(row.names.replace(MARK, ""), index.vocabulary);
  const about = whatRowIsAbout(scanned, { isPossible, isOfItsRound, scopesOf });
  const ownScopes = row.column !== null && scopes.length === 2 ? [scopes[row.column]] : scopes;
  const isOurs = blocks.length > 0 && ownScopes.every((scope) => isFollowed(scope, index));
  if (about.candidates.length === 0 && !isOurs) return [];

  const candidates = about.candidates.map(withDay);
  const isAhead = candidates.some(
    ({ fixture, day = fixture.day }) => row.outcome.home && day > today,
  );
  const reading = readingOf(says, { candidates, doubt: isAhead ? DOUBTS.otherDay : about.doubt });
  return [{ ...reading, lines: [{ row: row.row, text: row.text }] }];
}

function whatRowIsAbout(scanned, { isPossible, isOfItsRound, scopesOf }) {
  const [pairing] = pairingsIn(scanned);
  const isOutside = ({ start }) => start < pairing.start || start >= pairing.end;
  if (!pairing || scanned.tokens.filter(isOutside).some(isNameLike)) {
    return aboutUnclearNames(scanned, isPossible);
  }
  const possible = preferring(pairing.fixtures.filter(isPossible), isOfItsRound);
  const fixtures = bestNamed(possible, pairing);
  if (fixtures.some((fixture) => pairing.namings.get(fixture).isClear)) return among(fixtures);

  const onOtherDays = pairing.fixtures.filter((fixture) => scopesOf(fixture).length > 0);
  if (fixtures.length > 0 || onOtherDays.length === 0)
    return aboutUnclearNames(scanned, isPossible);
  return among(bestNamed(onOtherDays, pairing), DOUBTS.otherDay);
}

/** The readings of a comunicato's official results. Each line has the `heading` that it is under. */
export function readResultRows(lines, circumstances) {
  return bandsOf(lines, circumstances.index).flatMap((band) =>
    band.rows.flatMap((row) => readRow(row, band, circumstances)),
  );
}
