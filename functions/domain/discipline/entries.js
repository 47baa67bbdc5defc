import { groupsOf } from "../groupBy.js";
import { CARD_TYPES, isSendingOff, timelineOf } from "../match/events.js";
import { isCalledOff } from "../match/resultEntry.js";
import { termsOf } from "./sanction.js";

// One document holds all that a competition's suspensions follow from: `rules`, `matches` and
// `sanctions`. They are worked out when they are asked for, so a final whistle reads nothing.

export function disciplinePath(competitionId) {
  return `discipline/${competitionId}`;
}

export function disciplineRulesOf({ name, leagueBanYellows = null, cupBanYellows = null }) {
  return { name, leagueBanYellows, cupBanYellows };
}

// Two yellows in one match are a red, and add none.
function cardOf(events) {
  const [{ playerId, playerName: name, teamId }] = events;
  const yellows = events.filter(({ type }) => type === "yellow");
  return { playerId, name, teamId, yellow: yellows.length === 1, red: events.some(isSendingOff) };
}

/**
 * Null for a match that is not really played, and so serves no ban. Nothing in it changes between
 * kick-off and the final whistle. `cards` is null while they are unknown.
 */
export function disciplineEntryOf({ match, record }) {
  const { day, teamIds, status } = match;
  const fixture = { day, teamIds, isStage: Boolean(match.stage) };
  if (status !== "finished") {
    const isOff = status === "postponed" || isCalledOff(match);
    return isOff ? null : { ...fixture, isPlayed: false, cards: null };
  }
  if (match.homeScore === null) return null;

  const shown = timelineOf(record).filter(
    ({ type, playerId }) => CARD_TYPES.includes(type) && playerId !== null,
  );
  const cards = groupsOf(shown, ({ playerId }) => playerId).map(cardOf);
  const areKnown = cards.length > 0 || match.lineupTeamIds.length > 0;
  return { ...fixture, isPlayed: true, cards: areKnown ? cards : null };
}

export function sanctionEntryOf(sanction) {
  const { teamId, playerId, name, role, day } = sanction;
  return { teamId, playerId, name, role, day, ...termsOf(sanction) };
}

/** The `matches` or the `sanctions` of a discipline document, each with its id. */
export function oldestFirst(entries = {}) {
  return Object.keys(entries)
    .sort()
    .map((id) => ({ ...entries[id], id }))
    .sort((first, second) => Date.parse(first.day) - Date.parse(second.day));
}
