import { contestsOf } from "../stages/plan.js";

/**
 * A league's play-offs and play-outs for another season, with no dates or decisions. Null for a plan
 * that has other stages or names a team: that one follows a draw.
 */
export function nextPlanOf(plan) {
  const namesTeam = contestsOf(plan).some(({ sides }) => sides.some(({ type }) => type === "team"));
  if (plan.stages.length === 0 || namesTeam || plan.stages.some(({ zone }) => !zone)) return null;

  const blankTie = (tie) => ({ ...tie, keptTeamIds: null, awardedTo: null });
  const blankRound = (round) => ({ ...round, dates: [], ties: round.ties.map(blankTie) });
  return {
    league: { ...plan.league, isFinal: false },
    stages: plan.stages.map((stage) => ({ ...stage, rounds: stage.rounds.map(blankRound) })),
  };
}
