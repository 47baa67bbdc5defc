export function isUnplayed(match) {
  return match.status === "scheduled" || match.status === "postponed";
}

/** Why a match's score cannot be typed in: "postponed", "awarded" or "coveredLive"; else null. */
export function resultLockOf(match) {
  if (match.status === "postponed") return "postponed";
  if (match.awarded) return "awarded";
  const isClosed = match.status === "finished" && !match.reopened;
  return isClosed && match.clock !== null ? "coveredLive" : null;
}
