import { CATEGORY_LABELS } from "../../../functions/domain/teams/categories.js";
import { categoryAndSeasonOf, teamTitleOfPlayer } from "../../football/pickers/labels.js";
import { playerSource } from "../../football/players/queries.js";
import { teamSource } from "../../football/teams/queries.js";
import { latestSeasonSource } from "./queries.js";

/** What can be followed, by a follow's `targetType`, in the order in which lists show them. */
export const TARGETS = {
  competition: {
    collectionName: "competitions",
    heading: "Competizioni",
    goneTitle: "Competizione non più disponibile",
    sourceOf: latestSeasonSource,
    select: ([latestSeason]) => latestSeason ?? null,
    subtitleOf: categoryAndSeasonOf,
    routeOf: ({ id }) => ["Competition", { competitionId: id }],
  },
  // A club is only found here. Its page follows its teams.
  club: {
    collectionName: "clubs",
    heading: "Società",
    subtitleOf: ({ town }) => [town, "Tutte le squadre"].filter(Boolean).join(" · "),
    routeOf: ({ id }) => ["Club", { clubId: id }],
  },
  team: {
    collectionName: "teams",
    heading: "Squadre",
    goneTitle: "Squadra non più disponibile",
    sourceOf: teamSource,
    subtitleOf: ({ category }) => CATEGORY_LABELS[category],
    routeOf: ({ id }) => ["Team", { teamId: id }],
  },
  player: {
    collectionName: "players",
    heading: "Giocatori",
    goneTitle: "Giocatore non più disponibile",
    sourceOf: playerSource,
    // A player may have been hidden since the last look.
    staleTime: 0,
    subtitleOf: teamTitleOfPlayer,
    routeOf: ({ id }) => ["Player", { playerId: id }],
  },
};

export const TARGET_TYPES = Object.keys(TARGETS);

/** Rows that each have a `targetType`, grouped by it. The first of a group gets its `heading`. */
export function underHeadings(rows) {
  return TARGET_TYPES.flatMap((targetType) =>
    rows
      .filter((row) => row.targetType === targetType)
      .map((row, index) => (index === 0 ? { ...row, heading: TARGETS[targetType].heading } : row)),
  );
}
