import { compareNames } from "../search.js";
import { computeTable } from "./table.js";

/** Of two scorers level on goals, the one with fewer penalties comes first. */
export function topScorerFirst(first, second) {
  return (
    second.goals - first.goals ||
    first.penalties - second.penalties ||
    compareNames(first.name, second.name)
  );
}

/** A player who changed club is listed once, under the team of their latest goal. */
function scorersOf(entries) {
  const scorers = new Map();
  for (const { playerId, name, teamId, isPenalty } of entries.flatMap(({ goals }) => goals)) {
    const { goals, penalties } = scorers.get(playerId) ?? { goals: 0, penalties: 0 };
    scorers.set(playerId, {
      playerId,
      name,
      teamId,
      goals: goals + 1,
      penalties: isPenalty ? penalties + 1 : penalties,
    });
  }
  return [...scorers.values()].sort(topScorerFirst);
}

/**
 * A competition's public standings from its ledger. They carry the results too, from which the
 * phone shows the table at any matchday, and at home or away, without another read.
 */
export function standingsOf({ rules, matches = {} }) {
  const entries = Object.keys(matches)
    .sort()
    .map((matchId) => matches[matchId])
    .sort((first, second) => first.result.kickoff - second.result.kickoff);
  const results = entries.map(({ result }) => result);
  return {
    matchday: Math.max(0, ...results.map(({ matchday }) => matchday)),
    table: computeTable(rules, results),
    scorers: scorersOf(entries),
    results,
  };
}
