import { groupsOf } from "../groupBy.js";
import { entriesInOrder } from "./entries.js";
import { figuresOf, sumTallies, withoutZeros } from "./tally.js";

/** Each player's tally for one team in one competition, with the `kickoff` of their latest match. */
export function squadOf(teamStats) {
  const lines = entriesInOrder(teamStats).flatMap(({ kickoff, players }) =>
    players.map((player) => ({ ...player, kickoff })),
  );
  return groupsOf(lines, ({ playerId }) => playerId).map((playerLines) => {
    const tally = sumTallies(playerLines.map((line) => line.tally));
    return { ...playerLines.at(-1), tally: withoutZeros(tally) };
  });
}

/**
 * The players of some squads, given by team id, with their figures. One who changed club is listed
 * once, under their latest team.
 */
export function playersOfSquads(squads = {}) {
  // Firestore gives a map's keys in no fixed order.
  const spells = Object.keys(squads)
    .sort()
    .flatMap((teamId) => squads[teamId].map((player) => ({ ...player, teamId })))
    .sort((first, second) => first.kickoff - second.kickoff);
  return groupsOf(spells, ({ playerId }) => playerId).map((playerSpells) => {
    const { playerId, name, birthYear, position, teamId, kickoff } = playerSpells.at(-1);
    const figures = figuresOf(playerSpells.map(({ tally }) => tally));
    return { playerId, name, birthYear, position, teamId, kickoff, figures };
  });
}
