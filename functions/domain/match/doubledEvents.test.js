import { anEvent, aResult } from "../../../tests/support/league.js";
import { afterMinutes, aLiveMatch, play } from "../../../tests/support/matchState.js";

function aGoal(id, minute, { seenEventIds = [], teamId = "aurora", ...fields } = {}) {
  const command = anEvent("goal", teamId, { minute, ...fields });
  return { ...command, id, at: afterMinutes(minute), seenEventIds };
}

const FIRST = aGoal("first", 23);
const SECOND = aGoal("second", 25);
const anAnswer = (isSameEvent) => ({ type: "settleDoubledEvent", eventId: "second", isSameEvent });
const homeScoreAfter = (...commands) => aLiveMatch(...commands).match.homeScore;

function anEditOfSecond(fields) {
  return { type: "editEvent", eventId: "second", event: { ...SECOND.event, ...fields } };
}

test("two phones' goals within two minutes count once", () => {
  const { match, record } = aLiveMatch(FIRST, SECOND);

  expect(match.homeScore).toBe(1);
  expect(record.doubledEvents).toMatchObject([{ id: "second", twinId: "first" }]);
});

test("goals tapped together count once, though the phones' clocks differ", () => {
  expect(homeScoreAfter(FIRST, { ...aGoal("second", 30), at: FIRST.at })).toBe(1);
});

test("goals three minutes apart both count", () => {
  expect(homeScoreAfter(FIRST, aGoal("second", 26))).toBe(2);
});

test("a goal from a phone that showed the first one counts", () => {
  expect(homeScoreAfter(FIRST, aGoal("second", 24, { seenEventIds: ["first"] }))).toBe(2);
});

test("goals for different sides both count", () => {
  const { match } = aLiveMatch(FIRST, aGoal("second", 24, { teamId: "borgo" }));

  expect(match).toMatchObject({ homeScore: 1, awayScore: 1 });
});

test("only one of a phone's two quick goals can repeat the other phone's", () => {
  expect(homeScoreAfter(FIRST, SECOND, aGoal("third", 25, { seenEventIds: ["second"] }))).toBe(2);
});

test("they count twice when the owner says that they are two", () => {
  expect(homeScoreAfter(FIRST, SECOND, anAnswer(false))).toBe(2);
});

test("the same goal takes the scorer whom only the second phone named", () => {
  const naming = anEditOfSecond({ playerId: "riva" });

  const { record } = aLiveMatch(FIRST, SECOND, naming, anAnswer(true));

  expect(record.events.slice(1)).toMatchObject([{ id: "first", playerId: "riva" }]);
  expect(record.doubledEvents).toEqual([]);
});

test("the first answer stands", () => {
  expect(homeScoreAfter(FIRST, SECOND, anAnswer(true), anAnswer(false))).toBe(1);
});

test.each(["first", "second"])("undoing the %s leaves one goal and no question", (eventId) => {
  const { match, record } = aLiveMatch(FIRST, SECOND, { type: "removeEvent", eventId });

  expect(match.homeScore).toBe(1);
  expect(record.doubledEvents).toEqual([]);
});

test("a doubled goal that is moved to the other side counts there", () => {
  const { match } = aLiveMatch(FIRST, SECOND, anEditOfSecond({ teamId: "borgo" }));

  expect(match).toMatchObject({ homeScore: 1, awayScore: 1 });
});

test("a second goal that is confirmed after a stated 2–0 fills it", () => {
  expect(homeScoreAfter(FIRST, SECOND, aResult(2, 0), anAnswer(false))).toBe(2);
});

test("clearing the match drops the question", () => {
  expect(play(aLiveMatch(FIRST, SECOND), { type: "takeBack" }).record.doubledEvents).toEqual([]);
});

describe("two phones' other events", () => {
  const aTap = (id, type, fields) => ({ ...anEvent(type, "aurora", fields), id, seenEventIds: [] });
  const aNaming = ({ id, event }, playerId) => ({
    type: "editEvent",
    eventId: id,
    event: { ...event, playerId },
  });
  const playersAfter = (...commands) =>
    aLiveMatch(...commands)
      .record.events.slice(1)
      .map(({ playerId }) => playerId);

  test.each(["yellow", "red", "penaltyMiss"])("count one player's %s once", (type) => {
    const second = aTap("second", type);

    expect(
      playersAfter(aTap("first", type, { playerId: "riva" }), second, aNaming(second, "riva")),
    ).toEqual(["riva"]);
  });

  test("both count once they name different players", () => {
    const second = aTap("second", "yellow");

    expect(
      playersAfter(aTap("first", "yellow", { playerId: "riva" }), second, aNaming(second, "neri")),
    ).toEqual(["riva", "neri"]);
  });

  test("find which of two bookings a card repeats when it is named", () => {
    const bookings = ["riva", "neri"].map((playerId) => aTap(playerId, "yellow", { playerId }));
    const second = aTap("second", "yellow");

    expect(playersAfter(...bookings, second, aNaming(second, "neri"))).toEqual(["riva", "neri"]);
  });

  test("make a second yellow when the owner says that they are two", () => {
    const cards = ["first", "second"].map((id) => aTap(id, "yellow", { playerId: "riva" }));

    expect(playersAfter(...cards, anAnswer(false))).toEqual(["riva", "riva"]);
  });

  test("store a substitution once, with no question", () => {
    const change = { playerId: "neri", playerOutId: "riva" };

    const { record } = aLiveMatch(
      aTap("first", "substitution", change),
      aTap("second", "substitution", change),
    );

    expect(record).toMatchObject({
      events: [{ id: "kickoff" }, { id: "first" }],
      doubledEvents: [],
    });
  });
});
