import { CATEGORIES, SENIOR_CATEGORIES } from "../teams/categories.js";

// A scope is what a heading or a message says about its competition, each part perhaps nothing:
// `{ categories, level, girone, marks }`.

function seniorTier(number, word, numeral) {
  const ordinal = `(?<![-/:] ?| a )${number} ?[\\^ª°º]`;
  const spelledOut = `(${word}|${numeral}|${ordinal}|(?<![-/:] ?| a )${number}a?)\\.? ?cat(eg(oria)?)?\\b`;
  // "Seconda giornata" and "prima vittoria" name no category.
  const alone = `(${word}\\b|${ordinal})(?! *(?!gir)[a-z])`;
  return new RegExp(`\\b(${spelledOut}|${alone}|${number}c\\b)`, "gi");
}

const AGE = /\b(?:under|u)[ .-]{0,2}([12]\d)(?!\d)/gi;
const GIRONE =
  /\bgir(?:one\b|\b\.?)[\s:"“'-]*(unico|(?!di\b)[a-z]{1,2}\d?(?![a-z])|\d\d?(?!\d| ?[-/] ?\d\b(?! gior)))/gi;

const CATEGORY_WORDS = [
  [/\becc(ell(enza)?)?\b/gi, ["eccellenza"]],
  [/\bprom(o|oz|ozione)?\b/gi, ["promozione"]],
  [seniorTier(1, "prima", "i"), ["prima"]],
  [seniorTier(2, "seconda", "ii"), ["seconda"]],
  [seniorTier(3, "terza", "iii"), ["terza"]],
  [/\bprima squadra\b/gi, SENIOR_CATEGORIES],
  [/\b[ji]un(iores)?\b/gi, ["u19"]],
  [/\balliev[ie]\b/gi, ["u17", "u16"]],
  [/\bgiovaniss(im[ie])?\b/gi, ["u15", "u14"]],
];

const LEVEL_WORDS = {
  elite: /(?<![a-z])[eé]lite\b/gi,
  provincial: /\bprov(inc(ial[ei])?)?\b|\bprov\.l[ei]\b/gi,
  regional: /\breg(ion(al[ei])?)?\b/gi,
};

// What sets a competition apart from the league in which the same two clubs also meet.
const MARK_WORDS = {
  cup: /\b((super)?coppa|trofeo|torneo|memorial)\b/gi,
  women: /\b(femminil[ei]|femm|donne|allieve|giovanissime)\b/gi,
  futsal: /\b(calcio a ?(5|cinque|7|8)|futsal|c5)\b/gi,
  amateurs: /\b(amatori|veterani)\b/gi,
  beginners: /\besordienti\b/gi,
  children: /\b(pulcini|primi calci|piccoli amici)\b/gi,
  friendly: /\bamichevol[ei]\b/gi,
  national: /\b(serie [a-d]\d?|nazionali)\b/gi,
};

const isIn = (text, pattern) => text.search(pattern) >= 0;

function categoriesIn(text) {
  const ages = [...text.matchAll(AGE)].map(([, age]) => `u${age}`);
  const named = CATEGORY_WORDS.filter(([words]) => isIn(text, words));
  return [...new Set(ages.length > 0 ? ages : named.flatMap(([, categories]) => categories))];
}

export function scopeOf(text) {
  const [girone] = [...text.matchAll(GIRONE)].map(([, name]) => name.toLowerCase());
  return {
    categories: categoriesIn(text),
    level: Object.keys(LEVEL_WORDS).find((level) => isIn(text, LEVEL_WORDS[level])) ?? null,
    girone: girone && girone !== "unico" ? girone : null,
    marks: Object.keys(MARK_WORDS).filter((mark) => isIn(text, MARK_WORDS[mark])),
  };
}

/** A text with spaces in place of the words that tell its scope. All else keeps its position. */
export function withoutScopeWords(text) {
  const patterns = [
    ...CATEGORY_WORDS.map(([words]) => words),
    AGE,
    GIRONE,
    ...Object.values({ ...LEVEL_WORDS, ...MARK_WORDS }),
  ];
  const blank = (words) => " ".repeat(words.length);
  return patterns.reduce((rest, pattern) => rest.replace(pattern, blank), text);
}

export function namesCompetition({ categories, marks }) {
  return categories.length > 0 || marks.length > 0;
}

/** A competition's own scope: what its fields say, and else what its name does. */
export function scopeOfCompetition({ name, category, level, province, formula }) {
  const named = scopeOf(name);
  const marks = [...named.marks, formula === "cup" && "cup", category === "femminile" && "women"];
  return {
    categories: ["other", "femminile"].includes(category) ? named.categories : [category],
    level: level ?? named.level ?? (province ? "provincial" : null),
    girone: named.girone,
    marks: [...new Set(marks.filter(Boolean))],
  };
}

/** Whether nothing that a text says rules out the competition whose scope is `own`. */
export function fitsScope(own, { categories, level, girone, marks }) {
  // A cup may span categories, but "Under 17" alone never means the women's league.
  const takesAny =
    own.categories.length === 0 && own.marks.includes("women") === marks.includes("women");
  const isForChildren = own.marks.includes("beginners") || own.marks.includes("children");
  const isTooOld = isForChildren && categories.every((category) => CATEGORIES.includes(category));
  const isCategoryOpen = categories.length === 0 || (takesAny && !isTooOld);
  return (
    (isCategoryOpen || own.categories.some((category) => categories.includes(category))) &&
    (!level || !own.level || level === own.level) &&
    (!girone || !own.girone || girone === own.girone) &&
    marks.every((mark) => own.marks.includes(mark))
  );
}

/** The category to give a competition that has this scope, or null if it could be several. */
export function categoryOf({ categories, marks }) {
  if (marks.includes("women")) return "femminile";
  if (categories.length !== 1) return null;
  return CATEGORIES.includes(categories[0]) ? categories[0] : "other";
}
