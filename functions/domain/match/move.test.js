import { kickoffFieldsOf } from "./fixture.js";
import { moveBetween, withMovedFrom } from "./move.js";
import { describeMove } from "./moveLabels.js";

const TUESDAY = "2026-10-13";
const SATURDAY = "2026-10-17";
const SUNDAY = "2026-10-18";
const NOW = Date.parse(`${TUESDAY}T10:00:00Z`);
const COMUNALE = { id: "comunale", name: "Comunale" };
const ORATORIO = { id: "oratorio", name: "Oratorio" };

function aMatch({ day = SUNDAY, time = "10:30", ...fields } = {}) {
  return {
    status: "scheduled",
    teamIds: ["aurora", "borgo"],
    homeTeamId: "aurora",
    homeTeam: { shortName: "Aurora" },
    ground: COMUNALE,
    ...kickoffFieldsOf({ day, time }),
    ...fields,
  };
}

function changed(before, fields) {
  const after = { ...before, ...aMatch(fields) };
  return withMovedFrom(before, after, moveBetween(before, after, NOW));
}

test.each([
  [
    "Anticipata a sabato alle 18:00 (era domenica alle 10:30)",
    {},
    { day: SATURDAY, time: "18:00" },
  ],
  ["Posticipata a domenica alle 15:00 (era alle 10:30)", {}, { time: "15:00" }],
  [
    "Posticipata a domenica 25 ottobre alle 10:30 (era domenica alle 10:30)",
    {},
    { day: "2026-10-25" },
  ],
  ["Orario fissato: domenica alle 10:30", { time: null }, {}],
  ["Orario da definire (era domenica alle 10:30)", {}, { time: null }],
  ["Rinviata a data da destinarsi (era domenica alle 10:30)", {}, { status: "postponed" }],
  ["Rinvio annullato: si gioca domenica alle 10:30", { status: "postponed" }, {}],
  [
    "Si recupera domenica alle 10:30 (era domenica 4 ottobre alle 10:30)",
    { status: "postponed", day: "2026-10-04" },
    {},
  ],
  [
    "Riprende domenica alle 10:30",
    { status: "suspended", day: "2026-10-04" },
    { status: "suspended" },
  ],
  ["Nuovo campo: Oratorio (era Comunale)", {}, { ground: ORATORIO }],
  [
    "Nuovo campo: in casa di Borgo (era Comunale)",
    {},
    { homeTeamId: "borgo", homeTeam: { shortName: "Borgo" }, ground: null },
  ],
])("a move reads «%s»", (sentence, before, after) => {
  const move = moveBetween(aMatch(before), aMatch(after), NOW);

  expect(describeMove(move, aMatch(after), TUESDAY)).toBe(sentence);
});

test.each([
  ["a ground's corrected name", {}, { ground: { ...COMUNALE, name: "Comunale A" } }],
  ["a ground that is first named", { ground: null }, {}],
  ["a venue that becomes a ground", { ground: null, venue: "COMUNALE" }, {}],
  ["a corrected day in the past", { day: "2026-10-04" }, { day: "2026-10-03" }],
  [
    "a postponement entered days later",
    { day: "2026-10-11" },
    { day: "2026-10-11", status: "postponed" },
  ],
  ["a change to a withdrawn team's match", {}, { time: "15:00", voidReason: "withdrawn" }],
])("%s is no move", (_, before, after) => {
  expect(moveBetween(aMatch(before), aMatch(after), NOW)).toBeNull();
});

test("a new ground does not hide an earlier change of time", () => {
  const later = changed(aMatch(), { time: "15:00" });

  expect(changed(later, { time: "15:00", ground: ORATORIO }).movedFrom).toEqual({
    when: { status: "scheduled", day: SUNDAY, time: "10:30" },
    place: "Comunale",
  });
});

test("a match that is put back shows no change", () => {
  const later = changed(aMatch(), { time: "15:00" });

  expect(changed(later, { time: "10:30" })).not.toHaveProperty("movedFrom");
});

test("a match forgets its move at kick-off", () => {
  const later = changed(aMatch(), { time: "15:00" });

  expect(changed(later, { time: "15:00", status: "live" })).not.toHaveProperty("movedFrom");
});
