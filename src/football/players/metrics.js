import { POSITION_LABELS } from "../../../functions/domain/players/player.js";
import { countOf, formatDecimal, UNKNOWN } from "../../utils/numbers.js";

export const formatCount = (count) => formatDecimal(count, 0);
const formatRatio = (ratio) => formatDecimal(ratio, 2);
const formatShare = (share) => (share === null ? UNKNOWN : `${share}%`);

/** How each of a player's figures is named and written. */
export const METRICS = {
  appearances: { label: "Presenze", format: formatCount },
  starts: { label: "Da titolare", format: formatCount },
  minutes: { label: "Minuti", format: formatCount },
  goals: { label: "Gol", format: formatCount },
  penalties: { label: "Rigori", format: formatCount },
  missedPenalties: { label: "Rigori sbagliati", format: formatCount },
  ownGoals: { label: "Autogol", format: formatCount },
  yellows: { label: "Ammonizioni", format: formatCount, isLowerBetter: true },
  reds: { label: "Espulsioni", format: formatCount, isLowerBetter: true },
  cleanSheets: { label: "Imbattuto", format: formatCount },
  ratedMatches: { label: "Partite con voto", format: formatCount },
  averageRating: { label: "Media voto", format: formatRatio },
  goalsPerMatch: { label: "Gol a partita", format: formatRatio },
  goalsPer90: { label: "Gol ogni 90'", format: formatRatio },
  startShare: { label: "Presenze da titolare", format: formatShare },
  winShare: { label: "Partite vinte", format: formatShare },
  cleanSheetShare: { label: "Partite senza subire gol", format: formatShare },
  fairPlayShare: { label: "Partite senza cartellini", format: formatShare },
};

/** `{ label, value }` for one of a player's figures. */
export function readingOf(figures, metric) {
  const { label, format } = METRICS[metric];
  return { label, value: format(figures[metric]) };
}

/** Says how many matches the minutes and ratios rest on. */
export function basisOf({ appearances, matchesWithoutLineup }) {
  const counted = countOf(appearances ?? 0, "partita", "partite");
  const basis = `Presenze, minuti e medie su ${counted} con formazione.`;
  if (matchesWithoutLineup === 0) return basis;

  const others = countOf(matchesWithoutLineup, "partita", "partite");
  return `${basis} Gol e cartellini contano anche ${others} senza formazione.`;
}

/** "Attaccante · 2008", leaving out what is unknown. */
export function roleAndYearOf({ position, birthYear }) {
  const parts = [POSITION_LABELS[position], birthYear];
  return parts.filter(Boolean).join(" · ");
}
