import { nameKey } from "../../../functions/domain/search.js";

const TELLING_LETTERS = 4;

// A name heard from a bench or read off a wet sheet loses its doubles and its ending first.
function soundOf(name) {
  return nameKey(name).replace(/(.)\1/g, "$1");
}

/** The players who may be the one whose surname was typed: "Rosi" finds "Mario Rossi". */
export function playersNamedLike(lastName, players) {
  const start = soundOf(lastName).slice(0, TELLING_LETTERS);
  if (start.length < 2) return [];
  return players.filter(({ name }) => soundOf(name).includes(start));
}
