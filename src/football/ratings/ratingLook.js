import { colors } from "../../theme/tokens.js";
import { formatDecimal } from "../../utils/numbers.js";

/** "7", "6,5", or "s.v." (senza voto) for null. */
export function formatRating(rating) {
  if (rating === null) return "s.v.";
  return formatDecimal(rating, Number.isInteger(rating) ? 0 : 1);
}

export function spokenRating(rating) {
  return rating === null ? "Senza voto" : `Voto ${formatRating(rating)}`;
}

/** As in an Italian school report, 6 is the pass mark. */
export function colorOfRating(rating) {
  if (rating === null) return colors.secondary;
  if (rating >= 7) return colors.green;
  if (rating >= 6) return colors.cyan;
  return rating >= 5 ? colors.amber : colors.red;
}
