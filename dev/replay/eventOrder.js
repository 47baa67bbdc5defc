const isSubstitution = ({ type }) => type === "substitution";

function byMoment(first, second) {
  return (
    (first.minute ?? 0) - (second.minute ?? 0) || (first.addedTime ?? 0) - (second.addedTime ?? 0)
  );
}

function takesOffNewcomer(change, events) {
  return events
    .filter((event) => isSubstitution(event) && byMoment(event, change) === 0)
    .some(({ side, player }) => side === change.side && player === change.playerOut);
}

// A player comes on before going off, and once sent off can do neither.
function priorityOf(event, events) {
  if (event.type === "red") return 2;
  return isSubstitution(event) && takesOffNewcomer(event, events) ? 1 : 0;
}

/** A file's events in an order that can have happened, since it gives none within a minute. */
export function inPlayingOrder(events) {
  return events.toSorted(
    (first, second) =>
      byMoment(first, second) || priorityOf(first, events) - priorityOf(second, events),
  );
}
