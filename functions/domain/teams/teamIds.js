// A team's id may also be its club's, so it is known by the field that holds it.
const TEAM_ID_FIELD = /teamIds?$|^betterPlacedId$|^awardedTo$/i;

const isNested = (value) => typeof value === "object" && value !== null;

/** Every team that some plain data names, at any depth. */
export function teamIdsIn(data) {
  if (!isNested(data)) return [];
  const ids = Object.entries(data).flatMap(([field, value]) =>
    TEAM_ID_FIELD.test(field) ? (value ?? []) : teamIdsIn(value),
  );
  return [...new Set(ids)];
}

/** A copy of plain data that names each team in the Map `newIds` by its new id. */
export function withNewTeamIds(data, newIds, field = "") {
  if (Array.isArray(data)) return data.map((item) => withNewTeamIds(item, newIds, field));
  if (!isNested(data)) return TEAM_ID_FIELD.test(field) ? (newIds.get(data) ?? data) : data;
  return Object.fromEntries(
    Object.entries(data).map(([key, value]) => [key, withNewTeamIds(value, newIds, key)]),
  );
}
