import { readStandings } from "../../dev/readStandings.js";
import { readQuery } from "../../functions/lib/documents.js";
import { finishCopies } from "../../functions/storage/refreshCopies.js";
import { findDifferences } from "../../scripts/recount/findDifferences.js";
import { follow } from "../support/follows.js";
import { aGemAbout, edit } from "../support/forms.js";
import { aLeague, aLineup, anEvent, aPlayer, randomId, send } from "../support/league.js";
import { aHomeWinBy, playThrough } from "../support/playedMatches.js";
import { aServer } from "../support/server.js";

let server, editor, league, teamId, keptId, goneId, matchday;

const aMatch = () => league.aMatch("Aurora", "Borgo", { matchday: (matchday += 1) });
const score = async (playerId, goals) => send(editor, await aMatch(), aHomeWinBy(playerId, goals));
const undo = (id) => editor.call("newsroom.undoMerge", { id });
const hide = (playerId) => editor.call("newsroom.setPlayerHidden", { playerId, hidden: true });

async function merge(ids, caller = editor) {
  const id = randomId();
  await caller.call("newsroom.merge", { id, kind: "player", keptId, goneId, ...ids });
  return id;
}

async function readGoals() {
  const { scorers } = await readStandings(server.db, league.id);
  return Object.fromEntries(scorers.map(({ playerId, goals }) => [playerId, goals]));
}

async function aFollowerOf(...playerIds) {
  const user = { id: randomId() };
  for (const id of playerIds) await follow(server, user, "player", id);
  const own = server.db.collection("follows").where("userId", "==", user.id);
  return async () => (await readQuery(own)).map(({ targetId }) => targetId).sort();
}

beforeEach(async () => {
  server = aServer();
  editor = await server.anEditor();
  league = await aLeague(editor, { teamNames: ["Aurora", "Borgo"] });
  teamId = league.teams.Aurora;
  keptId = await aPlayer(editor, teamId);
  goneId = await aPlayer(editor, teamId, { lastName: "Rosi", birthYear: 2004 });
  matchday = 0;
});

describe("a merge of two players", () => {
  test("makes one scorer of 3 and 2 goals", async () => {
    await score(keptId, 3);
    await score(goneId, 2);

    await merge();

    expect(await readGoals()).toEqual({ [keptId]: 5 });
    expect(await findDifferences(server.db)).toEqual([]);
  });

  test("says first what it will do", async () => {
    await score(goneId, 2);

    expect(
      await editor.call("newsroom.previewMerge", { kind: "player", keptId, goneId }),
    ).toMatchObject({
      obstacle: null,
      effects: { matchCounts: [0, 1], goalCounts: [0, 2], filledFields: ["birthYear"] },
    });
  });

  test("keeps the follows of either, each once", async () => {
    const followers = [await aFollowerOf(goneId), await aFollowerOf(goneId, keptId)];

    await merge();

    for (const readFollows of followers) expect(await readFollows()).toEqual([keptId]);
  });

  test("lets a waiting tap arrive", async () => {
    const matchId = await aMatch();
    await send(editor, matchId, aLineup("home", [goneId]), { type: "start" });
    await merge();

    await send(editor, matchId, anEvent("goal", teamId, { playerId: goneId }), { type: "finish" });

    expect(await readGoals()).toEqual({ [keptId]: 1 });
  });

  test("refuses a waiting change of the one for the other", async () => {
    await merge();
    const change = anEvent("substitution", teamId, { playerId: goneId, playerOutId: keptId });

    await expect(send(editor, await aMatch(), { type: "start" }, change)).rejects.toMatchObject({
      code: "invalid-argument",
    });
  });

  test("is hidden if either was, and leads no old link to him", async () => {
    await hide(goneId);

    await merge();

    const player = await server.read(`players/${keptId}`);
    expect(player.name).toBe("M. R.");
    expect(JSON.stringify(player)).not.toContain(goneId);
  });

  test("is refused for two players of one match", async () => {
    await send(editor, await aMatch(), aLineup("home", [keptId], [goneId]));

    await expect(merge()).rejects.toThrow("Compaiono tutti e due in Aurora – Borgo");
  });

  test("is refused while an earlier one is still on its way to their matches", async () => {
    const thirdId = await aPlayer(editor, teamId);
    await merge({}, editor.withoutTriggers);

    await expect(merge({ goneId: thirdId })).rejects.toThrow("Sto ancora aggiornando");
  });

  test("keeps the one from being deleted before the other's goals have reached him", async () => {
    await score(goneId, 2);

    await merge({}, editor.withoutTriggers);

    const deleting = editor.withoutTriggers.call("newsroom.deletePlayer", { id: keptId });
    await expect(deleting).rejects.toThrow("Sto ancora aggiornando");
  });

  test("is refused to an editor who owns only one", async () => {
    const { id: toEditorId } = await server.anEditor();
    await editor.call("newsroom.handOver", { kind: "player", id: goneId, toEditorId });

    await expect(merge()).rejects.toMatchObject({ code: "permission-denied" });
  });

  test("changes nothing when it is sent again", async () => {
    const id = await merge();
    const merged = await server.read(`playerDetails/${keptId}`);

    await merge({ id });

    expect(await server.read(`playerDetails/${keptId}`)).toEqual(merged);
  });
});

