import { create, randomId, send } from "../../dev/newsroomCalls.js";

export { create, randomId, send };

export function aTeam(editor, fields = {}) {
  return create(editor, "Team", { name: "Aurora", category: "eccellenza", ...fields });
}

export function aPlayer(editor, teamId, fields = {}) {
  return create(editor, "Player", { firstName: "Mario", lastName: "Rossi", teamId, ...fields });
}

/**
 * A competition with its teams, made through the editor's own calls. `teams` gives each id by name,
 * and `aMatch("Aurora", "Borgo", fields)` schedules a match and gives its id.
 */
export async function aLeague(
  editor,
  { teamNames = ["Aurora", "Borgo", "Colle"], ...overrides } = {},
) {
  const category = overrides.category ?? "eccellenza";
  const teams = {};
  for (const name of teamNames) teams[name] = await aTeam(editor, { name, category });

  const defaults = { name: "Eccellenza Girone A", category, season: "2026/27", liveCovered: true };
  const fields = { ...defaults, teamIds: Object.values(teams), ...overrides };
  const id = await create(editor, "Competition", fields);

  function aMatch(home = teamNames[0], away = teamNames[1], fixture = {}) {
    const sides = { homeTeamId: teams[home], awayTeamId: teams[away] };
    const kickoff = { matchday: 1, day: "2026-10-18", time: "15:30" };
    return create(editor, "Match", { competitionId: id, ...sides, ...kickoff, ...fixture });
  }

  return { id, fields, teams, aMatch };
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
