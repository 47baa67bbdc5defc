import { nameKey, wordsOf } from "../search.js";

// "De Luca" is looked for as a pair, or every Luca would be found.
const PARTICLE = /^(d|d[aei]|d[ae]l|d[ae]ll[aeo]?|dei|degli|l[aeio]|al|el|ben|van)$/;

/** What a text is found by: each word, and each two words in a row. */
export function termsOfText(text) {
  const words = wordsOf(text);
  const pairs = words.slice(1).map((word, index) => `${words[index]} ${word}`);
  return [...words, ...pairs];
}

/** The term of a text that lists a player without having to name them. */
export function termOfListed(playerId) {
  return `player:${playerId}`;
}

/** A text that holds any part of the player's surname has one of these terms. */
export function surnameTermsOf({ lastName }) {
  const words = wordsOf(lastName);
  const parts = words.flatMap((word, index) => {
    if (PARTICLE.test(word) && index < words.length - 1) return [];
    return index > 0 && PARTICLE.test(words[index - 1]) ? `${words[index - 1]} ${word}` : word;
  });
  return [...new Set([...parts, nameKey(lastName)])];
}

/** A text that holds the first name beside the surname, in either order, has one of these. */
export function fullNameTermsOf({ firstName, lastName }) {
  const first = wordsOf(firstName ?? "");
  const last = wordsOf(lastName);
  if (first.length === 0) return [];
  return [`${first.at(-1)} ${last[0]}`, `${last.at(-1)} ${first[0]}`];
}
