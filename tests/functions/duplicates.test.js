import { compareEntities } from "../../functions/features/newsroom/duplicates/compareEntities.js";
import { edit } from "../support/forms.js";
import { aLeague, aLineup, aPlayer, aTeam } from "../support/league.js";
import { playThrough } from "../support/playedMatches.js";
import { aServer } from "../support/server.js";
import { setUpOnce } from "../support/setUpOnce.js";

const server = aServer();
let editor, teamId;

async function readPairs(kind, caller = editor) {
  const { pairs } = await caller.call("newsroom.listDuplicates", { kind });
  return pairs.map((pair) => pair.map(({ id }) => id));
}

setUpOnce(server, async () => {
  editor = await server.anEditor();
  teamId = await aTeam(editor);
});

describe("likely duplicates", () => {
  test("include a misspelt teammate, with the fuller one first", async () => {
    const misspeltId = await aPlayer(editor, teamId, { lastName: "Rosi" });
    const fullerId = await aPlayer(editor, teamId, { birthYear: 2004 });

    expect(await readPairs("player")).toEqual([[fullerId, misspeltId]]);
  });

  test("leave out namesakes of different years, until a year is corrected", async () => {
    await aPlayer(editor, teamId, { birthYear: 2004 });
    const id = await aPlayer(editor, teamId, { birthYear: 2005 });
    expect(await readPairs("player")).toEqual([]);

    await edit(server, editor, "Player", id, { birthYear: 2004 });

    expect(await readPairs("player")).toHaveLength(1);
  });

  test("leave out two who played on one day", async () => {
    const league = await aLeague(editor, { teamNames: ["Borgo", "Colle"] });
    const ids = [await aPlayer(editor, teamId), await aPlayer(editor, teamId)];
    await playThrough(editor, await league.aMatch(), aLineup("home", [ids[0]]));
    await playThrough(editor, await league.aMatch("Colle", "Borgo"), aLineup("home", [ids[1]]));

    expect(await readPairs("player")).toEqual([]);
  });

  test("leave out two who were said to differ, even after a save", async () => {
    const [id, otherId] = [await aPlayer(editor, teamId), await aPlayer(editor, teamId)];
    await readPairs("player");

    await editor.call("newsroom.markDistinct", { kind: "player", id, otherId });
    await edit(server, editor, "Player", otherId, { position: "FW" });

    expect(await readPairs("player")).toEqual([]);
  });

  test("show a hidden player to his owner alone", async () => {
    const colleague = await server.anEditor();
    const playerId = await aPlayer(editor, teamId, { birthYear: 2012 });
    await aPlayer(colleague, await aTeam(colleague, { name: "Borgo" }), { birthYear: 2012 });
    expect(await readPairs("player", colleague)).toHaveLength(1);

    await editor.call("newsroom.setPlayerHidden", { playerId, hidden: true });

    expect(await readPairs("player", colleague)).toEqual([]);
    expect(await readPairs("player")).toHaveLength(1);
  });

  test("include a first team of another category, and no other side of its club", async () => {
    const doubleId = await aTeam(editor, { name: "A.S.D. Aurora Calcio", category: "promozione" });
    await aTeam(editor, { name: "Aurora sq.B" });
    await aTeam(editor, { category: "u17" });

    expect((await readPairs("team")).flat().sort()).toEqual([teamId, doubleId].sort());
  });

  test("have the team that plays in a competition first", async () => {
    const { teams } = await aLeague(editor, { teamNames: ["Colle", "Dora"] });
    const doubleId = await aTeam(editor, { name: "A.S.D. Colle" });
    await readPairs("team");
    await edit(server, editor, "Team", doubleId, { category: "promozione" });

    expect(await readPairs("team")).toEqual([[teams.Colle, doubleId]]);
  });

  test("cost no read of a player who has been compared", async () => {
    for (const lastName of ["Bianchi", "Esposito", "Colombo", "Marangon"]) {
      await aPlayer(editor, teamId, { lastName });
    }
    await compareEntities(server.context);
    const readsBefore = global.firestoreMeter.totals.reads;

    await readPairs("player");

    expect(global.firestoreMeter.totals.reads - readsBefore).toBe(3);
  });
});

describe("a team that a colleague asks for", () => {
  async function askAndAnswer(isGranted) {
    const colleague = await server.anEditor();
    const { id } = await colleague.call("newsroom.askForHandOver", { kind: "team", id: teamId });
    await editor.call("newsroom.answerRequest", { id, isGranted });
    const { ownerId } = await server.read(`teams/${teamId}`);
    return {
      isTheirs: ownerId === colleague.id,
      request: await server.read(`recordRequests/${id}`),
    };
  }

  test("becomes theirs when its owner agrees", async () => {
    expect(await askAndAnswer(true)).toEqual({ isTheirs: true, request: undefined });
  });

  test("stays when its owner declines, and the colleague can see that", async () => {
    expect(await askAndAnswer(false)).toMatchObject({
      isTheirs: false,
      request: { isDeclined: true },
    });
  });
});
