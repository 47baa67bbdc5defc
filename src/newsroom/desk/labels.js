export const DELETED = {
  icon: "trash-outline",
  title: "Scheda non trovata",
  sentence: "Nel frattempo è stata eliminata.",
};

/** The line under the name of a competition, team or player. */
export function subtitleOf(entity, ...details) {
  return [...details, entity.archived && "In archivio"].filter(Boolean).join(" · ");
}

export const PASSES_TO_COLLEAGUE = "La squadra è di un collega: la scheda passa a chi la cura.";
