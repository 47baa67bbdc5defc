import { goalsOf, timelineOf } from "../../../functions/domain/match/events.js";
import { teamIdOn } from "../../../functions/domain/match/sides.js";

function goalsOn(side, { match, record }) {
  return goalsOf(teamIdOn(match, side), timelineOf(record), match);
}

/** The scorers that the grid may change: those of the stored goals that have no minute. */
export function storedScorersOf(state) {
  const scorersOn = (side) =>
    goalsOn(side, state)
      .filter((goal) => goal.minute === null && (goal.playerId !== null || goal.type !== "goal"))
      .map(({ type, playerId, playerName }) => ({ type, playerId, playerName }));
  return { home: scorersOn("home"), away: scorersOn("away") };
}

/** How many of a side's goals can be given a scorer here. A goal with a minute is an event. */
export function nameableCountOf(side, entry, state) {
  const timedGoals = goalsOn(side, state).filter((goal) => goal.minute !== null);
  return Math.max(0, Number(entry[side]) - timedGoals.length);
}
