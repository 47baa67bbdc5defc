const GRAVE_VOWELS = { a: "à", e: "è", i: "ì", o: "ò", u: "ù" };
const LINKING_WORDS = /^(di|del|della|delle|dei|degli|sul|sulla|al|in|e)$/;
const CLUB_INITIALS = /^((\p{L}\.)+\p{L}?|[^aeiouy]+|ac|acd|as|asd|us|usd|ii|iii)$/u;

/**
 * A name typed with capitals and small letters is kept as it is: its author meant it so. CITTà is
 * not one, since Caps Lock leaves an Italian keyboard's accented letters small.
 */
export function hasMixedCase(name) {
  return /[a-z]/.test(name) && name !== name.toLowerCase();
}

// Federation lists are in capitals, with an apostrophe for a final accent: CITTA', NICOLO'.
function lowerCaseWordsOf(name) {
  return name
    .toLowerCase()
    .replace(/(?<=\p{L}{2})([aeiou])'(?= |$)/gu, (_, vowel) => GRAVE_VOWELS[vowel])
    .split(" ");
}

function withCapitals(word) {
  return word.replace(/(?<!\p{L})\p{L}/gu, (letter) => letter.toUpperCase());
}

export function tidyPersonName(name) {
  return hasMixedCase(name) ? name : lowerCaseWordsOf(name).map(withCapitals).join(" ");
}

/** For clubs and grounds. */
export function tidyPlaceName(name) {
  if (hasMixedCase(name)) return name;
  const words = lowerCaseWordsOf(name).map((word, index) => {
    if (index > 0 && LINKING_WORDS.test(word)) return word;
    return CLUB_INITIALS.test(word) ? word.toUpperCase() : withCapitals(word);
  });
  return words.join(" ");
}
