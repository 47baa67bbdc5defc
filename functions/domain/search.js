const MAX_PREFIX_LENGTH = 12;
const MAX_WORDS = 8;

// People add or drop these freely, so they tell no name from another.
export const CLUB_WORDS =
  "asd ssd usd acd fcd gsd ac as fc gs ss us srl arl pol polisportiva calcio".split(" ");
const FILLER_WORDS = [...CLUB_WORDS, "sq", "squadra", "categoria"];

/** The words of a text without case, accents or punctuation: "D’Angiò" gives ["d", "angio"]. */
export function wordsOf(text) {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .split(/[^a-z0-9\u00df-\u024f\u0370-\u1fff]+/)
    .filter(Boolean);
}

/** Two spellings of one name, such as "Città" and "CITTA'", have the same key. */
export function nameKey(text) {
  return wordsOf(text).join("");
}

/** The words of a text, with one spelling for what has many: "Under 16" and "U-16" give "u16". */
function standardWordsOf(text) {
  const withoutDots = text.replace(/\b[a-z](\.[a-z]\b)+/gi, (initials) => nameKey(initials));
  const standard = wordsOf(withoutDots)
    .join(" ")
    .replace(/\bu(?:nder)? ?(\d\d?)\b/g, "u$1")
    .replace(/\bgir(?:one)? ([a-z])\b/g, "girone$1")
    .replace(/\b(regional|provincial)e\b/g, "$1i");
  return [...new Set(wordsOf(standard))];
}

function keywordsOf(text) {
  const words = standardWordsOf(text);
  const telling = words.filter((word) => !FILLER_WORDS.includes(word));
  return telling.length > 0 ? telling : words;
}

/** The same for a whole name in any order, with or without "A.S.D." and the like. */
export function searchTermOf(text) {
  return keywordsOf(text).sort().join(" ");
}

// "D'Angiò" is found by "angio" and also by "dangio".
function searchableWordsOf(text) {
  const joinedWords = text.split(/\s+/).map(nameKey).filter(Boolean);
  return [...new Set([...wordsOf(text), ...joinedWords, ...standardWordsOf(text)])];
}

function prefixesOf(word) {
  const length = Math.min(word.length, MAX_PREFIX_LENGTH);
  return Array.from({ length }, (_, index) => word.slice(0, index + 1));
}

/**
 * What a document stores to be found. `searchWords` has the start of each word as a key, since a
 * query may ask for many keys but for one item of a list. Such a query cannot be sorted, and could
 * fill up with longer names, so `searchTerms` holds each whole name, alone and with each qualifier.
 */
export function searchFieldsOf({ names, qualifiers = [] }) {
  const known = qualifiers.filter(Boolean);
  const prefixes = searchableWordsOf([...names, ...known].join(" ")).flatMap(prefixesOf);
  const wholeNames = names.flatMap((name) => ["", ...known].map((more) => `${name} ${more}`));
  return {
    searchWords: Object.fromEntries(prefixes.map((prefix) => [prefix, true])),
    searchTerms: [...new Set(wholeNames.map(searchTermOf))],
  };
}

/** The keys of `searchWords` to ask for. There are none when nothing searchable was typed. */
export function searchWordsFor(typed) {
  const prefixes = keywordsOf(typed).map((word) => word.slice(0, MAX_PREFIX_LENGTH));
  return [...new Set(prefixes)].slice(0, MAX_WORDS).sort();
}

/** Whether each typed word starts a word of the text: the same search, on what a phone holds. */
export function matchesSearch(text, typed) {
  const words = searchableWordsOf(text);
  return keywordsOf(typed).every((typedWord) => words.some((word) => word.startsWith(typedWord)));
}

/** Alphabetical order without `localeCompare`, which can stall on Android. */
export function compareNames(first, second) {
  const firstKey = wordsOf(first).join(" ");
  const secondKey = wordsOf(second).join(" ");
  if (firstKey === secondKey) return 0;
  return firstKey < secondKey ? -1 : 1;
}
