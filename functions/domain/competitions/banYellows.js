import { optionalText } from "../schema.js";

// A setting lists the yellow cards that bring a ban. After its last number, the last gap repeats.
export const USUAL_BAN_YELLOWS = {
  leagueBanYellows: "5, 10, 14, 17, 19, 20",
  cupBanYellows: "2, 4",
};

function numbersIn(setting) {
  return setting.match(/\d+/g).map(Number);
}

function isRisingList(setting) {
  if (!/^\d\d?([,; ]+\d\d?)*$/.test(setting)) return false;
  return numbersIn(setting).every((number, index, all) => number > (all[index - 1] ?? 1));
}

export const banYellowsSchema = optionalText("Ammonizioni", 60).refine(
  (setting) => setting === null || isRisingList(setting),
  "Scrivi dei numeri crescenti, da 2 in su, come 5, 10, 14.",
);

/** The first yellow after `count` that brings a ban. */
export function nextBanYellow(count, setting) {
  const listed = numbersIn(setting);
  const last = listed.at(-1);
  if (count < last) return listed.find((number) => number > count);

  const gap = last - (listed.at(-2) ?? 0);
  return count + gap - ((count - last) % gap);
}
