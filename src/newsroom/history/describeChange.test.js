import { differenceBetween } from "../../../functions/lib/matchDifference.js";
import { aLineup, anEvent, aResult } from "../../../tests/support/league.js";
import { aLiveMatch, aScheduledMatch, play } from "../../../tests/support/matchState.js";
import { describeChange } from "./describeChange.js";

const GOAL = anEvent("goal", "aurora", { minute: 23, playerId: "riva" });

function linesFor(state, command) {
  const difference = differenceBetween(state, play(state, command));
  return describeChange(difference, state.match, { riva: "Gigi Riva" });
}

test("a result is one line, not three goals", () => {
  expect(linesFor(aScheduledMatch(), aResult(2, 1))).toEqual(["Risultato 2–1"]);
});

test("a live goal is told by its minute and scorer", () => {
  expect(linesFor(aLiveMatch(), GOAL)).toEqual(["Gol 23' · Gigi Riva"]);
});

test("a correction says what the event was", () => {
  const event = { ...GOAL.event, minute: 30, playerId: null };

  expect(linesFor(aLiveMatch(GOAL), { type: "editEvent", eventId: GOAL.id, event })).toEqual([
    "Gol 30' · Aurora (era Gol 23' · Gigi Riva)",
  ]);
});

test("clearing a match lists what went", () => {
  expect(linesFor(aLiveMatch(GOAL), { type: "takeBack" })).toEqual([
    "Partita azzerata",
    "Tolto: Gol 23' · Gigi Riva",
  ]);
});

test("a line-up names its side alone", () => {
  expect(linesFor(aScheduledMatch(), aLineup("away", ["neri"]))).toEqual(["Distinta Borgo"]);
});
