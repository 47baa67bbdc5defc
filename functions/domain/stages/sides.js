import { sideLabelOf } from "./names.js";
import { rowAt } from "./places.js";

function teamIdAt({ groupId, place }, { tables }) {
  const table = tables.get(groupId);
  const teamId = table?.isOver ? rowAt(table, place)?.teamId : null;
  return table?.levelIds.includes(teamId) ? null : teamId;
}

function teamIdOf(side, known) {
  if (side.type === "team") return side.teamId;
  if (side.type === "place") return teamIdAt(side, known);
  const { winnerId, loserId } = known.outcomes.get(side.tieId);
  return side.type === "winner" ? winnerId : loserId;
}

/** Whether no result will ever give a side its team, as with the last place after a withdrawal. */
export function staysEmpty(side, { rules, tables, outcomes }) {
  if (side.type === "team") return !rules.teams[side.teamId];
  if (side.type !== "place") return outcomes.get(side.tieId).reason === "bothLose";
  const table = tables.get(side.groupId);
  return Boolean(table?.isOver) && rowAt(table, side.place) === null;
}

/** The team that is due on each side of a tie or a group, or null while it is unknown. */
export function dueTeamIdsOf({ sides, keptTeamIds }, known) {
  const teamIds = keptTeamIds ?? sides.map((side) => teamIdOf(side, known));
  return teamIds.map((teamId, index) => {
    const canPlay = teamId && known.rules.teams[teamId] && teamIds.indexOf(teamId) === index;
    return canPlay ? teamId : null;
  });
}

/** Sides as a bracket shows them: a team, or the `label` that stands for it. */
export function shownSidesOf({ sides, keptTeamIds }, teamIds, known) {
  return teamIds.map((teamId, index) => {
    const side = keptTeamIds ? { type: "team" } : sides[index];
    return { teamId, label: teamId ? null : sideLabelOf(side, known.names) };
  });
}
