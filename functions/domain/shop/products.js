// These ids are the product ids in App Store Connect and in the Play Console.

export const PLANS = [
  { id: "monthly", name: "Mensile", months: 1 },
  { id: "half_year", name: "Semestrale", months: 6 },
  { id: "yearly", name: "Annuale", months: 12 },
];

export const PHOTO_PACKS = [
  { id: "photos_1", kind: "photo", count: 1 },
  { id: "photos_3", kind: "photo", count: 3 },
  { id: "photos_10", kind: "photo", count: 10 },
];

export const MATCH_VIDEO = { id: "match_video", kind: "video", count: 1 };

export const CONSUMABLES = [...PHOTO_PACKS, MATCH_VIDEO];

export const PRODUCT_IDS = [...PLANS, ...CONSUMABLES].map((product) => product.id);

export function planOf(productId) {
  return PLANS.find((plan) => plan.id === productId) ?? null;
}

export function isPlan(productId) {
  return planOf(productId) !== null;
}

export function purchaseKindOf(productId) {
  return isPlan(productId) ? "subscription" : "consumable";
}
