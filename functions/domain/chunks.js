/** A Firestore query takes this many `in` or `array-contains-any` values, multiplied together. */
export const MAX_QUERY_VALUES = 30;

export function chunksOf(items, size) {
  const length = Math.ceil(items.length / size);
  return Array.from({ length }, (_, index) => items.slice(index * size, (index + 1) * size));
}
