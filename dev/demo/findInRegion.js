export function forwardsOf(region, teamId) {
  return region.players.filter(
    (player) => player.teamId === teamId && player.position === "FW" && !player.archived,
  );
}

/** The matches with live coverage that are still to be played, earliest first. */
export function upcomingCoveredMatchesOf(region) {
  return region.matches
    .map(({ match }) => match)
    .filter((match) => match.competition.liveCovered && match.status === "scheduled")
    .sort((first, second) => first.kickoff - second.kickoff);
}

/** The `{ match, record }` of a team's latest finished match. */
export function lastPlayedBy(region, teamId) {
  return region.matches
    .filter(({ match }) => match.status === "finished" && match.teamIds.includes(teamId))
    .sort((first, second) => first.match.kickoff - second.match.kickoff)
    .at(-1);
}
