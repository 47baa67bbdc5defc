import { packSchedule, unpackSchedule } from "./matchdayList.js";
import {
  currentMatchday,
  daysAround,
  matchdaysOf,
  nearestDay,
  restingTeamIds,
} from "./schedule.js";

const on = (matchday, ...days) => days.map((day) => ({ matchday, day }));
const between = (homeTeamId, awayTeamId, matchday = 1) => ({ matchday, homeTeamId, awayTeamId });

describe("a schedule that is packed for phones", () => {
  const derby = { ...between("aurora", "borgo"), day: "2026-10-18" };
  const recovery = { ...between("colle", "dora"), day: "2026-11-25" };
  const final = { ...between("dora", "aurora", 101), day: "2027-05-16", round: "Finale" };

  test("keeps each match's matchday, day, round and teams", () => {
    const stored = packSchedule({ matches: { derby, final, recovery } });

    expect(unpackSchedule(stored)).toMatchObject([derby, final, recovery]);
  });

  test("is the same in whatever order its matches were stored", () => {
    expect(packSchedule({ matches: { recovery, derby } })).toEqual(
      packSchedule({ matches: { derby, recovery } }),
    );
  });
});

describe("matchdays", () => {
  test("are in the order of their numbers", () => {
    const entries = [...on(10, "2026-11-15"), ...on(9, "2026-11-08")];

    expect(matchdaysOf(entries).map(({ matchday }) => matchday)).toEqual([9, 10]);
  });

  test("keep their day when one match is brought forward and one is recovered", () => {
    const entries = on(6, "2026-11-25", "2026-10-18", "2026-10-17", "2026-10-18");

    expect(matchdaysOf(entries)).toEqual([{ matchday: 6, day: "2026-10-18" }]);
  });
});

describe("the current matchday", () => {
  const entries = [
    ...on(13, "2026-12-06", "2026-12-06", "2027-01-20"),
    ...on(18, "2027-01-17"),
    ...on(19, "2027-01-24"),
  ];

  test("does not go back when an earlier match is recovered", () => {
    expect(currentMatchday(entries, "2027-01-20")).toBe(18);
  });

  test("moves on the day that the next one is played", () => {
    expect(currentMatchday(entries, "2027-01-24")).toBe(19);
  });

  test("is the first before the season starts", () => {
    expect(currentMatchday(entries, "2026-08-01")).toBe(13);
  });

  test("is null while there is no schedule", () => {
    expect(currentMatchday(unpackSchedule(null), "2026-08-01")).toBeNull();
  });
});

describe("who rests", () => {
  const FOUR = ["aurora", "borgo", "colle", "duomo"];

  function restingIn(entries, teamIds, reason) {
    const exclusions = reason ? [{ teamId: "duomo", reason }] : [];
    return restingTeamIds(entries, { teamIds, exclusions }, 1);
  }

  const bothMatches = [between("aurora", "borgo"), between("colle", "duomo")];

  test("the one left out of an odd number", () => {
    const entries = [between("aurora", "borgo"), between("borgo", "colle", 2)];

    expect(restingIn(entries, ["aurora", "borgo", "colle"])).toEqual(["colle"]);
  });

  test("nobody when all play", () => {
    expect(restingIn(bothMatches, FOUR)).toEqual([]);
  });

  test("nobody while some matches are still to be entered", () => {
    expect(restingIn([between("aurora", "borgo")], [...FOUR, "erta"])).toEqual([]);
  });

  test("a withdrawn team's opponent, as well as the odd one out", () => {
    expect(restingIn(bothMatches, [...FOUR, "erta"], "withdrawn")).toEqual(["colle", "erta"]);
  });

  test("a withdrawn team's opponent, after their match is deleted", () => {
    expect(restingIn([between("aurora", "borgo")], FOUR, "withdrawn")).toEqual(["colle"]);
  });

  test("only a withdrawn team's opponent while some matches are still to be entered", () => {
    expect(restingIn([between("colle", "duomo")], FOUR, "withdrawn")).toEqual(["colle"]);
  });

  test("not the opponent of a team that plays fuori classifica", () => {
    expect(restingIn(bothMatches, FOUR, "outOfRanking")).toEqual([]);
  });
});

describe("days with matches", () => {
  const days = ["2026-10-24", "2026-10-11", "2026-10-18", "2026-11-01"];

  test("the days around a day leave that day out", () => {
    expect(daysAround(days, "2026-10-18")).toEqual({ previous: "2026-10-11", next: "2026-10-24" });
  });

  test.each([
    ["a day with matches", "2026-10-18", "2026-10-18"],
    ["the day after one", "2026-10-19", "2026-10-18"],
    ["a day halfway between two", "2026-10-21", "2026-10-24"],
    ["a day before the season", "2026-08-01", "2026-10-11"],
    ["a day after the season", "2027-06-01", "2026-11-01"],
  ])("the nearest to %s, %s, is %s", (description, day, nearest) => {
    expect(nearestDay(days, day)).toBe(nearest);
  });

  test("with no matches, the nearest day is the day itself", () => {
    expect(nearestDay([], "2026-10-18")).toBe("2026-10-18");
  });
});
