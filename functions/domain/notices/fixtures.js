import { matchdaysInHalfOf } from "../competitions/schedule.js";
import { scopeOfCompetition } from "../competitions/scope.js";
import { nameFrom, vocabularyOf } from "./mentions.js";

function addHomeFixture({ homeFixturesByGuest }, fixture) {
  for (const guest of fixture.away.names) {
    homeFixturesByGuest.set(guest, [...(homeFixturesByGuest.get(guest) ?? []), fixture]);
  }
}

/**
 * What lines are matched against. A competition has its `teams` by id, each with a `name` and
 * perhaps other `spellings`, and its `fixtures`, each an id with what `fixtureEntryOf` gives.
 */
export function indexFixtures(competitions) {
  const names = new Map();

  function nameOf(text, isSpelling) {
    const key = `${isSpelling} ${text}`;
    if (!names.has(key)) {
      const name = nameFrom(text, { isSpelling });
      names.set(key, { ...name, fixtures: [], homeFixturesByGuest: new Map() });
    }
    return names.get(key);
  }

  function withNames([id, team]) {
    const spellings = (team.spellings ?? []).map((spelling) => nameOf(spelling, true));
    return [id, { id, name: team.name, names: [nameOf(team.name, false), ...spellings] }];
  }

  function addFixtures(competition) {
    const scope = scopeOfCompetition(competition);
    const teams = new Map(Object.entries(competition.teams).map(withNames));
    const matchdaysInHalf = matchdaysInHalfOf(teams.size);
    for (const entry of competition.fixtures) {
      const [home, away] = [teams.get(entry.homeTeamId), teams.get(entry.awayTeamId)];
      if (!home || !away) continue;
      const fixture = { ...entry, home, away, competition, scope, matchdaysInHalf };
      for (const name of new Set([...home.names, ...away.names])) name.fixtures.push(fixture);
      for (const name of home.names) addHomeFixture(name, fixture);
    }
    return scope;
  }

  const scopes = competitions.map(addFixtures);
  return { scopes, vocabulary: vocabularyOf([...names.values()]) };
}

/** Whether a fixture is of a notice's `{ number, half }`, whose return half counts from 1 again. */
export function isOfRound({ matchday, matchdaysInHalf }, { number, half }) {
  const countsAgain = half === "R" && number <= matchdaysInHalf;
  return matchday === number + (countsAgain ? matchdaysInHalf : 0);
}

/** The items that pass a test, or all of them if none does. */
export function preferring(items, isPreferred) {
  const preferred = items.filter(isPreferred);
  return preferred.length > 0 ? preferred : items;
}
