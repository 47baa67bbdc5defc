import { aCompetitionOf, aCupOf, afterALeague } from "../../../tests/support/bracketInMemory.js";
import { aKnockOut, aRound, loserOf, team, winnerOf } from "../../../tests/support/stages.js";
import { withContest } from "./plan.js";
import { usualPlacesOf, usualStageOf } from "./usualStages.js";

const POINTS = { A: 70, B: 62, C: 58, D: 56, E: 53, F: 20 };
const TEAMS = Object.keys(POINTS);

function theUsual(zone, rules) {
  return usualStageOf(zone, aCompetitionOf(TEAMS), {
    id: zone,
    rules: { legs: 1, extraPeriodLength: 15, ifLevel: "betterPlaced", ...rules },
    pointsGap: 10,
    dates: [{ day: "2026-05-10" }, { day: "2026-05-13" }],
    finalDates: [{ day: "2026-05-17" }],
  });
}

describe("the usual play-off", () => {
  test("is 2nd–5th and 3rd–4th, at the better-placed side", () => {
    expect(afterALeague(POINTS, theUsual("playoff")).titles()).toEqual(["B–E", "C–D"]);
  });

  test("names the sides of its final until they are known", () => {
    const playOff = afterALeague(POINTS, theUsual("playoff"));

    playOff.play("C–D", 0, 1);

    expect(playOff.sidesOf("playoff-2-1")).toEqual(["Vincente semifinale 1", "D"]);
  });

  test("sends the home side through when it is level after extra time", () => {
    const playOff = afterALeague(POINTS, theUsual("playoff"));

    playOff.play("B–E", 1, 1, { extraTime: true });

    expect(playOff.contest("playoff-1-1")).toMatchObject({ winnerId: "B", reason: "betterPlaced" });
  });

  test("plays its final at the better placed of the winners", () => {
    const playOff = afterALeague(POINTS, theUsual("playoff"));

    playOff.play("B–E", 0, 1);
    playOff.play("C–D", 0, 1);

    expect(playOff.titles()).toEqual(["B–E", "C–D", "D–E"]);
  });

  test("over two legs, ends at the better-placed side", () => {
    const playOff = afterALeague(POINTS, theUsual("playoff", { legs: 2 }));

    expect(playOff.matchOf("B–E").stage.round).toBe("Play-off · Semifinali, ritorno");
  });

  test("does not play the 2nd on 62 against the 5th on 52: the 2nd goes through", () => {
    const playOff = afterALeague({ ...POINTS, E: 52 }, theUsual("playoff"));

    expect(playOff.titles()).toEqual(["C–D"]);
    expect(playOff.contest("playoff-1-1")).toMatchObject({ winnerId: "B", reason: "gap", gap: 10 });
  });
});

test("the usual play-out pairs fifth-last with second-last, and fourth-last with third-last", () => {
  const teamIds = Array.from({ length: 16 }, (_, index) => `team-${index}`);

  expect(usualPlacesOf("playout", aCompetitionOf(teamIds))).toEqual([
    [12, 15],
    [13, 14],
  ]);
});

describe("a cup", () => {
  const OPENING = aRound("1° turno", { opening: [team("A"), team("B")] });
  const FINAL = aRound("Finale", { final: [team("C"), winnerOf("opening")] });
  const TWO_LEGS = { ...OPENING, rules: { ...OPENING.rules, legs: 2 } };

  test("lets a team enter in a later round", () => {
    const cup = aCupOf(TEAMS, aKnockOut(OPENING, FINAL));

    cup.play("A–B", 0, 1);

    expect(cup.titles()).toEqual(["A–B", "C–B"]);
  });

  test("can give a loser another tie", () => {
    const second = aRound("Ripescaggio", { second: [team("C"), loserOf("opening")] });
    const cup = aCupOf(TEAMS, aKnockOut(OPENING, second));

    cup.play("A–B", 0, 1);

    expect(cup.sidesOf("second")).toEqual(["C", "A"]);
  });

  test("sends nobody through from a draw, and asks for its shoot-out", () => {
    const cup = aCupOf(TEAMS, aKnockOut(OPENING, FINAL));

    cup.play("A–B", 1, 1);

    expect(cup.sidesOf("final")).toEqual(["C", "Vincente 1° turno"]);
    expect(cup.tasks()).toMatchObject([{ type: "shootOut", name: "1° turno" }]);
  });

  test("tells a second leg the awarded score of the first, from its own home side", () => {
    const cup = aCupOf(TEAMS, aKnockOut(TWO_LEGS));

    cup.play("A–B", 2, 1, { awarded: { homeScore: 0, awayScore: 3 } });

    expect(cup.matchOf("B–A").tie.firstLeg).toEqual({ homeScore: 3, awayScore: 0 });
  });

  test("shows both legs in the order of the tie's sides", () => {
    const cup = aCupOf(TEAMS, aKnockOut(TWO_LEGS));

    cup.play("A–B", 2, 1);
    cup.play("B–A", 1, 0, { shootOut: { homeScore: 5, awayScore: 4 } });

    expect(cup.contest("opening").legs).toMatchObject([
      { scores: [2, 1], shootOut: null },
      { scores: [0, 1], shootOut: [4, 5] },
    ]);
  });

  test("does not play a tie that was awarded to one side", () => {
    const stages = withContest([aKnockOut(OPENING, FINAL)], "opening", { awardedTo: "B" });

    expect(aCupOf(TEAMS, ...stages).titles()).toEqual(["C–B"]);
  });

  test("makes no match for a round with no date, and asks for one", () => {
    const cup = aCupOf(TEAMS, aKnockOut({ ...OPENING, dates: [] }));

    expect(cup.titles()).toEqual([]);
    expect(cup.tasks()).toMatchObject([{ type: "undatedRound", name: "1° turno" }]);
  });
});
