import { fullScoreOf } from "./deciders.js";
import { formatFullScore, haveSameFullScore } from "./resultLabels.js";
import { isLive } from "./status.js";

export function isUnplayed(match) {
  return match.status === "scheduled" || match.status === "postponed";
}

/** A "fuori classifica" team's matches are void too, but they are played. */
export function isCalledOff(match) {
  return match.voidReason === "withdrawn";
}

export function isToBePlayed(match) {
  return match.status === "scheduled" && !isCalledOff(match);
}

/**
 * Why a match's score cannot be typed in `today`: "calledOff", "postponed", "early", "awarded" or
 * "coveredLive"; else null.
 */
export function resultLockOf(match, today) {
  if (isUnplayed(match) && isCalledOff(match)) return "calledOff";
  if (match.status === "postponed") return "postponed";
  if (["scheduled", "suspended"].includes(match.status) && match.day > today) return "early";
  if (match.awarded) return "awarded";
  const isClosed = match.status === "finished" && !match.reopened;
  return isClosed && match.clock !== null ? "coveredLive" : null;
}

/** What a desk sends with a result: the match that it saw. Play that goes on changes nothing in it. */
export function seenResultOf(match) {
  const standing = isLive(match) ? ["live"] : [match.status, formatFullScore(fullScoreOf(match))];
  return [match.homeTeamId, match.awayTeamId, match.day, ...standing].join(" ");
}

/** Whether a result was typed before a change to its match, and would overwrite that change. */
export function isOvertakenResult(command, match) {
  if (!command.seenResult || command.seenResult === seenResultOf(match)) return false;
  return match.status !== "finished" || !haveSameFullScore(command, fullScoreOf(match));
}
