import { contestsOf } from "./plan.js";

export const KNOCK_OUT_NAME = "Eliminazione diretta";

// By the number of ties: what a round is usually called, and one of its ties.
const USUAL_NAMES = {
  1: { round: "Finale", tie: "Finale" },
  2: { round: "Semifinali", tie: "Semifinale" },
  4: { round: "Quarti di finale", tie: "Quarto" },
  8: { round: "Ottavi di finale", tie: "Ottavo" },
  16: { round: "Sedicesimi di finale", tie: "Sedicesimo" },
};

/** "Semifinali" for two ties, or null for a number that has no such name. */
export function usualRoundName(tieCount) {
  return USUAL_NAMES[tieCount]?.round ?? null;
}

export function numberedRoundName(number) {
  return `${number}° turno`;
}

/** "Semifinale 1", "Finale" or "1° turno, gara 3" */
function tieNameOf(round, tieId) {
  if (round.ties.length === 1) return round.name;
  const number = round.ties.findIndex(({ id }) => id === tieId) + 1;
  const usual = Object.values(USUAL_NAMES).find((names) => names.round === round.name);
  return usual ? `${usual.tie} ${number}` : `${round.name}, gara ${number}`;
}

/** The name of each tie and group of a plan, by id. */
export function contestNamesOf(plan) {
  return new Map(contestsOf(plan).map(({ id, name, round }) => [id, name ?? tieNameOf(round, id)]));
}

/** What stands for a side until its team is known: "2ª classificata", "Vincente semifinale 1". */
export function sideLabelOf({ type, place, groupId, tieId }, contestNames) {
  if (type === "team") return "Da definire";
  if (type === "place") return `${place}ª ${contestNames.get(groupId) ?? "classificata"}`;
  const name = contestNames.get(tieId);
  return `${type === "winner" ? "Vincente" : "Perdente"} ${name[0].toLowerCase()}${name.slice(1)}`;
}
