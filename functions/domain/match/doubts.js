import { isSendingOff, isShot, timelineOf } from "./events.js";
import { playedLengthOf, replayLineup } from "./pitch.js";
import { SIDES, teamIdOn } from "./sides.js";

function isOffPitch({ minute }, spells, playedLength) {
  if (minute === null) return spells.length === 0;
  const played = Math.min(minute, playedLength);
  return !spells.some(({ from, to }) => from <= played && played <= to);
}

/** What took an event's player off the pitch before it, or else what brings them on after it. */
function causeOf(event, timeline) {
  const { playerId } = event;
  const takesOff = (other) =>
    other.playerOutId === playerId || (isSendingOff(other) && other.playerId === playerId);
  const bringsOn = (other) => other.type === "substitution" && other.playerId === playerId;
  const earlier = timeline.slice(0, timeline.indexOf(event));
  return earlier.filter(takesOff).at(-1) ?? timeline.find(bringsOn) ?? null;
}

function doubtsOn(state, side) {
  const { match, record } = state;
  if (!record.lineups[side]?.players.length) return [];

  const { spells } = replayLineup(state, side);
  const timeline = timelineOf(record).filter(({ teamId }) => teamId === teamIdOn(match, side));

  function isDoubtful(event) {
    if (event.playerId === null) return false;
    if (!spells.has(event.playerId)) return true;
    return isShot(event) && isOffPitch(event, spells.get(event.playerId), playedLengthOf(state));
  }

  return timeline.filter(isDoubtful).map((event) => ({ event, cause: causeOf(event, timeline) }));
}

/**
 * The events of a player whom the line-up lacks, and the shots of one who was not on the pitch, as
 * `{ event, cause }`. They count all the same, since a change may have been missed.
 */
export function doubtsOf(state) {
  return SIDES.flatMap((side) => doubtsOn(state, side));
}
