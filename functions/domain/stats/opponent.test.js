import { aLineup, anEvent, aResult } from "../../../tests/support/league.js";
import { aFinishedMatch, aScheduledMatch, play } from "../../../tests/support/matchState.js";
import { opponentOf, tellingCompetitionOf } from "./opponent.js";
import { teamMatchOf, teamPerformanceOf } from "./teamMatch.js";

const COMEBACK = aFinishedMatch(
  aLineup("home", ["rossi", "neri"], ["verdi"]),
  anEvent("ownGoal", "aurora", { playerId: "neri", minute: 5 }),
  anEvent("penaltyMiss", "aurora", { playerId: "neri", minute: 12 }),
  anEvent("goal", "aurora", { playerId: "rossi", minute: 20 }),
  anEvent("substitution", "aurora", { playerOutId: "neri", playerId: "verdi", minute: 62 }),
  anEvent("goal", "aurora", { playerId: "rossi", minute: 80 }),
);
const BARE_WIN = play(aScheduledMatch(), aResult(1, 0));

function auroraAfter(states, kickoff = Infinity) {
  const teamMatches = states.map(({ match }, matchId) => ({
    ...teamMatchOf(match, "home"),
    matchId,
  }));
  const teamStats = { matches: { ...states.map((state) => teamPerformanceOf(state, "home")) } };
  return opponentOf("aurora", { kickoff, teamMatches, teamStats, bans: [] });
}

const figures = auroraAfter([COMEBACK, COMEBACK, COMEBACK, BARE_WIN]);

test("the home record rests on every result", () => {
  expect(figures.atHome).toMatchObject({ won: 4, gf: 7, ga: 3, matchCount: 4 });
});

test("the goal bands rest on the matches whose goals have minutes", () => {
  expect(figures.goalBands).toEqual({
    scored: [0, 3, 0, 0, 0, 3],
    conceded: [3, 0, 0, 0, 0, 0],
    matchCount: 3,
  });
});

test("an own goal that opens a match is a first goal conceded", () => {
  expect(figures.concedingFirst).toMatchObject({ won: 3, matchCount: 3 });
});

test("bare wins to nil are not counted as first goals, since bare defeats could not be", () => {
  expect(auroraAfter([BARE_WIN, BARE_WIN, BARE_WIN]).scoringFirst).toBeNull();
});

test("the penalty taker is whoever has taken most, scored or not", () => {
  expect(figures.scorers).toMatchObject({
    players: [{ name: "rossi", goals: 6 }],
    penaltyTaker: { name: "neri", penalties: 0, penaltiesTaken: 3 },
  });
});

test("changes are told by their minutes", () => {
  expect(figures.changes).toEqual({
    usualFirstMinute: 62,
    perMatch: 1,
    counts: [0, 0, 0, 0, 3, 0],
    matchCount: 3,
  });
});

test("two matches are too few for any figure", () => {
  expect(Object.values(auroraAfter([COMEBACK, COMEBACK])).filter(Boolean)).toEqual([]);
});

test("only matches before the kick-off count", () => {
  expect(auroraAfter([COMEBACK, COMEBACK, COMEBACK], COMEBACK.match.kickoff).atHome).toBeNull();
});

test("a team comes to a cup match with its league's figures", () => {
  const cupMatch = {
    competitionId: "cup",
    competition: { name: "Coppa", season: "2026/27" },
    stage: { followsLeague: false },
  };

  expect(tellingCompetitionOf([teamMatchOf(BARE_WIN.match, "home")], cupMatch).id).toBe("league");
});
