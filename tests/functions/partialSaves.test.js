import { aLeague, aPlayer, aResult, aTeam, send } from "../support/league.js";
import { aServer } from "../support/server.js";

const server = aServer();
let editor, league;

beforeAll(async () => {
  editor = await server.anEditor();
  league = await aLeague(editor, { teamNames: ["Aurora", "Borgo"], tieBreak: "headToHead" });
});

function save(action, id, version, fields) {
  return editor.call(action, { id, version, formId: `form-${version}`, fields });
}

describe("a save that leaves a field out", () => {
  test("keeps a competition's penalties and tie-break", async () => {
    const penalties = [{ teamId: league.teams.Aurora, points: 2, reason: "Rinuncia" }];
    await save("newsroom.saveCompetition", league.id, 1, { penalties });

    await save("newsroom.saveCompetition", league.id, 2, { name: "Girone B" });

    expect(await server.read(`competitions/${league.id}`)).toMatchObject({
      name: "Girone B",
      tieBreak: "headToHead",
      penalties,
    });
  });

  test("keeps a club's short name", async () => {
    const id = await aTeam(editor, { shortName: "AUR" });

    await save("newsroom.saveClub", id, 1, { name: "Alba" });

    expect(await server.read(`teams/${id}`)).toMatchObject({ name: "Alba", shortName: "AUR" });
  });

  test("keeps a player's birth year", async () => {
    const id = await aPlayer(editor, league.teams.Aurora, { birthYear: 2004 });

    await save("newsroom.savePlayer", id, 1, { position: "GK" });

    expect(await server.read(`playerDetails/${id}`)).toMatchObject({
      position: "GK",
      birthYear: 2004,
    });
  });

  test("keeps a match's time", async () => {
    const id = await league.aMatch("Aurora", "Borgo", { time: "11:00" });

    await save("newsroom.saveMatch", id, 1, { venue: "Comunale" });

    expect(await server.read(`matches/${id}`)).toMatchObject({ venue: "Comunale", time: "11:00" });
  });

  test.each([
    ["reports.saveReport", 2],
    ["reports.publishReport", 3],
  ])("keeps a draft's analysis in %s", async (action, matchday) => {
    const id = await league.aMatch("Aurora", "Borgo", { matchday });
    await send(editor, id, aResult(1, 0));
    await save(action, id, 0, { title: "Aurora", body: "Un gol.", analysis: "Difesa alta." });

    const { fields } = await save(action, id, 1, { title: "Aurora avanti" });

    expect(fields).toEqual({ title: "Aurora avanti", body: "Un gol.", analysis: "Difesa alta." });
  });
});

test("a save empties a field that it sends as null", async () => {
  const id = await aTeam(editor, { shortName: "AUR" });

  await save("newsroom.saveClub", id, 1, { shortName: null });

  expect((await server.read(`teams/${id}`)).shortName).toBeNull();
});

test("a first save must still hold each required field", async () => {
  await expect(save("newsroom.saveTeam", "alba", 0, { name: "Alba" })).rejects.toMatchObject({
    fields: { "fields.category": "Scegli una categoria." },
  });
});
