import { readStandings } from "../../dev/readStandings.js";
import { resumeAlerts } from "../../functions/features/alerts/sendAlerts.js";
import { upload } from "../../dev/mediaCalls.js";
import { aGemAbout, edit } from "../support/forms.js";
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
import { aJpeg, aPhotoOnSale, statusOf } from "../support/media.js";
import { aServer } from "../support/server.js";

let server;
let editor;
let league;

beforeEach(async () => {
  server = aServer();
  editor = await server.anEditor();
  league = await aLeague(editor, { teamNames: ["Aurora", "Borgo"] });
});

const remove = (kind, id) => editor.call(`newsroom.delete${kind}`, { id });
const setArchived = (kind, id, archived = true) =>
  editor.call("newsroom.setArchived", { kind, id, archived });

describe("deleting", () => {
  test("a match, a player, a competition and its teams leaves nothing of them", async () => {
    const playerId = await aPlayer(editor, league.teams.Aurora);
    const matchId = await league.aMatch();
    await editor.call("newsroom.assignMatch", { matchId, assignees: {} });
    await send(editor, matchId, aLineup("home", [playerId]), aResult(1, 0));
    await send(editor, matchId, { type: "takeBack" });

    await remove("Match", matchId);
    await remove("Player", playerId);
    await remove("Team", league.teams.Aurora);
    await remove("Competition", league.id);
    await remove("Team", league.teams.Borgo);
    await resumeAlerts(server.context);

    const ids = new RegExp([matchId, playerId, league.id, ...league.fields.teamIds].join("|"));
    const lasting = Object.entries(await server.dump()).filter(([, data]) => !data.expiresAt);
    const left = lasting.filter((entry) => ids.test(JSON.stringify(entry)));
    expect(left).toEqual([]);
  });

  test("a match with a result is refused", async () => {
    const matchId = await league.aMatch();
    await send(editor, matchId, aResult(0, 0));

    await expect(remove("Match", matchId)).rejects.toThrow("azzerala prima");
  });

  test("a match with a photo on sale is refused", async () => {
    const matchId = await league.aMatch();
    await aPhotoOnSale(editor, matchId);

    await expect(remove("Match", matchId)).rejects.toThrow("ha foto o video");
  });

  test("a match of which a colleague holds a part is refused", async () => {
    const matchId = await league.aMatch();
    const assignees = { reportOwnerId: (await server.anEditor()).id };
    await editor.call("newsroom.assignMatch", { matchId, assignees });

    await expect(remove("Match", matchId)).rejects.toMatchObject({ code: "permission-denied" });
  });

  test("a competition with a match is refused", async () => {
    await league.aMatch();

    await expect(remove("Competition", league.id)).rejects.toThrow("puoi solo archiviarla");
  });

  test("a team with a match is refused", async () => {
    await league.aMatch();

    await expect(remove("Team", league.teams.Borgo)).rejects.toThrow("puoi solo archiviarla");
  });

  test("a team with a player is refused", async () => {
    await aPlayer(editor, league.teams.Aurora);

    await expect(remove("Team", league.teams.Aurora)).rejects.toThrow("ha dei giocatori");
  });

  test("a team that a colleague's competition lists is refused", async () => {
    await create(await server.anEditor(), "Competition", { ...league.fields, name: "Coppa" });

    await expect(remove("Team", league.teams.Aurora)).rejects.toThrow("«Coppa»");
  });

  test("a team takes it out of its table, with its penalties", async () => {
    const penalties = [{ teamId: league.teams.Aurora, points: 1, reason: "Rinuncia" }];
    await edit(server, editor, "Competition", league.id, { penalties });

    await remove("Team", league.teams.Aurora);

    expect((await readStandings(server.db, league.id)).table).toMatchObject([
      { teamId: league.teams.Borgo },
    ]);
    expect((await server.read(`competitions/${league.id}`)).penalties).toEqual([]);
  });

  test("a team takes its crest down", async () => {
    await upload(editor, "crest", league.teams.Aurora, await aJpeg());
    const { crestUrl } = await server.read(`teams/${league.teams.Aurora}`);

    await remove("Team", league.teams.Aurora);

    expect(await statusOf(crestUrl)).toBe(404);
  });

  test("a player whom a line-up names is refused", async () => {
    const playerId = await aPlayer(editor, league.teams.Aurora);
    await send(editor, await league.aMatch(), aLineup("home", [], [playerId]));

    await expect(remove("Player", playerId)).rejects.toThrow("compare in una partita");
  });

  test("a player whom a column names is refused", async () => {
    const playerId = await aPlayer(editor, league.teams.Aurora);
    await aGemAbout(editor, playerId);

    await expect(remove("Player", playerId)).rejects.toThrow("Una rubrica cita il giocatore");
  });
});

