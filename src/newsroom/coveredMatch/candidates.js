import { inMatchOrder } from "../../../functions/domain/match/events.js";
import { replayLineup } from "../../../functions/domain/match/pitch.js";
import { withRecord } from "../../../functions/domain/match/matchRecord.js";
import { byShirtNumber } from "../../../functions/domain/match/shirts.js";
import { sideOf } from "../../../functions/domain/match/sides.js";
import { Refusal } from "../../../functions/domain/refusal.js";
import { uniqueById } from "../../utils/uniqueById.js";

/** A side's line-up as `{ id, name, shirtNumber }`, by shirt number. */
export function listedPlayersOn({ lineups, people }, side) {
  return (lineups[side]?.players ?? [])
    .map(({ playerId, shirtNumber }) => ({
      id: playerId,
      name: people[playerId].name,
      shirtNumber,
    }))
    .sort(byShirtNumber);
}

/** A roster, and whoever else the side's events name, such as a youngster playing up. */
function squadOf({ events, people }, teamId, roster) {
  const namedIds = events
    .filter((event) => event.teamId === teamId && event.playerId)
    .map(({ playerId }) => playerId);
  return uniqueById([...roster, ...namedIds.map((id) => ({ id, name: people[id].name }))]);
}

/** Null when it cannot be told: the event has no minute, or a later change depends on it. */
function pitchBefore(event, state, side) {
  if (!Number.isInteger(event.minute)) return null;

  const { events } = state.record;
  const stored = events.find(({ id }) => id === event.id);
  const placed = { createdAt: Infinity, ...stored, ...event };
  const withPlaced = stored
    ? events.map((other) => (other === stored ? placed : other))
    : [...events, placed];
  const ordered = inMatchOrder(withPlaced);
  try {
    return replayLineup(
      withRecord(state, { events: ordered.slice(0, ordered.indexOf(placed)) }),
      side,
    );
  } catch (error) {
    if (error instanceof Refusal) return null;
    throw error;
  }
}

function groupsFor(state, event, field, rosters) {
  const side = sideOf(state.match, event.teamId);
  const listed = listedPlayersOn(state.record, side);
  if (listed.length === 0) {
    return [{ title: "Rosa", players: squadOf(state.record, event.teamId, rosters[side]) }];
  }

  const pitch = pitchBefore(event, state, side);
  if (!pitch) return [{ title: "In distinta", players: listed }];

  const playing = { title: "In campo", players: listed.filter(({ id }) => pitch.onPitch.has(id)) };
  const bench = listed.filter(({ id }) => !pitch.onPitch.has(id) && !pitch.sentOff.has(id));
  // The bench can be booked, and may hold a scorer whose change was missed.
  if (event.type !== "substitution") return [playing, { title: "In panchina", players: bench }];
  if (field === "playerOutId") return [playing];

  const hasPlayed = ({ id }) => pitch.spells.get(id).length > 0;
  return [
    { title: "In panchina", players: bench.filter((player) => !hasPlayed(player)) },
    { title: "Già usciti", players: bench.filter(hasPlayed) },
  ];
}

/**
 * The players who make sense as an event's "playerId" or "playerOutId" at its minute, in groups of
 * `{ title, players }`. A side with no line-up offers its roster.
 */
export function candidatesFor(state, event, field, rosters) {
  const takenId = field === "playerId" ? event.playerOutId : event.playerId;
  return groupsFor(state, event, field, rosters)
    .map(({ title, players }) => ({ title, players: players.filter(({ id }) => id !== takenId) }))
    .filter(({ players }) => players.length > 0);
}
