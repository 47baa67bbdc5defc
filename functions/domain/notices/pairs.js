import { nameKey } from "../search.js";
import { preferring } from "./fixtures.js";
import { BLANKS } from "./text.js";
import { isFiller, isNumber, isYear } from "./words.js";

const MAX_TOKENS_BETWEEN = 9;
const MAX_SPELLING_WORDS = 5;
const SCORE_FIRST = /^[ :]+\d\d? ?[-/a] ?\d\d?(?![\d/])/;
const EVERYDAY_WORDS = new Set(
  `abbiamo anche batte buona buonasera buongiorno casa ciao col con contro domenica ecco fine finale
  finisce finita fuori gara giornata ieri loro mattina maschile mister noi oggi pareggiato pareggio
  partita per perde perso pomeriggio ragazzi recupero rinv rinviata risultati risultato sabato salve
  sospesa stamattina stasera terminata tutti vince vinto vittoria campionato categoria
  alle ore punteggio conclusa classe annata leva`.split(/\s+/),
);

/** Whether a token could be a word of some club that is not the one being read. */
export function isNameLike(token) {
  const isPlain = token.isScope || isNumber(token) || isFiller(token);
  return !isPlain && !token.suffix && token.word.length > 2 && !EVERYDAY_WORDS.has(token.word);
}

function meetingsOf(first, second) {
  return first.name.homeFixturesByGuest.get(second.name) ?? [];
}

// "Real Torre" is one club, even on the day when Real Alba plays Virtus Torre.
function areOneName(first, second, { tokens, mentions }) {
  const covers = (other) => other.from <= first.from && other.to >= second.to;
  const hasOpponent = [tokens[first.from - 1], tokens[second.to]].filter(Boolean).some(isNameLike);
  return mentions.some(covers) && (hasOpponent || !first.isWhole || !second.isWhole);
}

function pairsIn(scanned) {
  const { text, tokens, mentions } = scanned;
  const pairs = [];
  for (const first of mentions) {
    for (const second of mentions) {
      if (second.from < first.to || second.from > first.to + MAX_TOKENS_BETWEEN) continue;
      if (tokens.slice(first.to, second.from).some(isNameLike)) continue;
      if (BLANKS.test(text.slice(tokens[first.from].end, tokens[second.from].start))) continue;

      const [fixtures, reversed] = [meetingsOf(first, second), meetingsOf(second, first)];
      if (fixtures.length + reversed.length > 0 && !areOneName(first, second, scanned)) {
        pairs.push({ first, second, fixtures, reversed });
      }
    }
  }
  return pairs;
}

