import iconv from "iconv-lite";
import { aWorkbook, withRowsAdded } from "../../../tests/support/workbooks.js";
import { readSpreadsheet } from "./readSpreadsheet.js";

const CALENDAR = [
  ["Giornata", "Data", "Ora", "Casa", "Ospite", "Campo", "Risultato"],
  ["1", "13/09/2026", "15:30", "Pro Rivabella", "Città di Portalba", "Campo della Pietà", "3-1"],
  ["2", "04/10/2026", "09:00", "Città di Portalba", "Sant'Ilario A.S.D.", "", ""],
];

const MATCHES = [
  {
    matchday: 1,
    day: "2026-09-13",
    time: "15:30",
    home: "Pro Rivabella",
    away: "Città di Portalba",
    venue: "Campo della Pietà",
    homeScore: 3,
    awayScore: 1,
  },
  {
    matchday: 2,
    day: "2026-10-04",
    time: "09:00",
    home: "Città di Portalba",
    away: "Sant'Ilario A.S.D.",
    venue: null,
    homeScore: null,
    awayScore: null,
  },
];

const textOf = (table, separator = ";", lineEnd = "\n") =>
  table.map((cells) => cells.join(separator)).join(lineEnd);
const aCsvFile = (text, encoding = "utf8", options) => ({
  name: "foglio.csv",
  bytes: iconv.encode(text, encoding, options),
});

function calendarWith(column, cell) {
  return CALENDAR.with(1, CALENDAR[1].with(CALENDAR[0].indexOf(column), cell));
}

function withColumn(heading, cell) {
  return CALENDAR.map((cells, index) => [...cells, index === 0 ? heading : cell]);
}

function withHeading(column, heading) {
  return { text: textOf(CALENDAR).replace(column, heading) };
}

const readCalendarWith = (column, cell) =>
  readSpreadsheet("calendar", { text: textOf(calendarWith(column, cell)) });

