import { readStandings } from "../../dev/readStandings.js";
import { readQuery } from "../../functions/lib/documents.js";
import { follow } from "../support/follows.js";
import { edit } from "../support/forms.js";
import { aLeague, aPlayer, aResult, send } from "../support/league.js";
import { aHomeWinBy } from "../support/playedMatches.js";
import { startNextSeason } from "../support/seasons.js";
import { aServer } from "../support/server.js";
import { setUpOnce } from "../support/setUpOnce.js";
import { aFinishedLeague, aKnockOut, aRound, place } from "../support/stages.js";

const server = aServer();
let editor;

setUpOnce(server, async () => {
  editor = await server.anEditor();
});

const startSeason = (league, teamIds) => startNextSeason(server, editor, league.id, teamIds);
const getSeasonEnd = (season) => editor.call("newsroom.getSeasonEnd", { season });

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
  expect((await readStandings(server.db, league.id)).scorers).toMatchObject([
    { playerId, goals: 8 },
  ]);
});

describe("the season's end", () => {
  async function aLeagueWithATie(zone) {
    const zones = [
      { kind: "promotion", from: 1, to: 1 },
      { kind: zone, from: 2, to: 3 },
    ];
    const league = await aFinishedLeague(server, editor, {
      teamNames: ["Aurora", "Borgo", "Colle"],
      zones,
    });
    const stage = { ...aKnockOut(aRound("Finale", { final: [place(2), place(3)] })), zone };
    await league.savePlan({ league: { meetings: 1 }, stages: [stage] });
    return league;
  }

  test.each([
    ["playoff", ["promotion", null, "wonPlayoff"]],
    ["playout", ["promotion", "lostPlayout", null]],
  ])("follows the zones, and a %s that the third has won", async (zone, fates) => {
    const league = await aLeagueWithATie(zone);
    await send(editor, (await league.findMatch("Borgo–Colle")).id, aResult(0, 1));

    const [{ entrants }] = await getSeasonEnd("2025/26");

    expect(entrants.map(({ fate }) => fate)).toEqual(fates);
  });

  test("tells of a play-off that is still open", async () => {
    await aLeagueWithATie("playoff");

    expect(await getSeasonEnd("2025/26")).toMatchObject([{ missingResults: 0, openTies: 1 }]);
  });

  test("promotes nobody from a league with no result", async () => {
    await aLeague(editor, { zones: [{ kind: "promotion", from: 1, to: 1 }] });

    const [{ entrants }] = await getSeasonEnd("2026/27");

    expect(entrants.map(({ fate }) => fate)).toEqual([null, null, null]);
  });

  test("leaves an archived team out", async () => {
    const { teams } = await aLeague(editor);
    await editor.call("newsroom.setArchived", { kind: "team", id: teams.Borgo, archived: true });

    const [{ entrants }] = await getSeasonEnd("2026/27");

    expect(entrants.map(({ teamId }) => teamId)).toEqual([teams.Aurora, teams.Colle]);
  });

  test("gives the next season the same play-off, with no dates", async () => {
    const { id } = await startSeason(await aLeagueWithATie("playoff"));

    expect((await server.read(`stagePlans/${id}`)).stages).toMatchObject([
      { zone: "playoff", rounds: [{ dates: [] }] },
    ]);
  });
});

