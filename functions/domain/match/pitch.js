import { invalidInput } from "../refusal.js";
import { formatMinute, minuteAt } from "./clock.js";
import { MAX_MINUTES_PLAYED } from "./commandSchema.js";
import { isSendingOff, timelineOf } from "./events.js";
import { fullLengthOf, periodEndsOf } from "./periods.js";
import { byShirtNumber } from "./shirts.js";
import { SIDES, teamIdOn } from "./sides.js";

function substitutionFault(event, { spells, onPitch, sentOff }) {
  if (!onPitch.has(event.playerOutId)) return `${event.playerOutName} non è in campo`;
  if (!spells.has(event.playerId)) return `${event.playerName} non è in distinta`;
  if (onPitch.has(event.playerId)) return `${event.playerName} è già in campo`;
  if (sentOff.has(event.playerId)) return `${event.playerName} è stato espulso`;
  return null;
}

/** With no line-up the changes still tell: whoever goes off before coming on had started. */
function playersImpliedBy(events) {
  const hasStarted = new Map();
  for (const { playerOutId, playerId } of events.filter(({ type }) => type === "substitution")) {
    if (!hasStarted.has(playerOutId)) hasStarted.set(playerOutId, true);
    if (!hasStarted.has(playerId)) hasStarted.set(playerId, false);
  }
  return [...hasStarted].map(([playerId, starter]) => ({ playerId, starter }));
}

/** The full length, unless the match ended early, or was abandoned and then awarded. */
export function playedLengthOf({ match, record }) {
  const wasAbandoned = match.awarded?.statusBefore === "suspended";
  if (wasAbandoned) return minuteAt(match, match.clock.stoppedAt).minute;

  const earlyWhistle = record.events.find(({ endedEarly }) => endedEarly);
  return earlyWhistle?.minute ?? fullLengthOf(match);
}

/** The minutes played before an event. Stoppage adds none, and a card with no minute takes none. */
function minutesBefore({ type, minute }, match, playedLength) {
  if (minute === null || minute > playedLength) return playedLength;
  const isIntervalChange = type === "substitution" && periodEndsOf(match).includes(minute - 1);
  return isIntervalChange ? minute - 1 : minute;
}

/**
 * Follows a side's line-up through the events. Gives who is `onPitch` and who was `sentOff` at the
 * end, and each listed player's `spells` as `{ from, to }`. Refuses an impossible substitution.
 */
export function replayLineup({ match, record }, side) {
  const playedLength = playedLengthOf({ match, record });
  const events = timelineOf(record).filter(({ teamId }) => teamId === teamIdOn(match, side));
  const listed = record.lineups[side]?.players ?? [];
  const players = listed.length > 0 ? listed : playersImpliedBy(events);
  const pitch = {
    spells: new Map(players.map(({ playerId }) => [playerId, []])),
    onPitch: new Set(),
    sentOff: new Set(),
  };

  function enter(playerId, minute) {
    pitch.onPitch.add(playerId);
    pitch.spells.get(playerId).push({ from: minute, to: playedLength });
  }

  function leave(playerId, minute) {
    if (pitch.onPitch.delete(playerId)) pitch.spells.get(playerId).at(-1).to = minute;
  }

  for (const { playerId } of players.filter((player) => player.starter)) enter(playerId, 0);

  for (const event of events) {
    const minute = minutesBefore(event, match, playedLength);
    if (isSendingOff(event)) {
      pitch.sentOff.add(event.playerId);
      leave(event.playerId, minute);
    }
    if (event.type === "substitution") {
      const fault = substitutionFault(event, pitch);
      if (fault) throw invalidInput(`Sostituzione al ${formatMinute(event)}: ${fault}.`);
      leave(event.playerOutId, minute);
      enter(event.playerId, minute);
    }
  }
  return pitch;
}

function startersFirst(first, second) {
  return Number(second.starter) - Number(first.starter) || byShirtNumber(first, second);
}

function appearancesOn(state, side) {
  const { match, record } = state;
  const { spells } = replayLineup(state, side);
  return (record.lineups[side]?.players ?? [])
    .filter(({ playerId }) => spells.get(playerId).length > 0)
    .sort(startersFirst)
    .map(({ playerId, shirtNumber, starter }) => {
      const played = spells.get(playerId).reduce((sum, { from, to }) => sum + to - from, 0);
      const computedMinutes = Math.min(Math.max(1, played), MAX_MINUTES_PLAYED);
      return {
        matchId: match.id,
        teamId: teamIdOn(match, side),
        playerId,
        name: record.people[playerId].name,
        shirtNumber,
        starter,
        computedMinutes,
        minutesPlayed: record.minutesOverrides[playerId] ?? computedMinutes,
        rating: record.ratings[playerId] ?? null,
      };
    });
}

/** An Appearance for each player who took the pitch: by side, starters first, then by shirt. */
export function appearancesOf(state) {
  const wasAwardedUnplayed = state.match.awarded && state.match.homeScore === null;
  if (wasAwardedUnplayed) return [];
  return SIDES.flatMap((side) => appearancesOn(state, side));
}
