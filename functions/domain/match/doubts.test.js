import { aLineup, anEvent } from "../../../tests/support/league.js";
import { aLiveMatch } from "../../../tests/support/matchState.js";
import { doubtsOf } from "./doubts.js";

const LINEUP = aLineup("home", ["neri", "sala"], ["riva"]);
const CHANGE = anEvent("substitution", "aurora", {
  playerOutId: "neri",
  playerId: "riva",
  minute: 60,
});
const goalBy = (playerId, minute) => anEvent("goal", "aurora", { playerId, minute });
const doubtsAfter = (...commands) => doubtsOf(aLiveMatch(LINEUP, ...commands));

test.each([70, null])("an unused substitute's goal at minute %s is a doubt", (minute) => {
  expect(doubtsAfter(goalBy("riva", minute))).toMatchObject([
    { event: { playerId: "riva" }, cause: null },
  ]);
});

test("a doubtful goal counts meanwhile", () => {
  expect(aLiveMatch(LINEUP, goalBy("riva", 70)).match.homeScore).toBe(1);
});

test("the missed change settles the doubt, even in the goal's own minute", () => {
  expect(doubtsAfter(goalBy("riva", 60), CHANGE)).toEqual([]);
});

test.each([
  ["after going off", goalBy("neri", 70)],
  ["before coming on", goalBy("riva", 30)],
])("a goal %s points to the change", (_, goal) => {
  expect(doubtsAfter(CHANGE, goal)).toMatchObject([{ cause: { id: CHANGE.id } }]);
});

test("a scorer who is taken out of the line-up is a doubt", () => {
  expect(doubtsAfter(goalBy("sala", 20), aLineup("home", ["neri"]))).toMatchObject([
    { event: { playerId: "sala" } },
  ]);
});

test("a card on the bench is no doubt", () => {
  expect(doubtsAfter(anEvent("yellow", "aurora", { playerId: "riva" }))).toEqual([]);
});

test("with no line-up, anyone may score", () => {
  expect(doubtsOf(aLiveMatch(goalBy("riva", 70)))).toEqual([]);
});
