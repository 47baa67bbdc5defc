import { aLineup, anEvent, aResult } from "../../../tests/support/league.js";
import {
  aScheduledLeg,
  play,
  someKicks,
  TO_LAST_PERIOD,
  TO_SHOOT_OUT,
} from "../../../tests/support/matchState.js";
import { matchTalliesOf } from "../stats/matchTallies.js";
import { fullScoreOf } from "./deciders.js";
import { formatFullScore } from "./resultLabels.js";
import { isShootOutOver } from "./shootOut.js";

const FINISH = { type: "finish" };
const anUndo = (eventId) => ({ type: "removeEvent", eventId });
const aShootOut = (...commands) => play(aScheduledLeg(), ...TO_SHOOT_OUT, ...commands);

test.each([
  ["ox ox o", false],
  ["ox ox ox", true],
  ["oo oo oo ox o", true],
  ["oo oo oo oo oo", false],
  ["oo oo oo oo oo o", false],
  ["oo oo oo oo oo x", false],
  ["oo oo oo oo oo xo", true],
])("after %s, being over is %s", (outcomes, isOver) => {
  expect(isShootOutOver(someKicks(outcomes))).toBe(isOver);
});

describe("a 1–1 that is won 4–2 on kicks", () => {
  const goals = [anEvent("goal", "aurora", { playerId: "riva" }), anEvent("goal", "borgo")];
  const state = aShootOut(aLineup("home", ["riva"]), ...goals, ...someKicks("oo oo ox ox"), FINISH);

  test("reads 1–1 (4–2 d.c.r.)", () => {
    expect(formatFullScore(fullScoreOf(state.match))).toBe("1–1 (4–2 d.c.r.)");
  });

  test("leaves its scorer with one goal in 120 minutes", () => {
    expect(matchTalliesOf(state, "home").riva).toMatchObject({ goals: 1, minutes: 120 });
  });
});

test("a kick after the end is refused", () => {
  expect(() => aShootOut(...someKicks("ox ox ox o"))).toThrow("già finiti");
});

test("a side cannot kick twice in a row", () => {
  const [first, , third] = someKicks("oo o");

  expect(() => aShootOut(first, third)).toThrow("Non è il turno");
});

test("the final whistle waits for the last kick", () => {
  expect(() => aShootOut(...someKicks("ox"), FINISH)).toThrow("non sono ancora finiti");
});

test("an undo sent twice takes back one kick", () => {
  const kicks = someKicks("oo");

  const { match } = aShootOut(...kicks, anUndo(kicks[1].id), anUndo(kicks[1].id));

  expect(match.shootOut).toMatchObject({ homeScore: 1, awayScore: 0 });
});

test("undoing its start goes back to play", () => {
  expect(aShootOut(anUndo("startShootOut")).match).toEqual(
    play(aScheduledLeg(), ...TO_LAST_PERIOD).match,
  );
});

test("a kick that two phones entered counts once", () => {
  expect(aShootOut(...someKicks("ox"), ...someKicks("ox o")).match.shootOut.kicks).toHaveLength(3);
});

test("a kick that another phone saw otherwise is refused", () => {
  expect(() => aShootOut(...someKicks("o"), ...someKicks("x"))).toThrow(
    "Per un altro telefono il 1° rigore di Aurora è stato segnato.",
  );
});

test("a suspended shoot-out resumes where it stopped", () => {
  const stopped = aShootOut(...someKicks("ox"));

  expect(play(stopped, { type: "suspend" }, { type: "resume" }).match).toEqual(stopped.match);
});

test("undoing the final whistle goes back to the last kick", () => {
  const over = aShootOut(...someKicks("ox ox ox"));

  expect(play(over, { ...FINISH, id: "final" }, anUndo("final")).match).toEqual(over.match);
});

test("undoing the final whistle drops a shoot-out that was typed after it", () => {
  const playing = play(aScheduledLeg(), ...TO_LAST_PERIOD);
  const typed = { ...aResult(0, 0), shootOut: { homeScore: 4, awayScore: 2 } };

  const undone = play(
    playing,
    { ...FINISH, id: "final" },
    { type: "reopen" },
    typed,
    anUndo("final"),
  );

  expect(undone.match).toEqual(playing.match);
});
