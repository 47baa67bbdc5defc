import { edit } from "../support/forms.js";
import { aLeague, aPlayer, send } from "../support/league.js";
import { aHomeWinBy } from "../support/playedMatches.js";
import { aServer } from "../support/server.js";

let server;
let editor;

beforeEach(async () => {
  server = aServer();
  editor = await server.anEditor();
});

async function startSeason(league, options) {
  const { id } = await editor.call("newsroom.startSeason", {
    competitionId: league.id,
    ...options,
  });
  return server.read(`competitions/${id}`);
}

test("a transferred player is one scorer, with the goals for both clubs", async () => {
  const league = await aLeague(editor);
  const playerId = await aPlayer(editor, league.teams.Aurora);
  await send(editor, await league.aMatch("Aurora", "Colle"), aHomeWinBy(playerId, 5));

  await editor.call("newsroom.transferPlayer", { playerId, teamId: league.teams.Borgo });
  await send(
    editor,
    await league.aMatch("Borgo", "Colle", { day: "2027-01-03" }),
    aHomeWinBy(playerId, 3),
  );

  expect((await server.read(`players/${playerId}`)).teamName).toBe("Borgo");
  expect((await server.read(`standings/${league.id}`)).scorers).toMatchObject([
    { playerId, goals: 8 },
  ]);
});

describe("a new season", () => {
  test("continues the series with the same teams and rules", async () => {
    const rules = {
      tieBreak: "headToHead",
      matchLength: 70,
      zones: [{ kind: "promotion", from: 1, to: 1 }],
    };
    const league = await aLeague(editor, rules);

    expect(await startSeason(league)).toMatchObject({
      season: "2027/28",
      seriesId: league.id,
      teamIds: league.fields.teamIds,
      ...rules,
    });
  });

  test("carries no penalty and no exclusion", async () => {
    const league = await aLeague(editor);
    await edit(server, editor, "Competition", league.id, {
      penalties: [{ teamId: league.teams.Aurora, points: 3, reason: "Rinuncia" }],
      exclusions: [{ teamId: league.teams.Borgo, reason: "withdrawn" }],
    });

    expect(await startSeason(league)).toMatchObject({ penalties: [], exclusions: [] });
  });

  test("leaves an archived team behind", async () => {
    const league = await aLeague(editor);
    await editor.call("newsroom.setArchived", {
      kind: "team",
      id: league.teams.Borgo,
      archived: true,
    });

    expect((await startSeason(league)).teamIds).toEqual([league.teams.Aurora, league.teams.Colle]);
  });

  test("started again keeps what was changed in it", async () => {
    const league = await aLeague(editor);
    const { id } = await startSeason(league);
    await edit(server, editor, "Competition", id, { name: "Girone Unico" });

    expect(await startSeason(league)).toMatchObject({ id, name: "Girone Unico" });
  });
});

describe("youth squads that move up", () => {
  const moveUp = (league) => startSeason(league, { moveSquadsUp: true });
  const aYouthLeague = (category, clubIds) =>
    aLeague(editor, { category, clubIds, teamNames: ["Aurora", "Borgo"] });
  const teamIdOf = async (playerId) => (await server.read(`players/${playerId}`)).teamId;

  test("climb one category, in whichever order the seasons are started", async () => {
    const under14 = await aYouthLeague("u14");
    const under15 = await aYouthLeague("u15", under14.teams);
    const playerId = await aPlayer(editor, under14.teams.Aurora);

    await moveUp(under14);
    await moveUp(under15);

    expect(await teamIdOf(playerId)).toBe(under15.teams.Aurora);
  });

  test("get a side of their club when it has none in that category", async () => {
    const under17 = await aYouthLeague("u17");
    const playerId = await aPlayer(editor, under17.teams.Aurora, { birthYear: 2010 });

    await moveUp(under17);

    expect(await server.read(`teams/${await teamIdOf(playerId)}`)).toMatchObject({
      name: "Aurora",
      category: "u19",
    });
  });

  test("never join another club of the same name", async () => {
    const under14 = await aYouthLeague("u14");
    const namesakes = await aYouthLeague("u15");
    const playerId = await aPlayer(editor, under14.teams.Aurora, { birthYear: 2013 });

    await moveUp(under14);

    expect(await teamIdOf(playerId)).not.toBe(namesakes.teams.Aurora);
  });

  test("leave behind a boy who is still young enough", async () => {
    const under15 = await aYouthLeague("u15");
    const playerId = await aPlayer(editor, under15.teams.Aurora, { birthYear: 2013 });

    await moveUp(under15);

    expect(await teamIdOf(playerId)).toBe(under15.teams.Aurora);
  });

  test("leave behind another editor's player", async () => {
    const under15 = await aYouthLeague("u15");
    const playerId = await aPlayer(editor, under15.teams.Aurora);
    const { id: toEditorId } = await server.anEditor();
    await editor.call("newsroom.handOver", { kind: "player", id: playerId, toEditorId });

    await moveUp(under15);

    expect(await teamIdOf(playerId)).toBe(under15.teams.Aurora);
  });

  test("move only when asked to", async () => {
    const under15 = await aYouthLeague("u15");
    const playerId = await aPlayer(editor, under15.teams.Aurora);

    await startSeason(under15);

    expect(await teamIdOf(playerId)).toBe(under15.teams.Aurora);
  });

  test("can follow a season that was prepared without them", async () => {
    const under14 = await aYouthLeague("u14");
    const under15 = await aYouthLeague("u15", under14.teams);
    const playerId = await aPlayer(editor, under14.teams.Aurora);
    await startSeason(under14);

    await moveUp(under14);

    expect(await teamIdOf(playerId)).toBe(under15.teams.Aurora);
  });

  test("leave behind those who were imported into the new season", async () => {
    const under14 = await aYouthLeague("u14");
    const { id: competitionId } = await startSeason(under14);
    const source = { text: "Squadra;Cognome\nAurora;Nuovi" };
    await editor.call("imports.importSpreadsheet", { competitionId, kind: "roster", source });

    await moveUp(under14);

    const [imported] = (await server.db.collection("players").get()).docs;
    expect(imported.get("teamId")).toBe(under14.teams.Aurora);
  });

  test("leave the past season's table and scorers as they were", async () => {
    const under15 = await aYouthLeague("u15");
    const playerId = await aPlayer(editor, under15.teams.Aurora);
    await send(editor, await under15.aMatch(), aHomeWinBy(playerId, 2));
    const standings = await server.read(`standings/${under15.id}`);

    await moveUp(under15);

    expect(await server.read(`standings/${under15.id}`)).toEqual(standings);
  });
});
