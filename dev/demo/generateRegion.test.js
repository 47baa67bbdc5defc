import { minuteAt } from "../../functions/domain/match/clock.js";
import { seasonOf } from "../../functions/domain/time.js";
import { generateRegion } from "./generateRegion.js";

function aLeague(category) {
  return { id: category, name: "Élite", category, liveCovered: true, teamCount: 4, firstClub: 0 };
}

function matchesAt(now, plan) {
  const usual = { seed: 1, ownerId: "desk", leagues: [aLeague("u17")], seasonCount: 1 };
  return generateRegion({ ...usual, now, ...plan }).matches.map(({ match }) => match);
}

describe.each([
  ["in a season's first minute", "2027-07-01T00:00+02:00"],
  ["in a season's last minute", "2027-06-30T23:59+02:00"],
  ["just after Sunday's midnight", "2027-01-11T00:10+01:00"],
  ["in the hour that comes twice", "2027-10-31T02:50+01:00"],
])("%s", (_, instant) => {
  const matches = matchesAt(Date.parse(instant));

  test("two matches are live, at different minutes", () => {
    const live = matches.filter(({ status }) => status === "live");

    const minutes = live.map((match) => minuteAt(match, Date.parse(instant)).minute);
    expect(new Set(minutes).size).toBe(2);
  });

  test("no team plays twice in a day", () => {
    const teamDays = matches.flatMap(({ teamIds, day }) => teamIds.map((id) => `${id} ${day}`));

    expect(new Set(teamDays).size).toBe(24);
  });
});

test.each(["2027-07-12", "2027-08-15", "2027-06-25"])(
  "on %s every match falls within its own season",
  (day) => {
    const matches = matchesAt(Date.parse(day), { seasonCount: 2 });

    const strays = matches.filter((match) => seasonOf(match.kickoff) !== match.competition.season);
    expect(strays).toEqual([]);
  },
);

test("live matches kick off on the quarter hour, and each is at a minute of its own", () => {
  const now = Date.parse("2027-01-10T15:52+01:00");
  const matches = matchesAt(now, { leagues: [aLeague("u19"), aLeague("u17")] });

  const live = matches.filter(({ status }) => status === "live");
  expect(live.map((match) => [match.time, minuteAt(match, now).minute])).toEqual([
    ["14:30", 68],
    ["15:30", 22],
    ["14:30", 66],
    ["15:30", 20],
  ]);
});
