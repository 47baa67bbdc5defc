import { momentAfter, momentBefore } from "./moments.js";

const YOUTH_MATCH = { competition: { matchLength: 80 } };

test("a step after the last minute of a half goes into its stoppage", () => {
  expect(momentAfter({ minute: 40, addedTime: 0 }, YOUTH_MATCH)).toEqual({
    minute: 40,
    addedTime: 1,
  });
});

test("45' is an ordinary minute in a match of 80", () => {
  expect(momentAfter({ minute: 45, addedTime: 0 }, YOUTH_MATCH)).toEqual({
    minute: 46,
    addedTime: 0,
  });
});

test("a step back uses up the stoppage first", () => {
  expect(momentBefore({ minute: 40, addedTime: 2 })).toEqual({ minute: 40, addedTime: 1 });
});

test("no step goes before the first minute", () => {
  expect(momentBefore({ minute: 1, addedTime: 0 })).toEqual({ minute: 1, addedTime: 0 });
});
