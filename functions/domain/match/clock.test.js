import {
  afterMinutes,
  aLiveMatch,
  aScheduledMatch,
  play,
} from "../../../tests/support/matchState.js";
import { formatMinute, minuteAt } from "./clock.js";

const clockAfter = (minutes, { match }) => formatMinute(minuteAt(match, afterMinutes(minutes)));

test.each([
  [0, "1'"],
  [22.5, "23'"],
  [44.9, "45'"],
  [46.5, "45+2'"],
])("%s minutes after kick-off the clock reads %s", (minutes, reading) => {
  expect(clockAfter(minutes, aLiveMatch())).toBe(reading);
});

test("the second half of an 80-minute match starts at 41'", () => {
  const commands = [
    { type: "start" },
    { type: "endFirstHalf" },
    { type: "startSecondHalf", at: afterMinutes(55) },
  ];

  expect(clockAfter(55, play(aScheduledMatch({ category: "u15" }), ...commands))).toBe("41'");
});

test("a match started 7 minutes late and set to 7' reads 7'", () => {
  expect(clockAfter(0, aLiveMatch({ type: "setClock", minute: 7 }))).toBe("7'");
});

test("the clock of the second half cannot be set into the first", () => {
  const secondHalf = aLiveMatch({ type: "endFirstHalf" }, { type: "startSecondHalf" });

  expect(() => play(secondHalf, { type: "setClock", minute: 7 })).toThrow("comincia dal 46'");
});

test("the clock stands still while a match is suspended", () => {
  const state = aLiveMatch(
    { type: "suspend", at: afterMinutes(10) },
    { type: "resume", at: afterMinutes(40) },
  );

  expect(clockAfter(42, state)).toBe("13'");
});
