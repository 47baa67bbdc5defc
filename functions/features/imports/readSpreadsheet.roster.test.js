import { readSpreadsheet } from "./readSpreadsheet.js";

describe("a roster", () => {
  const readRoster = (...lines) =>
    readSpreadsheet("roster", { text: ["Squadra;Cognome;Nome;Anno;Ruolo", ...lines].join("\n") });

  test.each([
    "Borgo;D'Alò;Gian Luca;2012;Attaccante",
    "BORGO;D'ALO';GIAN LUCA;05/03/2012;ATT",
    "Borgo\0;D'Alò;Gian Luca;2012;A",
    "borgo;d’alò;gian  luca;2.012;a",
  ])("understands %s", async (line) => {
    expect((await readRoster(line)).rows).toEqual([
      {
        row: 2,
        team: "Borgo",
        lastName: "D'Alò",
        firstName: "Gian Luca",
        birthYear: 2012,
        position: "FW",
      },
    ]);
  });

  test("of surnames alone invents nothing", async () => {
    const { rows } = await readSpreadsheet("roster", { text: "Squadra,Cognome\nBorgo,Riva" });

    expect(rows).toEqual([
      { row: 2, team: "Borgo", lastName: "Riva", firstName: null, birthYear: null, position: null },
    ]);
  });

  test("names a player who is listed twice", async () => {
    const { errors } = await readRoster("Borgo;Riva;Luca;2012;P", "Borgo;RIVA;LUCA;2012;D");

    expect(errors).toEqual([{ row: 3, message: expect.stringContaining("Luca Riva compare già") }]);
  });

  test.each([
    ["Borgo;Riva;Luca;2012;Allenatore", "Ruolo «Allenatore»"],
    ["Borgo;#RIF!;Luca;2012;P", "Cognome «#RIF!»"],
    ["Borgo;Riva;2012", "Nome «2012»"],
  ])("names what is wrong in %s", async (line, cause) => {
    expect((await readRoster(line)).errors).toEqual([
      { row: 2, message: expect.stringContaining(cause) },
    ]);
  });

  test("takes no total for a player", async () => {
    const { skippedRows } = await readRoster("Borgo;Riva;Luca;2012;P", "Totale giocatori;1");

    expect(skippedRows).toEqual([{ row: 3, text: "Totale giocatori 1" }]);
  });

  test("with birth years under an unknown heading is refused", async () => {
    const text = "Squadra;Cognome;Millesimo\nBorgo;Riva;2012";

    await expect(readSpreadsheet("roster", { text })).rejects.toThrow("«Millesimo»: se è «Anno»");
  });
});
