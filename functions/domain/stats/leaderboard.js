import { birthYearSchema, positionSchema } from "../players/player.js";
import { wholeNumber, z } from "../schema.js";
import { compareNames } from "../search.js";
import { PEER_MINUTES } from "./percentiles.js";

export const LEADERBOARD_METRICS = ["goalsPer90", "averageRating", "minutes"];

const LEADERBOARD_LENGTH = 50;

export const leaderboardFiltersSchema = z.object({
  metric: z.enum(LEADERBOARD_METRICS, "Classifica non riconosciuta.").default("goalsPer90"),
  position: positionSchema.nullable().default(null),
  birthYear: birthYearSchema.nullable().default(null),
  includesYounger: z.boolean("Indica se includere i più giovani.").default(false),
  minimumMinutes: wholeNumber("Minuti minimi", 0, 10000).default(PEER_MINUTES),
});

function isOfAge(player, { birthYear, includesYounger }) {
  if (birthYear === null) return true;
  if (player.birthYear === null) return false;
  return includesYounger ? player.birthYear >= birthYear : player.birthYear === birthYear;
}

function qualifies(player, filters) {
  const { metric, position, minimumMinutes } = filters;
  return (
    player.figures[metric] > 0 &&
    player.figures.minutes >= minimumMinutes &&
    (position === null || player.position === position) &&
    isOfAge(player, filters)
  );
}

/** The best of a competition's players, and how many qualify. Equal values share a `rank`. */
export function leaderboardOf(players, filters) {
  const valueOf = (player) => player.figures[filters.metric];
  const ranked = players
    .filter((player) => qualifies(player, filters))
    .sort(
      (first, second) =>
        valueOf(second) - valueOf(first) ||
        second.figures.minutes - first.figures.minutes ||
        compareNames(first.name, second.name),
    );
  const rows = ranked.slice(0, LEADERBOARD_LENGTH).map((player) => {
    const rank = ranked.findIndex((other) => valueOf(other) === valueOf(player)) + 1;
    return { ...player, rank };
  });
  return { rows, qualifiedCount: ranked.length };
}

/** The known birth years of some players, youngest first. */
export function birthYearsOf(players) {
  const years = new Set(players.map(({ birthYear }) => birthYear).filter(Boolean));
  return [...years].sort((first, second) => second - first);
}
