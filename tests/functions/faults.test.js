import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRandom } from "../../dev/demo/random.js";
import { readStandings } from "../../dev/readStandings.js";
import { sendQueuedAlerts } from "../../functions/features/alerts/sendAlerts.js";
import { compress } from "../../functions/storage/leaderboards/layout.js";
import { refreshLeaderboards } from "../../functions/storage/leaderboards/refresh.js";
import { refreshStaleSummaries } from "../../functions/storage/sharedDocuments.js";
import { findDifferences } from "../../scripts/recount/findDifferences.js";
import { repairDifferences } from "../../scripts/recount/repairDifferences.js";
import { aLeague, aLineup, anEvent, aPlayer, randomId, send } from "../support/league.js";
import { runScript } from "../support/scripts.js";
import { aServer } from "../support/server.js";

const FINISH = { id: "final", type: "finish" };

/** A league whose Aurora hosts Borgo so many times, with the taps that lead each match to 2–1. */
async function aSunday(matchCount) {
  const server = aServer();
  const editor = await server.anEditor();
  const league = await aLeague(editor, { teamNames: ["Aurora", "Borgo"] });
  const { Aurora, Borgo } = league.teams;
  const playerId = await aPlayer(editor, Aurora);
  const matchIds = [];
  for (let matchday = 1; matchday <= matchCount; matchday += 1) {
    matchIds.push(await league.aMatch("Aurora", "Borgo", { matchday }));
  }
  const mistake = anEvent("goal", Borgo);
  const taps = [
    aLineup("home", [playerId]),
    { type: "start" },
    anEvent("goal", Aurora, { playerId }),
    mistake,
    { type: "removeEvent", eventId: mistake.id },
    anEvent("ownGoal", Borgo),
    anEvent("goal", Borgo),
  ].map((command) => ({ id: randomId(), ...command }));

  async function expectEveryMatchCountedOnce() {
    const { table, scorers } = await readStandings(server.db, league.id);
    expect(table[0]).toMatchObject({ won: matchCount, gf: 2 * matchCount, ga: matchCount });
    expect(scorers).toMatchObject([{ playerId, goals: matchCount }]);
    expect(await findDifferences(server.db)).toEqual([]);
  }

  return { server, editor, league, playerId, matchIds, taps, expectEveryMatchCountedOnce };
}

test("forty consoles with lost replies, late repeats and disordered triggers count each tap once", async () => {
  const { server, editor, matchIds, taps, expectEveryMatchCountedOnce } = await aSunday(40);

  async function runTriggersBackwardsTwice(matchId) {
    const { docs } = await server.db.collection("alertJobs").where("matchId", "==", matchId).get();
    for (const data of [...docs.toReversed(), ...docs])
      await sendQueuedAlerts(server.context, { data });
  }

  async function cover(matchId, index) {
    const random = createRandom(1921 + index);
    const sent = [];
    for (const tap of [...taps, FINISH]) {
      sent.push(tap);
      await send(editor, matchId, tap);
      const wasReplyLost = random.chance(0.3);
      if (wasReplyLost) await send(editor, matchId, tap);
      if (random.chance(0.2)) await send(editor, matchId, random.pick(sent));
    }
    if (index % 10 === 0) await runTriggersBackwardsTwice(matchId);
  }

  await Promise.all(matchIds.map(cover));

  await expectEveryMatchCountedOnce();
});

test("after a server is killed during final whistles, resends and the schedule finish its work", async () => {
  const { server, editor, matchIds, taps, expectEveryMatchCountedOnce } = await aSunday(3);
  for (const matchId of matchIds) await send(editor, matchId, ...taps);
  const { projectId } = server.suite;
  const doomed = spawn(process.execPath, [
    "tests/support/doomedServer.js",
    projectId,
    editor.id,
    ...matchIds,
  ]);
  expect(await once(doomed, "exit")).toEqual([null, "SIGKILL"]);
  expect(await findDifferences(server.db)).not.toEqual([]);

  for (const matchId of matchIds) await send(editor, matchId, FINISH);
  await refreshStaleSummaries(server.context);

  await expectEveryMatchCountedOnce();
});

describe("the recount", () => {
  async function aPlayedMatch() {
    const { server, editor, league, playerId, matchIds, taps } = await aSunday(1);
    const [matchId] = matchIds;
    await send(editor, matchId, ...taps, FINISH);
    await refreshLeaderboards(server.context);
    return { server, league, playerId, matchId, intact: await server.dump() };
  }

  async function aDamagedDatabase() {
    const { server, league, playerId, matchId, intact } = await aPlayedMatch();
    const damage = {
      "categoryScorers/2026.eccellenza": { competitions: { [league.id]: compress([]) } },
      [`matches/${matchId}`]: { homeScore: 7 },
      [`matches/${matchId}/events/stray`]: { type: "goal" },
      [`playerStats/${playerId}`]: { matches: { gone: { goals: 1 } } },
      [`scorerLists/${league.id}`]: { scorers: "[]" },
    };
    for (const [path, fields] of Object.entries(damage))
      await server.db.doc(path).set(fields, { merge: true });
    return { server, intact, damagedPaths: Object.keys(damage) };
  }

  test("names each damaged document, and exits with 1", async () => {
    const { server, damagedPaths } = await aDamagedDatabase();

    const { code, stdout } = await runScript(server, "recount").catch((failure) => failure);

    expect(stdout.match(/^\w+\/\S+/gm).sort()).toEqual(damagedPaths);
    expect(code).toBe(1);
  });

  test("repairs the database to what it was", async () => {
    const { server, intact } = await aDamagedDatabase();

    await runScript(server, "recount", "--mend");

    expect(await server.dump()).toEqual(intact);
  });

  test.each([
    ["is lost", (ledger) => ledger.delete()],
    ["has another tie-break", (ledger) => ledger.update({ "rules.tieBreak": "headToHead" })],
  ])("restores a ledger that %s", async (name, damage) => {
    const { server, league, intact } = await aPlayedMatch();
    await damage(server.db.doc(`ledgers/${league.id}`));

    await repairDifferences(server.db, await findDifferences(server.db));

    expect(await server.dump()).toEqual(intact);
  });

  test("takes a competition that is gone out of the region's lists", async () => {
    const { server, intact } = await aPlayedMatch();
    const scorers = server.db.doc("categoryScorers/2026.eccellenza");
    await scorers.update({ "competitions.gone": compress([]) });

    await repairDifferences(server.db, await findDifferences(server.db));

    expect(await server.dump()).toEqual(intact);
  });

  test("does not call an empty project right", async () => {
    await expect(findDifferences(aServer().db)).rejects.toThrow("no competitions");
  });
});
