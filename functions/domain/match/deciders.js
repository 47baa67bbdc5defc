import { invalidInput } from "../refusal.js";
import { scoreOf } from "./statedResult.js";
import { decideTie } from "./tie.js";

// Extra time and a shoot-out decide a level tie. A match has `extraTime` and `shootOut` only once
// they have begun. Its score includes the first and never the second.

export const NO_EXTRA_TIME = "Questa partita non prevede i supplementari.";
export const NO_SHOOT_OUT = "Questa partita non prevede i rigori.";

function isLastLeg({ tie }) {
  return Boolean(tie) && tie.leg === tie.rules.legs;
}

/** Extra time that was played stands, even if the round's rules have changed since. */
export function allowsExtraTime(match) {
  return Boolean(match.extraTime || (isLastLeg(match) && match.tie.rules.extraPeriodLength));
}

export function allowsShootOut(match) {
  return isLastLeg(match) && (match.tie.rules.ifLevel === "shootOut" || !match.tie.betterPlacedId);
}

/** What a tie still needs if its match ends with a `{ homeScore, awayScore, extraTime }`. */
function needsAfter(match, result) {
  const ended = { ...match, ...result, status: "finished", awarded: null, shootOut: null };
  return decideTie(ended)?.needs ?? null;
}

/** Until the first leg has a result, any score may have left the tie level. */
export function takesShootOut(match, result) {
  return allowsShootOut(match) && needsAfter(match, result) !== null;
}

export function hasExtraTimeEvents({ events }) {
  return events.some(({ period }) => period > 2);
}

/** Refuses the extra time or the shoot-out of a stated result that cannot have had one. */
export function requirePossibleDeciders({ match, record }, result) {
  if (result.extraTime && !allowsExtraTime(match)) throw invalidInput(NO_EXTRA_TIME, "extraTime");
  if (!result.extraTime && hasExtraTimeEvents(record)) {
    throw invalidInput("La partita ha già degli eventi nei supplementari.", "extraTime");
  }
  if (!result.shootOut) return;
  if (!allowsShootOut(match)) throw invalidInput(NO_SHOOT_OUT, "shootOut");
  if (!takesShootOut(match, result)) {
    throw invalidInput("Con questo risultato la sfida è già decisa: niente rigori.", "shootOut");
  }
}

/** The `extraTime` and the `shootOut` score that a result was reached with, if any. */
export function decidersOf({ status, awarded, extraTime, shootOut }) {
  if (status !== "finished" || awarded) return {};
  return { ...(extraTime && { extraTime }), ...(shootOut && { shootOut: scoreOf(shootOut) }) };
}

export function fullScoreOf(match) {
  return { ...scoreOf(match), ...decidersOf(match) };
}
