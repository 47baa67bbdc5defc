import { z } from "../schema.js";

/** From the top senior league down, which is also the order in which lists show them. */
export const CATEGORY_LABELS = {
  eccellenza: "Eccellenza",
  promozione: "Promozione",
  u19: "Under 19",
  u17: "Under 17",
  u16: "Under 16",
  u15: "Under 15",
  u14: "Under 14",
  other: "Altre categorie",
};

export const CATEGORIES = Object.keys(CATEGORY_LABELS);

export const categorySchema = z.enum(CATEGORIES, "Scegli una categoria.");

const EIGHTY_MINUTE_CATEGORIES = ["u16", "u15", "u14"];

export function defaultMatchLength(category) {
  return EIGHTY_MINUTE_CATEGORIES.includes(category) ? 80 : 90;
}
