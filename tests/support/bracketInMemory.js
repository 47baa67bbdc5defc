import { competitionSchema } from "../../functions/domain/competitions/competition.js";
import { newMatch } from "../../functions/domain/match/fixture.js";
import { EMPTY_RECORD } from "../../functions/domain/match/matchRecord.js";
import { followPlan } from "../../functions/domain/stages/bracket.js";
import { planSchema } from "../../functions/domain/stages/plan.js";
import { stageMatchOf } from "../../functions/domain/stages/stageMatch.js";
import { withFixture } from "../../functions/domain/stages/withFixture.js";
import { tableRulesOf } from "../../functions/domain/standings/table.js";

/** A competition whose teams have their names for ids. */
export function aCompetitionOf(teamIds, formula) {
  const fields = { name: "Prova", category: "eccellenza", season: "2025/26", liveCovered: true };
  return {
    ...competitionSchema.parse({ ...fields, teamIds, formula }),
    id: "competition",
    ownerId: "desk",
    grounds: {},
    teams: Object.fromEntries(teamIds.map((name) => [name, { name }])),
  };
}

/** A league's ledger, in which each team has the `points` given by its name. */
export function aLeagueLedger(points, plan) {
  const penalties = Object.entries(points).map(([teamId, won]) => ({ teamId, points: -won }));
  const rules = { ...tableRulesOf(aCompetitionOf(Object.keys(points), "league")), penalties };
  return { rules, plan: planSchema.parse(plan), matches: {} };
}

/** Follows a plan as the server does, with no database. */
function follow(ledger) {
  const competition = aCompetitionOf(Object.keys(ledger.rules.teams), ledger.rules.formula);
  const matches = new Map();
  const titleOf = ({ homeTeamId, awayTeamId }) => `${homeTeamId}–${awayTeamId}`;
  const matchOf = (title) => [...matches.values()].findLast((match) => titleOf(match) === title);
  let matchCount = 0;

  function settle() {
    const entries = [...matches].map(([id, match]) => [id, { stageMatch: stageMatchOf(match) }]);
    const followed = followPlan({ ...ledger, matches: Object.fromEntries(entries) });
    for (const { id } of followed.strays) matches.delete(id);
    for (const { fixture, stored } of followed.outdated) {
      matchCount += 1;
      const match = matches.get(stored?.id) ?? newMatch(`match-${matchCount}`, competition);
      const state = withFixture({ match, record: EMPTY_RECORD }, fixture, competition);
      matches.set(match.id, state.match);
    }
    return followed.strays.length + followed.outdated.length > 0 ? settle() : followed.bracket;
  }

  function play(title, homeScore, awayScore, fields) {
    Object.assign(matchOf(title), { status: "finished", homeScore, awayScore, ...fields });
    settle();
  }

  function contest(id) {
    const contests = settle().stages.flatMap(
      (stage) => stage.groups ?? stage.rounds.flatMap((round) => round.ties),
    );
    return contests.find((candidate) => candidate.id === id);
  }

  settle();
  return {
    play,
    matchOf,
    contest,
    sidesOf: (id) => contest(id).sides.map(({ teamId, label }) => teamId ?? label),
    tasks: () => settle().tasks,
    titles: () => [...matches.values()].map(titleOf),
  };
}

export function aCupOf(teamIds, ...stages) {
  const rules = tableRulesOf(aCompetitionOf(teamIds, "cup"));
  return follow({ rules, plan: planSchema.parse({ stages }) });
}

/** The stages of a league that has ended with these `points`. */
export function afterALeague(points, ...stages) {
  return follow(aLeagueLedger(points, { league: { isFinal: true }, stages }));
}
