import { competitionSchema, withoutRulesOfLeavers } from "./competition.js";

const FIELDS = {
  name: "Girone A",
  category: "u15",
  season: "2026/27",
  liveCovered: false,
  teamIds: ["aurora"],
};

function faultyPathsOf(fields) {
  const { error } = competitionSchema.safeParse({ ...FIELDS, ...fields });
  return error?.issues.map(({ path }) => path.join(".")) ?? [];
}

const aPenalty = (teamId) => ({ teamId, points: 1, reason: "Rinuncia" });
const aWithdrawal = (teamId) => ({ teamId, reason: "withdrawn" });
const aDraw = (...teamIds) => ({ reason: "lots", teamIds });
const aZone = (from, to) => ({ kind: "playoff", from, to });

test("a season spans two years in a row", () => {
  expect(faultyPathsOf({ season: "2026/28" })).toEqual(["season"]);
});

test("a penalty names a team of the competition", () => {
  expect(faultyPathsOf({ penalties: [aPenalty("aurora"), aPenalty("borgo")] })).toEqual([
    "penalties.1.teamId",
  ]);
});

test("an exclusion names a team of the competition", () => {
  expect(faultyPathsOf({ exclusions: [aWithdrawal("borgo")] })).toEqual(["exclusions.0.teamId"]);
});

test("a team is excluded once", () => {
  expect(faultyPathsOf({ exclusions: [aWithdrawal("aurora"), aWithdrawal("aurora")] })).toEqual([
    "exclusions.1.teamId",
  ]);
});

test("zones may touch but share no position", () => {
  expect(faultyPathsOf({ zones: [aZone(1, 1), aZone(2, 5), aZone(5, 6)] })).toEqual([
    "zones.2.from",
  ]);
});

test("a list that is no list is a fault, not a crash", () => {
  expect(faultyPathsOf({ penalties: [null], zones: 3 })).toEqual(["penalties.0", "zones"]);
});

test("a team that leaves takes its penalties, exclusion and draw of lots with it", () => {
  const fields = {
    teamIds: ["aurora"],
    penalties: [aPenalty("aurora"), aPenalty("borgo")],
    exclusions: [aWithdrawal("borgo")],
    tieOrders: [aDraw("borgo", "aurora")],
  };

  expect(withoutRulesOfLeavers(fields)).toEqual({
    teamIds: ["aurora"],
    penalties: [aPenalty("aurora")],
    exclusions: [],
    tieOrders: [],
  });
});

test.each([
  ["one team alone", [aDraw("aurora")], 0],
  ["a team that is not listed", [aDraw("aurora", "duomo")], 0],
  ["a team of another draw", [aDraw("aurora", "borgo"), aDraw("borgo", "colle")], 1],
])("a draw of lots cannot order %s", (_, tieOrders, index) => {
  const teamIds = ["aurora", "borgo", "colle"];

  expect(faultyPathsOf({ teamIds, tieOrders })).toEqual([`tieOrders.${index}.teamIds`]);
});

test.each(["prima", "seconda", "terza", "femminile", "u18"])("%s is a category", (category) => {
  expect(competitionSchema.parse({ ...FIELDS, category }).category).toBe(category);
});
