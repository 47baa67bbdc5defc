// How storage version 4 changes the offline cache's queries. Shapes are spelled out, as in any migration.

const DAY = 24 * 60 * 60 * 1000;
const REPLACED = ["calendarDay", "calendarWeek", "schedules", "standings"];

// An old week knew only the day of a match that the phone never listed.
const UNREAD = {
  competitionId: "unread",
  competition: { seriesId: "unread", name: "Altre partite", category: "other", listOrder: "z" },
};

function named(name, queries) {
  return queries.filter(({ queryKey }) => queryKey[0] === name);
}

/** A new query that is as old as the one that it is made from. */
function queryFrom({ queryType, ...origin }, queryKey, data) {
  const queryHash = JSON.stringify(queryKey);
  return { ...origin, queryKey, queryHash, state: { ...origin.state, data, isInvalidated: true } };
}

function mondayOf(day) {
  const date = new Date(day);
  const daysSinceMonday = (date.getUTCDay() + 6) % 7;
  return new Date(date - daysSinceMonday * DAY).toISOString().slice(0, 10);
}

function competitionDaysOf(calendarDay) {
  const [, day] = calendarDay.queryKey;
  const matches = calendarDay.state.data.pages.flat();
  return [...new Set(matches.map((match) => match.competitionId))].map((id) => {
    const ofCompetition = matches.filter((match) => match.competitionId === id);
    return queryFrom(calendarDay, ["competitionDay", day, id], ofCompetition);
  });
}

function weekOf(calendarWeek, listedMatches) {
  const [, monday] = calendarWeek.queryKey;
  const days = Object.entries(calendarWeek.state.data?.matches ?? {});
  const matches = new Map(days.map(([id, day]) => [id, { ...UNREAD, day }]));
  for (const match of listedMatches) {
    if (mondayOf(match.day) === monday) matches.set(match.id, match);
  }

  const counts = {};
  const competitions = {};
  for (const { competitionId, competition, day } of matches.values()) {
    const { seriesId, name, category, listOrder } = competition;
    const matchCounts = (counts[competitionId] ??= {});
    matchCounts[day] = (matchCounts[day] ?? 0) + 1;
    competitions[competitionId] = JSON.stringify([
      [seriesId, name, category, listOrder, matchCounts],
    ]);
  }
  return queryFrom(calendarWeek, ["weeks", monday], { id: monday, competitions });
}

function matchdayListOf(schedule) {
  const [, id] = schedule.queryKey;
  const entries = Object.values(schedule.state.data?.matches ?? {});
  const teamIds = [...new Set(entries.flatMap((entry) => [entry.homeTeamId, entry.awayTeamId]))];
  const days = entries.map(({ matchday, day, homeTeamId, awayTeamId }) => {
    return [matchday, day, null, [[teamIds.indexOf(homeTeamId), teamIds.indexOf(awayTeamId)]]];
  });
  return queryFrom(schedule, ["matchdayLists", id], { id, teamIds, days: JSON.stringify(days) });
}

function tableAndScorersOf(standings, competitionQueries) {
  const [, id] = standings.queryKey;
  const competition = competitionQueries.find(({ queryKey }) => queryKey[1] === id)?.state.data;
  if (!competition || !standings.state.data) return [];

  const teamIds = Object.keys(competition.teams).sort();
  const results = standings.state.data.results.map((result) => {
    const sides = [result.homeTeamId, result.awayTeamId].map((teamId) => teamIds.indexOf(teamId));
    return [result.matchday, ...sides, result.homeScore, result.awayScore, Number(result.bothLose)];
  });
  const scorers = standings.state.data.scorers.map((scorer) => {
    return [scorer.playerId, scorer.name, scorer.teamId, scorer.goals, scorer.penalties];
  });
  return [
    queryFrom(standings, ["tables", id], { ...competition, results: JSON.stringify(results) }),
    queryFrom(standings, ["scorerLists", id], { id, scorers: JSON.stringify(scorers) }),
  ];
}

function isOwnCompetitionList({ queryKey: [, , name, collectionName] }) {
  return name === "owned" && collectionName === "competitions";
}

function listingOf({ name, category, seriesId, liveCovered, archived, teamIds, ownerId }) {
  return JSON.stringify([
    [name, category, null, null, seriesId, liveCovered, archived, teamIds.length, ownerId],
  ]);
}

function allDirectoriesOf(ownLists) {
  if (ownLists.length === 0) return [];

  const directories = {};
  for (const competition of ownLists.flatMap(({ state }) => state.data.pages.flat())) {
    const { id, season } = competition;
    directories[season] ??= { id: season.slice(0, 4), season, competitions: {} };
    directories[season].competitions[id] = listingOf(competition);
  }
  const newestFirst = Object.values(directories).sort((first, second) => second.id - first.id);
  const data = { pages: [newestFirst], pageParams: [null] };
  return [{ ...queryFrom(ownLists[0], ["allDirectories"], data), queryType: "infinite" }];
}

/**
 * The queries with the calendar, the tables and an editor's competitions in their new shapes. Of two
 * with one key, the later is newer.
 */
export function inVersion4(queries) {
  const oldestFirst = [...queries].sort(
    (first, second) => first.state.dataUpdatedAt - second.state.dataUpdatedAt,
  );
  const days = named("calendarDay", oldestFirst);
  const listedMatches = days.flatMap(({ state }) => state.data.pages.flat());
  const competitions = named("competitions", queries);
  const isReplaced = (query) => REPLACED.includes(query.queryKey[0]) || isOwnCompetitionList(query);
  return [
    ...oldestFirst.filter((query) => !isReplaced(query)),
    ...allDirectoriesOf(oldestFirst.filter(isOwnCompetitionList)),
    ...days.flatMap(competitionDaysOf),
    ...named("calendarWeek", queries).map((week) => weekOf(week, listedMatches)),
    ...named("schedules", queries).map(matchdayListOf),
    ...named("standings", queries).flatMap((table) => tableAndScorersOf(table, competitions)),
  ];
}
