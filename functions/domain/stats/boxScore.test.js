import { aLineup, anEvent } from "../../../tests/support/league.js";
import { aFinishedMatch, aLiveMatch } from "../../../tests/support/matchState.js";
import { boxScoreOf } from "./boxScore.js";

const LINEUP = aLineup("home", ["rossi"], ["verdi", "neri"]);
const CHANGE = anEvent("substitution", "aurora", {
  minute: 60,
  playerOutId: "rossi",
  playerId: "verdi",
});

test("a box score lists starters and bench with shirt numbers and minutes", () => {
  expect(boxScoreOf(aFinishedMatch(LINEUP, CHANGE)).home).toMatchObject({
    starters: [{ name: "rossi", shirtNumber: 1, minutes: 60 }],
    bench: [
      { name: "verdi", shirtNumber: 2, minutes: 30 },
      { name: "neri", shirtNumber: 3, minutes: null },
    ],
  });
});

test("a box score names the coach and the referee", () => {
  const coached = { ...LINEUP, lineup: { ...LINEUP.lineup, coach: "Blu" } };
  const match = aFinishedMatch(coached, { type: "setReferee", referee: "Gialli di Lodi" });

  expect(boxScoreOf(match)).toMatchObject({ home: { coach: "Blu" }, referee: "Gialli di Lodi" });
});

test("a box score lists a card, also one shown to the bench", () => {
  const match = aFinishedMatch(LINEUP, anEvent("red", "aurora", { playerId: "neri", minute: 62 }));

  expect(boxScoreOf(match).cards).toMatchObject([{ type: "red", playerName: "neri", minute: 62 }]);
});

test("a change is shown on both of its players", () => {
  const { starters, bench } = boxScoreOf(aFinishedMatch(LINEUP, CHANGE)).home;

  expect([...starters, ...bench].map(({ events }) => events.length)).toEqual([1, 1, 0]);
});

test("nobody has minutes until the final whistle", () => {
  expect(boxScoreOf(aLiveMatch(LINEUP)).home.starters[0].minutes).toBeNull();
});

test("an own goal is listed for the side that it counts for", () => {
  const match = aFinishedMatch(anEvent("ownGoal", "aurora", { playerId: "rossi" }));

  expect(boxScoreOf(match).goals).toMatchObject([{ playerName: "rossi", side: "away" }]);
});

test("a box score does not say which editor entered an event", () => {
  expect(JSON.stringify(boxScoreOf(aFinishedMatch(LINEUP, CHANGE)))).not.toContain("rita");
});
