import { PRIZE_VERBS, REASON_PHRASES } from "../../../functions/domain/match/resultLabels.js";
import { capitalize } from "../../utils/dates.js";
import { countOf } from "../../utils/numbers.js";

const REASONS = { ...REASON_PHRASES, awarded: "a tavolino" };

export function formatGap(gap) {
  return gap === 0 ? "a pari punti" : `${countOf(gap, "punto", "punti")} di distacco`;
}

/** What a tie's scores leave unsaid, or null. */
export function tieNoteOf({ winnerId, reason, gap }, { prize }, teams) {
  const winner = `${PRIZE_VERBS[prize]} ${teams[winnerId]?.shortName ?? ""}`;
  if (reason === "bothLose") return "Sconfitta a tavolino per entrambe";
  if (reason === "gap") return `${winner} senza giocare: ${formatGap(gap)}`;
  return REASONS[reason] ? `${winner} ${REASONS[reason]}` : null;
}

/** "Gara unica in casa della meglio piazzata. In parità: supplementari, poi rigori." */
export function describeRules({ rules, host, pointsGap }) {
  const isHosted = host === "betterPlaced";
  const legs =
    rules.legs === 1
      ? `gara unica${isHosted ? " in casa della meglio piazzata" : ""}`
      : `andata e ritorno${isHosted ? ", che si gioca in casa della meglio piazzata" : ""}`;
  const ifLevel = [
    rules.legs === 2 && rules.awayGoals && "gol in trasferta",
    rules.extraPeriodLength && "supplementari",
    rules.ifLevel === "shootOut" ? "rigori" : "miglior piazzamento",
  ];
  const sentences = [
    legs,
    `in parità: ${ifLevel.filter(Boolean).join(", poi ")}`,
    pointsGap && `non si gioca con almeno ${formatGap(pointsGap)}`,
  ];
  return `${sentences.filter(Boolean).map(capitalize).join(". ")}.`;
}