describe("a calendar", () => {
  test.each([
    ["commas", aCsvFile(textOf(CALENDAR, ","))],
    ["tabs, as pasted cells are", { text: textOf(CALENDAR, "\t") }],
    ["Windows line ends", aCsvFile(textOf(CALENDAR, ";", "\r\n"))],
    ["Windows-1252", aCsvFile(textOf(CALENDAR), "windows-1252")],
    ["UTF-16", aCsvFile(textOf(CALENDAR, "\t"), "utf16le", { addBOM: true })],
    ["a byte order mark", aCsvFile(textOf(CALENDAR), "utf8", { addBOM: true })],
    [
      "a title and empty rows",
      aCsvFile(`Under 15, girone B\n\n${textOf(CALENDAR, ";", "\n;;;;;;\n")}`),
    ],
    ["columns in another order", aCsvFile(textOf(CALENDAR.map((cells) => cells.toReversed())))],
    [
      "capitals and an apostrophe for each accent",
      aCsvFile(textOf(CALENDAR).toUpperCase().replaceAll("À", "A'")),
    ],
    [
      "capitals typed with Caps Lock",
      aCsvFile(textOf(CALENDAR).toUpperCase().replaceAll("À", "à")),
    ],
    ["a note on who rests", aCsvFile(textOf(withColumn("Note", "Riposa Borgo")))],
    ["small letters", aCsvFile(textOf(CALENDAR).toLowerCase())],
    ["curly apostrophes", aCsvFile(textOf(CALENDAR).replaceAll("'", "’"))],
    [
      "a caption and the header again",
      aCsvFile(textOf(CALENDAR.toSpliced(2, 0, ["Ritorno"], CALENDAR[0]))),
    ],
  ])("reads the same with %s", async (_, source) => {
    expect(await readSpreadsheet("calendar", source)).toMatchObject({ rows: MATCHES, errors: [] });
  });

  test("reads the same from a workbook with real dates and times", async () => {
    const typed = [
      1,
      new Date("2026-09-13T00:00Z"),
      new Date("1899-12-30T15:30Z"),
      ...CALENDAR[1].slice(3),
    ];
    const workbook = await aWorkbook({ Note: [["Appunti"]], Gare: CALENDAR.with(1, typed) });

    expect(await readSpreadsheet("calendar", workbook)).toMatchObject({
      rows: MATCHES,
      errors: [],
    });
  });

  test.each([
    ["Data", "13/ 9/2026"],
    ["Data", "13.09.26"],
    ["Data", "2026-09-13"],
    ["Data", "13-set-26"],
    ["Data", "Domenica 13 settembre 2026"],
    ["Data", "13/09/2026 00:00:00"],
    ["Data", "46278"],
    ["Data", "2026-09-12T22:00:00.000Z"],
    ["Ora", "15:30-17:00"],
    ["Ora", "15.30"],
    ["Ora", "15,3"],
    ["Ora", "15:30:00"],
    ["Ora", "3:30 PM"],
    ["Ora", "ore 15:30"],
    ["Giornata", "1ª"],
    ["Giornata", "1a giornata"],
    ["Risultato", "3 – 1"],
    ["Risultato", "3 a 1"],
    ["Risultato", "'3-1"],
  ])("understands %s written as %s", async (column, cell) => {
    expect((await readCalendarWith(column, cell)).rows).toMatchObject(MATCHES);
  });

  test.each(["", "00:00", "da definire"])("takes the time “%s” as not yet known", async (cell) => {
    expect((await readCalendarWith("Ora", cell)).rows[0].time).toBeNull();
  });

  test.each([
    ["Data", "31/02/2027", "questa data non esiste"],
    ["Data", "09/13/2026", "prima il giorno, poi il mese"],
    ["Data", "settembre", "scrivi giorno, mese e anno"],
    ["Ora", "25:00", "scrivila come 15:30"],
    ["Ora", "9,5", "scrivila come 15:30"],
    ["Ospite", "PRO RIVABELLA", "contro sé stessa"],
    ["Casa", "Citt\ufffd", "lettere illeggibili"],
    ["Casa", "Citt? Alta", "lettere illeggibili"],
    ["Campo", "3-1", "sembra un risultato"],
    ["Risultato", "1:10", "Excel lo ha trasformato"],
    ["Giornata", "", "Manca la giornata"],
    ["Risultato", "03-gen", "Excel lo ha trasformato in una data"],
    ["Risultato", "03:01", "Excel lo ha trasformato"],
    ["Risultato", "3-1;sospesa", "più celle"],
  ])("names the row whose %s is “%s”", async (column, cell, cause) => {
    const { errors } = await readCalendarWith(column, cell);

    expect(errors).toEqual([{ row: 2, message: expect.stringContaining(cause) }]);
  });

  test("names a result that a workbook holds as a date", async () => {
    const workbook = await aWorkbook({
      Gare: calendarWith("Risultato", new Date("2026-01-03T00:00Z")),
    });

    const { errors } = await readSpreadsheet("calendar", workbook);

    expect(errors).toEqual([
      { row: 2, message: expect.stringContaining("trasformato in una data") },
    ]);
  });

  test.each(["macroman", "cp850"])(
    "saved as %s is not read with garbled names",
    async (encoding) => {
      const { rows, errors } = await readSpreadsheet(
        "calendar",
        aCsvFile(textOf(CALENDAR), encoding),
      );

      expect(rows).toEqual([]);
      expect(errors[0].message).toContain("lettere illeggibili");
    },
  );

  test.each([
    ["another separator", [CALENDAR[2].join(",")], "separatore diverso"],
    [
      "the columns in another order",
      CALENDAR[0].with(3, "Ospite").with(4, "Casa"),
      "cambiano ordine",
    ],
  ])("names the row from which it goes on with %s", async (_, cells, cause) => {
    const { errors } = await readSpreadsheet("calendar", { text: textOf(CALENDAR.with(2, cells)) });

    expect(errors).toEqual([{ row: 3, message: expect.stringContaining(cause) }]);
  });

  test("names a result that its goal columns contradict", async () => {
    const text = textOf(withColumn("Gol casa;Gol ospite", "1;3"));

    expect((await readSpreadsheet("calendar", { text })).errors).toEqual([
      { row: 2, message: "Risultato «3-1»: le colonne dei gol ne danno un altro." },
    ]);
  });

  test("says that it passed over a column with no heading", async () => {
    const { columns } = await readSpreadsheet("calendar", withHeading("Campo", ""));

    expect(columns[5]).toMatchObject({ title: "6ª, senza nome", field: "ignored" });
  });

  test("numbers a workbook's rows as Excel does when it starts at C3", async () => {
    const shifted = [[], [], ...CALENDAR.map((cells) => [null, null, ...cells])];

    const { rows } = await readSpreadsheet("calendar", await aWorkbook({ Gare: shifted }));

    expect(rows.map(({ row }) => row)).toEqual([4, 5]);
  });

  test("is read from a workbook whose name has no extension", async () => {
    const { bytes } = await aWorkbook({ Gare: CALENDAR });

    expect((await readSpreadsheet("calendar", { name: "documento", bytes })).rows).toMatchObject(
      MATCHES,
    );
  });

  test("names a club that plays twice on a matchday", async () => {
    const { errors } = await readCalendarWith("Giornata", "2");

    expect(errors).toEqual([
      { row: 3, message: "Città di Portalba gioca già nella giornata 2, alla riga 2." },
    ]);
  });
});

