import { isCalledOff } from "../../../functions/domain/match/resultEntry.js";
import { UNDER_WAY_STATUSES } from "../../../functions/domain/match/status.js";

/** What an editor most likely wants to do with a match, as `{ label, icon, to, params }`, or null. */
export function nextStepOf(match, editorId, day) {
  const isDue = match.status === "scheduled" && match.day <= day && !isCalledOff(match);
  const isUnderWay = UNDER_WAY_STATUSES.includes(match.status);
  if (match.ownerId !== editorId || !(isDue || isUnderWay)) return null;

  const { id: matchId, competitionId, matchday } = match;
  if (isUnderWay || (match.day === day && match.competition.liveCovered)) {
    return { label: "Apri la console", icon: "radio-outline", to: "Console", params: { matchId } };
  }
  if (match.competitionOwnerId === editorId) {
    const params = { competitionId, matchday };
    return { label: "Risultati della giornata", icon: "keypad-outline", to: "ResultsGrid", params };
  }
  return {
    label: "Inserisci il risultato",
    icon: "keypad-outline",
    to: "ResultForm",
    params: { matchId },
  };
}
