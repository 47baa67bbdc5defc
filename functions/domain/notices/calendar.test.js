import { doubleRoundRobin } from "../../../dev/demo/roundRobin.js";
import { aPrintedCalendar } from "../../../tests/support/printedCalendar.js";
import { isCalendar, readCalendars } from "./calendar.js";

const TEAMS = ["AURORA", "BORGO - COLLE", "I GABBIANI", "UNION 91", "DUNE 1920", "ESTE sq.B"];
const NAMES = ["Aurora", "Borgo - Colle", "I Gabbiani", "Union 91", "Dune 1920", "Este sq.B"];

const titlesOf = ({ rows }) => rows.map((row) => `${row.matchday} ${row.home} v ${row.away}`);
const rowsOf = (...lines) => readCalendars(lines.join("\n"))[0].rows;

function seasonOf(names) {
  return doubleRoundRobin(names).flatMap((pairs, index) =>
    pairs.map(([home, away]) => `${index + 1} ${home} v ${away}`),
  );
}

describe.each(["I", "!", "|"])("with borders of %s", (border) => {
  test.each([1, 2, 3])("%i boxes a row give both halves of the season", (boxesPerRow) => {
    const [calendar] = readCalendars(aPrintedCalendar({ teams: TEAMS, border, boxesPerRow }));

    expect(titlesOf(calendar)).toEqual(seasonOf(NAMES));
  });
});

test("a text that lost its spacing in a PDF reads the same", () => {
  const text = aPrintedCalendar({ teams: TEAMS });

  expect(readCalendars(text.replace(/ +/g, " "))).toEqual(readCalendars(text));
});

test("a team that rests has no match, and the half is one matchday longer", () => {
  const [calendar] = readCalendars(aPrintedCalendar({ teams: TEAMS.slice(0, 5) }));

  expect(titlesOf(calendar)).toEqual(seasonOf(NAMES.slice(0, 5)));
});

test("each half has its own day and time", () => {
  expect(rowsOf(aPrintedCalendar({ teams: ["AURORA", "BORGO"] }))).toMatchObject([
    { day: "2026-09-06", time: "15:00" },
    { day: "2027-01-10", time: "14:30" },
  ]);
});

test("the list of grounds gives a club's home matches their ground, time and weekday", () => {
  const rows = rowsOf(
    aPrintedCalendar({ teams: ["AURORA", "BORGO"] }),
    "E L E N C O   C A M P I   D A   G I O C O",
    "| AURORA | 12 | COMUNALE  AURORA |       |        | VIA ROMA 1 |",
    "| BORGO  | 13 | LE QUERCE        | 18:00 | SABATO | VIA ALTA 2 |",
  );

  expect(rows).toMatchObject([
    { day: "2026-09-06", time: "15:00", venue: "Comunale Aurora", address: "Via Roma 1" },
    { day: "2027-01-09", time: "18:00", venue: "Le Querce", address: "Via Alta 2" },
  ]);
});

test("each girone of a file is a calendar of its own", () => {
  const titles = ["PRIMA CATEGORIA GIRONE: A", "GIOVANISSIMI UNDER 15 PROV.-TS GIRONE: B"];
  const text = titles.map((title) => aPrintedCalendar({ title, teams: TEAMS })).join("\n");

  expect(readCalendars(text)).toMatchObject([
    { name: "Prima Categoria Girone A" },
    { name: "Giovanissimi Under 15 Prov. TS Girone B" },
  ]);
});

test("a second team's name that was cut at 25 letters is completed from the first team's", () => {
  const teams = ["S.TELMO FOOTBALL ACADEMY", "S.TELMO FOOTBALL ACADSQ.B"];

  expect(rowsOf(aPrintedCalendar({ teams }))[0].away).toBe("S.Telmo Football Academy sq.B");
});

test.each([" - ", " "])("matchdays in a list, with «%s» between the clubs, are read", (between) => {
  const teams = ["REAL AURORA", "REAL BORGO 1912", "COLLE ALTO", "DUNE"];
  const lines = doubleRoundRobin(teams)
    .slice(0, 3)
    .flatMap((pairs, index) => [
      `${index + 1}a GIORNATA`,
      `A. 1${index}/10/2026 R. 1${index}/01/2027`,
      ...pairs.map((pair) => pair.join(between)),
    ]);

  const [calendar] = readCalendars(["CAMPIONATO DI UNDER 15 GIRONE -C-", ...lines].join("\n"));

  expect(calendar.name).toBe("Under 15 Girone C");
  expect(titlesOf(calendar)).toEqual(
    seasonOf(["Real Aurora", "Real Borgo 1912", "Colle Alto", "Dune"]),
  );
});

test("a date that does not exist is an error of its line", () => {
  const text = aPrintedCalendar({ teams: ["AURORA", "BORGO"] }).replace("06/09/26", "31/09/26");

  expect(readCalendars(text)[0].errors).toEqual([
    { row: 6, message: "La 1ª giornata non ha una data valida." },
  ]);
});

test("a block of results is no calendar", () => {
  expect(isCalendar("GARE DEL 17/01/2027\nGIRONE A - 1 Giornata - R\nA - B 2 - 1")).toBe(false);
});
