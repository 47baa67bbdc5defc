export function isUnplayed(match) {
  return match.status === "scheduled" || match.status === "postponed";
}

/** A "fuori classifica" team's matches are void too, but they are played. */
export function isCalledOff(match) {
  return match.voidReason === "withdrawn";
}

/**
 * Why a match's score cannot be typed in `today`: "calledOff", "postponed", "early", "awarded" or
 * "coveredLive"; else null.
 */
export function resultLockOf(match, today) {
  if (isUnplayed(match) && isCalledOff(match)) return "calledOff";
  if (match.status === "postponed") return "postponed";
  if (["scheduled", "suspended"].includes(match.status) && match.day > today) return "early";
  if (match.awarded) return "awarded";
  const isClosed = match.status === "finished" && !match.reopened;
  return isClosed && match.clock !== null ? "coveredLive" : null;
}
