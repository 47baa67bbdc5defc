import { EMPTY_RECORD } from "../../../functions/domain/match/matchRecord.js";
import { candidatesFor } from "./candidates.js";

const SHIRTS = { neri: 9, alba: 1, conti: 4, dini: 12, esposito: 13 };
const LINEUP = {
  players: Object.entries(SHIRTS).map(([playerId, shirtNumber]) => ({
    playerId,
    shirtNumber,
    starter: shirtNumber < 12,
  })),
};
const ROSTERS = { home: [{ id: "alba", name: "alba" }], away: [] };

function anEvent(type, minute, fields) {
  return { type, minute, addedTime: 0, teamId: "aurora", playerId: null, ...fields };
}

const DINI_FOR_NERI = anEvent("substitution", 60, {
  id: "change",
  playerId: "dini",
  playerOutId: "neri",
});

function offered(event, { field = "playerId", events = [DINI_FOR_NERI], lineup = LINEUP } = {}) {
  const match = { homeTeamId: "aurora", awayTeamId: "borgo", competition: { matchLength: 90 } };
  const record = {
    ...EMPTY_RECORD,
    events: events.map((stored, index) => ({ id: `event${index}`, createdAt: 1, ...stored })),
    lineups: { home: lineup, away: null },
    people: Object.fromEntries(Object.keys(SHIRTS).map((id) => [id, { name: id }])),
  };
  const groups = candidatesFor({ match, record }, event, field, ROSTERS);
  return Object.fromEntries(
    groups.map(({ title, players }) => [title, players.map(({ id }) => id)]),
  );
}

test("a goal offers those who are on the pitch by shirt number, and then the bench", () => {
  expect(offered(anEvent("goal", 60))).toEqual({
    "In campo": ["alba", "conti", "dini"],
    "In panchina": ["neri", "esposito"],
  });
});

test("an earlier goal offers those who were on the pitch at its minute", () => {
  expect(offered(anEvent("goal", 30))["In campo"]).toEqual(["alba", "conti", "neri"]);
});

test("a goal with no minute offers the whole line-up", () => {
  expect(offered(anEvent("goal", null))).toEqual({
    "In distinta": ["alba", "conti", "neri", "dini", "esposito"],
  });
});

test("a card offers the bench too, but nobody who was sent off", () => {
  const events = [anEvent("red", 20, { playerId: "conti" })];

  expect(offered(anEvent("yellow", 30), { events })).toEqual({
    "In campo": ["alba", "neri"],
    "In panchina": ["dini", "esposito"],
  });
});

test("coming on offers the unused bench before those who went off", () => {
  expect(offered(anEvent("substitution", 70))).toEqual({
    "In panchina": ["esposito"],
    "Già usciti": ["neri"],
  });
});

test("a substitution being corrected offers the pitch as it was before it", () => {
  expect(offered(DINI_FOR_NERI, { field: "playerOutId" })).toEqual({
    "In campo": ["alba", "conti", "neri"],
  });
});

test("a substitution moved after one that depends on it offers the rest of the line-up", () => {
  const events = [
    DINI_FOR_NERI,
    anEvent("substitution", 70, { playerId: "esposito", playerOutId: "dini" }),
  ];

  expect(offered({ ...DINI_FOR_NERI, minute: 80 }, { events })).toEqual({
    "In distinta": ["alba", "conti", "dini", "esposito"],
  });
});

test("a side with no line-up offers its roster and whoever its events name", () => {
  const events = [anEvent("goal", 5, { playerId: "neri" })];

  expect(offered(anEvent("goal", 30), { events, lineup: null })).toEqual({
    Rosa: ["alba", "neri"],
  });
});
