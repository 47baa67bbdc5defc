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

  test("takes no coach for a player", async () => {
    const { rows } = await readRoster("Borgo;Riva;Luca;2012;P", "Borgo;Neri;Ugo;1970;Allenatore");

    expect(rows).toMatchObject([{ lastName: "Riva" }]);
  });

  test.each([
    ["Ala", "FW"],
    ["Trequartista", "MF"],
    ["Esterno basso", "DF"],
    ["Esterno d'attacco", "FW"],
    ["Centrocampista offensivo", "MF"],
    ["Esterno", null],
    ["Jolly", null],
  ])("gives the role %s the position %s", async (role, position) => {
    expect((await readRoster(`Borgo;Riva;Luca;2012;${role}`)).rows).toMatchObject([{ position }]);
  });

  test("has birth years under an unknown heading confirmed", async () => {
    const text = "Squadra;Cognome;Millesimo\nBorgo;Riva;2012";

    const { columns } = await readSpreadsheet("roster", { text });

    expect(columns[2]).toMatchObject({ title: "Millesimo", field: "birthYear", isDoubt: true });
  });

  test.each([
    ["Nome completo", "DI STEFANO GIAN LUCA", "Di Stefano", "Gian Luca"],
    ["Nominativo", "SALA MONTI MATTEO", "Sala Monti", "Matteo"],
    ["Giocatore", "Matteo La Rosa", "La Rosa", "Matteo"],
    ["Giocatore", "Ousmane DIOP FALL", "Diop Fall", "Ousmane"],
    ["Atleta", "Hoxha Marku, Erjon", "Hoxha Marku", "Erjon"],
    ["Nome e cognome", "Erjon Hoxha", "Hoxha", "Erjon"],
    ["Nome", "Riva Luca", "Riva", "Luca"],
  ])("splits the %s %s", async (heading, name, lastName, firstName) => {
    const { rows } = await readSpreadsheet("roster", { text: `${heading};Anno\n${name};2012` });

    expect(rows).toMatchObject([{ lastName, firstName }]);
  });

  test("keeps neither a registration number nor a day of birth", async () => {
    const text =
      "Matricola;Nominativo;Disciplina;Data nascita\n7000002;RIVA LUCA;Calcio a 11;05/06/2012";

    expect((await readSpreadsheet("roster", { text })).rows).toEqual([
      { row: 2, team: null, lastName: "Riva", firstName: "Luca", birthYear: 2012, position: null },
    ]);
  });
});
