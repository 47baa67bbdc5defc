import { aScheduledLeg, aScheduledMatch, play } from "../../../tests/support/matchState.js";
import {
  boxesOf,
  commandOf,
  confirmationOf,
  isChanged,
  rowFaultOf,
  savedEntryOf,
} from "./entries.js";

const FOUR_TWO = { homeShootOut: "4", awayShootOut: "2" };

function aRow(home, away, fields, { match } = aScheduledLeg()) {
  return { match, isOpen: true, entry: { home, away, scorers: null, ...fields } };
}

test("a level tie has two more boxes", () => {
  expect(boxesOf([aRow("1", "1")])).toHaveLength(4);
});

test("a league's draw has none", () => {
  expect(boxesOf([aRow("1", "1", {}, aScheduledMatch())])).toHaveLength(2);
});

test("a level tie is saved with its round's extra time and its shoot-out", () => {
  expect(commandOf(aRow("1", "1", FOUR_TWO))).toMatchObject({
    extraTime: true,
    shootOut: { homeScore: 4, awayScore: 2 },
  });
});

test("a score that is no longer level leaves its shoot-out out", () => {
  expect(commandOf(aRow("2", "1", FOUR_TWO))).toMatchObject({ extraTime: false, shootOut: null });
});

test.each([
  ["4", "", "Mancano i rigori di una delle due squadre."],
  ["4", "4", "I rigori non possono finire in parità."],
  ["3", "0", null],
])("the fault of a shoot-out of '%s'–'%s' is %s", (homeShootOut, awayShootOut, fault) => {
  expect(rowFaultOf(aRow("1", "1", { homeShootOut, awayShootOut }))).toBe(fault);
});

test("a level tie with no shoot-out is asked about", () => {
  expect(confirmationOf([aRow("1", "1")]).message).toBe(
    "Aurora 1–1 d.t.s. Borgo: senza i rigori non passa nessuno.",
  );
});

test.each([
  [{}, false],
  [{ awayShootOut: "3" }, true],
  [{ extraTime: false }, true],
])("for a stored shoot-out with %j, being changed is %s", (typed, expected) => {
  const { match } = play(aScheduledLeg(), commandOf(aRow("1", "1", FOUR_TWO)));

  expect(isChanged({ match, entry: { ...savedEntryOf({ match }), ...typed } })).toBe(expected);
});
