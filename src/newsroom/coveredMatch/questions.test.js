import { MINUTE, SECOND } from "../../../functions/domain/time.js";
import { anEvent } from "../../../tests/support/league.js";
import { afterMinutes, aLiveMatch } from "../../../tests/support/matchState.js";
import { finishQuestionOf, nextWhistleOf, undoQuestionOf } from "./questions.js";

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

describe("an undo", () => {
  const goal = { type: "goal", teamId: "aurora", minute: 12, addedTime: 0 };

  test("of a goal asks nothing", () => {
    expect(undoQuestionOf(goal)).toBeNull();
  });

  test("of the kick-off asks first", () => {
    const kickoff = { type: "periodStart", period: 1 };

    expect(undoQuestionOf(kickoff).title).toBe("Annullare il calcio d'inizio?");
  });
});
