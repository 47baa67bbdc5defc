import { readStandings } from "../../dev/readStandings.js";
import { dumpWithoutAcceptances } from "../support/importing.js";
import { aLeague, anEvent, aPlayer, aTeam, send } from "../support/league.js";
import { aServer } from "../support/server.js";

const HEADERS = {
  calendar: "Giornata;Data;Ora;Casa;Ospite;Risultato",
  roster: "Squadra;Cognome;Nome;Anno;Ruolo",
};
const PLAYED = "1;20/09/2026;11:00;Aurora;Borgo;2-1";
const TO_PLAY = "2;04/10/2026;15:30;Borgo;Collemiele;";

let server;
let editor;
let league;

beforeEach(async () => {
  server = aServer();
  editor = await server.anEditor();
  league = await aLeague(editor, { teamNames: ["Aurora"] });
});

function pasted(kind, lines, answers = {}) {
  return {
    competitionId: league.id,
    kind,
    answers,
    source: { text: [HEADERS[kind], ...lines].join("\n") },
  };
}

const preview = (...args) => editor.call("imports.previewSpreadsheet", pasted(...args));
const save = (...args) => editor.call("imports.importSpreadsheet", pasted(...args));
const stored = async (collection) =>
  (await server.db.collection(collection).get()).docs.map((snapshot) => snapshot.data());

describe("a calendar", () => {
  test("creates its teams, matches and table", async () => {
    const outcome = await save("calendar", [PLAYED, TO_PLAY]);

    const { table } = await readStandings(server.db, league.id);
    const matches = await stored("matches");
    expect(outcome).toEqual({ newTeams: 2, added: 2, changed: 0 });
    expect(table.map(({ points }) => points)).toEqual([3, 0, 0]);
    expect(matches.map(({ status }) => status).sort()).toEqual(["finished", "scheduled"]);
  });

  test("is previewed row by row, and the preview stores nothing", async () => {
    await save("calendar", [PLAYED, TO_PLAY]);
    const before = await server.dump();

    const { rows } = await preview("calendar", [
      PLAYED,
      `${TO_PLAY}0-0`,
      "3;11/10/2026;;Collemiele;Aurora;",
      "4;31/02/2027;;Borgo;Aurora;",
    ]);

    expect(rows.map(({ outcome }) => outcome)).toEqual(["unchanged", "changed", "new", "wrong"]);
    expect(rows[1].detail).toBe("Risultato: — → 0–0");
    expect(await server.dump()).toEqual(before);
  });

  test("with one wrong row saves nothing", async () => {
    const before = await server.dump();

    await expect(save("calendar", [PLAYED, "2;31/02/2027;;Borgo;Aurora;"])).rejects.toThrow(
      /^Riga 3/,
    );

    expect(await server.dump()).toEqual(before);
  });

  test("imported again changes nothing", async () => {
    await save("calendar", [PLAYED, TO_PLAY]);
    const before = await dumpWithoutAcceptances(server);

    expect(await save("calendar", [PLAYED, TO_PLAY])).toEqual({
      newTeams: 0,
      added: 0,
      changed: 0,
    });
    expect(await dumpWithoutAcceptances(server)).toEqual(before);
  });

  test("that was cut off is finished by importing it again", async () => {
    const runTransaction = server.db.runTransaction.bind(server.db);
    jest
      .spyOn(server.db, "runTransaction")
      .mockImplementationOnce(runTransaction)
      .mockImplementationOnce(runTransaction)
      .mockRejectedValueOnce(new Error("cut off"));
    await expect(save("calendar", [PLAYED, TO_PLAY])).rejects.toThrow("cut off");

    expect(await save("calendar", [PLAYED, TO_PLAY])).toEqual({
      newTeams: 0,
      added: 2,
      changed: 0,
    });
    expect(await stored("teams")).toHaveLength(3);
  });

  test("brings a later result, and its blank cells erase nothing", async () => {
    await save("calendar", [TO_PLAY]);

    await save("calendar", ["2;04/10/2026;;Borgo;Collemiele;0-2"]);

    expect(await stored("matches")).toMatchObject([{ time: "15:30", homeScore: 0, awayScore: 2 }]);
  });

  test("leaves a covered match as it is, and says so", async () => {
    await save("calendar", [TO_PLAY]);
    const [match] = await stored("matches");
    await send(editor, match.id, { type: "start" }, anEvent("goal", match.homeTeamId), {
      type: "finish",
    });

    const { rows } = await preview("calendar", [`${TO_PLAY}0-3`]);
    await save("calendar", [`${TO_PLAY}0-3`]);

    expect(rows[0]).toMatchObject({
      outcome: "kept",
      detail: expect.stringContaining("seguita dalla redazione"),
    });
    expect(await stored("matches")).toMatchObject([{ homeScore: 1, awayScore: 0 }]);
  });

  test("names the listed teams that it leaves with no match", async () => {
    expect((await preview("calendar", [TO_PLAY])).idleTeamNames).toEqual(["Aurora"]);
  });

  test("of another season is refused", async () => {
    await expect(save("calendar", ["1;20/09/2025;;Aurora;Borgo;"])).rejects.toThrow(
      "fuori dalla stagione 2026/27",
    );
  });

  test("cannot give a team a second match on a matchday", async () => {
    await save("calendar", [PLAYED]);

    await expect(save("calendar", ["1;20/09/2026;;Aurora;Collemiele;"])).rejects.toThrow(
      "c'è già Aurora – Borgo",
    );
  });
});

