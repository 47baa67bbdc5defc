import { MINUTE } from "../time.js";
import { isGoal, scoringTeamId } from "./events.js";
import { requireNothingImpossible } from "./impossibleEvents.js";
import { withRecord } from "./matchRecord.js";
import { withCountedEvent } from "./statedResult.js";

// Two phones can each enter the same event. The one that arrives second waits in the record's
// `doubledEvents`, where it counts for nothing, and names the first as its `twinId`.

const CLOSE_MINUTES = 2;

function areOfOneKind(first, second) {
  return isGoal(first) ? isGoal(second) : first.type === second.type;
}

// Two phones often name different scorers for one goal. Two players' cards are two cards.
function areAlike(first, second, match) {
  const isSameSide = scoringTeamId(first, match) === scoringTeamId(second, match);
  if (!isSameSide || !areOfOneKind(first, second)) return false;

  const agreeOn = (field) => !first[field] || !second[field] || first[field] === second[field];
  return isGoal(first) || ["playerId", "playerOutId"].every(agreeOn);
}

/** What a phone sends with a new event: those of its kind that it shows at the tap. */
export function seenEventIdsFor(event, { record }) {
  return record.events.filter((other) => areOfOneKind(event, other)).map(({ id }) => id);
}

// Two phones' clocks can show different minutes, and a minute can be typed in long afterwards.
export function areClose(first, second) {
  if (first.minute === null || second.minute === null) return false;
  const playedApart = first.minute + first.addedTime - second.minute - second.addedTime;
  const tappedApart = (first.happenedAt - second.happenedAt) / MINUTE;
  return Math.min(Math.abs(playedApart), Math.abs(tappedApart)) <= CLOSE_MINUTES;
}

/** The stored event that a new one may repeat. With no `seenEventIds`, it repeats none. */
export function twinOf(event, seenEventIds, { match, record }) {
  if (!seenEventIds) return undefined;
  const seenDoubles = record.doubledEvents.filter(({ id }) => seenEventIds.includes(id));
  const knownIds = [...seenEventIds, ...seenDoubles.map(({ twinId }) => twinId)];
  return record.events.find(
    (other) =>
      !knownIds.includes(other.id) && areAlike(event, other, match) && areClose(other, event),
  );
}

function withoutTwin({ twinId, ...event }) {
  return event;
}

// A card is named after its tap, and may then turn out to repeat another card than it seemed to.
function withCurrentTwin(doubled, counted, match) {
  const alike = counted.filter((other) => areAlike(doubled, other, match));
  const hasSamePlayer = (other) => doubled.playerId !== null && other.playerId === doubled.playerId;
  const twin =
    alike.find(({ id }) => id === doubled.twinId) ??
    alike.find((other) => hasSamePlayer(other) && areClose(other, doubled));
  return twin ? { ...doubled, twinId: twin.id } : withoutTwin(doubled);
}

/**
 * Runs `change(state)` with the doubled events among the others, so that they can be corrected and
 * undone too. One that no longer looks like any other counts from then on.
 */
export function includingDoubledEvents(state, change) {
  const { events, doubledEvents } = state.record;
  if (doubledEvents.length === 0) return change(state);

  const changed = change(withRecord(state, { events: [...events, ...doubledEvents] }));
  const counted = changed.record.events.filter(({ twinId }) => !twinId);
  const all = changed.record.events.map((event) =>
    event.twinId ? withCurrentTwin(event, counted, changed.match) : event,
  );
  return withRecord(changed, {
    events: all.filter(({ twinId }) => !twinId),
    doubledEvents: all.filter(({ twinId }) => twinId),
  });
}

/** The owner's answer. Of two phones that both give one, the first decides. */
export function settleDoubledEvent(state, { eventId, isSameEvent }) {
  const doubled = state.record.doubledEvents.find(({ id }) => id === eventId);
  if (!doubled) return state;

  const doubledEvents = state.record.doubledEvents.filter((event) => event !== doubled);
  const settled = withRecord(state, { doubledEvents });
  if (!isSameEvent) {
    requireNothingImpossible(state.record, [...state.record.events, doubled]);
    return withCountedEvent(settled, withoutTwin(doubled));
  }

  const { type, teamId, playerId } = doubled;
  const lacksPlayer = (event) => event.id === doubled.twinId && event.playerId === null;
  const events = state.record.events.map((event) =>
    playerId && lacksPlayer(event) ? { ...event, type, teamId, playerId } : event,
  );
  return withRecord(settled, { events });
}
