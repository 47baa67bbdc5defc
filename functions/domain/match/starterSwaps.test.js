import { aLineup, anEvent } from "../../../tests/support/league.js";
import { aFinishedMatch, play } from "../../../tests/support/matchState.js";
import { performancesOf, withRatings } from "./rating.js";

// Neri, number 1, scores and goes off for Riva at 60'.
const PLAYED = withRatings(
  aFinishedMatch(
    aLineup("home", ["neri", "sala"], ["riva", "testa"]),
    anEvent("goal", "aurora", { playerId: "neri" }),
    anEvent("substitution", "aurora", { playerOutId: "neri", playerId: "riva", minute: 60 }),
  ),
  { neri: 7, riva: 6 },
);

function performancesAfter(...commands) {
  const performances = performancesOf(play(PLAYED, ...commands));
  return Object.fromEntries(performances.map((performance) => [performance.playerId, performance]));
}

test("a wrong starter's events and rating pass to the right one", () => {
  const { neri, testa } = performancesAfter(aLineup("home", ["sala", "testa"], ["riva", "neri"]));

  expect(testa).toMatchObject({ minutesPlayed: 60, goals: 1, rating: 7 });
  expect(neri).toBeUndefined();
});

test("his overridden minutes pass too", () => {
  const override = { type: "overrideMinutes", playerId: "neri", minutes: 55 };

  const { testa } = performancesAfter(override, aLineup("home", ["sala", "testa"], ["riva"]));

  expect(testa.minutesPlayed).toBe(55);
});

test("a starter and his substitute who were taken for each other change places", () => {
  expect(performancesAfter(aLineup("home", ["riva", "sala"], ["neri"]))).toMatchObject({
    riva: { minutesPlayed: 60, goals: 1, rating: 7 },
    neri: { minutesPlayed: 30, goals: 0, rating: 6 },
  });
});

test("among several new starters, the events go with the shirt", () => {
  expect(performancesAfter(aLineup("home", ["ospite", "testa"], ["riva"]))).toMatchObject({
    ospite: { minutesPlayed: 60 },
    testa: { minutesPlayed: 90 },
  });
});

test("a substituted starter cannot leave the line-up with nobody in his place", () => {
  expect(() => play(PLAYED, aLineup("home", ["sala"], ["riva"]))).toThrow(
    "neri è stato sostituito: metti al suo posto un titolare",
  );
});
