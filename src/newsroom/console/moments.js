import { halfLengthOf } from "../../../functions/domain/match/clock.js";

// A moment is `{ minute, addedTime }`. While it is being typed, its minute can be null or NaN.

/** After the last minute of a half comes its stoppage. */
export function momentAfter({ minute, addedTime }, match) {
  const endsHalf = minute > 0 && minute % halfLengthOf(match) === 0;
  return endsHalf
    ? { minute, addedTime: addedTime + 1 }
    : { minute: (minute || 0) + 1, addedTime: 0 };
}

export function momentBefore({ minute, addedTime }) {
  if (addedTime > 0) return { minute, addedTime: addedTime - 1 };
  return { minute: Math.max(1, (minute || 0) - 1), addedTime: 0 };
}
