import { notPossibleNow } from "../refusal.js";

export const LIVE_STATUSES = ["live", "halftime"];
export const UNDER_WAY_STATUSES = [...LIVE_STATUSES, "suspended"];

const STATUS_PHRASES = {
  scheduled: "non è ancora iniziata",
  live: "è in corso",
  halftime: "è all'intervallo",
  suspended: "è sospesa",
  finished: "è terminata",
  postponed: "è stata rinviata",
};

export const STATUSES = Object.keys(STATUS_PHRASES);

export function isLive(match) {
  return LIVE_STATUSES.includes(match.status);
}

/** `action` completes "Non puoi …", as in "rinviarla". */
export function requireStatus(match, allowedStatuses, action) {
  if (allowedStatuses.includes(match.status)) return;
  throw notPossibleNow(`La partita ${STATUS_PHRASES[match.status]}: non puoi ${action}.`);
}

export function requireLiveCoverage(match) {
  if (match.competition.liveCovered) return;
  throw notPossibleNow("Questa competizione non ha la diretta: inserisci il risultato finale.");
}

export function areEventsOpen(match) {
  return UNDER_WAY_STATUSES.includes(match.status) || match.reopened;
}

export function requireOpenEvents(match) {
  if (areEventsOpen(match)) return;
  if (match.status === "finished") {
    throw notPossibleNow("La partita è terminata: riaprila per correggere gli eventi.");
  }
  requireStatus(match, UNDER_WAY_STATUSES, "registrare eventi");
}