describe("deleting the matches still to play", () => {
  const deleteFixtures = (input) =>
    editor.call("newsroom.deleteFixtures", { competitionId: league.id, ...input });

  const WORK = {
    "a line-up": async (matchId) =>
      send(editor, matchId, aLineup("home", [await aPlayer(editor, league.teams.Aurora)])),
    "a photo": (matchId) => aPhotoOnSale(editor, matchId),
    "a draft report"(id) {
      const fields = { title: "La vigilia", body: "Si gioca domani." };
      return editor.call("reports.saveReport", { id, version: 0, formId: randomId(), fields });
    },
    async "a photographer"(matchId) {
      const assignees = { mediaOwnerId: (await server.anEditor()).id };
      return editor.call("newsroom.assignMatch", { matchId, assignees });
    },
  };

  test("leaves nothing of them", async () => {
    const matchIds = [await league.aMatch(), await league.aMatch("Borgo", "Aurora")];

    expect(await deleteFixtures()).toEqual({ deleted: 2, kept: 0 });
    expect(JSON.stringify(await server.dump())).not.toMatch(new RegExp(matchIds.join("|")));
  });

  test("leaves a played match alone", async () => {
    await send(editor, await league.aMatch(), aResult(0, 0));

    expect(await deleteFixtures()).toEqual({ deleted: 0, kept: 0 });
  });

  test.each(Object.keys(WORK))("keeps one that has %s", async (work) => {
    await WORK[work](await league.aMatch());

    expect(await deleteFixtures()).toEqual({ deleted: 0, kept: 1 });
  });

  test("of one team leaves the others'", async () => {
    league = await aLeague(editor);
    await league.aMatch("Aurora", "Colle");
    const otherId = await league.aMatch("Aurora", "Borgo");

    await deleteFixtures({ teamId: league.teams.Colle });

    const left = await server.db.collection("matches").get();
    expect(left.docs.map(({ id }) => id)).toEqual([otherId]);
  });
});

describe("what is archived", () => {
  test("cannot join a competition", async () => {
    const teamId = await aTeam(editor, { name: "Colle" });
    await setArchived("team", teamId);

    await expect(
      edit(server, editor, "Competition", league.id, { teamIds: [teamId] }),
    ).rejects.toThrow("«Colle» è in archivio");
  });

  test("takes no new player", async () => {
    await setArchived("team", league.teams.Aurora);

    await expect(aPlayer(editor, league.teams.Aurora)).rejects.toThrow("è in archivio");
  });

  test("takes no transfer", async () => {
    const playerId = await aPlayer(editor, league.teams.Aurora);
    await setArchived("team", league.teams.Borgo);

    await expect(
      editor.call("newsroom.transferPlayer", { playerId, teamId: league.teams.Borgo }),
    ).rejects.toThrow("è in archivio");
  });

  test.each(["competition", "team"])("gets no new match, as a %s", async (kind) => {
    await setArchived(kind, kind === "team" ? league.teams.Borgo : league.id);

    await expect(league.aMatch()).rejects.toThrow("è in archivio");
  });

  test("stays in the competitions and matches that it was in", async () => {
    const matchId = await league.aMatch();
    await setArchived("team", league.teams.Aurora);

    await edit(server, editor, "Competition", league.id, { name: "Girone Unico" });
    await edit(server, editor, "Match", matchId, { venue: "Comunale" });

    expect(await server.read(`matches/${matchId}`)).toMatchObject({
      homeTeam: { name: "Aurora" },
      competition: { name: "Girone Unico" },
      venue: "Comunale",
    });
  });

  test("can be picked again once it is restored", async () => {
    await setArchived("team", league.teams.Aurora);
    await setArchived("team", league.teams.Aurora, false);

    const playerId = await aPlayer(editor, league.teams.Aurora);

    expect((await server.read(`players/${playerId}`)).teamName).toBe("Aurora");
  });
});
