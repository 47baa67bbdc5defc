/** Exactly `count` dates: blank ones fill up the list, so that a form has a field for each. */
export function datesFor(count, dates = []) {
  return Array.from({ length: count }, (_, index) => dates[index] ?? { day: null, time: null });
}
