import { CATEGORY_LABELS } from "../../../functions/domain/teams/categories.js";
import { COLUMN_LABELS } from "../../../functions/domain/writing/column.js";
import { formatMatchday } from "../../football/matches/labels.js";

/** "Under 17 · 5ª giornata", or the column's name for an entry that is filed under neither. */
export function filingLabelOf({ kind, category, matchday }) {
  const parts = [CATEGORY_LABELS[category], matchday && formatMatchday(matchday)].filter(Boolean);
  return parts.length > 0 ? parts.join(" · ") : COLUMN_LABELS[kind];
}

/** A message that makes sense in a chat, also to whoever does not open its link. */
export function columnShareTextOf(column) {
  const labels = new Set([COLUMN_LABELS[column.kind], filingLabelOf(column)]);
  return [column.title, [...labels].join(" · ")].join("\n");
}
