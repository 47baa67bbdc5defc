import { upload } from "../../dev/mediaCalls.js";
import { readStandings } from "../../dev/readStandings.js";
import { readQuery } from "../../functions/lib/documents.js";
import { findDifferences } from "../../scripts/recount/findDifferences.js";
import { follow } from "../support/follows.js";
import { edit, publish } from "../support/forms.js";
import { aLeague, anEvent, aPlayer, aResult, aTeam, randomId, send } from "../support/league.js";
import { aJpeg, statusOf } from "../support/media.js";
import { aServer } from "../support/server.js";
import { aKnockOut, aRound, aStagedCompetition, team } from "../support/stages.js";

let server, editor, league, keptId, goneId;

const undo = (id) => editor.call("newsroom.undoMerge", { id });
const readLeader = async ({ id }) => (await readStandings(server.db, id)).table[0];
const readFollows = () => readQuery(server.db.collection("follows"));

async function merge(ids) {
  const id = randomId();
  await editor.call("newsroom.merge", { id, kind: "team", keptId, goneId, ...ids });
  return id;
}

async function aCorrespondentOf(clubId) {
  const { id, email, displayName } = await server.aReader();
  await server.db.doc(`roles/${id}`).set({ role: "reader", email, displayName, clubIds: [clubId] });
  return async () => (await server.read(`roles/${id}`)).clubIds;
}

const readCrest = async (teamId) => (await server.read(`teams/${teamId}`)).crestUrl;

async function aCrestOf(teamId) {
  await upload(editor, "crest", teamId, await aJpeg());
  return readCrest(teamId);
}

beforeEach(async () => {
  server = aServer();
  editor = await server.anEditor();
  league = await aStagedCompetition(server, editor, { teamNames: ["Alba", "Borgo"] });
  goneId = league.teams.Alba;
  keptId = await aTeam(editor, { name: "Aurora" });
});

describe("a merge of two teams", () => {
  test("gives the one the other's results and penalties", async () => {
    await send(editor, await league.aMatch(), aResult(2, 0));
    const penalties = [{ teamId: goneId, points: 1, reason: "Rinuncia" }];
    await edit(server, editor, "Competition", league.id, { penalties });

    await merge();

    expect(await readLeader(league)).toMatchObject({ teamId: keptId, points: 2, gf: 2 });
    expect(await findDifferences(server.db)).toEqual([]);
  });

  test("keeps a bracket's winner", async () => {
    const final = aRound("Finale", { final: [team(goneId), team(league.teams.Borgo)] });
    await league.savePlan({ stages: [aKnockOut(final)] });
    await send(editor, (await league.findMatch("Alba–Borgo")).id, aResult(1, 0));

    await merge();

    const { stages, tasks } = await league.readBracket();
    expect(stages[0].rounds[0].ties[0].winnerId).toBe(keptId);
    expect(tasks).toEqual([]);
  });

  test("moves the roster, and the followers of the team and of its players", async () => {
    const playerId = await aPlayer(editor, goneId);
    await follow(server, { id: "lia" }, "player", playerId);
    await follow(server, { id: "lia" }, "team", goneId);

    await merge();

    expect((await server.read(`players/${playerId}`)).teamName).toBe("Aurora");
    expect((await readFollows()).flatMap(({ topics }) => topics)).toEqual([
      `player:${playerId}`,
      `squad:${keptId}`,
      `team:${keptId}`,
    ]);
  });

  test("moves the correspondent of the club that it empties", async () => {
    const readClubIds = await aCorrespondentOf(goneId);

    await merge();

    expect(await readClubIds()).toEqual([keptId]);
  });

  test("lets a waiting tap arrive", async () => {
    const matchId = await league.aMatch();
    await send(editor, matchId, { type: "start" });
    await merge();

    const { match } = await send(editor, matchId, anEvent("goal", goneId));

    expect(match).toMatchObject({ homeTeamId: keptId, homeScore: 1, awayScore: 0 });
  });

  test("lets an earlier result be restored", async () => {
    const matchId = await league.aMatch();
    await send(editor, matchId, aResult(2, 0));
    const { record } = await send(editor, matchId, { type: "takeBack" });
    await merge();

    await editor.call("matches.restore", { matchId, revision: record.revision });

    expect(await readLeader(league)).toMatchObject({ teamId: keptId, gf: 2 });
  });

  test("hides a player who now shares a club with his hidden duplicate", async () => {
    const hiddenId = await aPlayer(editor, goneId);
    const surnameOnlyId = await aPlayer(editor, keptId, { firstName: null });
    await editor.call("newsroom.setPlayerHidden", { playerId: hiddenId, hidden: true });

    await merge();

    expect((await server.read(`players/${surnameOnlyId}`)).name).toBe("R.");
  });

  test("is not taken back by a sheet that has the old name", async () => {
    await merge();
    const source = { text: "Squadra;Cognome\nAlba;Neri" };

    await editor.call("imports.importSpreadsheet", {
      competitionId: league.id,
      kind: "roster",
      source,
    });

    expect(await readQuery(server.db.collection("players"))).toMatchObject([{ teamId: keptId }]);
  });

  test("gives the crest of the club that it empties to one that has none", async () => {
    const crestUrl = await aCrestOf(goneId);

    await merge();

    expect([await readCrest(keptId), await statusOf(crestUrl)]).toEqual([crestUrl, 200]);
  });

  test("deletes a second crest", async () => {
    const crestUrls = [await aCrestOf(keptId), await aCrestOf(goneId)];

    await merge();

    expect(await Promise.all(crestUrls.map((url) => statusOf(url)))).toEqual([200, 404]);
  });

  test("keeps the one from being deleted before the other's matches have reached it", async () => {
    const caller = editor.withoutTriggers;

    await caller.call("newsroom.merge", { id: randomId(), kind: "team", keptId, goneId });

    const deleting = caller.call("newsroom.deleteTeam", { id: keptId });
    await expect(deleting).rejects.toThrow("Sto ancora aggiornando");
  });

  test("is refused for two teams of one competition", async () => {
    await expect(merge({ keptId: league.teams.Borgo })).rejects.toThrow(
      "Sono iscritte tutte e due",
    );
  });
});

