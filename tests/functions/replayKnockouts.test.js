import { guestsOf, legsOf, planOfSeason } from "../../dev/replay/knockouts.js";

const LEG = { homeSide: 0, homeScore: 1, awayScore: 1 };

function aSeasonWith(tie) {
  const ties = [{ id: "final", sides: [{ place: 1 }, { place: 2 }], legs: [LEG], ...tie }];
  return {
    season: "2021/22",
    matches: [{ home: "Aurora", away: "Borgo" }],
    knockouts: [{ name: "Play-off", rounds: [{ name: "Finale", ifLevel: "betterPlaced", ties }] }],
  };
}

const roundOf = (season) => planOfSeason(season, new Map()).stages[0].rounds[0];

test("after a league, a tie with no legs is one that the gap cancelled", () => {
  expect(roundOf(aSeasonWith({ legs: [] })).pointsGap).toBe(1);
});

test("a tie that had a shoot-out is decided by it, whatever its round says", () => {
  const season = aSeasonWith({ legs: [{ ...LEG, shootOut: [3, 4] }] });

  expect(roundOf(season).rules.ifLevel).toBe("shootOut");
});

test("a team that plays only a league's knock-out is a guest", () => {
  const season = aSeasonWith({ sides: [{ team: "Aurora" }, { team: "Colle" }] });

  expect(guestsOf(season)).toEqual(["Colle"]);
});

test("a second leg with the first one's host is turned round", () => {
  const [, second] = legsOf({ legs: [LEG, { homeSide: 0, homeScore: 2, awayScore: 0 }] });

  expect(second).toMatchObject({ homeScore: 0, awayScore: 2 });
});
