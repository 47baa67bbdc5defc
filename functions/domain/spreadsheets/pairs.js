import { daysBetween } from "../time.js";

// These take rows, matches and schedule entries alike.

/** The same whichever of two teams is at home. */
export function pairKeyOf({ homeTeamId, awayTeamId }) {
  return [homeTeamId, awayTeamId].sort().join("\n");
}

export function playingIdsIn(fixtures) {
  return new Set(fixtures.flatMap(({ homeTeamId, awayTeamId }) => [homeTeamId, awayTeamId]));
}

/** NaN if either has no day, so that every comparison with it fails. */
export function daysApart(first, second) {
  return Math.abs(daysBetween(first.day, second.day));
}

export function inOrderOfDays(fixtures) {
  return [...fixtures].sort((first, second) => Date.parse(first.day) - Date.parse(second.day) || 0);
}

/** The `fixtures` from the nearest in time to `row`. */
export function nearestFirst(fixtures, row) {
  return [...fixtures].sort((first, second) => daysApart(first, row) - daysApart(second, row) || 0);
}
