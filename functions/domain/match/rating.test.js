import fc from "fast-check";
import { aLineup, anEvent } from "../../../tests/support/league.js";
import { aFinishedMatch, aLiveMatch, play } from "../../../tests/support/matchState.js";
import { parseInput } from "../schema.js";
import {
  averageRating,
  bestFirst,
  performancesOf,
  RATINGS,
  ratingSchema,
  withRatings,
} from "./rating.js";

const LINEUP = aLineup("home", ["Rossi", "Bianchi"], ["Verdi"]);

test.each([1, 6.5, 10, null])("%s is a rating", (rating) => {
  expect(parseInput(ratingSchema, rating)).toBe(rating);
});

test.each([6.3, 11, 0.5, -6, "6"])("%p is refused with the scale", (rating) => {
  expect(() => parseInput(ratingSchema, rating)).toThrow("Il voto va da 1 a 10, a passi di 0,5.");
});

test("6, 6,5 and s.v. have no average", () => {
  expect(averageRating([6, 6.5, null])).toBeNull();
});

test("6, 6,5, s.v. and 7 average 6,50", () => {
  expect(averageRating([6, 6.5, null, 7])).toBe(6.5);
});

test("a sum of 114,5 over 20 rounds half up to 5,73", () => {
  expect(averageRating([...Array(9).fill(6), ...Array(11).fill(5.5)])).toBe(5.73);
});

test("an average agrees with rounding done in whole numbers", () => {
  const someRatings = fc.array(fc.constantFrom(...RATINGS), {
    minLength: 3,
    maxLength: 80,
    size: "max",
  });

  const property = fc.property(someRatings, (ratings) => {
    const halves = BigInt(ratings.reduce((sum, rating) => sum + rating * 2, 0));
    const count = BigInt(ratings.length);
    const hundredths = (halves * 100n + count) / (2n * count);
    expect(averageRating(ratings)).toBe(Number(hundredths) / 100);
  });

  fc.assert(property, { seed: 1921, numRuns: 500 });
});

test("an unused substitute cannot be rated", () => {
  expect(() => withRatings(aFinishedMatch(LINEUP), { Verdi: 6 })).toThrow(
    "Verdi non è sceso in campo: non può avere un voto.",
  );
});

test("a substitute who came on at 90+3' can be rated", () => {
  const change = { minute: 90, addedTime: 3, playerId: "Verdi", playerOutId: "Rossi" };
  const state = aFinishedMatch(LINEUP, anEvent("substitution", "aurora", change));

  expect(withRatings(state, { Verdi: 6 }).record.ratings).toEqual({ Verdi: 6 });
});

test("ratings wait for the final whistle", () => {
  expect(() => withRatings(aLiveMatch(LINEUP), { Rossi: 6 })).toThrow(
    "La partita è in corso: non puoi dare i voti.",
  );
});

test("s.v. takes one rating away and leaves the others", () => {
  const rated = withRatings(aFinishedMatch(LINEUP), { Rossi: 6, Bianchi: 7 });

  expect(withRatings(rated, { Rossi: null }).record.ratings).toEqual({ Bianchi: 7 });
});

test("a rated player who is moved to the bench shows no rating", () => {
  const rated = withRatings(aFinishedMatch(LINEUP), { Rossi: 6, Bianchi: 7 });

  const corrected = play(rated, aLineup("home", ["Bianchi"], ["Rossi"]));

  expect(performancesOf(corrected)).toMatchObject([{ playerId: "Bianchi", rating: 7 }]);
});

test("an own goal is not among a performance's goals", () => {
  const byRossi = ["goal", "penaltyGoal", "ownGoal"].map((type) =>
    anEvent(type, "aurora", { playerId: "Rossi" }),
  );

  expect(performancesOf(aFinishedMatch(LINEUP, ...byRossi))[0].goals).toBe(2);
});

test("of two equal ratings, the scorer's is the best", () => {
  const state = aFinishedMatch(LINEUP, anEvent("goal", "aurora", { playerId: "Bianchi" }));

  const [best] = bestFirst(performancesOf(withRatings(state, { Rossi: 7, Bianchi: 7 })));

  expect(best.playerId).toBe("Bianchi");
});
