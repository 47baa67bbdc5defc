import { formatMinute } from "../../../functions/domain/match/clock.js";
import { aFinishedMatch, afterMinutes, aLiveMatch } from "../../../tests/support/matchState.js";
import { momentAfter, momentBefore, momentMeantBy, momentOfTap } from "./moments.js";

const YOUTH_MATCH = { competition: { matchLength: 80 } };
const INTERVAL = aLiveMatch({ type: "endFirstHalf", at: afterMinutes(46.5) });

test("a step after the last minute of a half goes into its stoppage", () => {
  expect(momentAfter({ minute: 40, addedTime: 0 }, YOUTH_MATCH)).toEqual({
    minute: 40,
    addedTime: 1,
  });
});

test("45' is an ordinary minute in a match of 80", () => {
  expect(momentAfter({ minute: 45, addedTime: 0 }, YOUTH_MATCH)).toEqual({
    minute: 46,
    addedTime: 0,
  });
});

test("a step back uses up the stoppage first", () => {
  expect(momentBefore({ minute: 40, addedTime: 2 })).toEqual({ minute: 40, addedTime: 1 });
});

test("no step goes before the first minute", () => {
  expect(momentBefore({ minute: 1, addedTime: 0 })).toEqual({ minute: 1, addedTime: 0 });
});

test("a change in the interval reads 46'", () => {
  expect(formatMinute(momentOfTap("substitution", INTERVAL.match, afterMinutes(55)))).toBe("46'");
});

test.each([
  ["goal", 47, "in a first half whose clock is behind", "45+2'", aLiveMatch(), 40],
  ["goal", 47, "after an interval that was never tapped", "47'", aLiveMatch(), 65],
  ["goal", 70, "in the first half", "70'", aLiveMatch(), 40],
  ["goal", 47, "in the interval", "45+2'", INTERVAL, 50],
  ["substitution", 46, "in the interval", "46'", INTERVAL, 50],
  ["goal", 47, "after the match", "47'", aFinishedMatch(), 200],
  ["goal", 93, "after the match", "90+3'", aFinishedMatch(), 200],
])("a %s typed as %i %s reads %s", (type, minute, _, reading, { match }, minutesLater) => {
  const moment = momentMeantBy({ type, minute, addedTime: 0 }, match, afterMinutes(minutesLater));

  expect(formatMinute(moment)).toBe(reading);
});
