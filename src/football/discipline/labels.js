import { formatShortDay, partsOfDay } from "../../utils/dates.js";
import { countOf } from "../../utils/numbers.js";

export const SUSPENSIONS_TITLE = "Squalificati e diffidati";

export const ROLE_LABELS = { player: "Giocatore", coach: "Allenatore", official: "Dirigente" };

/** "Fino al 18 febbraio", "Fino all'8 marzo 2028" */
function formatUntil(until, today) {
  const { day, month, year } = partsOfDay(until);
  const date = `${day === 1 ? "1°" : day} ${month}`;
  const start = [8, 11].includes(day) ? `Fino all'${date}` : `Fino al ${date}`;
  return year === partsOfDay(today).year ? start : `${start} ${year}`;
}

/** What a sanction imposes, or what is left of a ban. */
export function formatTerms({ kind, matches, remaining = matches, until }, today) {
  if (kind === "warning") return "Diffidato";
  if (kind === "lifted") return "Revocato";
  if (kind === "until") return formatUntil(until, today);

  const left = countOf(remaining, "giornata", "giornate");
  return remaining < matches ? `Ancora ${left} su ${matches}` : left;
}

/** "Allenatore · Squalificato: fino al 18 febbraio", "Diffidato · 4 ammonizioni" */
export function describeSuspension(suspension, today) {
  const { kind, role, yellowCount } = suspension;
  const terms = formatTerms(suspension, today);
  const parts = [
    role !== "player" && ROLE_LABELS[role],
    kind === "warning" ? terms : `Squalificato: ${terms.toLowerCase()}`,
    kind === "warning" && countOf(yellowCount, "ammonizione", "ammonizioni"),
  ];
  return parts.filter(Boolean).join(" · ");
}

export function formatMatchDay({ day }, today) {
  return `partita di ${formatShortDay(day, today)}`;
}

/** On how many of a team's matches its count of cards rests. */
export function cardsBasisOf({ recorded, played }) {
  if (played === 0) return "Non ha ancora giocato.";
  return `Cartellini noti in ${countOf(recorded, "partita", "partite")} su ${played}.`;
}
