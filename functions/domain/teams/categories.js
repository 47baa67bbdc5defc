import { z } from "../schema.js";
import { firstYearOf } from "../time.js";

/** From the top senior league down, which is also the order in which lists show them. */
export const CATEGORY_LABELS = {
  eccellenza: "Eccellenza",
  promozione: "Promozione",
  prima: "Prima Categoria",
  seconda: "Seconda Categoria",
  terza: "Terza Categoria",
  femminile: "Femminile",
  u19: "Under 19",
  u18: "Under 18",
  u17: "Under 17",
  u16: "Under 16",
  u15: "Under 15",
  u14: "Under 14",
  other: "Altre categorie",
};

export const CATEGORIES = Object.keys(CATEGORY_LABELS);

/** A first team goes up and down between these, and stays the same team. */
export const SENIOR_CATEGORIES = ["eccellenza", "promozione", "prima", "seconda", "terza"];

export const categorySchema = z.enum(CATEGORIES, "Scegli una categoria.");

const EIGHTY_MINUTE_CATEGORIES = ["u16", "u15", "u14"];

export function defaultMatchLength(category) {
  return EIGHTY_MINUTE_CATEGORIES.includes(category) ? 80 : 90;
}

const OTHER_NAMES = {
  prima: "1a Categoria",
  seconda: "2a Categoria",
  terza: "3a Categoria",
  u19: "Juniores",
  u18: "Allievi",
  u17: "Allievi",
  u16: "Allievi",
  u15: "Giovanissimi",
  u14: "Giovanissimi",
};

/** What people call a category. */
export function categoryNamesOf(category) {
  return [CATEGORY_LABELS[category], OTHER_NAMES[category]].filter(Boolean);
}

// A small club has no side for the even ages, whose boys play with those a year older.
const CATEGORIES_BY_AGE = {
  14: ["u14", "u15"],
  15: ["u15"],
  16: ["u16", "u17"],
  17: ["u17"],
  18: ["u18", "u19"],
  19: ["u19"],
};

/** What a search may mean. In 2026/27 "Aurora 2012" is a name, or else Aurora's Under 15. */
export function readingsOf(typed, season) {
  const phrase = typed.match(/\b((classe|annata|leva) )?20\d\d\b/gi)?.at(-1);
  const birthYear = phrase?.slice(-4);
  const categories = CATEGORIES_BY_AGE[firstYearOf(season) + 1 - birthYear] ?? [];
  return [typed, ...categories.map((category) => typed.replace(phrase, category))];
}
