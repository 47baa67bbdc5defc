import { CATEGORY_LABELS } from "../../../functions/domain/teams/categories.js";

/** "Under 15 · 2026/27" */
export function categoryAndSeasonOf({ category, season }) {
  return `${CATEGORY_LABELS[category]} · ${season}`;
}

/** "Aurora · Under 15": a club fields many sides under one name. */
export function teamTitleOf({ name, category }) {
  return `${name} · ${CATEGORY_LABELS[category]}`;
}

export function teamTitleOfPlayer({ teamName, category }) {
  return teamTitleOf({ name: teamName, category });
}