describe("undoing a merge of two teams", () => {
  test("gives back a competition with its newer matches, and leaves a newer competition", async () => {
    const matchId = await league.aMatch();
    const id = await merge();
    await send(editor, matchId, aResult(2, 0));
    const next = await aLeague(editor, { teamNames: [], teamIds: [keptId] });

    await undo(id);

    expect(await readLeader(league)).toMatchObject({ teamId: goneId, points: 3 });
    expect((await server.read(`matches/${matchId}`)).homeTeam.name).toBe("Alba");
    expect((await readLeader(next)).teamId).toBe(keptId);
    expect(await findDifferences(server.db)).toEqual([]);
  });

  test("gives back the crest that it had passed on", async () => {
    const crestUrl = await aCrestOf(goneId);

    await undo(await merge());

    expect([await readCrest(keptId), await readCrest(goneId)]).toEqual([null, crestUrl]);
    expect(await statusOf(crestUrl)).toBe(200);
  });

  test("does not publish its analysis again, which may name a player who is now hidden", async () => {
    const fields = { body: "Tutto passa da Mario Rossi." };
    await publish(editor, "reports.publishAnalysis", fields, goneId);

    await undo(await merge());

    expect(await server.read(`teamAnalyses/${goneId}`)).toMatchObject({ fields, published: null });
  });

  test("gives back the club's correspondent", async () => {
    const readClubIds = await aCorrespondentOf(goneId);

    await undo(await merge());

    expect(await readClubIds()).toEqual([goneId]);
  });

  test("gives back the team's own players and followers", async () => {
    const playerIds = [await aPlayer(editor, goneId), await aPlayer(editor, keptId)];
    await follow(server, { id: "lia" }, "team", goneId);

    await undo(await merge());

    const players = await Promise.all(playerIds.map((id) => server.read(`players/${id}`)));
    expect(players.map(({ teamId }) => teamId)).toEqual([goneId, keptId]);
    expect(await readFollows()).toMatchObject([{ targetId: goneId }]);
  });
});
