import { distance } from "fastest-levenshtein";
import { nameKey, wordsOf } from "../search.js";
import { tellingWordsOf } from "../teams/likeness.js";
import { listOf } from "./cells.js";

// So many clubs have one of these that it says nothing to share it.
const COMMON_WORDS = listOf(`san sant santa santo real atletico atl sporting virtus pro nuova citta
  unione union united sportiva sport football club academy accademia giovanile junior`);

const LETTERS_PER_TYPO = 5;
const MAX_TYPOS = 2;
const LONGEST_BARE_ABBREVIATION = 3;
// The federation's lists cut a name at about this length.
const CUT_LENGTH = 24;

const isCommon = (word) => COMMON_WORDS.includes(word);
const ownWordsOf = (name) => tellingWordsOf(name).filter((word) => !/^(\d+|sq)$/.test(word));

/** The words that tell a club from the others. */
export function rareWordsOf(name) {
  return ownWordsOf(name).filter((word) => !isCommon(word));
}

/** The words of a name that may be the start of longer ones: "Atl", "Rivab.", or one that was cut. */
function shortWordsOf(name) {
  const dotted = wordsOf((name.match(/\p{L}+\./gu) ?? []).join(" "));
  const bare = wordsOf(name).filter((word) => word.length <= LONGEST_BARE_ABBREVIATION);
  const cut = name.length >= CUT_LENGTH ? ownWordsOf(name).slice(-1) : [];
  return [...dotted, ...bare.filter((word) => word !== "san" && word !== "pro"), ...cut];
}

function isShortFor(name, other) {
  const shortWords = shortWordsOf(name);
  const otherWords = ownWordsOf(other);
  const isInOther = (word) =>
    otherWords.some(
      (full) => full === word || (shortWords.includes(word) && full.startsWith(word)),
    );
  const isTelling = rareWordsOf(name).length > 0 || rareWordsOf(other).length === 0;
  return isTelling && ownWordsOf(name).every(isInOther);
}

function haveOtherNumbers(first, second) {
  const [some, others] = [first, second].map((name) => name.match(/\d+/)?.[0].slice(-2));
  return Boolean(some && others) && some !== others;
}

/** Whether two names could be one club: a typo apart, or the same but for "A.S.D." or a word. */
export function areNamesNear(first, second) {
  const names = [first, second];
  const [some, others] = names.map((name) => ownWordsOf(name).join(""));
  if (!some || !others) return nameKey(first) === nameKey(second);
  if (haveOtherNumbers(first, second)) return false;

  const tellingLength = Math.min(...names.map((name) => rareWordsOf(name).join("").length));
  const allowedTypos = Math.min(MAX_TYPOS, Math.floor(tellingLength / LETTERS_PER_TYPO));
  return (
    distance(some, others) <= allowedTypos || isShortFor(first, second) || isShortFor(second, first)
  );
}
