import { listOrderOf } from "../../../functions/domain/competitions/directory.js";
import { inListOrder } from "./inListOrder.js";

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

test("numbered gironi are listed by their number", () => {
  const matches = ["Girone 10", "Girone 2"].map((name) => aMatch(name, { name }));

  expect(idsOf(inListOrder(matches))).toEqual(["Girone 2", "Girone 10"]);
});

test("a matchday's matches are listed by kick-off", () => {
  const matches = [aMatch("late", { kickoff: 2 }), aMatch("early", { kickoff: 1 })];

  expect(idsOf(inListOrder(matches))).toEqual(["early", "late"]);
});