describe("a club whose name is near another's", () => {
  const lines = ["1;20/09/2026;;A.S.D. Aurora Calcio;Borgo;"];

  async function saveAnswering(optionIndex) {
    const [{ key, options }] = (await preview("calendar", lines)).questions;
    await save("calendar", lines, { [key]: options.at(optionIndex).value });
  }

  test("has to be asked about first", async () => {
    await expect(save("calendar", lines)).rejects.toThrow("Indica se «A.S.D. Aurora Calcio»");
  });

  test("is the known team when the editor says so", async () => {
    await saveAnswering(0);

    expect(await stored("matches")).toMatchObject([{ homeTeamId: league.teams.Aurora }]);
  });

  test("is a new team when the editor says so", async () => {
    await saveAnswering(-1);

    expect(await stored("teams")).toHaveLength(3);
  });

  test("is asked about when the typo is within the spreadsheet", async () => {
    const { questions } = await preview("calendar", [TO_PLAY, "3;11/10/2026;;Colemiele;Aurora;"]);

    expect(questions).toMatchObject([{ name: "Colemiele", answer: null }]);
  });

  test("is not taken for the club's side in another category", async () => {
    await aTeam(editor, { name: "Borgo", category: "u15" });

    expect((await preview("calendar", [PLAYED])).newTeamNames).toEqual(["Borgo"]);
  });
});

describe("a roster", () => {
  test("keeps two namesakes of different years apart, however often it is imported", async () => {
    const lines = ["Aurora;Rossi;Mario;2011;P", "Aurora;Rossi;Mario;2012;A"];

    await save("roster", lines);
    await save("roster", lines);

    expect((await stored("playerDetails")).map(({ birthYear }) => birthYear).sort()).toEqual([
      2011, 2012,
    ]);
  });

  test("fills in a player who was added with a name alone", async () => {
    const playerId = await aPlayer(editor, league.teams.Aurora);

    await save("roster", ["Aurora;ROSSI;MARIO;2012;DIF"]);

    expect(await stored("playerDetails")).toMatchObject([
      { id: playerId, birthYear: 2012, position: "DF" },
    ]);
  });

  test("refuses a row with no year that could be either of two namesakes", async () => {
    await save("roster", ["Aurora;Rossi;Mario;2011;", "Aurora;Rossi;Mario;2012;"]);

    await expect(save("roster", ["Aurora;Rossi;Mario;;A"])).rejects.toThrow("omonimi");
  });

  test("does not bring back a player who has moved to another club", async () => {
    await save("roster", ["Aurora;Rossi;Mario;2012;A"]);
    const [{ id }] = await stored("playerDetails");
    await server.db
      .doc(`playerDetails/${id}`)
      .update({ teamId: await aTeam(editor, { name: "Lontana" }) });

    const { rows } = await preview("roster", ["Aurora;Rossi;Mario;2012;A"]);

    expect(rows).toMatchObject([{ outcome: "kept" }]);
  });
});

describe("a player who is stored in another team", () => {
  const lines = ["Borgo;Rossi;Mario;2008;A"];
  const teamNames = async () => (await stored("players")).map(({ teamName }) => teamName).sort();

  async function saveAnswering(label) {
    const [{ key, options }] = (await preview("roster", lines)).questions;
    const { value } = options.find((option) => option.label === label);
    await save("roster", lines, { [key]: value });
  }

  beforeEach(() => aPlayer(editor, league.teams.Aurora, { birthYear: 2008 }));

  test("is someone else unless the editor says so", async () => {
    await save("roster", lines);

    expect(await teamNames()).toEqual(["Aurora", "Borgo"]);
  });

  test("is transferred when the editor says so", async () => {
    await saveAnswering("Sì, arriva da Aurora (Eccellenza)");

    expect(await teamNames()).toEqual(["Borgo"]);
  });

  test("stays there when the editor says so", async () => {
    await saveAnswering("Sì, ma resta dov'è");

    expect(await teamNames()).toEqual(["Aurora"]);
  });

  test("is not asked about when the spreadsheet lists him there too", async () => {
    const { questions } = await preview("roster", [...lines, "Aurora;Rossi;Mario;2008;"]);

    expect(questions).toEqual([]);
  });

  test("is not asked about before the club is", async () => {
    const { questions } = await preview("roster", ["A.S.D. Aurora;Rossi;Mario;2008;"]);

    expect(questions).toMatchObject([{ name: "A.S.D. Aurora" }]);
  });
});

describe("a player of the club's younger side", () => {
  async function teamIdAfterImport(owner, birthYear) {
    const teamId = await aTeam(owner, { category: "u17", clubId: league.teams.Aurora });
    const playerId = await aPlayer(owner, teamId, { birthYear });
    await save("roster", [`Aurora;Rossi;Mario;${birthYear};`]);
    return (await server.read(`players/${playerId}`)).teamId;
  }

  test("moves up once he has outgrown it", async () => {
    expect(await teamIdAfterImport(editor, 2009)).toBe(league.teams.Aurora);
  });

  test("stays there while he is young enough", async () => {
    expect(await teamIdAfterImport(editor, 2010)).not.toBe(league.teams.Aurora);
  });

  test("stays there if he is another editor's", async () => {
    expect(await teamIdAfterImport(await server.anEditor(), 2009)).not.toBe(league.teams.Aurora);
  });
});

describe.each(["imports.previewSpreadsheet", "imports.importSpreadsheet"])("%s", (action) => {
  test.each([
    ["a stranger", async () => server.stranger, "unauthenticated"],
    ["a reader", () => server.aReader(), "permission-denied"],
    ["another editor", () => server.anEditor(), "permission-denied"],
  ])("is refused to %s", async (_, aCaller, code) => {
    const caller = await aCaller();

    await expect(caller.call(action, pasted("calendar", [PLAYED]))).rejects.toMatchObject({ code });
  });
});
