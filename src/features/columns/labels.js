import { CATEGORY_LABELS } from "../../../functions/domain/categories.js";
import { COLUMN_LABELS } from "../../../functions/domain/column.js";
import { formatMatchday } from "../matches/labels.js";

/** "Under 17 · 5ª giornata", or the column's name for an entry that is filed under neither. */
export function filingLabelOf({ kind, category, matchday }) {
  const parts = [CATEGORY_LABELS[category], matchday && formatMatchday(matchday)].filter(Boolean);
  return parts.length > 0 ? parts.join(" · ") : COLUMN_LABELS[kind];
}
