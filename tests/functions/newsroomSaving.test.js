import { readStandings } from "../../dev/readStandings.js";
import { unpackTable } from "../../functions/domain/standings/publicTable.js";
import { aFormOf, edit } from "../support/forms.js";
import {
  aLeague,
  aLineup,
  aPlayer,
  aResult,
  aTeam,
  create,
  randomId,
  send,
} from "../support/league.js";
import { aServer } from "../support/server.js";
import { setUpOnce } from "../support/setUpOnce.js";

const server = aServer();
let editor;
let league;

beforeAll(async () => {
  editor = await server.anEditor();
});

setUpOnce(server, async () => {
  league = await aLeague(editor);
});

const change = (kind, id, changes) => edit(server, editor, kind, id, changes);
const readMatch = (matchId) => server.read(`matches/${matchId}`);

describe("a form", () => {
  test("saved twice makes one entity", async () => {
    const { Aurora: homeTeamId, Borgo: awayTeamId } = league.teams;
    const fields = {
      competitionId: league.id,
      matchday: 1,
      day: "2026-10-18",
      homeTeamId,
      awayTeamId,
    };
    const input = { id: randomId(), version: 0, formId: randomId(), fields };

    await editor.call("newsroom.saveMatch", input);
    await editor.call("newsroom.saveMatch", input);

    expect(Object.keys((await server.read(`schedules/${league.id}`)).matches)).toEqual([input.id]);
  });

  test("saved over a newer version says so and changes nothing", async () => {
    const saveOldForm = await aFormOf(server, "Club", league.teams.Aurora);
    await change("Club", league.teams.Aurora, { name: "Alba" });

    await expect(saveOldForm(editor, { name: "Tramonto" })).rejects.toThrow("versione più recente");
    expect((await server.read(`teams/${league.teams.Aurora}`)).name).toBe("Alba");
  });

  test("does not bring back a match that was deleted meanwhile", async () => {
    const id = await league.aMatch();
    const save = await aFormOf(server, "Match", id);
    await editor.call("newsroom.deleteMatch", { id });

    await expect(save(editor, { venue: "Comunale" })).rejects.toThrow("è stata eliminata");
  });

  test("opened before a transfer cannot undo it", async () => {
    const playerId = await aPlayer(editor, league.teams.Aurora);
    const save = await aFormOf(server, "Player", playerId);
    await editor.call("newsroom.transferPlayer", { playerId, teamId: league.teams.Borgo });

    await expect(save(editor, { birthYear: 2001 })).rejects.toThrow("versione più recente");
  });

  test("of a player needs only a surname and a team", async () => {
    const playerId = await create(editor, "Player", {
      lastName: "Neri",
      teamId: league.teams.Aurora,
    });

    const player = await editor.call("newsroom.getPlayer", { playerId });

    expect(player).toMatchObject({
      firstName: null,
      birthYear: null,
      position: null,
      strengths: [],
    });
  });
});

