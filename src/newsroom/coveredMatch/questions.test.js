import { MINUTE, SECOND } from "../../../functions/domain/time.js";
import { nextWhistleOf, undoQuestionOf } from "./questions.js";

function aFirstHalf(status, stoppedAt = null) {
  return {
    status,
    competition: { matchLength: 90 },
    clock: { period: 1, startedAt: 0, stoppedAt },
  };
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

describe("an undo", () => {
  const goal = { type: "goal", teamId: "aurora", minute: 12, addedTime: 0 };

  test("asks nothing when it stands alone", () => {
    expect(undoQuestionOf(goal, { isDoubleTap: false })).toBeNull();
  });

  test("does not take a second event away unasked on a double tap", () => {
    expect(undoQuestionOf(goal, { isDoubleTap: true }).title).toBe("Annullare anche «Gol 12'»?");
  });
});
