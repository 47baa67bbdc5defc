import { undoQuestionOf } from "./questions.js";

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
