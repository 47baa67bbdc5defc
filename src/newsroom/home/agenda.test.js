import { kickoffOf } from "../../../functions/domain/time.js";
import { agendaRowsOf, nextAssignmentsOf, rowOf } from "./agenda.js";

const SATURDAY = "2026-10-17";
const SUNDAY = "2026-10-18";
const MONDAY = "2026-10-19";

function aMatch(id, day, { time = "15:00", status = "scheduled" } = {}) {
  return { id, day, status, kickoff: kickoffOf(day, time) };
}

const aList = (data, state) => ({ data, hasNextPage: false, dataUpdatedAt: 1, ...state });

function sundayAgendaOf(lists) {
  const empty = { today: aList([]), overdue: aList([]), upcoming: aList([]) };
  return agendaRowsOf({ ...empty, ...lists }, SUNDAY).map((row) => row.title ?? row.id);
}

test("today's matches come first, then missing results, then what is to come", () => {
  const lists = {
    upcoming: aList([aMatch("next", MONDAY)]),
    overdue: aList([aMatch("missing", SATURDAY)]),
    today: aList([aMatch("now", SUNDAY)]),
  };

  expect(sundayAgendaOf(lists)).toEqual([
    "Oggi",
    "now",
    "Risultati mancanti",
    "missing",
    "Prossime partite",
    "next",
  ]);
});

test("a match of today that is over makes way for those still to cover", () => {
  const morning = aMatch("morning", SUNDAY, { time: "10:00", status: "finished" });

  expect(sundayAgendaOf({ today: aList([morning, aMatch("afternoon", SUNDAY)]) })).toEqual([
    "Oggi",
    "afternoon",
    "morning",
  ]);
});

test("lists that were read on Saturday are filed anew on Sunday", () => {
  const lists = {
    today: aList([aMatch("over", SATURDAY, { status: "finished" }), aMatch("missing", SATURDAY)]),
    upcoming: aList([aMatch("now", SUNDAY)]),
  };

  expect(sundayAgendaOf(lists)).toEqual(["Oggi", "now", "Risultati mancanti", "missing"]);
});

test("a match that is in two lists is shown once, as it was read last", () => {
  const lists = {
    today: aList([aMatch("moved", SUNDAY)], { dataUpdatedAt: 2 }),
    upcoming: aList([aMatch("moved", MONDAY)]),
  };

  expect(sundayAgendaOf(lists)).toEqual(["Oggi", "moved"]);
});

test("a section with another page ends with a row that reads it", () => {
  const today = aList([aMatch("now", SUNDAY)], { hasNextPage: true });

  expect(sundayAgendaOf({ today })).toEqual(["Oggi", "now", "more today"]);
});

test("a reporter's next assignments are all those still to play, not only the first", () => {
  const matches = [
    aMatch("played", SUNDAY, { status: "finished" }),
    aMatch("afternoon", SUNDAY),
    aMatch("tomorrow", MONDAY),
  ];
  const rows = matches.map((match) =>
    rowOf({ ...match, ownerId: "rita", competitionOwnerId: "desk" }),
  );

  expect(nextAssignmentsOf(rows, "rita", SUNDAY).map(({ id }) => id)).toEqual([
    "afternoon",
    "tomorrow",
  ]);
});

test("a withdrawn team's match is no missing result", () => {
  const calledOff = { ...aMatch("called off", SATURDAY), voidReason: "withdrawn" };

  expect(sundayAgendaOf({ overdue: aList([calledOff]) })).toEqual([]);
});