describe("a new season", () => {
  test("continues the series with the same rules", async () => {
    const rules = {
      tieBreak: "headToHead",
      matchLength: 70,
      zones: [{ kind: "promotion", from: 1, to: 1 }],
    };
    const league = await aLeague(editor, rules);

    expect(await startSeason(league)).toMatchObject({
      season: "2027/28",
      seriesId: league.id,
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

  test("gives a promoted team its new category", async () => {
    const lower = await aLeague(editor, { category: "promozione", teamNames: ["Dora"] });

    const { id } = await startSeason(await aLeague(editor), [lower.teams.Dora]);

    expect(await server.read(`teams/${lower.teams.Dora}`)).toMatchObject({
      category: "eccellenza",
      competitionIds: [lower.id, id],
    });
  });

  test("started again keeps what was changed in it", async () => {
    const league = await aLeague(editor);
    const { id } = await startSeason(league);
    await edit(server, editor, "Competition", id, { name: "Girone Unico" });

    expect(await startSeason(league)).toMatchObject({ id, name: "Girone Unico" });
  });
});

describe("youth squads that move up", () => {
  const moveUp = () => editor.call("newsroom.moveSquadsUp", { season: "2026/27" });
  const teamIdOf = async (playerId) => (await server.read(`players/${playerId}`)).teamId;
  const aBoyOf = ({ teams }, birthYear) => aPlayer(editor, teams.Aurora, { birthYear });
  let under15;

  function aYouthLeague(category, clubIds) {
    return aLeague(editor, { category, teamNames: ["Aurora", "Borgo"], clubIds });
  }

  function importRoster(competitionId, lines) {
    const source = { text: ["Squadra;Cognome;Anno", ...lines].join("\n") };
    return editor.call("imports.importSpreadsheet", { competitionId, kind: "roster", source });
  }

  beforeEach(async () => {
    under15 = await aYouthLeague("u15");
  });

  test("climb one category, however often it is asked", async () => {
    const under16 = await aYouthLeague("u16", under15.teams);
    const playerId = await aBoyOf(under15, 2010);

    await moveUp();
    await moveUp();

    expect(await teamIdOf(playerId)).toBe(under16.teams.Aurora);
  });

  test("get a side of their club when it has none in that category", async () => {
    const playerId = await aBoyOf(await aYouthLeague("u17"), 2010);

    await moveUp();

    expect(await server.read(`teams/${await teamIdOf(playerId)}`)).toMatchObject({
      name: "Aurora",
      category: "u19",
    });
  });

  test.each([
    ["is still young enough", 2013],
    ["is of unknown age", null],
  ])("leave behind a boy who %s", async (name, birthYear) => {
    const playerId = await aBoyOf(under15, birthYear);

    await moveUp();

    expect(await teamIdOf(playerId)).toBe(under15.teams.Aurora);
  });

  test("leave behind another editor's player", async () => {
    const playerId = await aBoyOf(under15, 2012);
    const { id: toEditorId } = await server.anEditor();
    await editor.call("newsroom.handOver", { kind: "player", id: playerId, toEditorId });

    await moveUp();

    expect(await teamIdOf(playerId)).toBe(under15.teams.Aurora);
  });

  test("leave behind those who were imported into the new season", async () => {
    await importRoster((await startSeason(under15)).id, ["Aurora;Nuovi;2012"]);

    expect((await moveUp()).moved).toBe(0);
  });

  test("take their followers along", async () => {
    const playerId = await aBoyOf(under15, 2012);
    await follow(server, { id: "lia" }, "player", playerId);

    await moveUp();

    const [{ topics }] = await readQuery(server.db.collection("follows"));
    expect(topics).toContain(`squad:${await teamIdOf(playerId)}`);
  });

  test("cost at most three reads a player", async () => {
    const lines = [..."abcdefghilmnopqrst"].map((letter) => `Aurora;Ross${letter};2012`);
    await importRoster(under15.id, lines);
    const readsBefore = global.firestoreMeter.totals.reads;

    const { moved } = await moveUp();

    expect(moved).toBe(18);
    expect(global.firestoreMeter.totals.reads - readsBefore).toBeLessThanOrEqual(3 * 18);
  });

  test("leave the past season's table and scorers as they were", async () => {
    const playerId = await aBoyOf(under15, 2012);
    await send(editor, await under15.aMatch(), aHomeWinBy(playerId, 2));
    const standings = await readStandings(server.db, under15.id);

    await moveUp();

    expect(await readStandings(server.db, under15.id)).toEqual(standings);
  });
});
