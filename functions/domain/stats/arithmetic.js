export function sumOf(items, valueOf) {
  return items.reduce((sum, item) => sum + valueOf(item), 0);
}

/** One whole number over another, half up to two decimals; null when there is nothing to divide by. */
export function ratioOf(dividend, divisor) {
  return divisor === 0 ? null : Math.round((100 * dividend) / divisor) / 100;
}

/** A whole percentage, or null when there is no whole. */
export function percentOf(part, whole) {
  return whole === 0 ? null : Math.round((100 * part) / whole);
}
