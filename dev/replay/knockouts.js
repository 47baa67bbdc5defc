import { groupBy } from "../../functions/domain/groupBy.js";
import { USUAL_EXTRA_PERIOD } from "../../functions/domain/match/tie.js";
import { SetupProblem } from "../emulators/processes.js";
import { dayOfMatch } from "./seasonFile.js";

const MAX_NAME_LENGTH = 40;
// A leg with no date is played in this week of the season.
const CLOSING_WEEK = 40;

export function tiesOf({ knockouts = [] }) {
  return knockouts.flatMap(({ rounds }) => rounds).flatMap(({ ties }) => ties);
}

/** The id that a tie of the file has in the plan. The file's own may hold any character. */
export function planIdOf(season, fileId) {
  return `tie-${tiesOf(season).findIndex(({ id }) => id === fileId)}`;
}

/** A plan lists first the side that is at home first. This turns a pair from either order to the other. */
export function inOtherOrder({ legs }, pair) {
  return legs[0]?.homeSide === 1 ? pair.toReversed() : pair;
}

/** A season file's knock-outs as the plan that an editor would save. `teamIds` are by name. */
export function planOfSeason(season, teamIds) {
  const hasLeague = season.matches.length > 0;
  const date = { day: dayOfMatch(season, { matchday: CLOSING_WEEK }) };

  function sideOf({ team, place, winnerOf, loserOf }) {
    if (team) return { type: "team", teamId: teamIds.get(team) };
    if (place) return { type: "place", place };
    return { type: winnerOf ? "winner" : "loser", tieId: planIdOf(season, winnerOf ?? loserOf) };
  }

  function tieOf(tie) {
    if (tie.legs.length > 2) throw new SetupProblem(`Tie ${tie.id} has more than two legs.`);
    if (tie.legs.length === 2 && tie.legs[0].homeSide === tie.legs[1].homeSide) {
      throw new SetupProblem(`Tie ${tie.id} has the same home side in both legs.`);
    }
    return { id: planIdOf(season, tie.id), sides: inOtherOrder(tie, tie.sides.map(sideOf)) };
  }

  // In a plan, all ties of a round have the same number of legs.
  function roundsOf(round) {
    const legsPlayed = round.ties.flatMap(({ legs }) => legs);
    const hasExtraTime = [round, ...legsPlayed].some(({ extraTime }) => extraTime);
    const byLegCount = groupBy(round.ties, ({ legs }) => (legs.length > 1 ? 2 : 1));
    return [...byLegCount].map(([legs, ties]) => ({
      id: `round-of-${planIdOf(season, ties[0].id)}`,
      name: round.name.slice(0, MAX_NAME_LENGTH),
      rules: {
        legs,
        awayGoals: Boolean(round.awayGoals),
        extraPeriodLength: hasExtraTime ? USUAL_EXTRA_PERIOD : null,
        ifLevel: hasLeague ? round.ifLevel : "shootOut",
      },
      pointsGap: round.pointsGap ?? null,
      dates: [date, date],
      ties: ties.map(tieOf),
    }));
  }

  const stages = season.knockouts.map(({ name, rounds }, index) => ({
    id: `stage-${index}`,
    name: name.slice(0, MAX_NAME_LENGTH),
    kind: "knockOut",
    rounds: rounds.flatMap(roundsOf),
  }));
  return { league: { isFinal: true }, stages };
}
