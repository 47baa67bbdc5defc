import { edit } from "../support/forms.js";
import { anImporter } from "../support/importing.js";
import { aLeague, aResult, send } from "../support/league.js";
import { aServer } from "../support/server.js";
import { setUpOnce } from "../support/setUpOnce.js";

const HEADER = "Giornata;Data;Ora;Casa;Ospite;Risultato";
const SHEET = [HEADER, "1;21/09/2025;11:00;Aurora;Borgo;", "1;21/09/2025;11:00;Colle;Dora;"];
const PLAYED = SHEET.with(1, `${SHEET[1]}2-1`);

const server = aServer();
let editor, league, desk, matchId;

const readMatch = () => server.read(`matches/${matchId}`);
const move = (fields) => edit(server, editor, "Match", matchId, fields);
const remove = () => editor.call("newsroom.deleteMatch", { id: matchId });

setUpOnce(server, async () => {
  editor = await server.anEditor();
  league = await aLeague(editor, { teamNames: [], season: "2025/26" });
  desk = anImporter(server, editor, { competitionId: league.id });
  await desk.save(SHEET);
  ({ id: matchId } = await desk.findMatch("1 Aurora–Borgo"));
});

describe.each([
  ["an unchanged sheet", async () => {}],
  [
    "a sheet that release 1.0.0 imported",
    () => server.db.doc(`importedRows/${league.id}`).delete(),
  ],
])("%s", (_, prepare) => {
  beforeEach(prepare);

  test.each([
    ["moved", { day: "2025-09-24", time: "20:00" }],
    ["given another matchday", { matchday: 3 }],
  ])("leaves a match that was %s", async (__, fields) => {
    await move(fields);

    expect(await desk.save(SHEET)).toMatchObject({ added: 0, changed: 0 });
    expect(await readMatch()).toMatchObject(fields);
  });

  test("leaves a deleted match deleted", async () => {
    await remove();

    await desk.save(SHEET);

    expect(await desk.fixtures()).toEqual(["1 Colle–Dora"]);
  });

  test("brings a deleted match back if the editor insists", async () => {
    await remove();

    await desk.saveInsisting(SHEET);

    expect(await desk.fixtures()).toHaveLength(2);
  });
});

test("a result that was taken back stays so", async () => {
  await desk.save(PLAYED);
  await send(editor, matchId, { type: "takeBack" });

  await desk.save(PLAYED);

  expect((await readMatch()).status).toBe("scheduled");
});

test("a new result reaches a moved match, and leaves it on its day", async () => {
  await move({ day: "2025-09-24" });

  await desk.save(PLAYED);

  expect(await readMatch()).toMatchObject({ day: "2025-09-24", homeScore: 2 });
});

test("a date that the sheet has changed replaces the desk's", async () => {
  await move({ day: "2025-09-24" });

  await desk.save([HEADER, "1;01/10/2025;;Aurora;Borgo;"]);

  expect((await readMatch()).day).toBe("2025-10-01");
});

test("a calendar that was taken back whole can be imported again", async () => {
  await editor.call("newsroom.deleteFixtures", { competitionId: league.id });

  expect(await desk.save(SHEET)).toMatchObject({ added: 2 });
});

describe("another result than the stored one", () => {
  const CORRECTED = SHEET.with(1, `${SHEET[1]}3-1`);

  test("leaves one that the desk typed", async () => {
    await send(editor, matchId, aResult(2, 1));

    await desk.save(CORRECTED);

    expect((await readMatch()).homeScore).toBe(2);
  });

  test("replaces it if the editor insists", async () => {
    await send(editor, matchId, aResult(2, 1));

    await desk.saveInsisting(CORRECTED);

    expect((await readMatch()).homeScore).toBe(3);
  });

  test("corrects an earlier sheet's", async () => {
    await desk.save(PLAYED);

    await desk.save(CORRECTED);

    expect((await readMatch()).homeScore).toBe(3);
  });

  test("corrects nothing unasked from the inbox", async () => {
    await desk.save(PLAYED);

    await anImporter(server, editor).save(CORRECTED);

    expect((await readMatch()).homeScore).toBe(2);
  });
});

describe("a sheet", () => {
  test("gives a result with no date to the stored match", async () => {
    await desk.save(["Giornata;Casa;Ospite;Gol casa;Gol ospite", "1;Aurora;Borgo;2;1"]);

    expect(await readMatch()).toMatchObject({ day: "2025-09-21", homeScore: 2, awayScore: 1 });
  });

  test("finds the stored match by its teams alone", async () => {
    await desk.save(["Casa;Ospite;Risultato", "Aurora;Borgo;2-1"]);

    expect((await readMatch()).homeScore).toBe(2);
  });

  test("makes no match without a date", async () => {
    const saving = desk.save(["Casa;Ospite;Risultato", "Aurora;Dora;2-1"]);

    await expect(saving).rejects.toThrow("serve la data");
  });

  test("renumbers a match that it has on the same day, and makes no second one", async () => {
    await desk.save([HEADER, "2;21/09/2025;;Aurora;Borgo;"]);

    expect(await desk.fixtures()).toEqual(["1 Colle–Dora", "2 Aurora–Borgo"]);
  });

  test("swaps home and away", async () => {
    await desk.save([HEADER, "1;21/09/2025;;Borgo;Aurora;0-2"]);

    expect(await readMatch()).toMatchObject({
      homeTeam: { name: "Borgo" },
      homeScore: 0,
      awayScore: 2,
    });
  });

  test("of unmarked return matches swaps nothing", async () => {
    await desk.save([HEADER, "1;18/01/2026;;Borgo;Aurora;"]);

    expect(await desk.fixtures()).toEqual(["1 Aurora–Borgo", "1 Colle–Dora", "4 Borgo–Aurora"]);
  });

  test("with a result that could be of either half is refused", async () => {
    await desk.save([HEADER, "1R;18/01/2026;;Borgo;Aurora;"]);

    const saving = desk.save(["Giornata;Casa;Ospite;Risultato", "1;Borgo;Aurora;2-1"]);

    await expect(saving).rejects.toThrow("se è andata o ritorno");
  });

  test("postpones a match", async () => {
    await desk.save(SHEET.with(1, `${SHEET[1]}rinviata`));

    expect((await readMatch()).status).toBe("postponed");
  });
});

describe("a postponed match", () => {
  const RECOVERY = [HEADER, "1;08/10/2025;18:00;Aurora;Borgo;"];

  beforeEach(() => send(editor, matchId, { type: "postpone" }));

  test("gets its new date from a sheet", async () => {
    await desk.save(RECOVERY);

    expect(await readMatch()).toMatchObject({
      status: "scheduled",
      isRecovery: true,
      day: "2025-10-08",
      time: "18:00",
    });
  });

  test("does not go back to its old date", async () => {
    await desk.save(RECOVERY);

    await desk.save(SHEET);

    expect(await readMatch()).toMatchObject({ day: "2025-10-08", time: "18:00" });
  });
});
