import { groupsOf } from "../groupBy.js";
import { MAX_STARTERS } from "../match/commandSchema.js";
import { sumOf } from "./arithmetic.js";

// What a match weighs beside the one after it.
const FADING = 2 / 3;

function byRecentMinutes(performances) {
  const spells = performances.flatMap(({ players }, index) => {
    const weight = FADING ** (performances.length - 1 - index);
    return players.map((player) => ({ player, minutes: weight * (player.tally.minutes ?? 0) }));
  });
  return groupsOf(spells, ({ player }) => player.playerId)
    .map((own) => ({ player: own.at(-1).player, minutes: sumOf(own, ({ minutes }) => minutes) }))
    .filter(({ minutes }) => minutes > 0)
    .sort((first, second) => second.minutes - first.minutes)
    .map(({ player: { playerId, name, position } }) => ({ playerId, name, position }));
}

/**
 * The eleven with the most recent minutes in a team's `performances`, which are oldest first. It
 * has one goalkeeper, and nobody who `isBanned`. Null when fewer than eleven are known.
 */
export function likelyElevenOf(performances, isBanned) {
  const ranked = byRecentMinutes(performances).filter((player) => !isBanned(player));
  const [keeper, ...reserveKeepers] = ranked.filter(({ position }) => position === "GK");
  const eleven = ranked.filter((player) => !reserveKeepers.includes(player)).slice(0, MAX_STARTERS);
  if (eleven.length < MAX_STARTERS) return null;

  // One whose position is unknown may be the goalkeeper.
  const lacksKeeper = eleven.every(({ position }) => position !== null && position !== "GK");
  return keeper && lacksKeeper ? [keeper, ...eleven.slice(0, -1)] : eleven;
}
