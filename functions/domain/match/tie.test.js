import { aTie } from "../../../tests/support/ties.js";
import { decideTie } from "./tie.js";

function aLeg(homeScore, awayScore, tie, fields) {
  const teams = { homeTeamId: "aurora", awayTeamId: "borgo" };
  return { ...teams, status: "live", homeScore, awayScore, tie: aTie(tie), ...fields };
}

function afterFirstLeg(homeScore, awayScore, rules) {
  return { leg: 2, firstLeg: { homeScore, awayScore }, rules: { legs: 2, ...rules } };
}

test("a first leg decides nothing", () => {
  const leg = aLeg(5, 0, { rules: { legs: 2 } });

  expect(decideTie(leg)).toMatchObject({ winnerId: null, needs: "secondLeg" });
});

test("a second leg waits for the result of the first", () => {
  const leg = aLeg(5, 0, { leg: 2, rules: { legs: 2 } });

  expect(decideTie(leg)).toMatchObject({ winnerId: null, needs: "firstLeg" });
});

test("two legs are added up", () => {
  expect(decideTie(aLeg(1, 0, afterFirstLeg(0, 2)))).toMatchObject({
    aggregate: { homeScore: 1, awayScore: 2 },
    winnerId: "borgo",
    reason: "aggregate",
  });
});

test("away goals decide a level tie before extra time, where they count", () => {
  const leg = aLeg(1, 0, afterFirstLeg(1, 2, { awayGoals: true }));

  expect(decideTie(leg)).toMatchObject({ winnerId: "aurora", reason: "awayGoals" });
});

test("where away goals do not count, a level tie goes to extra time", () => {
  expect(decideTie(aLeg(1, 0, afterFirstLeg(1, 2))).needs).toBe("extraTime");
});

test("a tie that is still level after extra time goes to a shoot-out, whatever its away goals", () => {
  const leg = aLeg(2, 2, afterFirstLeg(1, 1, { awayGoals: true }), { extraTime: true });

  expect(decideTie(leg).needs).toBe("shootOut");
});

test("a shoot-out decides a level tie", () => {
  const leg = aLeg(1, 1, {}, { shootOut: { homeScore: 2, awayScore: 4 } });

  expect(decideTie(leg)).toMatchObject({ winnerId: "borgo", reason: "shootOut" });
});

test("after 0–2 and 2–0 with no extra time, the side that was higher in the league goes through", () => {
  const tie = afterFirstLeg(0, 2, { extraPeriodLength: null, ifLevel: "betterPlaced" });
  const leg = aLeg(2, 0, { ...tie, betterPlacedId: "borgo" });

  expect(decideTie(leg)).toMatchObject({ winnerId: "borgo", reason: "betterPlaced" });
});

test("an awarded leg counts in place of what happened on the pitch", () => {
  const awarded = { homeScore: 0, awayScore: 3 };
  const leg = aLeg(1, 1, {}, { shootOut: { homeScore: 4, awayScore: 2 }, awarded });

  expect(decideTie(leg).winnerId).toBe("borgo");
});

test("nobody goes through from a tie that both sides lose by award", () => {
  const awarded = { homeScore: 0, awayScore: 3, bothLose: true };

  expect(decideTie(aLeg(1, 0, {}, { awarded }))).toMatchObject({ winnerId: null, needs: null });
});