describe("a whole spreadsheet is refused", () => {
  test.each([
    ["over 5 MB", aCsvFile("x".repeat(5 * 1024 * 1024 + 1)), "supera i 5 MB"],
    [
      "over 20,000 rows",
      { text: textOf([CALENDAR[0], ...Array(20_001).fill(CALENDAR[1])]) },
      "più di 20.000 righe",
    ],
    ["with no away teams", { text: "Data;Casa\n13/09/2026;Aurora" }, "non trovo: «Squadra ospite»"],
    [
      "with a match above the header",
      { text: textOf([CALENDAR[1], CALENDAR[0], CALENDAR[2]]) },
      "Riga 1: sta sopra",
    ],
    [
      "as a file with an open quote",
      aCsvFile(textOf(calendarWith("Casa", '"Pro'))),
      "Riga 2: ci sono virgolette",
    ],
    [
      "as an old Excel file",
      { name: "foglio.xls", bytes: Buffer.from("x") },
      "salvalo come CSV o XLSX",
    ],
    ["as a broken workbook", { name: "foglio.xlsx", bytes: Buffer.from("x") }, "danneggiato"],
  ])("%s", async (_, source, cause) => {
    await expect(readSpreadsheet("calendar", source)).rejects.toThrow(cause);
  });
});

describe("a cell that starts with a quote", () => {
  test.each(['"G. Verdi" sintetico', '"Il Poggio'])("is pasted as it is: %s", async (venue) => {
    const text = textOf(calendarWith("Campo", venue), "\t");

    const { rows } = await readSpreadsheet("calendar", { text });

    expect(rows.map((row) => row.venue)).toEqual([venue, null]);
  });

  test("may still hold a line break", async () => {
    const text = textOf(calendarWith("Campo", '"Campo della\nPietà"'), "\t");

    expect((await readSpreadsheet("calendar", { text })).rows).toMatchObject(MATCHES);
  });
});

describe("a workbook", () => {
  test("with a stray value at CZ99999 is read, and names that row", async () => {
    const stray = '<row r="99999"><c r="CZ99999"><v>7</v></c></row>';
    const workbook = withRowsAdded(await aWorkbook({ Gare: CALENDAR }), stray);

    expect(await readSpreadsheet("calendar", workbook)).toMatchObject({
      rows: MATCHES,
      skippedRows: [{ row: 99999, text: "7" }],
    });
  });

  test("with 26 MB of formatted empty rows is read", async () => {
    const format = 's="1" customFormat="1" ht="15.75" customHeight="1" spans="1:7"';
    const rowAt = (row) => `<row r="${row}" ${format}><c r="A${row}" s="1"/></row>`;
    const rows = Array.from({ length: 260_000 }, (_, index) => rowAt(index + 4));
    const workbook = withRowsAdded(await aWorkbook({ Gare: CALENDAR }), rows.join(""));

    expect((await readSpreadsheet("calendar", workbook)).rows).toMatchObject(MATCHES);
  });

  test("names the worksheets that it passes over", async () => {
    const workbook = await aWorkbook({ Note: [["Appunti"]], Gare: CALENDAR });

    expect((await readSpreadsheet("calendar", workbook)).skippedWorksheets).toEqual(["Note"]);
  });
});
