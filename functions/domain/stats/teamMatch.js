import { decidersOf } from "../match/deciders.js";
import { goalsOf, isGoal, scoringTeamId, timelineOf } from "../match/events.js";
import { otherSide, teamIdOn, teamOn } from "../match/sides.js";
import { isLive } from "../match/status.js";
import { resultFor, resultOf } from "../standings/result.js";
import { cardsIn, matchTalliesOf } from "./matchTallies.js";

/** A match as one side lists it. Nothing in it changes between kick-off and the final whistle. */
export function teamMatchOf(match, side) {
  const { competitionId, competition, matchday, day, time, kickoff, isRecovery } = match;
  const { id, name, crestUrl } = teamOn(match, otherSide(side));
  const result = resultOf(match);
  return {
    competition: { id: competitionId, name: competition.name, season: competition.season },
    ...(match.stage && { stage: match.stage }),
    matchday,
    day,
    time,
    kickoff,
    isRecovery,
    voidReason: match.voidReason,
    side,
    opponent: { id, name, crestUrl },
    status: isLive(match) ? "live" : match.status,
    result: result && {
      ...resultFor(side, result),
      ...decidersOf(match),
      isAwarded: match.awarded !== null,
    },
  };
}

/** "scored" or "conceded". Null with no goal, or while a goal has no minute. */
function firstGoalOf(teamId, timeline, match) {
  const goals = timeline.filter(isGoal);
  if (goals.length === 0 || goals.some(({ minute }) => minute === null)) return null;
  return scoringTeamId(goals[0], match) === teamId ? "scored" : "conceded";
}

/** What one side did on the pitch in a finished match. A goal's minute may be null. */
export function teamPerformanceOf(state, side) {
  const { match, record } = state;
  const teamId = teamIdOn(match, side);
  const timeline = timelineOf(record);
  const ownEvents = timeline.filter((event) => event.teamId === teamId);
  const changes = ownEvents.filter(
    ({ type, minute }) => type === "substitution" && minute !== null,
  );
  const goalMinutesOf = (id) => goalsOf(id, record.events, match).map(({ minute }) => minute);
  const players = Object.entries(matchTalliesOf(state, side)).map(([playerId, tally]) => {
    return { playerId, ...record.people[playerId], tally };
  });
  return {
    kickoff: match.kickoff,
    matchday: match.matchday,
    scoredAt: goalMinutesOf(teamId),
    concededAt: goalMinutesOf(teamIdOn(match, otherSide(side))),
    firstGoal: firstGoalOf(teamId, timeline, match),
    changesAt: changes.map(({ minute }) => minute),
    ...cardsIn(ownEvents),
    hasLineup: players.some(({ tally }) => tally.appearances === 1),
    players,
  };
}
