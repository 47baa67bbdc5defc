import { CATEGORY_LABELS } from "../../../functions/domain/categories.js";

/** "Aurora · Under 15": a club fields many sides under one name. */
export function teamTitleOf({ name, category }) {
  return `${name} · ${CATEGORY_LABELS[category]}`;
}

export const DELETED = {
  icon: "trash-outline",
  title: "Scheda non trovata",
  sentence: "Nel frattempo è stata eliminata.",
};

/** The line under the name of a competition, team or player. */
export function subtitleOf(entity, ...details) {
  return [...details, entity.archived && "In archivio"].filter(Boolean).join(" · ");
}
