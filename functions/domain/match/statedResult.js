import { Refusal } from "../refusal.js";
import { goalsOf, isGoal, scoringTeamId } from "./events.js";
import { withEvent, withRecord } from "./matchRecord.js";
import { formatScore } from "./resultLabels.js";

export function isUntimedGoal(event) {
  return isGoal(event) && event.minute === null;
}

/** Whether a goal says who scored it, or how. */
export function isDescribedGoal({ playerId, type }) {
  return playerId !== null || type !== "goal";
}

export function scoreOf({ homeScore, awayScore }) {
  return { homeScore, awayScore };
}

export function goalCountOf({ homeScore, awayScore }) {
  return (homeScore ?? 0) + (awayScore ?? 0);
}

export function haveSameScore(first, second) {
  return first.homeScore === second.homeScore && first.awayScore === second.awayScore;
}

function untimedGoalFor(goal, { match, record }) {
  const untimed = goalsOf(scoringTeamId(goal, match), record.events, match).filter(isUntimedGoal);
  return (
    untimed.find(({ playerId, type }) => playerId === goal.playerId && type === goal.type) ??
    untimed.find(({ playerId }) => playerId === goal.playerId) ??
    untimed.find(({ playerId }) => playerId === null) ??
    untimed[0]
  );
}

/**
 * Adds an event. In a finished match, a goal with a minute first fills one of its side's goals that
 * have none. During play it is always a new goal: a reporter who came late enters the earlier ones
 * with no minute.
 */
export function withCountedEvent(state, event) {
  const mayFill = state.match.status === "finished" && isGoal(event) && event.minute !== null;
  const untimed = mayFill && untimedGoalFor(event, state);
  if (!untimed) return withEvent(state, event);

  const knowsLess = event.playerId === null && ["goal", untimed.type].includes(event.type);
  const { type, teamId, playerId } = knowsLess ? untimed : event;
  const events = state.record.events.filter((other) => other !== untimed);
  return withEvent(withRecord(state, { events }), { ...event, type, teamId, playerId });
}

/** Whether the score was typed in, and not only counted from taps up to a final whistle. */
function hasStatedResult({ match, record }) {
  if (match.status !== "finished") return false;
  return record.events.some(isUntimedGoal) || record.events.every(({ type }) => type !== "final");
}

/**
 * Refuses a change of events that moves a stated result, unless it leads to the `newResult` that
 * the owner agreed to. The refusal carries the `newResult` to ask about.
 */
export function requireAgreedResult(before, after, newResult) {
  if (haveSameScore(before.match, after.match) || !hasStatedResult(before)) return;
  if (newResult && haveSameScore(newResult, after.match)) return;

  const [stated, counted] = [before.match, after.match].map(formatScore);
  const message = `Il risultato salvato è ${stated}: così diventerebbe ${counted}.`;
  const refusal = new Refusal("failed-precondition", message);
  throw Object.assign(refusal, { newResult: scoreOf(after.match) });
}
