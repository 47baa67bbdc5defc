// A league's matchdays count from 1, those of a first stage from 101, of a second from 201, and so on.
const MATCHDAYS_PER_STAGE = 100;

export function firstMatchdayOfStage(stageIndex) {
  return (stageIndex + 1) * MATCHDAYS_PER_STAGE + 1;
}

/** 2 for the second matchday of any stage. */
export function numberInStage(matchday) {
  return matchday % MATCHDAYS_PER_STAGE;
}

export function isLeagueMatchday(matchday) {
  return matchday < MATCHDAYS_PER_STAGE;
}

/** What a competition's schedule holds for each match. That of a stage also names its `round`. */
export function scheduleEntryOf({ matchday, day, homeTeamId, awayTeamId, stage }) {
  return { matchday, day, homeTeamId, awayTeamId, ...(stage && { round: stage.round }) };
}

/** What no two matches of one competition may share. */
export function fixtureKeyOf({ matchday, homeTeamId, awayTeamId }) {
  return `${matchday} ${homeTeamId} ${awayTeamId}`;
}

export function isSameFixture(first, second) {
  return fixtureKeyOf(first) === fixtureKeyOf(second);
}

/** Each matchday in order with its middle day, which an early or a recovered match does not move. */
export function matchdaysOf(entries) {
  const numbers = [...new Set(entries.map((entry) => entry.matchday))];
  return numbers
    .sort((first, second) => first - second)
    .map((matchday) => {
      const days = entries.filter((entry) => entry.matchday === matchday).map(({ day }) => day);
      return { matchday, day: days.sort()[Math.floor((days.length - 1) / 2)] };
    });
}

/** The latest matchday that has been reached, the first before the season starts, or null. */
export function currentMatchday(entries, today) {
  const matchdays = matchdaysOf(entries);
  const reached = matchdays.filter(({ day }) => day <= today);
  // Stages such as a play-off and a play-out run side by side, so their numbers tell no order.
  const ofStages = reached
    .filter(({ matchday }) => !isLeagueMatchday(matchday))
    .sort((first, second) => Date.parse(second.day) - Date.parse(first.day));
  return (ofStages[0] ?? reached.at(-1) ?? matchdays[0])?.matchday ?? null;
}

export function teamIdsPlayingOn(entries, matchday) {
  return entries
    .filter((entry) => entry.matchday === matchday)
    .flatMap((entry) => [entry.homeTeamId, entry.awayTeamId]);
}

/** The teams that rest on a matchday: the odd one out, and the opponents of those that withdrew. */
export function restingTeamIds(entries, { teamIds, exclusions }, matchday) {
  if (!isLeagueMatchday(matchday)) return [];
  const withdrawnIds = exclusions
    .filter(({ reason }) => reason === "withdrawn")
    .map(({ teamId }) => teamId);
  const isActive = (teamId) => !withdrawnIds.includes(teamId);
  const valid = entries.filter((entry) => isActive(entry.homeTeamId) && isActive(entry.awayTeamId));
  const playingIds = teamIdsPlayingOn(valid, matchday);
  const idleIds = teamIds.filter((teamId) => isActive(teamId) && !playingIds.includes(teamId));

  const areMatchesMissing = idleIds.length > withdrawnIds.length + 1;
  if (!areMatchesMissing) return idleIds;
  const listedIds = teamIdsPlayingOn(entries, matchday);
  return idleIds.filter((teamId) => listedIds.includes(teamId));
}

/** The entries of a document that matches share, in the order of their ids. It may not exist. */
export function entriesIn(document) {
  const matches = document?.matches ?? {};
  return Object.keys(matches)
    .sort()
    .map((matchId) => matches[matchId]);
}

/** Of `days`, the last before `day` and the first after it; null where there is none. */
export function daysAround(days, day) {
  const inOrder = [...days].sort();
  return {
    previous: inOrder.filter((other) => other < day).at(-1) ?? null,
    next: inOrder.find((other) => other > day) ?? null,
  };
}

/** Of `days`, the closest to `day`, looking ahead in a tie; `day` itself when there are none. */
export function nearestDay(days, day) {
  if (days.includes(day)) return day;
  const { previous, next } = daysAround(days, day);
  if (!previous || !next) return previous ?? next ?? day;

  const distanceTo = (other) => Math.abs(Date.parse(other) - Date.parse(day));
  return distanceTo(previous) < distanceTo(next) ? previous : next;
}

/** With an odd number of teams, each rests once. */
export function matchdaysInHalfOf(teamCount) {
  return teamCount - 1 + (teamCount % 2);
}
