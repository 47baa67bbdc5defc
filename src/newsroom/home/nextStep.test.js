import { matchOwnersOf } from "../../../functions/domain/match/fixture.js";
import { nextStepOf } from "./nextStep.js";

const TODAY = "2026-10-18";

function screenFor(editorId, { liveCovered = true, ownerId, ...fields } = {}) {
  const match = {
    status: "scheduled",
    day: TODAY,
    competition: { liveCovered },
    ...matchOwnersOf("desk", { ownerId }),
    ...fields,
  };
  return nextStepOf(match, editorId, TODAY)?.to ?? null;
}

test("a reporter's match of today leads to the Console", () => {
  expect(screenFor("reporter", { ownerId: "reporter" })).toBe("Console");
});

test("a match left live yesterday still leads to the Console", () => {
  expect(screenFor("desk", { status: "live", day: "2026-10-17" })).toBe("Console");
});

test("the desk's missing result leads to its matchday's grid", () => {
  expect(screenFor("desk", { day: "2026-10-17" })).toBe("ResultsGrid");
});

test("a reporter's match with no live coverage leads to its own result", () => {
  expect(screenFor("reporter", { ownerId: "reporter", liveCovered: false })).toBe("ResultForm");
});

test.each([{ ownerId: "reporter" }, { day: "2026-10-19" }, { status: "finished" }])(
  "a match with %j asks nothing of the desk",
  (fields) => {
    expect(screenFor("desk", fields)).toBeNull();
  },
);
