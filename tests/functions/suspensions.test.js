import { firstYearOf, kickoffOf, seasonOf } from "../../functions/domain/time.js";
import { aSendingOff } from "../support/discipline.js";
import { aPlayer, aTeam, randomId, send } from "../support/league.js";
import { aServer } from "../support/server.js";
import { setUpOnce } from "../support/setUpOnce.js";

const TWO_MATCHES = "SQUALIFICA PER DUE GARE EFFETTIVE";

const server = aServer();
let desk, scene;

setUpOnce(server, async () => {
  desk = await server.anEditor();
  scene = await aSendingOff(desk);
});

async function readBans(matchId) {
  const byTeam = await desk.call("stats.getSuspensions", {
    competitionId: scene.competitionId,
    matchId,
  });
  return Object.values(byTeam).flatMap(({ bans }) => bans);
}

function change(id, fields, editor = desk) {
  return editor.call("newsroom.saveSanction", { id, version: 1, formId: randomId(), fields });
}

const hide = (playerId) => desk.call("newsroom.setPlayerHidden", { playerId, hidden: true });

test("when Sunday is postponed, he misses the match after it", async () => {
  expect(await readBans(scene.laterId)).toEqual([]);

  await send(desk, scene.nextId, { type: "postpone" });

  expect(await readBans(scene.laterId)).toMatchObject([{ name: "Mario Rossi" }]);
});

test("only the competition's owner changes or deletes a sanction", async () => {
  const colleague = await server.anEditor();
  const id = await scene.aSanction();
  const refusal = { code: "permission-denied" };

  await expect(change(id, { matches: 1 }, colleague)).rejects.toMatchObject(refusal);
  await expect(colleague.call("newsroom.deleteSanction", { id })).rejects.toMatchObject(refusal);
});

test("a second ban for the same match is refused", async () => {
  await scene.aSanction();

  await expect(scene.aSanction({ matches: 3 })).rejects.toThrow("ha già un provvedimento");
});

test("a player's page still shows his ban in the first days of July", async () => {
  const year = firstYearOf(seasonOf(Date.parse(scene.ban.day))) + 1;
  const untilJuly = kickoffOf(`${year}-07-03`, "12:00") - Date.now();
  const { playerId } = scene;

  server.letTimePass(untilJuly);
  const { suspensions } = await desk.call("stats.getPlayerProfile", { playerId });
  server.letTimePass(-untilJuly);

  expect(suspensions).toHaveLength(1);
});

test("the page of a player who is in no match shows his ban", async () => {
  const playerId = await aPlayer(desk, scene.teamId, { lastName: "Neri" });
  await scene.aSanction({ playerId });

  const { suspensions } = await desk.call("stats.getPlayerProfile", { playerId });

  expect(suspensions).toMatchObject([
    { remaining: 2, competition: { name: "Eccellenza Girone A" } },
  ]);
});

test("«L'avversario» takes seven reads", async () => {
  await readBans();
  const readsBefore = global.firestoreMeter.totals.reads;

  await desk.withoutTriggers.call("stats.getOpponents", { matchId: scene.nextId });

  expect(global.firestoreMeter.totals.reads - readsBefore).toBe(7);
});

describe("a hidden player", () => {
  const BY_NAME = { playerId: null, name: "Zanussi Ivo" };
  const aZanussi = () => aPlayer(desk, scene.teamId, { firstName: "Ivo", lastName: "Zanussi" });
  const readNames = async () => (await readBans()).map(({ name }) => name);

  test("is banned by initials", async () => {
    await scene.aSanction();

    await hide(scene.playerId);

    expect(await readNames()).toEqual(["M. R."]);
  });

  test("takes his sanction to his new id", async () => {
    await scene.aSanction();
    await server.db.doc(`playerDetails/${scene.playerId}`).update({ hasGuessableId: true });

    const { id } = await hide(scene.playerId);

    expect(id).not.toBe(scene.playerId);
    expect(await readBans()).toMatchObject([{ playerId: id, remaining: 2 }]);
  });

  test("loses the name in a sanction that was saved before he was entered", async () => {
    await scene.aSanction(BY_NAME);

    await hide(await aZanussi());

    expect(await readNames()).toEqual(["Mario Rossi", "Z. I."]);
  });

  test("is not named by a sanction that is typed later", async () => {
    await hide(await aZanussi());

    await scene.aSanction(BY_NAME);

    expect(await readNames()).toEqual(["Mario Rossi", "Z. I."]);
  });
});

describe("a merge", () => {
  async function mergeRossiIntoAnother() {
    const keptId = await aPlayer(desk, scene.teamId, { firstName: "Mariolino" });
    const id = randomId();
    await scene.aSanction();
    await desk.call("newsroom.merge", { id, kind: "player", keptId, goneId: scene.playerId });
    return { id, keptId };
  }

  test("of players carries the sanction", async () => {
    const { keptId } = await mergeRossiIntoAnother();

    expect(await readBans()).toMatchObject([
      { playerId: keptId, name: "Mariolino Rossi", remaining: 2 },
    ]);
  });

  test("that is undone gives it back", async () => {
    const { id } = await mergeRossiIntoAnother();

    await desk.call("newsroom.undoMerge", { id });

    expect(await readBans()).toMatchObject([
      { playerId: scene.playerId, name: "Mario Rossi", remaining: 2 },
    ]);
  });

  test("of teams carries the sanction", async () => {
    const keptId = await aTeam(desk, { name: "Aurora 1920" });
    await scene.aSanction();

    await desk.call("newsroom.merge", {
      id: randomId(),
      kind: "team",
      keptId,
      goneId: scene.teamId,
    });

    expect(await readBans(scene.nextId)).toMatchObject([{ teamId: keptId, remaining: 2 }]);
  });
});