describe("undoing a merge of two players", () => {
  test("gives back the old matches, and leaves the new ones", async () => {
    await score(keptId, 3);
    const goal = anEvent("goal", teamId, { playerId: goneId });
    await playThrough(editor, await aMatch(), aLineup("home", [goneId]), goal);
    const id = await merge();
    await score(keptId, 4);

    await undo(id);

    expect(await readGoals()).toEqual({ [keptId]: 7, [goneId]: 1 });
    expect(await findDifferences(server.db)).toEqual([]);
  });

  test("works before the merge has reached any match", async () => {
    await score(goneId, 2);
    const readFollows = await aFollowerOf(goneId);
    const id = await merge({}, editor.withoutTriggers);

    await editor.withoutTriggers.call("newsroom.undoMerge", { id });
    await finishCopies(server.context);

    expect(await readGoals()).toEqual({ [goneId]: 2 });
    expect(await readFollows()).toEqual([goneId]);
    expect(await findDifferences(server.db)).toEqual([]);
  });

  test("gives each follower back whom they followed", async () => {
    const followed = [[goneId], [keptId], [goneId, keptId].sort()];
    const followers = await Promise.all(followed.map((ids) => aFollowerOf(...ids)));

    await undo(await merge());

    expect(await Promise.all(followers.map((readFollows) => readFollows()))).toEqual(followed);
  });

  test("gives back a column", async () => {
    const columnId = await aGemAbout(editor, goneId);

    await undo(await merge());

    expect((await server.read(`columns/${columnId}`)).playerIds).toEqual([goneId]);
  });

  test("takes back the birth year that the merge filled in", async () => {
    await undo(await merge());

    expect((await server.read(`playerDetails/${keptId}`)).birthYear).toBeNull();
  });

  test("leaves a birth year that was corrected since", async () => {
    const id = await merge();
    await edit(server, editor, "Player", keptId, { birthYear: 2005 });

    await undo(id);

    expect((await server.read(`playerDetails/${keptId}`)).birthYear).toBe(2005);
  });

  test("after hiding brings back neither a name nor a guessable id", async () => {
    await server.db.doc(`playerDetails/${goneId}`).update({ hasGuessableId: true });
    await score(goneId, 2);
    const id = await merge();
    await hide(keptId);

    await undo(id);

    const [scorer] = (await readStandings(server.db, league.id)).scorers;
    expect(scorer.name).toBe("M. R.");
    expect([keptId, goneId]).not.toContain(scorer.playerId);
  });

  test("waits until a later merge of the kept player is undone", async () => {
    const id = await merge();
    await merge({ keptId: await aPlayer(editor, teamId), goneId: keptId });

    await expect(undo(id)).rejects.toThrow("annulla prima quell'unione");
  });
});
