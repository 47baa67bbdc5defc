import { matchWith } from "../match/fixture.js";
import { recomputeMatch } from "../match/matchRecord.js";
import { sideOf, SIDES, teamIdOn } from "../match/sides.js";

/** Each team that stays in a match keeps its line-up, on whichever side it now is. */
function lineupsAfter({ match, record }, fixture) {
  function lineupOn(side) {
    const teamId = teamIdOn(fixture, side);
    return match.teamIds?.includes(teamId) ? record.lineups[sideOf(match, teamId)] : null;
  }
  return Object.fromEntries(SIDES.map((side) => [side, lineupOn(side)]));
}

/** A stage's `{ match, record }`, new or not, with the `fixture` that the plan now gives it. */
export function withFixture(state, fixture, competition) {
  const { match, record } = state;
  const { venue = null, groundId = null } = match.homeTeamId === fixture.homeTeamId ? match : {};
  const fields = { ...fixture, competitionId: competition.id, venue, groundId };
  return recomputeMatch({
    match: matchWith(match, fields, competition),
    record: { ...record, lineups: lineupsAfter(state, fixture) },
  });
}
