import { averageRating } from "../match/rating.js";
import { percentOf, ratioOf, sumOf } from "./arithmetic.js";

// A tally is what a player did in one match or in many: these counts, and `ratings`.
// Those after `appearances` come only from matches whose line-up puts the player on the pitch.
// A long appearance lasts at least half of the match, as a clean sheet must. A void one is in a
// match that counts for nobody, and so can be neither won nor lost.
const COUNTS = [
  "goals",
  "penalties",
  "missedPenalties",
  "ownGoals",
  "yellows",
  "reds",
  "matchesWithoutLineup",
  "appearances",
  "starts",
  "minutes",
  "goalsInAppearances",
  "wins",
  "voidAppearances",
  "longAppearances",
  "cleanSheets",
  "appearancesWithCard",
];

/** Most counts are zero, and a season's documents hold thousands of tallies. */
export function withoutZeros(tally) {
  return Object.fromEntries(Object.entries(tally).filter(([, value]) => value !== 0));
}

export function sumTallies(tallies) {
  const counts = COUNTS.map((name) => [name, sumOf(tallies, (tally) => tally[name] ?? 0)]);
  return { ...Object.fromEntries(counts), ratings: tallies.flatMap(({ ratings }) => ratings) };
}

/** The totals and ratios of some tallies, as readers see them. What is unknown is null, not zero. */
export function figuresOf(tallies) {
  const { ratings, wins, voidAppearances, longAppearances, appearancesWithCard, ...totals } =
    sumTallies(tallies);
  const { appearances, starts, minutes, goalsInAppearances, cleanSheets } = totals;
  const isTimeUnknown = appearances === 0 && totals.matchesWithoutLineup > 0;
  return {
    ...totals,
    ...(isTimeUnknown && { appearances: null, starts: null, minutes: null, cleanSheets: null }),
    ratedMatches: ratings.length,
    averageRating: averageRating(ratings),
    goalsPerMatch: ratioOf(goalsInAppearances, appearances),
    goalsPer90: ratioOf(90 * goalsInAppearances, minutes),
    startShare: percentOf(starts, appearances),
    winShare: percentOf(wins, appearances - voidAppearances),
    cleanSheetShare: percentOf(cleanSheets, longAppearances),
    fairPlayShare: percentOf(appearances - appearancesWithCard, appearances),
  };
}