describe("a match", () => {
  test("is created by its competition's owner alone", async () => {
    const fixture = await readMatch(await league.aMatch());

    await expect(create(await server.anEditor(), "Match", fixture)).rejects.toMatchObject({
      code: "permission-denied",
    });
  });

  test("is between two different teams", async () => {
    await expect(league.aMatch("Aurora", "Aurora")).rejects.toThrow("contro sé stessa");
  });

  test("is between teams of its competition", async () => {
    const awayTeamId = await aTeam(editor, { name: "Estranea" });

    await expect(league.aMatch("Aurora", "Borgo", { awayTeamId })).rejects.toMatchObject({
      fields: { awayTeamId: "La squadra non è iscritta a questa competizione." },
    });
  });

  test("cannot be entered twice on a matchday", async () => {
    await league.aMatch("Aurora", "Borgo");

    await expect(league.aMatch("Aurora", "Borgo", { day: "2026-10-17" })).rejects.toMatchObject({
      fields: { matchday: "In questa giornata c'è già Aurora – Borgo." },
    });
  });

  test("cannot be moved to a matchday that already has it", async () => {
    await league.aMatch("Aurora", "Borgo");
    const matchId = await league.aMatch("Aurora", "Borgo", { matchday: 2 });

    await expect(change("Match", matchId, { matchday: 1 })).rejects.toThrow("c'è già");
  });

  test("can share a matchday with its return leg", async () => {
    await league.aMatch("Aurora", "Borgo");

    const matchId = await league.aMatch("Borgo", "Aurora");

    expect((await readMatch(matchId)).matchday).toBe(1);
  });

  test("can change its teams until it is played", async () => {
    const matchId = await league.aMatch();

    await change("Match", matchId, { awayTeamId: league.teams.Colle });

    expect((await readMatch(matchId)).awayTeam.name).toBe("Colle");
  });

  test("with a result keeps its teams", async () => {
    const matchId = await league.aMatch();
    await send(editor, matchId, aResult(0, 0));

    await expect(change("Match", matchId, { awayTeamId: league.teams.Colle })).rejects.toThrow(
      "ha già un risultato",
    );
  });

  test("with a result keeps its competition", async () => {
    const matchId = await league.aMatch();
    const competitionId = await create(editor, "Competition", league.fields);
    await send(editor, matchId, aResult(0, 0));

    await expect(change("Match", matchId, { competitionId })).rejects.toThrow(
      "ha già un risultato",
    );
  });

  test("with a line-up keeps its teams", async () => {
    const matchId = await league.aMatch();
    await send(editor, matchId, aLineup("home", [await aPlayer(editor, league.teams.Aurora)]));

    await expect(change("Match", matchId, { homeTeamId: league.teams.Colle })).rejects.toThrow(
      "le distinte",
    );
  });

  test("cannot be moved into another editor's competition", async () => {
    const competitionId = await create(await server.anEditor(), "Competition", league.fields);

    await expect(change("Match", await league.aMatch(), { competitionId })).rejects.toMatchObject({
      code: "permission-denied",
    });
  });

  test("with a result takes it along to another matchday", async () => {
    const matchId = await league.aMatch();
    await send(editor, matchId, aResult(2, 1));

    await change("Match", matchId, { matchday: 7 });

    expect(unpackTable(await server.read(`tables/${league.id}`)).results).toMatchObject([
      { matchday: 7, homeScore: 2, awayScore: 1 },
    ]);
  });
});

describe("a competition", () => {
  test("lists a team of another editor, which then names it", async () => {
    const teamId = await aTeam(await server.anEditor());

    await change("Competition", league.id, { teamIds: [teamId] });

    expect((await server.read(`teams/${teamId}`)).competitionIds).toEqual([league.id]);
  });

  test("lets a team with no match leave", async () => {
    await league.aMatch("Aurora", "Borgo");

    await change("Competition", league.id, { teamIds: [league.teams.Aurora, league.teams.Borgo] });

    expect((await server.read(`teams/${league.teams.Colle}`)).competitionIds).toEqual([]);
    expect((await readStandings(server.db, league.id)).table).toHaveLength(2);
  });

  test("keeps a team that has a match", async () => {
    await league.aMatch("Aurora", "Borgo");

    await expect(
      change("Competition", league.id, { teamIds: [league.teams.Aurora] }),
    ).rejects.toThrow("«Borgo» ha già delle partite");
  });

  test("takes a penalty's points off the table", async () => {
    await send(editor, await league.aMatch("Aurora", "Borgo"), aResult(1, 0));
    const penalties = [{ teamId: league.teams.Aurora, points: 1, reason: "Rinuncia" }];

    await change("Competition", league.id, { penalties });

    expect((await readStandings(server.db, league.id)).table[0]).toMatchObject({
      teamId: league.teams.Aurora,
      points: 2,
    });
  });

  test("stops counting the matches of a team that withdraws", async () => {
    await send(editor, await league.aMatch("Aurora", "Borgo"), aResult(4, 0));

    await change("Competition", league.id, {
      exclusions: [{ teamId: league.teams.Borgo, reason: "withdrawn" }],
    });

    expect((await readStandings(server.db, league.id)).table[0]).toMatchObject({
      teamId: league.teams.Aurora,
      points: 0,
      gf: 0,
      played: 0,
    });
  });
});

test("a result that is saved twice counts once", async () => {
  const matchId = await league.aMatch();

  await send(editor, matchId, aResult(2, 1));
  await send(editor, matchId, aResult(2, 1));

  expect((await readStandings(server.db, league.id)).table[0]).toMatchObject({
    played: 1,
    gf: 2,
    ga: 1,
  });
});
