/** What a competition's schedule holds for each match. */
export function scheduleEntryOf({ matchday, day, homeTeamId, awayTeamId }) {
  return { matchday, day, homeTeamId, awayTeamId };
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
  return (reached.at(-1) ?? matchdays[0])?.matchday ?? null;
}

/** The one team with no match on a matchday, or null. More than one means matches are missing. */
export function restingTeamId(entries, teamIds, matchday) {
  const playingIds = entries
    .filter((entry) => entry.matchday === matchday)
    .flatMap((entry) => [entry.homeTeamId, entry.awayTeamId]);
  const idleIds = teamIds.filter((teamId) => !playingIds.includes(teamId));
  return idleIds.length === 1 ? idleIds[0] : null;
}
