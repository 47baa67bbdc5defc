import { notPossibleNow } from "../refusal.js";
import { withMatch } from "./matchRecord.js";
import { otherSide, SIDES, teamOn } from "./sides.js";
import { requireStatus } from "./status.js";

// A shoot-out is `{ homeScore, awayScore, kicks }`, and a kick is `{ id, side, number, isScored }`.
// Each side numbers its own kicks, which is how one that two phones entered is known.

const FIRST_ROUNDS = 5;

export function kicksOn(side, kicks) {
  return kicks.filter((kick) => kick.side === side);
}

function scoredOn(side, kicks) {
  return kicksOn(side, kicks).filter(({ isScored }) => isScored).length;
}

export function kickOf({ id, side, number, isScored }) {
  return { id, side, number, isScored };
}

export function shootOutFrom(kicks) {
  return { homeScore: scoredOn("home", kicks), awayScore: scoredOn("away", kicks), kicks };
}

/** How many kicks each side is due so far: five, and then one more at a time. */
export function roundsOf(kicks) {
  return Math.max(FIRST_ROUNDS, ...kicks.map(({ number }) => number));
}

export function isShootOutOver(kicks) {
  const mostFor = (side) => scoredOn(side, kicks) + roundsOf(kicks) - kicksOn(side, kicks).length;
  return SIDES.some((side) => scoredOn(side, kicks) > mostFor(otherSide(side)));
}

/** Either side may kick first. */
export function isTurnOf(side, kicks) {
  return !isShootOutOver(kicks) && kicks.at(-1)?.side !== side;
}

/** The kicks to show, or null. A score that was typed in has none, or only the first ones. */
export function knownKicksOf({ status, awarded, shootOut }) {
  if (!shootOut || awarded) return null;
  const { kicks } = shootOut;
  const addUp = SIDES.every((side) => scoredOn(side, kicks) === shootOut[`${side}Score`]);
  return addUp && (status !== "finished" || isShootOutOver(kicks)) ? kicks : null;
}

export function addKick(state, command) {
  const { match } = state;
  requireStatus(match, ["live"], "segnare un rigore");
  if (!match.shootOut) throw notPossibleNow("I rigori non sono ancora iniziati.");

  const { kicks } = match.shootOut;
  const { side, number, isScored } = command;
  const name = `${number}° rigore di ${teamOn(match, side).shortName}`;
  const stored = kicksOn(side, kicks)[number - 1];
  if (stored?.isScored === isScored) return state;
  if (stored) {
    const outcome = stored.isScored ? "segnato" : "sbagliato";
    throw notPossibleNow(`Per un altro telefono il ${name} è stato ${outcome}.`);
  }
  if (isShootOutOver(kicks)) throw notPossibleNow("I rigori sono già finiti.");
  if (!isTurnOf(side, kicks) || number !== kicksOn(side, kicks).length + 1) {
    throw notPossibleNow(`Non è il turno del ${name}.`);
  }
  return withMatch(state, { shootOut: shootOutFrom([...kicks, kickOf(command)]) });
}

export function undoKick(state, kick) {
  requireStatus(state.match, ["live"], "annullare un rigore");
  const { kicks } = state.match.shootOut;
  if (kick !== kicks.at(-1)) throw notPossibleNow("Puoi annullare solo l'ultimo rigore.");
  return withMatch(state, { shootOut: shootOutFrom(kicks.slice(0, -1)) });
}
