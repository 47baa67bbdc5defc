import { withoutScopeWords } from "../competitions/scope.js";
import { nameKey } from "../search.js";
import { BLANKS } from "./text.js";
import { isFiller, isMinor, isNumber, isYear, likenessOf, tokensOf } from "./words.js";

// The federation prints 25 letters of a name, which may cut off its last word or its "sq.B".
const LONG_NAME = 23;
const SHORTEST_NICKNAME = 4;

/** A way to write a team, ready to be looked for. A remembered spelling counts only whole. */
export function nameFrom(text, { isSpelling = false } = {}) {
  const words = tokensOf(text);
  const last = words.at(-1);
  const suffix = words.length > 1 && (last.suffix ?? (last.word === "b" && "b"));
  if (suffix) words.pop();
  if (text.length >= LONG_NAME && words.length > 0) words.at(-1).isDotted = true;

  const major = words.filter((word) => !isMinor(word));
  const telling = major.length > 0 ? major : words;
  return {
    key: nameKey(text),
    words,
    telling,
    needed: [...telling, ...words.filter((word) => isNumber(word) && !isYear(word))],
    suffix: suffix || "a",
    isLong: words.at(-1)?.end >= LONG_NAME,
    countsOnlyWhole: isSpelling || major.length === 0,
  };
}

/** What finds names by their words. "San Telmo" is also found as "Santelmo". */
export function vocabularyOf(names) {
  const entries = new Map();
  for (const name of names) {
    const joined = name.words
      .slice(1)
      .map(({ word }, at) => ({ word: name.words[at].word + word }));
    for (const form of [...name.words, ...joined]) {
      if (!entries.has(form.word)) entries.set(form.word, { word: form.word, names: [] });
      const entry = entries.get(form.word);
      entry.names.push(name);
      entry.isDotted ||= form.isDotted;
      entry.isWord ||= !joined.includes(form);
    }
  }
  const words = [...entries.values()].filter(({ isWord }) => isWord);
  return { entries, words, namesByToken: new Map() };
}

function namesStartingAt([token, next], { entries, words, namesByToken }) {
  const key = `${token.word} ${token.isDotted} ${token.isScope}`;
  if (!namesByToken.has(key)) {
    const alike = words.filter((entry) => likenessOf(token, entry)).flatMap(({ names }) => names);
    const mayStart = (name) => !isFiller(token) || name.telling[0].word === token.word;
    namesByToken.set(key, alike.filter(mayStart));
  }
  const joined = [!token.isKnown && token.word, token.word + next?.word];
  const joinedNames = joined.flatMap((word) => entries.get(word)?.names ?? []);
  return new Set([...namesByToken.get(key), ...joinedNames]);
}

/** The words of a name that the next token stands for, or the next two together. */
function stepOf([token, next], words) {
  const same = words.find((word) => likenessOf(token, word) === "same");
  if (same) return { words: [same], tokenCount: 1 };

  const split = words.find(({ word }) => word === token.word + next?.word && !isNumber(token));
  if (split) return { words: [split], tokenCount: 2 };

  const first = words.findIndex(({ word }, at) => word + words[at + 1]?.word === token.word);
  if (first >= 0) return { words: words.slice(first, first + 2), tokenCount: 1 };

  const alike = words.find((word) => likenessOf(token, word));
  return alike && { words: [alike], tokenCount: 1, isShort: likenessOf(token, alike) === "short" };
}

/** The "Calcio 1931 sq.B" that follows a name: its `suffix`, its `year`, and where it ends. */
function tailAt(from, tokens, name) {
  let year;
  for (const [offset, token] of tokens.slice(from, from + 5).entries()) {
    if (token.follows.includes("-")) break;
    const isLetter =
      !token.isDotted && token.word !== "a" && ["b", name.suffix].includes(token.word);
    const suffix = token.suffix ?? (isLetter && token.word);
    if (suffix) return { suffix, year, to: from + offset + 1 };

    const isCutOff = token.word.length <= 3 && tokens[from + offset + 1]?.suffix;
    if (!isFiller(token) && !isCutOff) break;
    if (isYear(token)) year = token.word;
  }
  return { year, to: from };
}

/** Follows a name's words in order from one token, and gives a mention wherever it may stop. */
function mentionsOf(name, from, tokens) {
  const mentions = [];
  const ownYear = name.words.find(isYear)?.word;
  const matched = [];
  let left = name.words;
  let isTold = false;
  let isShortened = false;

  for (let at = from; at < tokens.length;) {
    const token = tokens[at];
    if (at > from && (BLANKS.test(token.follows) || /[,;:]/.test(token.follows))) break;
    const step = stepOf(tokens.slice(at, at + 2), left);
    if (!step && (at === from || !isFiller(token))) break;
    at += step?.tokenCount ?? 1;
    if (!step) continue;

    const isTelling = step.words.some((word) => name.telling.includes(word));
    const isNickname = !token.isKnown && token.word.length >= SHORTEST_NICKNAME;
    matched.push(...step.words);
    left = left.slice(left.indexOf(step.words.at(-1)) + 1);
    isTold ||= isTelling && (!step.isShort || isNickname);
    isShortened ||= Boolean(step.isShort) && isTelling && !token.isDotted;

    const isWhole = !isShortened && name.needed.every((word) => matched.includes(word));
    const { suffix, year, to } = tailAt(at, tokens, name);
    const isAnother = (suffix && suffix !== name.suffix) || (year && ownYear && year !== ownYear);
    const endsName = !isFiller(token) || step.words.some((word) => name.needed.includes(word));
    if (!isTold || !endsName || isAnother || (name.countsOnlyWhole && !isWhole)) continue;

    const lacksSuffix = !suffix && name.suffix !== "a";
    mentions.push({ name, from, to, isWhole: isWhole && !lacksSuffix, lacksSuffix });
  }
  return mentions;
}

/**
 * A line's `tokens`, and every run of them that may name a team, as `mentions`. Each has its
 * `name`, runs `from` one token up `to` another, and `isWhole` if it has all of the name's words.
 */
export function scan(text, vocabulary) {
  const unscoped = withoutScopeWords(text);
  const tokens = tokensOf(text).map((token, at, all) => ({
    ...token,
    follows: text.slice(all[at - 1]?.end ?? 0, token.start),
    isScope: unscoped[token.start] === " ",
    isKnown: Boolean(vocabulary.entries.get(token.word)?.isWord),
  }));
  const mentions = tokens.flatMap((_, from) =>
    [...namesStartingAt(tokens.slice(from, from + 2), vocabulary)].flatMap((name) =>
      mentionsOf(name, from, tokens),
    ),
  );
  return { text, tokens, mentions };
}
