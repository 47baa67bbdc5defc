import { listOrderOf } from "../../../functions/domain/competitions/directory.js";
import { inListOrder, sectionedItemsOf } from "./matchSections.js";

function aMatch(id, { category = "u17", name = "A", matchday = 1, kickoff = 0 } = {}) {
  const competition = { listOrder: listOrderOf({ category, name }) };
  return { id, competitionId: name, competition, matchday, kickoff };
}

const idsOf = (items) => items.map(({ id }) => id);

test("matches are listed from the top category down", () => {
  const matches = ["other", "u14", "u19", "promozione"].map((category) =>
    aMatch(category, { category }),
  );

  expect(idsOf(inListOrder(matches))).toEqual(["promozione", "u19", "u14", "other"]);
});

test("a matchday's matches are listed by kick-off", () => {
  const matches = [aMatch("late", { kickoff: 2 }), aMatch("early", { kickoff: 1 })];

  expect(idsOf(inListOrder(matches))).toEqual(["early", "late"]);
});

test("a recovered match stands under its own matchday's heading", () => {
  const matches = [aMatch("recovered", { matchday: 13 }), aMatch("regular", { matchday: 18 })];

  expect(idsOf(sectionedItemsOf(matches))).toEqual(["A/13", "recovered", "A/18", "regular"]);
});

test("a heading shows once, even when its matches arrive apart", () => {
  const matches = [aMatch("first"), aMatch("other", { name: "B" }), aMatch("second")];

  expect(idsOf(sectionedItemsOf(matches))).toEqual(["A/1", "first", "second", "B/1", "other"]);
});
