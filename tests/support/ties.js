/** What a match carries as a single-leg semi-final with extra time and a shoot-out. */
export function aTie({ rules, ...tie } = {}) {
  return {
    id: "semi-1",
    name: "Semifinale 1",
    leg: 1,
    rules: { legs: 1, awayGoals: false, extraPeriodLength: 15, ifLevel: "shootOut", ...rules },
    prize: "nextRound",
    betterPlacedId: null,
    firstLeg: null,
    ...tie,
  };
}
