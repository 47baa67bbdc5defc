import { sideOf, teamOn } from "./sides.js";
import { decideTie } from "./tie.js";

export const PRIZE_VERBS = { nextRound: "Passa", title: "Vince", safety: "Si salva" };

export const REASON_PHRASES = {
  awayGoals: "per i gol in trasferta",
  extraTime: "ai supplementari",
  shootOut: "ai rigori",
  betterPlaced: "per il miglior piazzamento",
};

/** "2–1" */
export function formatScore({ homeScore, awayScore }) {
  return `${homeScore}–${awayScore}`;
}

/** "(4–2 d.c.r.)" after a shoot-out, "d.t.s." after extra time, or null. */
export function formatDeciders({ extraTime, shootOut }) {
  if (shootOut) return `(${formatScore(shootOut)} d.c.r.)`;
  return extraTime ? "d.t.s." : null;
}

/** "2–1", "2–1 d.t.s." or "1–1 (4–2 d.c.r.)" */
export function formatFullScore(score) {
  return [formatScore(score), formatDeciders(score)].filter(Boolean).join(" ");
}

export function haveSameFullScore(first, second) {
  return formatFullScore(first) === formatFullScore(second);
}

/** "Andata 2–1 · Totale 3–3" for a second leg, with its own home side first; else null. */
export function aggregateNoteOf(match) {
  if (!match.tie?.firstLeg) return null;
  const firstLeg = `Andata ${formatScore(match.tie.firstLeg)}`;
  const hasScore = match.homeScore !== null || match.awarded;
  return hasScore ? `${firstLeg} · Totale ${formatScore(decideTie(match).aggregate)}` : firstLeg;
}

/** "Passa Aurora ai rigori", once a match that settles a tie is finished; else null. */
export function verdictNoteOf(match) {
  if (!match.tie || match.status !== "finished") return null;
  const { winnerId, reason, needs } = decideTie(match);
  if (needs === "shootOut") return "Esito dei rigori in attesa";
  if (!winnerId) return null;

  const { shortName } = teamOn(match, sideOf(match, winnerId));
  const words = [PRIZE_VERBS[match.tie.prize], shortName, REASON_PHRASES[reason]];
  return words.filter(Boolean).join(" ");
}
