import { MAX_BAN_MATCHES } from "../discipline/sanction.js";
import { datesIn } from "./text.js";

const NUMBER_WORDS = "una due tre quattro cinque sei sette otto nove dieci undici dodici".split(
  " ",
);
const ROMAN_DIGITS = { i: 1, v: 5, x: 10 };

const IS_LESSER =
  /^(((entra\w* )?in )?diffid|ammend[ae]\b|deplorazione|censura|(\S+ )?(ammoni(zion|t[ie]\b)|infr(azione)?\b))/i;
const IS_BAN = /^(squalific|inibi|[fs]ino al \d)/i;
const ONLY_A_LENGTH = new RegExp(
  `^(per )?(${NUMBER_WORDS.join("|")}|\\d+) (gar[ae]|giornat[ae])( effettiv[ae])?( di squalifica)?:?$`,
  "i",
);
const OTHER_DECISION = /^(sospensione|radiazione|revoca|annullamento|rettifica|riduzione)\b/i;
const IS_REVISED = /\b(ridott|revocat|annullat|sospes)[ae]\b|\banzich/i;
const OF_A_CLUB = /^ammend|\bsqualifica del campo/i;
const MATCHES = /\b([a-z]+|\d+)(?: \(\w+\))? (?:gar[ae]|giornat[ae]|turn[oi])\b/i;
const UNTIL = /\b([fs]ino al?|a tutto)\b/i;
const FOR_YELLOWS = /recidiv|somma di ammonizioni/i;
const YELLOW_COUNT = /\b([ivx]+|\d\d?)[°^ªa]? ?(?:infr|amm)/i;

function numberOf(text = "") {
  const word = text.toLowerCase().replace(/^un$/, "una");
  if (!/^[ivx]+$/.test(word)) return NUMBER_WORDS.indexOf(word) + 1 || Number(word) || null;

  const digits = [...word].map((digit) => ROMAN_DIGITS[digit]);
  return digits.reduce((sum, digit, at) => sum + (digit < digits[at + 1] ? -digit : digit), 0);
}

function banIn(title, yellowCount) {
  const matches = numberOf(title.match(MATCHES)?.[1]);
  if (UNTIL.test(title)) {
    const until = datesIn(title).at(-1)?.day;
    return until && !matches ? { kind: "until", until } : { kind: "unknown" };
  }
  if (matches > MAX_BAN_MATCHES) return { kind: "unknown" };
  if (FOR_YELLOWS.test(title)) return { kind: "yellows", matches: matches ?? 1, yellowCount };
  return matches ? { kind: "matches", matches } : { kind: "unknown" };
}

export function opensTerms(text) {
  return [IS_BAN, IS_LESSER, ONLY_A_LENGTH, OTHER_DECISION].some((title) => title.test(text));
}

/**
 * What a title such as "SQUALIFICA PER DUE GARE" imposes on the people under it. Its kind is "unknown"
 * for a ban whose length cannot be read, or a change to an earlier one. Null for a fine or a plain
 * booking, which bars nobody.
 */
export function termsIn(title) {
  if (OF_A_CLUB.test(title)) return null;
  if (OTHER_DECISION.test(title) || IS_REVISED.test(title)) return { kind: "unknown" };
  const yellowCount = numberOf(title.match(YELLOW_COUNT)?.[1]);
  if (IS_BAN.test(title) || ONLY_A_LENGTH.test(title)) return banIn(title, yellowCount);
  return /diffid/i.test(title) ? { kind: "warning", yellowCount } : null;
}
