import { anEvent, aResult } from "../../../tests/support/league.js";
import { afterMinutes, aLiveMatch, play } from "../../../tests/support/matchState.js";

function aGoal(id, minute, { seenGoalIds = [], teamId = "aurora", ...fields } = {}) {
  const command = anEvent("goal", teamId, { minute, ...fields });
  return { ...command, id, at: afterMinutes(minute), seenGoalIds };
}

const FIRST = aGoal("first", 23);
const SECOND = aGoal("second", 25);
const anAnswer = (isSameGoal) => ({ type: "settleDoubledGoal", eventId: "second", isSameGoal });
const homeScoreAfter = (...commands) => aLiveMatch(...commands).match.homeScore;

function anEditOfSecond(fields) {
  return { type: "editEvent", eventId: "second", event: { ...SECOND.event, ...fields } };
}

test("two phones' goals within two minutes count once", () => {
  const { match, record } = aLiveMatch(FIRST, SECOND);

  expect(match.homeScore).toBe(1);
  expect(record.doubledGoals).toMatchObject([{ id: "second", twinId: "first" }]);
});

test("goals tapped together count once, though the phones' clocks differ", () => {
  expect(homeScoreAfter(FIRST, { ...aGoal("second", 30), at: FIRST.at })).toBe(1);
});

test("goals three minutes apart both count", () => {
  expect(homeScoreAfter(FIRST, aGoal("second", 26))).toBe(2);
});

test("a goal from a phone that showed the first one counts", () => {
  expect(homeScoreAfter(FIRST, aGoal("second", 24, { seenGoalIds: ["first"] }))).toBe(2);
});

test("goals for different sides both count", () => {
  const { match } = aLiveMatch(FIRST, aGoal("second", 24, { teamId: "borgo" }));

  expect(match).toMatchObject({ homeScore: 1, awayScore: 1 });
});

test("only one of a phone's two quick goals can repeat the other phone's", () => {
  expect(homeScoreAfter(FIRST, SECOND, aGoal("third", 25, { seenGoalIds: ["second"] }))).toBe(2);
});

test("they count twice when the owner says that they are two", () => {
  expect(homeScoreAfter(FIRST, SECOND, anAnswer(false))).toBe(2);
});

test("the same goal takes the scorer whom only the second phone named", () => {
  const naming = anEditOfSecond({ playerId: "riva" });

  const { record } = aLiveMatch(FIRST, SECOND, naming, anAnswer(true));

  expect(record.events.slice(1)).toMatchObject([{ id: "first", playerId: "riva" }]);
  expect(record.doubledGoals).toEqual([]);
});

test("the first answer stands", () => {
  expect(homeScoreAfter(FIRST, SECOND, anAnswer(true), anAnswer(false))).toBe(1);
});

test.each(["first", "second"])("undoing the %s leaves one goal and no question", (eventId) => {
  const { match, record } = aLiveMatch(FIRST, SECOND, { type: "removeEvent", eventId });

  expect(match.homeScore).toBe(1);
  expect(record.doubledGoals).toEqual([]);
});

test("a doubled goal that is moved to the other side counts there", () => {
  const { match } = aLiveMatch(FIRST, SECOND, anEditOfSecond({ teamId: "borgo" }));

  expect(match).toMatchObject({ homeScore: 1, awayScore: 1 });
});

test("a second goal that is confirmed after a stated 2–0 fills it", () => {
  expect(homeScoreAfter(FIRST, SECOND, aResult(2, 0), anAnswer(false))).toBe(2);
});

test("clearing the match drops the question", () => {
  expect(play(aLiveMatch(FIRST, SECOND), { type: "takeBack" }).record.doubledGoals).toEqual([]);
});
