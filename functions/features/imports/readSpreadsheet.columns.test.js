import { aWorkbook } from "../../../tests/support/workbooks.js";
import { readSource } from "./readSource.js";
import { readSpreadsheet } from "./readSpreadsheet.js";

const read = (...lines) => readSpreadsheet("calendar", { text: lines.join("\n") });

const MATCH = {
  matchday: 2,
  day: "2026-09-13",
  time: "15:30",
  home: "Aurora",
  away: "Borgo",
  homeScore: 3,
  awayScore: 1,
};

describe("columns", () => {
  test.each([
    [
      "N. giornata;Data della gara;Ora di gioco;Squadra ospitante;Squadra ospitata;Ris.",
      "Aurora;Borgo;3-1",
    ],
    ["Round Number;Date;Time;Home Team;Away Team;Result", "Aurora;Borgo;3 - 1"],
    ["giornata;data;ora;squadra_casa;squadraTrasferta;GolCasa;GolTrasferta", "Aurora;Borgo;3;1"],
    ["Turno;Giorno;Ore;Squadra;Squadra;Reti;Reti", "Aurora;Borgo;3;1"],
    ["Giornata;Data (gg/mm/aaaa);Ora;Partita;Risultato", "Aurora - Borgo;3-1"],
  ])("headed %s need no question", async (header, cells) => {
    const { rows, columns } = await read(header, `2;13/09/2026;15:30;${cells}`);

    expect(rows).toMatchObject([MATCH]);
    expect(columns.filter(({ isDoubt }) => isDoubt)).toEqual([]);
  });

  test.each([
    ["unknown headings", ["Tappa;Dì;Fischio;Noi;Loro;Com'è finita"]],
    ["no header", []],
  ])("with %s are proposed from their cells", async (_, header) => {
    const { rows, columns } = await read(...header, "2;13/09/2026;15:30;Aurora;Borgo;3-1");

    expect(rows).toMatchObject([MATCH]);
    expect(columns.filter(({ isDoubt }) => isDoubt)).toHaveLength(6);
  });

  test("of two small numbers between the teams are proposed as their goals", async () => {
    const { rows } = await read("Data;Casa;;;Ospite", "13/09/2026;Aurora;3;1;Borgo");

    expect(rows).toMatchObject([{ homeScore: 3, awayScore: 1 }]);
  });

  test("with no header are not misled by a total", async () => {
    const { rows } = await read("13/09/2026;Aurora;Borgo;2", "Totale;;;2");

    expect(rows).toMatchObject([{ day: "2026-09-13" }]);
  });

  test("with one heading twice leave the second to the editor", async () => {
    const { columns } = await read("Data;Casa;Ospite;Data", "13/09/2026;Aurora;Borgo;10/01/2027");

    expect(columns.at(-1)).toMatchObject({ field: "ignored", isDoubt: true });
  });

  test.each([
    ["calendar", "Casa;Ospite\nAurora;Borgo"],
    ["calendar", "13/09/2026;AURORA;BORGO"],
    ["roster", "Cognome;Nome\nRiva;Luca"],
    ["roster", "RIVA;LUCA;05/06/2012"],
  ])("tell a %s in %j", async (kind, text) => {
    expect((await readSource({ text }, {})).kind).toBe(kind);
  });
});

describe("gironi are kept apart", () => {
  const HEADER = "Giornata;Data;Casa;Ospite";
  const [ONE, OTHER] = ["1;13/09/2026;Aurora;Borgo", "1;13/09/2026;Colle;Dora"];
  const namesOf = ({ parts }) => parts.map(({ name }) => name);

  test("by a column", async () => {
    const reading = await read(`${HEADER};Categoria;Girone`, `${ONE};U15;A`, `${OTHER};U15;E`);

    expect(namesOf(reading)).toEqual(["U15 Girone A", "U15 Girone E"]);
  });

  test("by captions", async () => {
    const reading = await read("UNDER 15 - GIRONE A", HEADER, ONE, "Girone B", OTHER);

    expect(namesOf(reading)).toEqual(["Under 15 Girone A", "Under 15 Girone B"]);
  });

  test("by worksheets, whatever they are called", async () => {
    const table = [HEADER, ONE].map((line) => line.split(";"));
    const workbook = await aWorkbook({ Grandi: table, Piccoli: table });

    expect(namesOf(await readSpreadsheet("calendar", workbook))).toEqual(["Grandi", "Piccoli"]);
  });

  test("but not by a title that each page repeats", async () => {
    const title = "Under 15 - Girone A";

    expect(namesOf(await read(title, HEADER, ONE, title, HEADER, OTHER))).toHaveLength(1);
  });
});

describe("a row", () => {
  const readRow = (cells) =>
    read("Giornata;Data;Casa;Ospite;Risultato", "1;13/09/2026;Colle;Dora;", cells);

  test.each([
    ["RINV.", { homeScore: null, isPostponed: true }],
    ["2-1 dts", { homeScore: 2, extraTime: true }],
    ["1-1 (4-2 d.c.r.)", { homeScore: 1, shootOut: { homeScore: 4, awayScore: 2 } }],
    ["4 - 5 dcr", { homeScore: null, afterShootOut: { homeScore: 4, awayScore: 5 } }],
    ["3-0 a tavolino", { homeScore: null, note: "«3-0 a tavolino» va inserito a mano" }],
  ])("has the result %s understood", async (result, fields) => {
    const { rows } = await readRow(`1;13/09/2026;Aurora;Borgo;${result}`);

    expect(rows[1]).toMatchObject(fields);
  });

  test.each([
    ["QUARTI", "Quarti di finale"],
    ["Semifinale di ritorno", "Semifinali"],
    ["Finale 3°/4° posto", "Finale 3° posto"],
  ])("of the round %s is of the %s", async (cell, round) => {
    const { rows } = await readRow(`${cell};20/09/2026;Aurora;Borgo;`);

    expect(rows[1]).toMatchObject({ round, matchday: null });
  });

  test.each([
    "1;13/09/2026;Aurora;Turno di riposo;",
    "1;;Riposa: Aurora;;",
    "1;13/09/2026;Aurora;---;",
    "SOSTA;20/09/2026;;;",
    "1;da definire;Aurora;Borgo;",
  ])("such as %s is passed over", async (cells) => {
    expect((await readRow(cells)).skippedRows).toMatchObject([{ row: 3 }]);
  });

  test("names a second team after its club", async () => {
    const { rows } = await readRow("1;13/09/2026;AURORA;AURORA SQ.B;");

    expect(rows[1]).toMatchObject({ home: "Aurora", away: "Aurora sq.B" });
  });
});

test.each([
  ["20/09", "2025-09-20"],
  ["Dom 21/9 ore 10:30", "2025-09-21"],
  ["27-set", "2025-09-27"],
  ["17 Gennaio", "2026-01-17"],
])("the date «%s» gets its year from the season", async (date, day) => {
  const text = `Data;Casa;Ospite\n${date};Aurora;Borgo`;

  expect((await readSpreadsheet("calendar", { text }, "2025/26")).rows).toMatchObject([{ day }]);
});

test("in one column of both teams, the other rows tell which dash is part of a name", async () => {
  const { rows } = await read(
    "Giornata;Data;Partita",
    "1;13/09/2026;Aurora - Borgo",
    "2;20/09/2026;Este - Aurora",
    "2;20/09/2026;Borgo - Colle - Dune",
  );

  expect(rows.at(-1)).toMatchObject({ home: "Borgo", away: "Colle - Dune" });
});
