import { callsFor } from "./calls.js";

function choicesOf(kind, count) {
  const option = { fact: { kind }, match: { competitionName: "Eccellenza" } };
  return Array.from({ length: count }, () => ({ option }));
}

const sizesOf = (calls) => calls.map(({ chunk }) => chunk.length);

test("results go fifty at a time", () => {
  expect(sizesOf(callsFor(choicesOf("result", 120)))).toEqual([50, 50, 20]);
});

test("changes and postponements go in one call, which alerts a team once", () => {
  const choices = [...choicesOf("change", 60), ...choicesOf("postponed", 60)];

  expect(sizesOf(callsFor(choices))).toEqual([120]);
});
