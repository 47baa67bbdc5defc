import { halfTimeScoreOf } from "../../../functions/domain/match/events.js";
import { DAY } from "../../../functions/domain/time.js";
import { anEvent } from "../../../tests/support/league.js";
import {
  aFinishedMatch,
  afterMinutes,
  aLiveMatch,
  aScheduledMatch,
  play,
} from "../../../tests/support/matchState.js";
import {
  earlyKickoffQuestionOf,
  intervalShotQuestionOf,
  lateMinuteQuestionOf,
  longMinutesQuestionOf,
} from "./unlikely.js";

test("a kick-off six weeks early is asked about, with the match's day", () => {
  const question = earlyKickoffQuestionOf(aScheduledMatch().match, afterMinutes(0) - 42 * DAY);

  expect(question.message).toBe("Aurora – Borgo è in calendario per domenica 18 ottobre 2026.");
});

test("a kick-off an hour early is not asked about", () => {
  expect(earlyKickoffQuestionOf(aScheduledMatch().match, afterMinutes(-60))).toBeNull();
});

test("125' is asked about in a match of 90", () => {
  expect(lateMinuteQuestionOf(aLiveMatch(), { minute: 125 }).title).toBe("Davvero al minuto 125?");
});

test.each([90, null, 131])("minute %s is not asked about", (minute) => {
  expect(lateMinuteQuestionOf(aLiveMatch(), { minute })).toBeNull();
});

test("115 minutes are asked about in a match of 90, and 90 are not", () => {
  const rows = [
    { name: "Riva", minutes: 115 },
    { name: "Neri", minutes: 90 },
  ];

  expect(longMinutesQuestionOf(aFinishedMatch(), rows).message).toBe(
    "La partita dura 90', e hai dato 115' a Riva.",
  );
});

describe("in the interval", () => {
  const interval = aLiveMatch({ type: "endFirstHalf" });
  const tapped = (type) => anEvent(type, "aurora", { minute: 45, addedTime: 2 });

  test.each([
    ["Nel primo", 1, "halftime"],
    ["Nel secondo", 0, "live"],
  ])("a goal answered «%s» leaves %i–0 at half-time, and the match %s", (answer, goals, status) => {
    const { options } = intervalShotQuestionOf(interval.match, tapped("goal"));

    const { match, record } = play(
      interval,
      ...options.find(({ label }) => label === answer).value,
    );

    expect(match).toMatchObject({ status, homeScore: 1 });
    expect(halfTimeScoreOf(match, record.events).homeScore).toBe(goals);
  });

  test("a card is not asked about", () => {
    expect(intervalShotQuestionOf(interval.match, tapped("red"))).toBeNull();
  });
});
