import { playsAboveAge } from "../competitions/season.js";
import { groupsOf } from "../groupBy.js";
import { birthYearSchema, positionSchema } from "../players/player.js";
import { idSchema, optionalText, wholeNumber, z } from "../schema.js";
import { nameKey } from "../search.js";
import { topScorerFirst } from "../standings/standings.js";
import { categorySchema } from "../teams/categories.js";
import { sumOf } from "./arithmetic.js";
import { PEER_MINUTES } from "./percentiles.js";

export const LEADERBOARD_METRICS = ["goals", "goalsPer90", "averageRating", "minutes"];

const LIST_LENGTH = 50;

export const leaderboardFiltersSchema = z.object({
  metric: z.enum(LEADERBOARD_METRICS, "Classifica non riconosciuta.").default("goalsPer90"),
  category: categorySchema.nullable().default(null),
  province: optionalText("Provincia", 40),
  competitionId: idSchema.nullable().default(null),
  position: positionSchema.nullable().default(null),
  birthYear: birthYearSchema.nullable().default(null),
  includesYounger: z.boolean("Indica se includere i più giovani.").default(false),
  onlyUnderage: z.boolean("Indica se vuoi solo chi gioca sotto età.").default(false),
  minimumMinutes: wholeNumber("Minuti minimi", 0, 10000).default(PEER_MINUTES),
});

/** Most leagues name their scorers and have no line-ups, so a list by goals asks for no minutes. */
export function hasMinimumMinutes(metric) {
  return metric !== "goals";
}

/** A cup is ranked only when it is asked for, or its few matches would top every ratio. */
export function isInScope(competition, { competitionId, category, province }) {
  if (competitionId) return competition.id === competitionId;
  return (
    !competition.isCup &&
    (category === null || competition.category === category) &&
    (province === null || nameKey(competition.province ?? "") === nameKey(province))
  );
}

function isOfAge(player, { birthYear, includesYounger }) {
  if (birthYear === null) return true;
  if (player.birthYear === null) return false;
  return includesYounger ? player.birthYear >= birthYear : player.birthYear === birthYear;
}

function qualifies(player, filters) {
  const { metric, position, minimumMinutes, onlyUnderage } = filters;
  return (
    player[metric] > 0 &&
    (!hasMinimumMinutes(metric) || player.minutes >= minimumMinutes) &&
    (position === null || player.position === position) &&
    (!onlyUnderage || playsAboveAge(player, player.competition)) &&
    isOfAge(player, filters)
  );
}

/** The first rows of a sorted list, and its length. Equal values share a `rank`. */
function topOf(sorted, metric) {
  const rows = sorted.slice(0, LIST_LENGTH).map((player) => {
    const rank = sorted.findIndex((other) => other[metric] === player[metric]) + 1;
    return { ...player, rank };
  });
  return { rows, qualifiedCount: sorted.length };
}

/** Each of the `players` has a `competition`, and their value of each metric in it. */
export function leaderboardOf(players, filters) {
  const { metric } = filters;
  const sorted = players
    .filter((player) => qualifies(player, filters))
    .sort((first, second) => second[metric] - first[metric] || second.minutes - first.minutes);
  return topOf(sorted, metric);
}

/** One who changed girone is listed once, with all their goals, under the latest. */
export function topScorersOf(scorersOfGironi) {
  const oldestFirst = [...scorersOfGironi].sort((first, second) => first.kickoff - second.kickoff);
  const scorers = groupsOf(oldestFirst, ({ playerId }) => playerId).map((spells) => {
    const { playerId, name, team, competition } = spells.at(-1);
    const goals = sumOf(spells, (spell) => spell.goals);
    const penalties = sumOf(spells, (spell) => spell.penalties);
    return { playerId, name, team, competition, goals, penalties };
  });
  return topOf(scorers.sort(topScorerFirst), "goals");
}

/** The known birth years of some players, youngest first. */
export function birthYearsOf(players) {
  const years = new Set(players.map(({ birthYear }) => birthYear).filter(Boolean));
  return [...years].sort((first, second) => second - first);
}
