import { MINUTE } from "../time.js";
import { goalsOf, isGoal, scoringTeamId } from "./events.js";
import { withRecord } from "./matchRecord.js";
import { withCountedEvent } from "./statedResult.js";

// Two phones can each enter the same goal. The one that arrives second waits in the record's
// `doubledGoals`, where it counts for nothing, and names the first as its `twinId`.

const CLOSE_MINUTES = 2;

function goalsOnSideOf(event, { match, record }) {
  return isGoal(event) ? goalsOf(scoringTeamId(event, match), record.events, match) : [];
}

/** What a phone sends with a new goal: the goals that it shows at the tap. */
export function seenGoalIdsFor(event, { record }) {
  return isGoal(event) ? record.events.filter(isGoal).map(({ id }) => id) : null;
}

// Two phones' clocks can show different minutes, and a minute can be typed in long after the goal.
export function areClose(first, second) {
  if (first.minute === null || second.minute === null) return false;
  const playedApart = first.minute + first.addedTime - second.minute - second.addedTime;
  const tappedApart = (first.happenedAt - second.happenedAt) / MINUTE;
  return Math.min(Math.abs(playedApart), Math.abs(tappedApart)) <= CLOSE_MINUTES;
}

/** The stored goal that a new event may repeat. With no `seenGoalIds`, it repeats none. */
export function twinOf(event, seenGoalIds, state) {
  if (!seenGoalIds) return undefined;
  const seenDoubles = state.record.doubledGoals.filter(({ id }) => seenGoalIds.includes(id));
  const knownIds = [...seenGoalIds, ...seenDoubles.map(({ twinId }) => twinId)];
  return goalsOnSideOf(event, state).find(
    (goal) => !knownIds.includes(goal.id) && areClose(goal, event),
  );
}

function withoutTwin({ twinId, ...event }) {
  return event;
}

/**
 * Runs `change(state)` with the doubled goals among the events, so that they can be corrected and
 * undone too. One that is no longer a goal of the same side as its twin counts from then on.
 */
export function includingDoubledGoals(state, change) {
  const { events, doubledGoals } = state.record;
  if (doubledGoals.length === 0) return change(state);

  const changed = change(withRecord(state, { events: [...events, ...doubledGoals] }));
  const isDoubled = (event) => goalsOnSideOf(event, changed).some(({ id }) => id === event.twinId);
  return withRecord(changed, {
    events: changed.record.events.filter((event) => !isDoubled(event)).map(withoutTwin),
    doubledGoals: changed.record.events.filter(isDoubled),
  });
}

/** The owner's answer. Of two phones that both give one, the first decides. */
export function settleDoubledGoal(state, { eventId, isSameGoal }) {
  const doubled = state.record.doubledGoals.find(({ id }) => id === eventId);
  if (!doubled) return state;

  const doubledGoals = state.record.doubledGoals.filter((goal) => goal !== doubled);
  const settled = withRecord(state, { doubledGoals });
  if (!isSameGoal) return withCountedEvent(settled, withoutTwin(doubled));

  const { type, teamId, playerId } = doubled;
  const lacksScorer = (event) => event.id === doubled.twinId && event.playerId === null;
  const events = state.record.events.map((event) =>
    playerId && lacksScorer(event) ? { ...event, type, teamId, playerId } : event,
  );
  return withRecord(settled, { events });
}
