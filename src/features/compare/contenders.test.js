import { teamsOf } from "./contenders.js";

const AURORA = { id: "aurora", name: "Aurora" };
const BORGO = { id: "borgo", name: "Borgo" };
const TRANSFERRED = {
  player: { teamId: "castello", teamName: "Castello" },
  seasons: [
    { season: "2025/26", spells: [{ team: AURORA }] },
    { season: "2026/27", spells: [{ team: AURORA }, { team: AURORA }, { team: BORGO }] },
  ],
};

test("a transferred player is compared under the team that his figures come from", () => {
  expect(teamsOf(TRANSFERRED, "2025/26")).toEqual([AURORA]);
});

test("a season for two teams names each of them once", () => {
  expect(teamsOf(TRANSFERRED, "2026/27")).toEqual([AURORA, BORGO]);
});

test("a season with no match names the present team", () => {
  expect(teamsOf(TRANSFERRED, "2024/25")).toEqual([{ id: "castello", name: "Castello" }]);
});