// "Real Torre" is not Torre, and "Virtus Corno" is not the Virtus that is known.
function mayBeAnother(mention, { neighbourAt, separator }, { tokens, mentions }) {
  const neighbour = tokens[neighbourAt];
  if (!neighbour) return { isOutdone: false, hasOtherWord: false };

  const covers = (other) =>
    other.from <= Math.min(mention.from, neighbourAt) &&
    other.to >= Math.max(mention.to, neighbourAt + 1);
  const touches = /^[ .']*$/.test(separator) && isNameLike(neighbour);
  return {
    isOutdone: !isNumber(neighbour) && mentions.some(covers),
    hasOtherWord: touches && (neighbour.isKnown || !mention.isWhole),
  };
}

// "Torre 1921" may be Torre with its year, unless another club has just that name.
function hasYearOfAnother(mention, { tokens, mentions }) {
  const next = tokens[mention.to];
  if (!next || !isYear(next)) return false;

  const hasYear = ({ name }) => name.words.some(({ word }) => word === next.word);
  const isNamesake = ({ from, to, isWhole }) =>
    isWhole && from === mention.from && to === mention.to;
  return !hasYear(mention) && mentions.filter(isNamesake).some(hasYear);
}

function describePair({ first, second }, scanned) {
  const { tokens } = scanned;
  const before = { neighbourAt: first.from - 1, separator: tokens[first.from].follows };
  const after = { neighbourAt: second.to, separator: tokens[second.to]?.follows };
  const [start, end] = [mayBeAnother(first, before, scanned), mayBeAnother(second, after, scanned)];
  const lacksSuffix = [first, second].some((side) => side.lacksSuffix && !side.name.isLong);
  const hasOtherYear = [first, second].some((side) => hasYearOfAnother(side, scanned));
  const isUnclear =
    start.isOutdone || start.hasOtherWord || end.isOutdone || lacksSuffix || hasOtherYear;
  const key = nameKey(scanned.text);
  return {
    isClear: !isUnclear && !end.hasOtherWord,
    // In a row of changes the ground may come straight after the second club.
    isClearBeforeGround: !isUnclear,
    isWhole: first.isWhole && second.isWhole,
    isLiteral: key.includes(first.name.key + second.name.key),
  };
}

function firstPairingOf(pairs, scanned) {
  const { text, tokens } = scanned;
  const lengthOf = ({ first, second }) => second.to - first.from;
  const gapOf = ({ first, second }) =>
    text.slice(tokens[first.to - 1].end, tokens[second.from].start);
  const overlapping = pairs.filter(({ first }) => first.from < pairs[0].first.to);
  const longest = Math.max(...overlapping.map(lengthOf));
  // In "Alba 3 - Borgo 2-1" the 3 can be nobody's goals, so it is part of a name.
  const leavesNumberOver = (pair) =>
    /^ \d\d?\D+$/.test(gapOf(pair)) && SCORE_FIRST.test(text.slice(tokens[pair.second.to - 1].end));
  const complete = preferring(
    overlapping.filter((pair) => lengthOf(pair) === longest),
    (pair) => !leavesNumberOver(pair),
  );
  const readings = preferring(complete, (pair) => / - |\bvs\b/i.test(gapOf(pair))).sort(
    (one, other) => gapOf(one).length - gapOf(other).length,
  );

  const described = readings
    .map((pair) => ({ ...pair, ...describePair(pair, scanned) }))
    .sort((one, other) => one.isClear - other.isClear || one.isWhole - other.isWhole);
  const [{ first, second }] = readings;
  return {
    start: tokens[first.from].start,
    end: tokens[second.to - 1].end,
    to: second.to,
    between: gapOf(readings[0]),
    fixtures: [...new Set(readings.flatMap(({ fixtures }) => fixtures))],
    reversed: [...new Set(readings.flatMap(({ reversed }) => reversed))],
    namings: new Map(described.flatMap((pair) => pair.fixtures.map((fixture) => [fixture, pair]))),
  };
}

/**
 * Each place of a scanned line where two clubs that meet are named side by side, the longest names
 * first. A pairing has its `start` and `end`, the text `between` the clubs, all the `fixtures` that
 * it may mean, those with home and away `reversed`, and in `namings` how well each is named.
 */
export function pairingsIn(scanned) {
  const pairings = [];
  let pairs = pairsIn(scanned);
  while (pairs.length > 0) {
    const pairing = firstPairingOf(pairs, scanned);
    pairings.push(pairing);
    pairs = pairs.filter(({ first }) => first.from >= pairing.to);
  }
  return pairings;
}

/** The words that stand where the opponent of a mentioned team should, or null. */
function spellingBeside(mention, side, { text, tokens, mentions }) {
  const outwards =
    side === "away" ? tokens.slice(mention.to) : tokens.slice(0, mention.from).reverse();
  const rest = outwards.slice(Math.max(0, outwards.findIndex(isNameLike)));
  const endsRun = (token, at) =>
    (!isNameLike(token) && !isFiller(token)) ||
    (at > 0 && /[,:;!\n]/.test((side === "away" ? token : rest[at - 1]).follows));
  const end = rest.findIndex(endsRun);
  const run = (end < 0 ? rest : rest.slice(0, end)).sort((one, other) => one.start - other.start);
  if (!run.some(isNameLike) || run.length > MAX_SPELLING_WORDS) return null;

  // Words beyond the score are its scorers, if the opponent stands on the other side.
  const isBeyondScore = outwards.slice(0, outwards.length - rest.length).some(isNumber);
  const otherSide = side === "away" ? tokens.slice(0, mention.from) : tokens.slice(mention.to);
  if (isBeyondScore && otherSide.some(isNameLike)) return null;

  const named = run.filter(isNameLike).map((token) => tokens.indexOf(token));
  const isAClub = mentions.some(
    ({ from, to, isWhole }) => isWhole && from <= named[0] && to > named.at(-1),
  );
  return isAClub ? null : text.slice(run[0].start, run.at(-1).end);
}

/**
 * The fixtures that a line may mean when it does not name both clubs clearly, as `{ fixture,
 * spelling }`. A `spelling` is `{ teamId, text }`: how the line would then be writing the other club.
 */
export function looseCandidates(scanned, isPossible) {
  const { mentions } = scanned;
  const isInLonger = ({ from, to }) =>
    mentions.some(
      (other) => other.from <= from && other.to >= to && other.to - other.from > to - from,
    );
  const key = nameKey(scanned.text);
  const literalLengthOf = ({ name }) => (key.includes(name.key) ? name.key.length : 0);
  const byLength = mentions
    .filter((mention) => !isInLonger(mention))
    .sort(
      (one, other) =>
        other.isWhole - one.isWhole ||
        other.to - other.from - (one.to - one.from) ||
        literalLengthOf(other) - literalLengthOf(one),
    );
  const fixtures = [...new Set(byLength.flatMap(({ name }) => name.fixtures.filter(isPossible)))];
  const candidates = fixtures.map((fixture) => {
    const [home, away] = [fixture.home, fixture.away].map((team) =>
      byLength.find(({ name }) => team.names.includes(name)),
    );
    const spelling = [
      { teamId: fixture.away.id, text: home && spellingBeside(home, "away", scanned) },
      { teamId: fixture.home.id, text: away && spellingBeside(away, "home", scanned) },
    ].find(({ text }) => text);
    const namesBoth = home && away && home.from !== away.from;
    return { fixture, spelling, namesBoth, isWhole: home?.isWhole || away?.isWhole };
  });
  const named = preferring(candidates, ({ namesBoth }) => namesBoth);
  const best = preferring(named, ({ isWhole }) => isWhole);
  return preferring(best, ({ spelling }) => spelling).map(({ fixture, spelling, namesBoth }) => {
    return { fixture, spelling, isGuess: !namesBoth };
  });
}
