import { capitalize } from "../../../src/utils/dates.js";

const JOINED_ARTICLES = { "": ["il ", "l'"], a: ["al ", "all'"], di: ["del ", "dell'"] };

/** "il Pratolungo", or with the preposition "di", "dell'Acquaviva". */
export function theTeam({ shortName }, preposition = "") {
  const [beforeConsonant, beforeVowel] = JOINED_ARTICLES[preposition];
  return (/^[AEIOU]/.test(shortName) ? beforeVowel : beforeConsonant) + shortName;
}

/** "al 23'", but "all'8'", "all'11'" and "all'84'", whose numbers start with a vowel. */
export function atMinute(minute) {
  return /^(8\d?|11)$/.test(String(minute)) ? `all'${minute}'` : `al ${minute}'`;
}

/** Each paragraph is a list of sentences. Those that are false, and empty paragraphs, are left out. */
export function textOf(...paragraphs) {
  return paragraphs
    .map((sentences) => sentences.filter(Boolean).map(capitalize).join(" "))
    .filter(Boolean)
    .join("\n\n");
}
