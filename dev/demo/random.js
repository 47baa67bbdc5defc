/** Repeatable chance: the same seed gives the same region. */
export function createRandom(seed) {
  const MODULUS = 2 ** 31 - 1;
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;

  function next() {
    state = (state * 48271) % MODULUS;
    return state / MODULUS;
  }

  const between = (lowest, highest) => lowest + Math.floor(next() * (highest - lowest + 1));
  return {
    between,
    chance: (probability) => next() < probability,
    pick: (items) => items[between(0, items.length - 1)],
  };
}
