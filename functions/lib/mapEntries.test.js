import { FieldValue } from "firebase-admin/firestore";
import { changedFields } from "./mapEntries.js";

test("an update holds only the fields that differ", () => {
  const before = { homeScore: 0, clock: { period: 1 }, venue: "Comunale" };
  const after = { homeScore: 1, clock: { period: 1 }, venue: null };

  expect(changedFields(before, after)).toEqual({ homeScore: 1, venue: null });
});

test("an update deletes a field that is gone", () => {
  expect(changedFields({ venue: "Comunale" }, {})).toStrictEqual({ venue: FieldValue.delete() });
});

test("an update sends only the id that a list gains at its end", () => {
  expect(changedFields({ ids: ["a"] }, { ids: ["a", "b"] })).toStrictEqual({
    ids: FieldValue.arrayUnion("b"),
  });
});

test.each([
  ["repeats an id", ["a", "b", "a"]],
  ["also loses one", ["b", "c"]],
])("an update sends the whole of a list that %s", (_, ids) => {
  expect(changedFields({ ids: ["a", "b"] }, { ids })).toStrictEqual({ ids });
});
