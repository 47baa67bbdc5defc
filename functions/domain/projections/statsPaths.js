export function playerStatsPath(playerId) {
  return `playerStats/${playerId}`;
}

export function teamMatchesPath(teamId) {
  return `teamMatches/${teamId}`;
}

// No id holds a dot.
export function teamStatsPath(competitionId, teamId) {
  return `teamStats/${competitionId}.${teamId}`;
}

export function idsOfTeamStats(documentId) {
  const [competitionId, teamId] = documentId.split(".");
  return { competitionId, teamId };
}

export function competitionStatsPath(competitionId) {
  return `competitionStats/${competitionId}`;
}
