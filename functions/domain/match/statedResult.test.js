import { anEvent, aResult } from "../../../tests/support/league.js";
import {
  aFinishedMatch,
  aLiveMatch,
  aScheduledMatch,
  play,
} from "../../../tests/support/matchState.js";
import { inMatchOrder } from "./events.js";

const REOPEN = { type: "reopen" };
const aGoal = (minute, playerId) => anEvent("goal", "aurora", { minute, playerId });
const aStatedMatch = (result, ...commands) => play(aScheduledMatch(), result, REOPEN, ...commands);

function withScorers(...home) {
  return { ...aResult(home.length, 0), scorers: { home, away: [] } };
}

function goalsIn({ record }) {
  return inMatchOrder(record.events).map(({ minute, playerId }) => [minute, playerId]);
}

test("a goal with a minute fills one of the three goals of a 2–1", () => {
  const state = aStatedMatch(aResult(2, 1), aGoal(30, "riva"));

  expect(state.match).toMatchObject({ homeScore: 2, awayScore: 1 });
  expect(goalsIn(state)).toEqual([
    [30, "riva"],
    [null, null],
    [null, null],
  ]);
});

test("a goal fills the one that already names its scorer", () => {
  const result = withScorers({ playerId: "neri" }, { playerId: "riva" });

  expect(goalsIn(aStatedMatch(result, aGoal(30, "riva")))).toEqual([
    [30, "riva"],
    [null, "neri"],
  ]);
});

test("a goal with no scorer keeps what was known of the one that it fills", () => {
  const { record } = aStatedMatch(withScorers({ type: "ownGoal", playerId: "neri" }), aGoal(30));

  expect(record.events).toMatchObject([
    { type: "ownGoal", teamId: "borgo", playerId: "neri", minute: 30 },
  ]);
});

test("during play a goal is added to one that has no minute", () => {
  expect(aLiveMatch(aGoal(null), aGoal(30)).match.homeScore).toBe(2);
});

test("a goal beyond a stated result is refused with both scores", () => {
  expect(() => aStatedMatch(aResult(1, 1), aGoal(10), aGoal(20))).toThrow(
    "Il risultato salvato è 1–1: così diventerebbe 2–1.",
  );
});

test("removing a goal of a stated result is refused too", () => {
  const goal = aGoal(10);

  expect(() =>
    aStatedMatch(aResult(1, 1), goal, { type: "removeEvent", eventId: goal.id }),
  ).toThrow("diventerebbe 0–1");
});

test("a stated result changes to the score that its owner agreed to", () => {
  const goal = { ...aGoal(10), newResult: { homeScore: 1, awayScore: 1 } };

  expect(aStatedMatch(aResult(0, 1), goal).match.homeScore).toBe(1);
});

test("agreeing to one score is not agreeing to another", () => {
  const goal = { ...aGoal(10), newResult: { homeScore: 1, awayScore: 0 } };

  expect(() => aStatedMatch(aResult(0, 3), goal)).toThrow("diventerebbe 1–3");
});

test("a missed goal is added to a match that was covered to its final whistle", () => {
  expect(play(aFinishedMatch(aGoal(10)), REOPEN, aGoal(30)).match.homeScore).toBe(2);
});
