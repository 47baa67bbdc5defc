import { create, randomId, send } from "../../dev/newsroomCalls.js";
import { DAY, dayOf, firstYearOf, seasonOf } from "../../functions/domain/time.js";

export { create, randomId, send };

/** With no `clubId` the team gets a club of its own, which has the same id. */
export function aTeam(editor, fields = {}) {
  return create(editor, "Team", { name: "Aurora", category: "eccellenza", ...fields });
}

export function aPlayer(editor, teamId, fields = {}) {
  return create(editor, "Player", { firstName: "Mario", lastName: "Rossi", teamId, ...fields });
}

/**
 * A competition with its teams, made through the editor's own calls. `teams` gives each id by name,
 * and `aMatch("Aurora", "Borgo", fields)` schedules a match and gives its id. Its day is 18 October
 * of the season, or today if that is still to come, so that it can have a result. With `clubIds`,
 * such as another league's `teams`, its teams are sides of those clubs.
 */
export async function aLeague(
  editor,
  { teamNames = ["Aurora", "Borgo", "Colle"], clubIds = {}, ...overrides } = {},
) {
  const category = overrides.category ?? "eccellenza";
  const teams = {};
  for (const name of teamNames) {
    teams[name] = await aTeam(editor, { name, category, clubId: clubIds[name] ?? null });
  }

  const defaults = { name: "Eccellenza Girone A", category, season: "2026/27", liveCovered: true };
  const fields = { ...defaults, teamIds: Object.values(teams), ...overrides };
  const id = await create(editor, "Competition", fields);
  const [day] = [`${firstYearOf(fields.season)}-10-18`, dayOf(Date.now())].sort();

  function aMatch(home = teamNames[0], away = teamNames[1], fixture = {}) {
    const sides = { homeTeamId: teams[home], awayTeamId: teams[away] };
    const kickoff = { matchday: 1, day, time: "15:30" };
    return create(editor, "Match", { competitionId: id, ...sides, ...kickoff, ...fixture });
  }

  return { id, fields, teams, aMatch };
}

/** A league whose season holds the two weeks before today and the month after, even in July. */
export function aCurrentLeague(editor, overrides) {
  return aLeague(editor, { season: seasonOf(Date.now() - 14 * DAY), ...overrides });
}

/** The command that adds an event, such as `anEvent("goal", teamId, { minute: 23 })`. */
export function anEvent(type, teamId, fields = {}) {
  return { id: randomId(), type: "addEvent", event: { type, teamId, minute: 10, ...fields } };
}

export function aResult(homeScore, awayScore) {
  return { type: "recordResult", homeScore, awayScore };
}

export function aLineup(side, starterIds, benchIds = []) {
  const players = [...starterIds, ...benchIds].map((playerId, index) => {
    return { playerId, shirtNumber: index + 1, starter: index < starterIds.length };
  });
  return { type: "setLineup", side, lineup: { players } };
}
