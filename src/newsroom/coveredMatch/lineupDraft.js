import { MAX_STARTERS } from "../../../functions/domain/match/commandSchema.js";
import { sideOf, SIDES } from "../../../functions/domain/match/sides.js";

// Amateur sides number their starters from 1 and their bench from 12.
function firstFreeShirt(players, starter) {
  const taken = new Set(players.map(({ shirtNumber }) => shirtNumber));
  let shirtNumber = starter ? 1 : MAX_STARTERS + 1;
  while (taken.has(shirtNumber)) shirtNumber += 1;
  return shirtNumber;
}

export function withChangedPlayer(players, playerId, changes) {
  return players.map((listed) =>
    listed.playerId === playerId ? { ...listed, ...changes } : listed,
  );
}

/** Makes a player a starter or a substitute. Choosing the place that they have takes them out. */
export function withToggledPlace(players, { id, name }, starter) {
  const listed = players.find(({ playerId }) => playerId === id);
  if (!listed) {
    return [
      ...players,
      { playerId: id, name, starter, shirtNumber: firstFreeShirt(players, starter) },
    ];
  }
  if (listed.starter === starter) return players.filter((other) => other !== listed);
  return withChangedPlayer(players, id, { starter });
}

/** Lists a player as a starter while there is room for one, and on the bench after that. */
export function withPlayer(players, player) {
  if (players.some(({ playerId }) => playerId === player.id)) return players;
  const hasRoom = players.filter(({ starter }) => starter).length < MAX_STARTERS;
  return withToggledPlace(players, player, hasRoom);
}

/** A substitute whom the side's line-up lacks is put on its bench before coming on. */
export function commandsToListSubstitute({ match, record }, event) {
  if (event?.type !== "substitution" || !event.playerId) return [];
  const side = sideOf(match, event.teamId);
  const { coach, players = [] } = record.lineups[side] ?? {};
  const isListed = players.some(({ playerId }) => playerId === event.playerId);
  if (players.length === 0 || isListed) return [];

  const substitute = { playerId: event.playerId, starter: false };
  const lineup = { coach, players: [...players, substitute] };
  return [{ type: "setLineup", side, lineup, base: { coach, players } }];
}

function contentOf({ coach, players }) {
  return JSON.stringify([
    coach,
    players.map(({ playerId, shirtNumber, starter }) => [playerId, shirtNumber, starter]),
  ]);
}

/** Only what the reporter changed is sent, so an untouched side is never overwritten. */
export function commandsForChanges(before, after) {
  const changedSides = SIDES.filter((side) => contentOf(before[side]) !== contentOf(after[side]));
  const commands = changedSides.map((side) => ({
    type: "setLineup",
    side,
    lineup: after[side],
    base: before[side],
  }));
  const { referee } = after;
  if (referee !== before.referee) commands.push({ type: "setReferee", referee });
  return commands;
}
