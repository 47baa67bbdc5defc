/** The first item with each id, in order. */
export function uniqueById(items) {
  return items.filter(({ id }, index) => items.findIndex((item) => item.id === id) === index);
}
