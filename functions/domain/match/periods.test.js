import { anEvent, aResult } from "../../../tests/support/league.js";
import {
  afterMinutes,
  aLiveMatch,
  aScheduledMatch,
  play,
} from "../../../tests/support/matchState.js";
import { halfTimeScoreOf } from "./events.js";

const INTERVAL = { type: "endFirstHalf", at: afterMinutes(48) };
const RESTART = { type: "startSecondHalf", at: afterMinutes(63) };

function aGoal(fields, minutesAfterKickoff = 0) {
  return { ...anEvent("goal", "aurora", fields), at: afterMinutes(minutesAfterKickoff) };
}

function movedTo(goal, minute) {
  return {
    type: "editEvent",
    eventId: goal.id,
    event: { ...goal.event, minute, addedTime: 0 },
    at: goal.at,
  };
}

const goalIn = ({ record }) => record.events.find(({ type }) => type === "goal");
const halfTimeOf = ({ match, record }) => halfTimeScoreOf(match, record.events);

describe("47 typed in first-half stoppage", () => {
  const tapped = aGoal({ minute: 45, addedTime: 3 }, 47.5);
  const state = aLiveMatch(tapped, movedTo(tapped, 47), INTERVAL);

  test("is 45+2'", () => {
    expect(goalIn(state)).toMatchObject({ period: 1, minute: 45, addedTime: 2 });
  });

  test("counts in the half-time score", () => {
    expect(halfTimeOf(state)).toEqual({ homeScore: 1, awayScore: 0 });
  });
});

test("47 typed in the second half is not in the half-time score", () => {
  const state = aLiveMatch(INTERVAL, RESTART, aGoal({ minute: 47 }, 65));

  expect(halfTimeOf(state)).toEqual({ homeScore: 0, awayScore: 0 });
});

test("47 is in the second half when both whistles of the interval were forgotten", () => {
  expect(goalIn(aLiveMatch(aGoal({ minute: 47 }, 65)))).toMatchObject({ period: 2, minute: 47 });
});

test("a corrected minute takes its event to the other period", () => {
  const goal = aGoal({ minute: 50 }, 68);

  expect(goalIn(aLiveMatch(INTERVAL, RESTART, goal, movedTo(goal, 30))).period).toBe(1);
});

test("23+4' is refused", () => {
  expect(() => aLiveMatch(aGoal({ minute: 23, addedTime: 4 }))).toThrow(
    "Il recupero segue l'ultimo minuto di un tempo: 45' o 90'.",
  );
});

test("125' is accepted, in the last period", () => {
  expect(goalIn(aLiveMatch(aGoal({ minute: 125 })))).toMatchObject({ period: 2, minute: 125 });
});

test("there is no half-time score during the first half", () => {
  expect(halfTimeOf(aLiveMatch(aGoal({ minute: 10 })))).toBeNull();
});

test("there is no half-time score while a goal has no minute", () => {
  expect(halfTimeOf(play(aScheduledMatch(), aResult(1, 0)))).toBeNull();
});
