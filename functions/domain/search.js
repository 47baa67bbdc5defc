const MAX_PREFIX_LENGTH = 12;
const MAX_WORDS = 8;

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

// "D'Angiò" is found by "angio" and also by "dangio".
function searchableWordsOf(text) {
  const joinedWords = text.split(/\s+/).map(nameKey).filter(Boolean);
  return [...new Set([...wordsOf(text), ...joinedWords])];
}

function prefixesOf(word) {
  const length = Math.min(word.length, MAX_PREFIX_LENGTH);
  return Array.from({ length }, (_, index) => word.slice(0, index + 1));
}

function longestFirst(words) {
  return [...words].sort((first, second) => second.length - first.length);
}

/**
 * The terms to store on a document so that one `array-contains` finds it. Firestore takes a single
 * such filter, so a two-word search needs terms that pair a word with the start of another.
 */
export function searchTermsOf(text) {
  const words = longestFirst(searchableWordsOf(text)).slice(0, MAX_WORDS);
  const terms = new Set();
  for (const word of words) {
    const otherWords = words.filter((other) => other !== word);
    for (const prefix of prefixesOf(word)) {
      terms.add(prefix);
      for (const other of otherWords) {
        terms.add(`${prefix} ${other.slice(0, 1)}`);
        if (prefix.length >= 3 && other.length >= 3) terms.add(`${prefix} ${other.slice(0, 3)}`);
      }
    }
  }
  return [...terms];
}

/** The term to query for what was typed, or null when nothing searchable was typed. */
export function searchTermFor(typed) {
  const [word, other] = longestFirst(new Set(wordsOf(typed)));
  if (!word) return null;

  const prefix = word.slice(0, MAX_PREFIX_LENGTH);
  if (!other) return prefix;
  return `${prefix} ${other.slice(0, other.length >= 3 ? 3 : 1)}`;
}

/** Whether each typed word starts a word of the text. It narrows what `searchTermFor` found. */
export function matchesSearch(text, typed) {
  const words = searchableWordsOf(text);
  return wordsOf(typed).every((typedWord) => words.some((word) => word.startsWith(typedWord)));
}

/** Alphabetical order without `localeCompare`, which can stall on Android. */
export function compareNames(first, second) {
  const firstKey = wordsOf(first).join(" ");
  const secondKey = wordsOf(second).join(" ");
  if (firstKey === secondKey) return 0;
  return firstKey < secondKey ? -1 : 1;
}
