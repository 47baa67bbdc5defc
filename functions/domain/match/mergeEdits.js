// An edit comes with its `base`: what its phone showed before it. Only what differs from that is
// applied, so it undoes nothing that another phone has changed. With no base, all of it is applied.

const WHO_FIELDS = ["type", "teamId", "playerId", "playerOutId"];
const EMPTY_LINEUP = { coach: null, players: [] };

function takeSamePlayers(first, second) {
  const isSubstitution = ({ type }) => type === "substitution";
  return first.teamId === second.teamId && isSubstitution(first) === isSubstitution(second);
}

/** The fields of an edit to lay over the stored event. */
export function editedFields(stored, { event, base }) {
  if (!base) return event;
  const isChanged = (field) => event[field] !== base[field];

  // A minute and its stoppage are one fact, and a player belongs with their team.
  const whenFields = Object.keys(event).filter((field) => !WHO_FIELDS.includes(field));
  const whoGroups = takeSamePlayers(stored, event)
    ? WHO_FIELDS.map((field) => [field])
    : [WHO_FIELDS];
  const fields = [whenFields, ...whoGroups].filter((group) => group.some(isChanged)).flat();
  return Object.fromEntries(fields.map((field) => [field, event[field]]));
}

function placeOf(playerId, { players }) {
  const listed = players.find((player) => player.playerId === playerId);
  return listed && `${listed.shirtNumber} ${listed.starter}`;
}

/** The stored line-up, or null, with an edit's changes. A shirt given twice stays with the first. */
export function mergedLineup(storedLineup, { lineup, base }) {
  if (!base) return lineup;
  const stored = storedLineup ?? EMPTY_LINEUP;
  const isChanged = ({ playerId }) => placeOf(playerId, lineup) !== placeOf(playerId, base);

  const untouched = stored.players.filter((player) => !isChanged(player));
  const takenShirts = untouched.map(({ shirtNumber }) => shirtNumber);
  const changed = lineup.players
    .filter(isChanged)
    .map((player) =>
      takenShirts.includes(player.shirtNumber) ? { ...player, shirtNumber: null } : player,
    );
  return {
    coach: lineup.coach === base.coach ? stored.coach : lineup.coach,
    players: [...untouched, ...changed],
  };
}
