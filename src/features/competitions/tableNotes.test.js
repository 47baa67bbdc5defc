import { legendOf, tableNotesOf, tieOrderNotesOf, zoneAt } from "./tableNotes.js";

const ZONES = [
  { kind: "playoff", from: 2, to: 4 },
  { kind: "promotion", from: 1, to: 1 },
];
const PENALTY = { teamId: "aurora", points: 1, reason: "Rinuncia" };

function aCompetition(rules) {
  const teams = { aurora: { name: "Aurora" } };
  return { teams, penalties: [], exclusions: [], tieBreak: "goalDifference", ...rules };
}

test("a zone holds its first and last positions and no others", () => {
  const labels = [1, 2, 4, 5].map((position) => zoneAt(ZONES, position)?.label);

  expect(labels).toEqual(["Promozione", "Play-off", "Play-off", undefined]);
});

test("an excluded team is in no zone", () => {
  expect(zoneAt(ZONES, null)).toBeNull();
});

test("the legend names each zone's positions, from the top", () => {
  expect(legendOf(ZONES).map(({ label }) => label)).toEqual([
    "Promozione (1°)",
    "Play-off (2°–4°)",
  ]);
});

test("a penalty is noted with its reason", () => {
  expect(tableNotesOf(aCompetition({ penalties: [PENALTY] }), null)).toEqual([
    "* Aurora: 1 punto di penalizzazione (Rinuncia).",
  ]);
});

test("the home table notes no penalty, since it counts none", () => {
  expect(tableNotesOf(aCompetition({ penalties: [PENALTY] }), "home")).toEqual([]);
});

test("the classifica avulsa is noted, since the columns do not explain its order", () => {
  expect(tableNotesOf(aCompetition({ tieBreak: "headToHead" }), null)).toEqual([
    "A pari punti decide la classifica avulsa.",
  ]);
});

describe("a draw of lots", () => {
  const competition = {
    teams: { aurora: { name: "Aurora" }, borgo: { name: "Borgo" } },
    tieOrders: [{ reason: "lots", teamIds: ["borgo", "aurora"] }],
  };

  test("is noted with the order that it gave", () => {
    const rows = ["borgo", "aurora"].map((teamId) => ({ teamId, settledBy: "lots" }));

    expect(tieOrderNotesOf(competition, rows)).toEqual([
      "Ordine deciso dal sorteggio: Borgo, Aurora.",
    ]);
  });

  test("is not noted under a table that it does not order", () => {
    expect(tieOrderNotesOf(competition, [{ teamId: "aurora" }, { teamId: "borgo" }])).toEqual([]);
  });
});
