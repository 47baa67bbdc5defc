import { aCupOf } from "../../../tests/support/bracketInMemory.js";
import { aGroupStage, aKnockOut, aRound, place, team } from "../../../tests/support/stages.js";
import { withContest } from "./plan.js";
import { roundRobinOf } from "./roundRobin.js";

const TEAMS = ["A", "B", "C", "D", "E", "F"];
const GROUPS = { X: ["A", "B", "C"].map(team), Y: ["D", "E", "F"].map(team) };
const AUTUMN = aGroupStage("autumn", GROUPS);
const FINAL = aKnockOut(aRound("Finale", { final: [place(1, "X"), place(1, "Y")] }));

function playGroup(cup, [first, second, third], [homeScore, awayScore] = [1, 0]) {
  cup.play(`${first}–${second}`, homeScore, awayScore);
  cup.play(`${second}–${third}`, homeScore, awayScore);
  cup.play(`${third}–${first}`, awayScore, homeScore);
}

const pointsIn = (group) => group.table.map(({ teamId, points }) => `${teamId} ${points}`);

test("in a group of three, each team is at home once, a week apart", () => {
  const cup = aCupOf(TEAMS, AUTUMN);

  expect(["A–B", "B–C", "C–A"].map((title) => cup.matchOf(title).day)).toEqual([
    "2025-09-07",
    "2025-09-14",
    "2025-09-21",
  ]);
});

test.each([2, 3, 4, 9, 12])("%i teams all host each other once, and never twice a day", (size) => {
  const matches = roundRobinOf([...Array(size).keys()], 2);
  const outings = matches.flatMap(({ number, pair }) => pair.map((one) => `${number} ${one}`));

  expect(new Set(matches.map(({ pair }) => pair.join())).size).toBe(size * (size - 1));
  expect(new Set(outings).size).toBe(2 * size * (size - 1));
});

test("a group gives its places only once it is over", () => {
  const cup = aCupOf(TEAMS, AUTUMN, FINAL);

  playGroup(cup, "ABC");
  cup.play("D–E", 9, 0);

  expect(cup.sidesOf("final")).toEqual(["A", "1ª Girone Y"]);
});

test("teams level on all counts wait for lots, and are not ranked by name", () => {
  const cup = aCupOf(TEAMS, AUTUMN, FINAL);

  playGroup(cup, "ABC", [1, 1]);

  expect(cup.sidesOf("final")[0]).toBe("1ª Girone X");
  expect(cup.tasks()).toMatchObject([{ type: "lots", name: "Girone X" }]);
});

test("lots give level teams their places", () => {
  const tieOrders = [{ reason: "lots", teamIds: ["C", "A", "B"] }];
  const cup = aCupOf(TEAMS, { ...AUTUMN, tieOrders }, FINAL);

  playGroup(cup, "ABC", [1, 1]);

  expect(cup.sidesOf("final")[0]).toBe("C");
});

describe("after a withdrawal", () => {
  const exclusions = [{ teamId: "B", reason: "withdrawn" }];
  const PAIR = aGroupStage("autumn", { X: [team("A"), team("B")] }, { exclusions });
  const SECONDS_FINAL = aKnockOut(aRound("Finale", { final: [place(2, "X"), team("C")] }));

  test("the one team that is left wins its group", () => {
    const final = aKnockOut(aRound("Finale", { final: [place(1, "X"), team("C")] }));

    expect(aCupOf(TEAMS, PAIR, final).sidesOf("final")).toEqual(["A", "C"]);
  });

  test("the owner is told of a tie that waits for the place left empty", () => {
    const cup = aCupOf(TEAMS, PAIR, SECONDS_FINAL);

    expect(cup.tasks()).toMatchObject([{ type: "vacancy", name: "Finale" }]);
  });

  test("that tie is settled by sending its other side through", () => {
    const stages = withContest([PAIR, SECONDS_FINAL], "final", { awardedTo: "C" });

    expect(aCupOf(TEAMS, ...stages).tasks()).toEqual([]);
  });
});

describe("spring gironi", () => {
  const SPRING = aGroupStage("spring", { S: [place(1, "X"), place(1, "Y"), place(2, "X")] });

  function afterAutumn(autumn = AUTUMN) {
    const league = aCupOf(TEAMS, autumn, SPRING);
    playGroup(league, "ABC");
    playGroup(league, "DEF");
    return league;
  }

  test("are filled by the places of the autumn, whose points and penalties stay there", () => {
    const penalties = [{ teamId: "A", points: 1, reason: "Ritardo" }];
    const league = afterAutumn({ ...AUTUMN, penalties });

    expect(pointsIn(league.contest("X"))).toEqual(["A 5", "B 3", "C 0"]);
    expect(pointsIn(league.contest("S"))).toEqual(["A 0", "B 0", "D 0"]);
  });

  test("follow a correction of the autumn", () => {
    const league = afterAutumn();

    league.play("B–C", 0, 5);

    expect(league.sidesOf("S")).toEqual(["A", "D", "C"]);
  });

  test("keep a team that has already played, and the owner is asked", () => {
    const league = afterAutumn();
    league.play("D–B", 1, 0);

    league.play("B–C", 0, 5);

    expect(league.sidesOf("S")).toEqual(["A", "B", "D"]);
    expect(league.tasks()).toMatchObject([{ type: "dispute", name: "Girone S" }]);
  });
});
