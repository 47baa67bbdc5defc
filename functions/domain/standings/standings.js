import { hasLeague } from "../competitions/competition.js";
import { compareNames } from "../search.js";

/** Of two scorers level on goals, the one with fewer penalties comes first. */
export function topScorerFirst(first, second) {
  return (
    second.goals - first.goals ||
    first.penalties - second.penalties ||
    compareNames(first.name, second.name)
  );
}

/** The finished matches that make a competition's own figures: a league's, or all of a cup's. */
function countedEntriesOf({ rules, matches = {} }) {
  return Object.keys(matches)
    .sort()
    .map((matchId) => matches[matchId])
    .filter(({ result, stageMatch }) => result && !(stageMatch && hasLeague(rules)))
    .sort((first, second) => first.result.kickoff - second.result.kickoff);
}

/** The results in a ledger, oldest first, without those of the stages that follow a league. */
export function ownResultsOf(ledger) {
  return countedEntriesOf(ledger)
    .filter(({ stageMatch }) => !stageMatch?.voidReason)
    .map(({ result }) => result);
}

/** A ledger's scorers. One who changed club is listed once, under the team of their latest goal. */
export function scorersOf(ledger) {
  const entries = countedEntriesOf(ledger);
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
