import { groupBy } from "../../functions/domain/groupBy.js";
import { otherSide } from "../../functions/domain/match/sides.js";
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

/** The teams of other leagues that a league's knock-outs name. They stay out of its table. */
export function guestsOf(season) {
  if (season.matches.length === 0) return [];
  const members = season.matches.flatMap(({ home, away }) => [home, away]);
  const named = tiesOf(season).flatMap(({ sides }) => sides.flatMap(({ team }) => team ?? []));
  return [...new Set(named)].filter((team) => !members.includes(team));
}

/** A tie's legs. A plan swaps home and away for the second, so one with the same host is turned. */
export function legsOf({ legs }) {
  const [first, second] = legs;
  if (!second || second.homeSide !== first.homeSide) return legs;

  const { homeScore, awayScore, shootOut, lineups, events } = second;
  const turned = {
    homeScore: awayScore,
    awayScore: homeScore,
    shootOut: shootOut?.toReversed(),
    lineups: lineups && { home: lineups.away, away: lineups.home },
    events: events?.map((event) => ({ ...event, side: otherSide(event.side) })),
  };
  return [first, { ...second, ...turned }];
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
    return { id: planIdOf(season, tie.id), sides: inOtherOrder(tie, tie.sides.map(sideOf)) };
  }

  function settingsOf(round, { legs }) {
    const hasExtraTime = [round, ...legs].some(({ extraTime }) => extraTime);
    const goesByPlace = hasLeague && !legs.some(({ shootOut }) => shootOut);
    const wasCancelled = hasLeague && legs.length === 0;
    return {
      rules: {
        legs: legs.length > 1 ? 2 : 1,
        awayGoals: Boolean(round.awayGoals),
        extraPeriodLength: hasExtraTime ? USUAL_EXTRA_PERIOD : null,
        ifLevel: goesByPlace ? round.ifLevel : "shootOut",
      },
      pointsGap: round.pointsGap ?? (wasCancelled ? 1 : null),
    };
  }

  // In a plan, all ties of a round have the same settings.
  function roundsOf(round) {
    const alike = groupBy(round.ties, (tie) => JSON.stringify(settingsOf(round, tie)));
    return [...alike.values()].map((ties) => ({
      id: `round-of-${planIdOf(season, ties[0].id)}`,
      name: round.name.slice(0, MAX_NAME_LENGTH),
      ...settingsOf(round, ties[0]),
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
