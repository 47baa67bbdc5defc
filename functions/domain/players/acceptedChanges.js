// What an accepted roster did to a player is noted in their own private details, so a former name
// is nowhere else, and goes when they do.

// The fields of one fact go back together, or not at all.
const FIELDS_OF_FACTS = [
  ["teamId"],
  ["archived"],
  ["firstName", "lastName"],
  ["birthYear"],
  ["position", "importedPosition"],
];

/** The player `after` a roster's row, with what it takes to get back to the one `before` it. */
export function withChangeNoted(before, after, acceptanceId) {
  const { acceptanceIds = [], acceptedChanges = [] } = before;
  const differs = (field) => before[field] !== after[field];
  const fields = FIELDS_OF_FACTS.filter((ofFact) => ofFact.some(differs)).flat();
  const valuesOf = (player) =>
    Object.fromEntries(fields.map((field) => [field, player[field] ?? null]));
  const change = {
    acceptanceId,
    before: valuesOf(before),
    after: valuesOf(after),
    newAliases: after.aliases.filter((alias) => !before.aliases.includes(alias)),
  };
  return {
    ...after,
    acceptanceIds: [...acceptanceIds, acceptanceId],
    acceptedChanges: [...acceptedChanges, change],
  };
}

/** The `player` without one of their `acceptedChanges`. A fact that `wasEdited` since stays. */
export function withoutChange(stored, change) {
  const { acceptanceId, before, after, newAliases } = change;
  const changed = FIELDS_OF_FACTS.filter(([field]) => field in after);
  const unedited = changed.filter((fields) =>
    fields.every((field) => stored[field] === after[field]),
  );
  const player = {
    ...stored,
    ...Object.fromEntries(unedited.flat().map((field) => [field, before[field]])),
    aliases: stored.aliases.filter((alias) => !newAliases.includes(alias)),
    acceptanceIds: stored.acceptanceIds.filter((id) => id !== acceptanceId),
    acceptedChanges: stored.acceptedChanges.filter((other) => other !== change),
  };
  return { player, wasEdited: unedited.length < changed.length };
}
