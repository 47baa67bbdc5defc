import {
  boxesOf,
  canEnterResult,
  confirmationOf,
  faultOf,
  isChanged,
  nextEmptyBox,
  withTyped,
} from "./entries.js";

const anEntry = (home, away, scorers = null) => ({ home, away, scorers });
const aMatch = (fields) => ({
  ownerId: "desk",
  homeTeam: { shortName: "Aurora" },
  awayTeam: { shortName: "Borgo" },
  status: "scheduled",
  awarded: null,
  clock: null,
  reopened: false,
  ...fields,
});

test("a blank row is nothing to save", () => {
  expect(isChanged({ match: aMatch(), entry: anEntry("", "") })).toBe(false);
});

test("0–0 is a result to save", () => {
  expect(isChanged({ match: aMatch(), entry: anEntry("0", "0") })).toBe(true);
});

test("a stored result typed again is nothing to save", () => {
  const match = aMatch({ status: "finished", homeScore: 2, awayScore: 0 });

  expect(isChanged({ match, entry: anEntry("2", "0") })).toBe(false);
});

test("a result that is still in the outbox is nothing to save again", () => {
  const unsent = { command: { homeScore: 2, awayScore: 1 } };

  expect(isChanged({ match: aMatch(), unsent, entry: anEntry("2", "1") })).toBe(false);
});

test("the stored result typed over one that is still in the outbox is a change", () => {
  const match = aMatch({ status: "finished", homeScore: 2, awayScore: 0 });
  const unsent = { command: { homeScore: 2, awayScore: 1 } };

  expect(isChanged({ match, unsent, entry: anEntry("2", "0") })).toBe(true);
});

test.each([
  ["0", "25", null],
  ["2", "", "Mancano i gol di una delle due squadre."],
  ["", "", "Per togliere un risultato apri la partita e azzerala."],
  ["51", "0", "Gol: serve un numero intero da 0 a 50."],
])("the fault of '%s'–'%s' is %s", (home, away, fault) => {
  expect(faultOf(anEntry(home, away))).toBe(fault);
});

test.each([
  ["2,", "2"],
  ["03", "3"],
  ["0", "0"],
])("typing '%s' gives '%s'", (text, score) => {
  expect(withTyped(anEntry("", ""), "home", text).home).toBe(score);
});

test("emptying a row forgets its scorers", () => {
  const entry = anEntry("1", "", { home: [{ playerId: "rossi" }], away: [] });

  expect(withTyped(entry, "home", "")).toEqual(anEntry("", ""));
});

test("the focus skips closed rows and boxes that are filled", () => {
  const boxes = boxesOf([
    { match: { id: "first" }, entry: anEntry("1", ""), isOpen: true },
    { match: { id: "postponed" }, entry: anEntry("", ""), isOpen: false },
    { match: { id: "played" }, entry: anEntry("2", "2"), isOpen: true },
    { match: { id: "last" }, entry: anEntry("", ""), isOpen: true },
  ]);

  expect(nextEmptyBox(boxes, "first away").key).toBe("last home");
});

test.each([
  ["postponed", { status: "postponed" }],
  ["awarded", { status: "finished", awarded: { homeScore: 0, awayScore: 3 } }],
  ["covered live to its end", { status: "finished", clock: { period: 2 } }],
  ["on a day still to come", { day: "2026-10-19" }],
  ["a withdrawn team's", { voidReason: "withdrawn" }],
  ["a reporter's", { ownerId: "reporter" }],
])("a match that is %s takes no typed result", (_, fields) => {
  expect(canEnterResult("desk", aMatch(fields), "2026-10-18")).toBe(false);
});

test("an ordinary result is saved with no question", () => {
  expect(confirmationOf([{ match: aMatch(), entry: anEntry("2", "1") }])).toBeNull();
});

test("a result that would end a live match is asked about", () => {
  const row = { match: aMatch({ status: "live" }), entry: anEntry("2", "1") };

  expect(confirmationOf([row]).message).toBe(
    "Aurora 2–1 Borgo: la partita non è finita, e viene chiusa.",
  );
});
