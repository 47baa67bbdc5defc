import { entrantsOf, hasLeague } from "../../../functions/domain/competitions/competition.js";
import { contestNamesOf, sideLabelOf } from "../../../functions/domain/stages/names.js";
import { contestsOf, sideKeyOf, withItem } from "../../../functions/domain/stages/plan.js";

function placesIn(groupId, count) {
  return Array.from({ length: count }, (_, index) => ({
    type: "place",
    place: index + 1,
    groupId,
  }));
}

/** The team that a side already stands for in the bracket, if any. */
function knownTeamIdOf(side, shownById) {
  if (side.type === "team") return side.teamId;
  const shown = shownById.get(side.tieId ?? side.groupId);
  if (side.type === "place") {
    const rows = shown?.stage.isOver ? shown.table : [];
    return rows.find(({ position }) => position === side.place)?.teamId;
  }
  if (!shown?.winnerId) return null;
  const loser = shown.sides.find(({ teamId }) => teamId !== shown.winnerId);
  return side.type === "winner" ? shown.winnerId : loser.teamId;
}

/**
 * Every side that a round, or a stage of groups, can be drawn from, as
 * `{ id, side, name, origin, team, isInPlay }`. Those in play have no other tie or group to go to;
 * the rest are losers, and teams that have already entered. The round or stage may not exist yet.
 */
export function entriesFor({ competition, plan, bracket }, { stageId, roundId }) {
  const contests = contestsOf(plan);
  const isDrawn = ({ stage, round }) => stage.id === stageId && round?.id === roundId;
  const stageEnd = contests.findLastIndex(({ stage }) => stage.id === stageId) + 1;
  const start = contests.some(isDrawn) ? contests.findIndex(isDrawn) : stageEnd || contests.length;
  const earlier = contests.slice(0, start);
  const ties = earlier.filter(({ round }) => round);
  const groups = earlier.filter(({ round }) => !round);

  const sides = [
    ...ties.map(({ id }) => ({ type: "winner", tieId: id })),
    ...groups
      .flatMap(({ id, sides: members }) => placesIn(id, members.length))
      .sort((first, second) => first.place - second.place),
    ...(hasLeague(competition) ? placesIn(null, competition.teamIds.length) : []),
    ...entrantsOf(competition).map(({ id }) => ({ type: "team", teamId: id })),
    ...ties.map(({ id }) => ({ type: "loser", tieId: id })),
  ];
  const others = contests.filter((contest) => !isDrawn(contest));
  const takenKeys = new Set(others.flatMap((contest) => contest.sides.map(sideKeyOf)));
  const names = contestNamesOf(plan);
  const shownById = new Map(contestsOf(bracket).map((shown) => [shown.id, shown]));

  return sides
    .filter((side) => side.type === "team" || !takenKeys.has(sideKeyOf(side)))
    .map((side) => {
      const id = sideKeyOf(side);
      const team = competition.teams[knownTeamIdOf(side, shownById)] ?? null;
      const origin = side.type === "team" ? null : sideLabelOf(side, names);
      const isInPlay = side.type !== "loser" && !takenKeys.has(id);
      return { id, side, name: team?.name ?? origin, origin: team && origin, team, isInPlay };
    });
}

/** The entries that are in none of these ties or groups, with those in play first. */
export function undrawn(entries, contests) {
  const drawnKeys = new Set(contests.flatMap(({ sides }) => sides.map(sideKeyOf)));
  const left = entries.filter(({ id }) => !drawnKeys.has(id));
  return [...left.filter(({ isInPlay }) => isInPlay), ...left.filter(({ isInPlay }) => !isInPlay)];
}

/** Other sides undo the owner's choice to keep the teams that had played. */
export function withSides(contests, contest, sides) {
  if (sides.length === 0) return contests.filter(({ id }) => id !== contest.id);
  return withItem(contests, { ...contest, sides, keptTeamIds: null });
}

/** Adds a side to the last tie or group, or to a new one once that has `size` sides. */
export function withNextSide(contests, side, { size, newContest }) {
  const last = contests.at(-1);
  const open = last?.sides.length < size ? last : newContest(contests);
  return withSides(contests, open, [...open.sides, side]);
}
