/** "Rossi (2), Verdi (aut.)": those of a result's named goals that count for a team. */
export function scorerLineOf(goals, teamId) {
  const scorers = new Map();
  for (const { playerId, playerName, type, forTeamId } of goals) {
    if (forTeamId !== teamId) continue;
    const count = (scorers.get(playerId)?.count ?? 0) + 1;
    scorers.set(playerId, { playerName, count, isOwnGoal: type === "ownGoal" });
  }
  const entries = [...scorers.values()].map(({ playerName, count, isOwnGoal }) => {
    const note = [count > 1 && count, isOwnGoal && "aut."].filter(Boolean).join(" ");
    return note ? `${playerName} (${note})` : playerName;
  });
  return entries.join(", ");
}