describe("the inbox", () => {
  async function read(lines, editor = desk) {
    return (await editor.call("inbox.read", { source: { text: scene.aNotice(...lines) } })).items;
  }

  async function readAndAccept(lines) {
    const id = randomId();
    const decisions = (await read(lines)).map(({ options: [option] }) => option);
    const { outcomes } = await desk.call("inbox.acceptSanctions", { id, decisions });
    return { id, ...outcomes[0] };
  }

  const ROSSI = [TWO_MATCHES, "ROSSI MARIO (AURORA)", "Per ingiurie."];

  test("stores the judge's decision, and not its reason", async () => {
    await readAndAccept(ROSSI);

    expect(await readBans()).toMatchObject([
      { playerId: scene.playerId, remaining: 2, isConfirmed: true },
    ]);
    expect(JSON.stringify(await server.dump())).not.toContain("ingiurie");
  });

  test("stores a decision once when two phones accept it at the same time", async () => {
    const decisions = [{ sanction: scene.ban }];
    const accept = () => desk.call("inbox.acceptSanctions", { id: randomId(), decisions });

    await Promise.all([accept(), accept()]);

    expect((await server.db.collection("sanctions").get()).size).toBe(1);
  });

  test("stores the decisions of several competitions without one waiting for another", async () => {
    const others = [
      await aSendingOff(desk, ["Colle", "Dosso"]),
      await aSendingOff(desk, ["Este", "Fonte"]),
    ];
    const decisions = [scene, ...others].map(({ ban }) => ({ sanction: ban }));
    const retriesBefore = global.firestoreMeter.totals.retries;

    const { outcomes } = await desk.call("inbox.acceptSanctions", { id: randomId(), decisions });

    expect(outcomes.map(({ status }) => status)).toEqual(["saved", "saved", "saved"]);
    expect(global.firestoreMeter.totals.retries).toBe(retriesBefore);
  });

  test.each([
    ["a team with no roster", [TWO_MATCHES, "NERI UGO (BORGO)"]],
    ["a coach", ["ALLENATORI", TWO_MATCHES, "NERI UGO (AURORA)"]],
  ])("proposes a sanction by name for %s", async (who, lines) => {
    expect(await read(lines)).toMatchObject([
      { group: "sanction", options: [{ sanction: { playerId: null, name: "Neri Ugo" } }] },
    ]);
  });

  test("finds nothing new in the same text twice", async () => {
    const lines = [...ROSSI, "NERI UGO (BORGO)", "VERDI IVO (AURORA)"];
    await readAndAccept(lines);

    expect((await read(lines)).map(({ group }) => group)).toEqual(["known", "known", "known"]);
  });

  test("asks about a namesake of a player who already has that ban", async () => {
    await readAndAccept(ROSSI);

    expect(await read([TWO_MATCHES, "ROSSI LUCA (AURORA)"])).toMatchObject([{ group: "doubt" }]);
  });

  test("does not ask again about a name that the desk has placed", async () => {
    const misnamed = [TWO_MATCHES, "ROSSI LUCA (AURORA)"];
    await readAndAccept(misnamed);

    expect(await read(misnamed)).toMatchObject([{ group: "known" }]);
  });

  test("asks before it lengthens a ban that the desk has shortened", async () => {
    await change((await readAndAccept(ROSSI)).sanctionId, { matches: 1 });

    expect(await read(ROSSI)).toMatchObject([{ group: "different" }]);
  });

  test("leaves a colleague's competition to them", async () => {
    expect(await read(ROSSI, await server.anEditor())).toMatchObject([{ group: "notOwn" }]);
  });

  test("undoes a decision, and the red card counts again", async () => {
    const { id } = await readAndAccept(ROSSI);

    await desk.call("inbox.undo", { id });

    expect(await readBans()).toMatchObject([{ remaining: 1, isConfirmed: false }]);
  });

  test("undoes one row, and the sanction that it replaced is back", async () => {
    await scene.aSanction({ matches: 3 });
    const { id, sanctionId } = await readAndAccept(ROSSI);

    await desk.call("inbox.undo", { id, sanctionId });

    expect(await readBans()).toMatchObject([{ remaining: 3 }]);
  });

  test("does not undo what the desk has changed since", async () => {
    const { id, sanctionId } = await readAndAccept(ROSSI);
    await change(sanctionId, { matches: 4 });

    expect(await desk.call("inbox.undo", { id })).toEqual({ keptTitles: ["Mario Rossi"] });
    expect(await readBans()).toMatchObject([{ remaining: 4 }]);
  });
});
