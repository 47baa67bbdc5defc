import { aWorkbook } from "../../../tests/support/workbooks.js";
import { readSpreadsheet } from "./readSpreadsheet.js";

const read = (...lines) => readSpreadsheet("calendar", { text: lines.join("\n") });

async function matchdaysOf(...lines) {
  const { rows, errors } = await read(...lines);
  expect(errors).toEqual([]);
  return rows.map(({ matchday }) => matchday);
}

// Aurora's matches in a league of four.
const FIRSTS = ["13/09/2026;Aurora;Borgo", "20/09/2026;Colle;Aurora", "27/09/2026;Aurora;Dora"];
const RETURNS = ["10/01/2027;Borgo;Aurora", "17/01/2027;Aurora;Colle", "24/01/2027;Dora;Aurora"];
const HEADER = "Data;Casa;Ospite;Giornata";

const labelled = (lines, label) =>
  lines.map((line, index) => `${line};${label.replace("#", index + 1)}`);

describe("the return half is numbered on from the first", () => {
  test.each([
    ["#A", "#R"],
    ["# / A", "# / R"],
    ["A#", "R#"],
    ["#ª andata", "#ª ritorno"],
    ["#a giornata di andata", "#a giornata di ritorno"],
    ["#", "# rit."],
    ["#", "#"],
  ])("when the matchdays read %s and %s", async (first, second) => {
    const lines = [...labelled(FIRSTS, first), ...labelled(RETURNS, second)];

    expect(await matchdaysOf(HEADER, ...lines)).toEqual([1, 2, 3, 4, 5, 6]);
  });

  test.each([
    ["A/R", "A", "R"],
    ["Girone", "Andata", "Ritorno"],
    ["Girone", "A", "R"],
    ["Fase", "ANDATA", "RITORNO"],
    ["Periodo", "andata", "ritorno"],
  ])("when the column %s says %s and %s", async (heading, first, second) => {
    const lines = [...labelled(FIRSTS, `#;${first}`), ...labelled(RETURNS, `#;${second}`)];

    expect(await matchdaysOf(`${HEADER};${heading}`, ...lines)).toEqual([1, 2, 3, 4, 5, 6]);
  });

  test.each(["GIRONE DI RITORNO", "Under 15 girone B - ritorno"])(
    "when it stands alone under the title %s",
    async (title) => {
      expect(await matchdaysOf(title, HEADER, ...labelled(RETURNS, "#"))).toEqual([4, 5, 6]);
    },
  );

  test("when it has a worksheet of its own", async () => {
    const tableOf = (lines) => [HEADER, ...labelled(lines, "#")].map((line) => line.split(";"));
    const workbook = await aWorkbook({ Andata: tableOf(FIRSTS), Ritorno: tableOf(RETURNS) });

    const { rows } = await readSpreadsheet("calendar", workbook);

    expect(rows.map(({ matchday }) => matchday)).toEqual([1, 2, 3, 4, 5, 6]);
  });

  test("when its dates stand beside the first half's", async () => {
    const { rows } = await read(
      "Giornata;Andata;Casa;Ospite;Ritorno",
      "1;13/09/2026;Aurora;Borgo;10/01/2027",
      "1;13/09/2026;Colle;Dora;10/01/2027",
    );

    expect(rows[1]).toMatchObject({
      matchday: 4,
      day: "2027-01-10",
      home: "Borgo",
      away: "Aurora",
    });
  });

  test("with one more matchday where a team rests", async () => {
    const lines = [
      "10/01/2027;Borgo;Aurora;1R",
      "10/01/2027;Dora;Colle;1R",
      "17/01/2027;Erta;Dora;2R",
    ];

    expect(await matchdaysOf(HEADER, ...lines)).toEqual([6, 6, 7]);
  });

  test("even if a name is misspelt", async () => {
    const lines = [...labelled(FIRSTS, "#A"), ...labelled(RETURNS, "#R")];

    const matchdays = await matchdaysOf(HEADER, ...lines.with(5, "24/01/2027;Dorra;Aurora;3R"));

    expect(matchdays).toEqual([1, 2, 3, 4, 5, 6]);
  });
});

test.each([
  ["after the first half", labelled(FIRSTS, "#A"), [1, 2, 3, 4, 5, 6]],
  ["alone", [], [4, 5, 6]],
])("a return half that counts on stays as it is, %s", async (_, firsts, matchdays) => {
  const returns = RETURNS.map((line, index) => `${line};${index + 4}R`);

  expect(await matchdaysOf(HEADER, ...firsts, ...returns)).toEqual(matchdays);
});

test("a note that mentions the return half starts none", async () => {
  const note = "Le gare di ritorno iniziano alle 14";

  expect(await matchdaysOf(note, HEADER, ...labelled(FIRSTS, "#"))).toEqual([1, 2, 3]);
});

describe("a matchday comes from above", () => {
  test.each([
    "GIORNATA 7",
    "7ª giornata",
    "Settima giornata",
    "VII giornata",
    "Giornata;7",
    "7a giornata;;13/09/2026",
  ])("under the caption %s", async (caption) => {
    expect(await matchdaysOf("Data;Casa;Ospite", caption, FIRSTS[0])).toEqual([7]);
  });

  test("when its caption has a note beside it", async () => {
    expect(await matchdaysOf("Data;Casa;Ospite;Note", "GIORNATA 7;;;derby", FIRSTS[0])).toEqual([
      7,
    ]);
  });

  test("with its caption's date", async () => {
    const { rows } = await read("Casa;Ospite", "7ª giornata - domenica 13/09/2026", "Aurora;Borgo");

    expect(rows).toMatchObject([{ matchday: 7, day: "2026-09-13" }]);
  });

  test("with its date where their cells were merged", async () => {
    const { rows } = await read(HEADER, "13/09/2026;Aurora;Borgo;7", ";Colle;Dora;");

    expect(rows[1]).toMatchObject({ matchday: 7, day: "2026-09-13" });
  });
});

describe("with no matchdays, the dates propose", () => {
  const BY_DATE = "Data;Casa;Ospite";

  test("one for a weekend", async () => {
    const lines = ["12/09/2026;Aurora;Borgo", "13/09/2026;Colle;Dora", "20/09/2026;Borgo;Colle"];

    expect(await matchdaysOf(BY_DATE, ...lines)).toEqual([1, 1, 2]);
  });

  test("another for a midweek round", async () => {
    const lines = ["13/09/2026;Aurora;Borgo", "16/09/2026;Colle;Aurora", "19/09/2026;Aurora;Dora"];

    expect(await matchdaysOf(BY_DATE, ...lines)).toEqual([1, 2, 3]);
  });

  test("its own for a recovered match", async () => {
    const matchdays = await matchdaysOf(
      BY_DATE,
      ...["Aurora;Borgo", "Colle;Dora"].map((pair) => `13/09/2026;${pair}`),
      ...["Borgo;Colle", "Dora;Erta", "Fonte;Aurora"].map((pair) => `20/09/2026;${pair}`),
      "30/09/2026;Erta;Fonte",
    );

    expect(matchdays).toEqual([1, 1, 2, 2, 2, 1]);
  });
});
