export const UNKNOWN = "—";

/** "1 partita", "3 partite" */
export function countOf(count, singular, plural) {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** A number that is already rounded, with a decimal comma; null is shown as unknown. */
export function formatDecimal(value, decimals) {
  return value === null ? UNKNOWN : value.toFixed(decimals).replace(".", ",");
}

/** "+3", "0", "−3" */
export function formatSigned(number) {
  return number > 0 ? `+${number}` : String(number).replace("-", "−");
}

/** A number typed with a comma or a point; null when blank, and NaN when it is no number. */
export function parseTypedNumber(typed) {
  const text = typed.trim().replace(",", ".");
  if (text === "") return null;
  return /^-?\d+(\.\d*)?$/.test(text) ? Number(text) : NaN;
}
