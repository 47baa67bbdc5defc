import { fullScoreOf } from "../match/deciders.js";
import { isGoal, scoringTeamId } from "../match/events.js";
import { formatDeciders } from "../match/resultLabels.js";
import { decideTie } from "../match/tie.js";
import { resultOf } from "../standings/result.js";

const NOTHING = { fact: null, scorerId: null };

function startClaimOf({ match }) {
  return match.homeScore === null ? NOTHING : { fact: "started", scorerId: null };
}

function finalClaimOf({ match }) {
  const result = resultOf(match);
  if (!result) return NOTHING;
  const score = result.bothLose ? "bothLose" : `${result.homeScore}-${result.awayScore}`;
  const parts = [score, formatDeciders(fullScoreOf(match)), decideTie(match)?.winnerId];
  return { fact: parts.filter(Boolean).join(" "), scorerId: null };
}

function goalClaimOf({ match, record }, eventId) {
  const goal = record.events.find((event) => event.id === eventId && isGoal(event));
  return goal ? { fact: scoringTeamId(goal, match), scorerId: goal.playerId } : NOTHING;
}

/**
 * What an alert sent now would assert about a subject: "start", "final" or a goal's id. A null
 * `fact` says that it has not happened.
 */
export function claimAbout(subject, state) {
  if (subject === "start") return startClaimOf(state);
  return subject === "final" ? finalClaimOf(state) : goalClaimOf(state, subject);
}

/** A claim that named no scorer stays true when one is named. */
export function isContradicted(claim, truth) {
  const hasWrongScorer = claim.scorerId !== null && claim.scorerId !== truth.scorerId;
  return claim.fact !== truth.fact || hasWrongScorer;
}
