import { categoryAndAreaOf } from "../../../functions/domain/competitions/directory.js";
import { CATEGORY_LABELS } from "../../../functions/domain/teams/categories.js";
import { SURFACE_LABELS } from "../../../functions/domain/teams/ground.js";

/** "Under 15 provinciali, Trieste · 2026/27" */
export function categoryAndSeasonOf(competition) {
  return `${categoryAndAreaOf(competition)} · ${competition.season}`;
}

/** "Via Alta 1, Valdirana · Sintetico", as far as it is known. */
export function groundDetailsOf({ address, surface, note }) {
  return [address, SURFACE_LABELS[surface], note].filter(Boolean).join(" · ");
}

/** "Aurora · Under 15": a club fields many sides under one name. */
export function teamTitleOf({ name, category }) {
  return `${name} · ${CATEGORY_LABELS[category]}`;
}

/** "Under 15 sq.B": what tells a team from the others of its club. */
export function titleInClubOf({ category, suffix }) {
  return [CATEGORY_LABELS[category], suffix].filter(Boolean).join(" ");
}

export function teamTitleOfPlayer({ teamName, category }) {
  return teamTitleOf({ name: teamName, category });
}
