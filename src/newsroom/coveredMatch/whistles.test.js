import { MINUTE, SECOND } from "../../../functions/domain/time.js";
import { anEvent } from "../../../tests/support/league.js";
import {
  afterMinutes,
  aLiveMatch,
  aScheduledLeg,
  play,
  TO_LAST_PERIOD,
  TO_SECOND_HALF,
} from "../../../tests/support/matchState.js";
import { finishQuestionOf, nextWhistleOf, otherWhistlesOf } from "./whistles.js";

function aFirstHalf(status, stoppedAt = null) {
  const clock = { period: 1, startedAt: 0, stoppedAt };
  return { match: { status, competition: { matchLength: 90 }, clock } };
}

test("the first half ends with no question once its time is up", () => {
  expect(nextWhistleOf(aFirstHalf("live"), 46 * MINUTE)).toMatchObject({
    type: "endFirstHalf",
    question: null,
  });
});

test("ending the first half early is asked about, with the clock's minute", () => {
  expect(nextWhistleOf(aFirstHalf("live"), SECOND).question.message).toBe(
    "Il cronometro segna 1'.",
  );
});

test("the second half starts with no question after a real interval", () => {
  expect(nextWhistleOf(aFirstHalf("halftime", 46 * MINUTE), 60 * MINUTE)).toMatchObject({
    type: "startSecondHalf",
    question: null,
  });
});

test("a double tap does not start the second half unasked", () => {
  const { question } = nextWhistleOf(aFirstHalf("halftime", 46 * MINUTE), 46 * MINUTE + SECOND);

  expect(question.title).toBe("Iniziare già il secondo tempo?");
});

describe("the final whistle", () => {
  const secondHalf = aLiveMatch(
    { type: "endFirstHalf" },
    { type: "startSecondHalf", at: afterMinutes(45) },
  );

  test("asks at 84' whether the match ended there", () => {
    expect(finishQuestionOf(secondHalf, afterMinutes(83.5)).options).toEqual([
      { label: "Giocata per intero", value: [{ type: "finish" }] },
      { label: "Finita dopo 84'", value: [{ type: "finish", endMinute: 84 }] },
    ]);
  });

  test("only asks to be confirmed at 85'", () => {
    expect(finishQuestionOf(secondHalf, afterMinutes(84.5)).title).toBe("Fischio finale?");
  });

  test("never offers to end the match before its last event", () => {
    const state = aLiveMatch(anEvent("goal", "aurora", { minute: 30 }));

    expect(finishQuestionOf(state, afterMinutes(2)).title).toBe("È finita al minuto 30?");
  });
});

describe("as a tie's time runs out", () => {
  const TIME_UP = afterMinutes(50);
  const SECOND_LEG = { leg: 2, rules: { legs: 2 } };
  const GOAL = anEvent("goal", "aurora");

  test.each([
    ["level after 90'", {}, TO_SECOND_HALF, "Supplementari"],
    ["level after 120'", {}, TO_LAST_PERIOD, "Rigori"],
    ["level with no extra time", { rules: { extraPeriodLength: null } }, TO_SECOND_HALF, "Rigori"],
    [
      "level on aggregate",
      { ...SECOND_LEG, firstLeg: { homeScore: 1, awayScore: 2 } },
      [...TO_SECOND_HALF, GOAL],
      "Supplementari",
    ],
    ["level in a first leg", { rules: { legs: 2 } }, TO_SECOND_HALF, "Fischio finale"],
    [
      "level with a better-placed side",
      { rules: { ifLevel: "betterPlaced" }, betterPlacedId: "aurora" },
      TO_LAST_PERIOD,
      "Fischio finale",
    ],
    ["at 1–0", {}, [...TO_SECOND_HALF, GOAL], "Fischio finale"],
  ])("%s, the key is the one that its round gives", (_, tie, commands, label) => {
    expect(nextWhistleOf(play(aScheduledLeg(tie), ...commands), TIME_UP).label).toBe(label);
  });

  test("the menu offers extra time and a shoot-out while the first leg is unknown", () => {
    const state = play(aScheduledLeg(SECOND_LEG), ...TO_SECOND_HALF);

    expect(otherWhistlesOf(state, TIME_UP).map(({ label }) => label)).toEqual([
      "Supplementari",
      "Rigori",
    ]);
  });
});
