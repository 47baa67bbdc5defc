import { placeOf } from "../teams/ground.js";
import { allowsExtraTime, fullScoreOf } from "./deciders.js";
import { isGoal } from "./events.js";
import { resultLockOf } from "./resultEntry.js";
import { scoreOf } from "./statedResult.js";
import { isLive } from "./status.js";

/** What the desk compares a notice with. Nothing in it changes between kick-off and the end. */
export function fixtureEntryOf({ match, record }) {
  const { matchday, day, time, homeTeamId, awayTeamId, isRecovery, ownerId } = match;
  const place = placeOf(match);
  const isFinished = match.status === "finished";
  return {
    matchday,
    day,
    time,
    homeTeamId,
    awayTeamId,
    isRecovery,
    wasMoved: Boolean(match.movedFrom),
    ownerId,
    place: place && [place.name, place.address].filter(Boolean).join(", "),
    status: isLive(match) ? "live" : match.status,
    score: isFinished && match.homeScore !== null ? fullScoreOf(match) : null,
    awarded: match.awarded && scoreOf(match.awarded),
    hasScorers: isFinished && record.events.some((event) => isGoal(event) && event.playerId),
    takesResult: [null, "postponed"].includes(resultLockOf(match, day)),
    takesExtraTime: allowsExtraTime(match),
  };
}
