import { anEvent } from "../../../tests/support/league.js";
import { aLiveMatch, aScheduledMatch, play } from "../../../tests/support/matchState.js";
import { formatMinute } from "./clock.js";
import { isPlayerGoal, isSendingOff, publicTimelineOf, timelineOf } from "./events.js";

const undo = ({ id }) => ({ type: "removeEvent", eventId: id });
const scoreOf = ({ match }) => `${match.homeScore}–${match.awayScore}`;
const aChange = () => anEvent("substitution", "aurora", { playerOutId: "neri", playerId: "riva" });

test("45+2' sorts before the end of the half, and that before 46'", () => {
  const { record } = aLiveMatch(
    { type: "endFirstHalf" },
    { type: "startSecondHalf" },
    anEvent("yellow", "borgo", { minute: 46 }),
    anEvent("goal", "aurora", { minute: 45, addedTime: 2 }),
  );

  expect(timelineOf(record).map(({ type }) => type)).toEqual([
    "periodStart",
    "goal",
    "periodEnd",
    "periodStart",
    "yellow",
  ]);
});

test("80+4' is accepted in a 2×40 match", () => {
  const goal = anEvent("goal", "aurora", { minute: 80, addedTime: 4 });

  const { match } = play(aScheduledMatch({ category: "u16" }), { type: "start" }, goal);

  expect(match.latestEvents.map(formatMinute)).toEqual(["80+4'"]);
});

test.each([131, -1, 2.5])("minute %s is refused", (minute) => {
  expect(() => aLiveMatch(anEvent("goal", "aurora", { minute }))).toThrow(
    "Minuto: serve un numero intero da 0 a 130.",
  );
});

test("an event of a team that is not playing is refused", () => {
  expect(() => aLiveMatch(anEvent("goal", "colle"))).toThrow(
    "La squadra non gioca questa partita.",
  );
});

test.each([
  ["goal", "1–0"],
  ["penaltyGoal", "1–0"],
  ["ownGoal", "0–1"],
  ["penaltyMiss", "0–0"],
])("a home %s makes %s", (type, score) => {
  expect(scoreOf(aLiveMatch(anEvent(type, "aurora")))).toBe(score);
});

test("undoing an own goal takes it from the opponent", () => {
  const ownGoal = anEvent("ownGoal", "aurora");

  expect(scoreOf(aLiveMatch(ownGoal, undo(ownGoal)))).toBe("0–0");
});

test("an own goal is never the player's goal", () => {
  const { record } = aLiveMatch(
    ...["goal", "goal", "ownGoal"].map((type) => anEvent(type, "aurora", { playerId: "riva" })),
  );

  expect(record.events.filter(isPlayerGoal)).toHaveLength(2);
});

test("a goal sent twice counts once", () => {
  const goal = anEvent("goal", "aurora");

  expect(scoreOf(aLiveMatch(goal, goal))).toBe("1–0");
});

test("undo sent twice removes one event", () => {
  const second = anEvent("goal", "aurora");

  expect(scoreOf(aLiveMatch(anEvent("goal", "aurora"), second, undo(second), undo(second)))).toBe(
    "1–0",
  );
});

test("a late resend of an undone goal does not bring it back", () => {
  const goal = anEvent("goal", "aurora");

  expect(scoreOf(aLiveMatch(goal, undo(goal), goal))).toBe("0–0");
});

test("an undo that overtakes its goal keeps that goal out", () => {
  const goal = anEvent("goal", "aurora");

  expect(scoreOf(aLiveMatch(undo(goal), goal))).toBe("0–0");
});

test("one undo removes both halves of a substitution", () => {
  const change = aChange();

  expect(aLiveMatch(change, undo(change)).record.playerIds).toEqual([]);
});

test("a substitution is not in the public timeline", () => {
  expect(publicTimelineOf(aLiveMatch(aChange()).record).map(({ type }) => type)).toEqual([
    "periodStart",
  ]);
});

test("a second yellow is a sending-off", () => {
  const { match } = aLiveMatch(
    ...[20, 60].map((minute) => anEvent("yellow", "aurora", { minute, playerId: "riva" })),
  );

  expect(match.latestEvents.map(isSendingOff)).toEqual([false, true]);
});

test("two yellows for unnamed players send nobody off", () => {
  const { match } = aLiveMatch(anEvent("yellow", "aurora"), anEvent("yellow", "aurora"));

  expect(match.latestEvents.map(isSendingOff)).toEqual([false, false]);
});

test("the scorer can be named later", () => {
  const goal = anEvent("goal", "aurora");
  const naming = {
    type: "editEvent",
    eventId: goal.id,
    event: { ...goal.event, playerId: "riva" },
  };

  expect(aLiveMatch(goal, naming).match).toMatchObject({
    homeScore: 1,
    latestEvents: [{ id: goal.id, playerName: "riva" }],
  });
});
