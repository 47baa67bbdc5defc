const AFTER_EVERY_SHIRT = 100;

export function byShirtNumber(first, second) {
  return (first.shirtNumber ?? AFTER_EVERY_SHIRT) - (second.shirtNumber ?? AFTER_EVERY_SHIRT);
}
