import { isPlayerGoal, timelineOf } from "../match/events.js";

/** What a match counts for in a table, or null until it is finished. */
export function resultOf(match) {
  if (match.status !== "finished") return null;
  const { matchday, kickoff, homeTeamId, awayTeamId } = match;
  const { homeScore, awayScore, bothLose = false } = match.awarded ?? match;
  return { matchday, kickoff, homeTeamId, awayTeamId, homeScore, awayScore, bothLose };
}

/** A result from one side's point of view: `{ gf, ga, outcome }`, won, drawn or lost. */
export function resultFor(side, { homeScore, awayScore, bothLose }) {
  if (bothLose) {
    return {
      gf: Math.min(homeScore, awayScore),
      ga: Math.max(homeScore, awayScore),
      outcome: "lost",
    };
  }
  const [gf, ga] = side === "home" ? [homeScore, awayScore] : [awayScore, homeScore];
  if (gf === ga) return { gf, ga, outcome: "drawn" };
  return { gf, ga, outcome: gf > ga ? "won" : "lost" };
}

/** A finished match's entry in its competition's ledger, or null. */
export function ledgerEntryOf({ match, record }) {
  const result = resultOf(match);
  if (!result) return null;

  const goals = timelineOf(record)
    .filter((event) => isPlayerGoal(event) && event.playerId !== null)
    .map(({ playerId, playerName, teamId, type }) => {
      return { playerId, name: playerName, teamId, isPenalty: type === "penaltyGoal" };
    });
  return { result, goals };
}
