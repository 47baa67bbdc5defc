import { firstYearOf, seasonStartingIn } from "../time.js";

// Under 19 has no next step: which of its players reach the first team is the club's choice.
const NEXT_CATEGORIES = { u14: "u15", u15: "u16", u16: "u17", u17: "u19", u18: "u19" };
const AGE_LIMITS = { u14: 14, u15: 15, u16: 16, u17: 17, u18: 18 };
// The oldest who could still play in a younger category. Under 19 is for two birth years.
const UNDERAGE_LIMITS = { u14: 13, u15: 14, u16: 15, u17: 16, u18: 17, u19: 17 };
const UNDERAGE_AMONG_ADULTS = 19;

/** The season that is to be closed on a day. A desk has until the end of September. */
export function seasonEndingAround(day) {
  const [year, month] = day.split("-").map(Number);
  return seasonStartingIn(month >= 10 ? year : year - 1);
}

export function seasonAfter(season) {
  return seasonStartingIn(firstYearOf(season) + 1);
}

/** A season's last matches can be played as late as August. */
export function isInSeason(day, season) {
  const year = firstYearOf(season);
  return day >= `${year}-07-01` && day <= `${year + 1}-08-31`;
}

/** Where a youth squad plays a year later, or null. */
export function nextCategoryOf(category) {
  return NEXT_CATEGORIES[category] ?? null;
}

/**
 * Whether a player is too old for a youth category in a season: Under 15 in 2026/27 is for those
 * born in 2012 or later. Of one whose birth year is unknown, it cannot be said.
 */
export function hasOutgrown({ birthYear }, category, season) {
  const oldestBirthYear = firstYearOf(season) + 1 - AGE_LIMITS[category];
  return birthYear !== null && birthYear < oldestBirthYear;
}

/** "Sotto età": in 2026/27, one born in 2013 who plays in Under 15, or in 2008 among adults. */
export function playsAboveAge({ birthYear }, { category, season }) {
  if (birthYear === null || category === "other") return false;
  const age = firstYearOf(season) + 1 - birthYear;
  return age <= (UNDERAGE_LIMITS[category] ?? UNDERAGE_AMONG_ADULTS);
}
