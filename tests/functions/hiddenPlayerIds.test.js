import { readStandings } from "../../dev/readStandings.js";
import { followIdOf, newFollow } from "../../functions/domain/alerts/follow.js";
import { readQuery } from "../../functions/lib/documents.js";
import { finishCopies } from "../../functions/storage/refreshCopies.js";
import { migrate } from "../../scripts/migrate/migrate.js";
import { findDifferences } from "../../scripts/recount/findDifferences.js";
import { follow } from "../support/follows.js";
import { aServerWithFormat } from "../support/formats.js";
import { aGemAbout } from "../support/forms.js";
import { aLeague, aLineup, anEvent, aPlayer, send } from "../support/league.js";
import { playThrough } from "../support/playedMatches.js";
import { aServer } from "../support/server.js";

const SERVER_ONLY =
  /^(playerAliases|playerDetails|hiddenPlayers|textIndex|matchChanges|alertJobs)\//;

async function otherPathsHolding(server, id) {
  return Object.entries(await server.dump())
    .filter((entry) => JSON.stringify(entry).includes(id))
    .map(([path]) => path)
    .filter((path) => !SERVER_ONLY.test(path));
}

function importRoster(editor, competitionId, line) {
  const source = { text: `Squadra;Cognome;Nome;Anno\n${line}` };
  return editor.call("imports.importSpreadsheet", { competitionId, kind: "roster", source });
}

describe("an imported player", () => {
  let server, owner, league;

  const importRossi = () => importRoster(owner, league.id, "Aurora;Rossi;Mario;2012");
  const readPlayers = () => readQuery(server.db.collection("players"));

  beforeEach(async () => {
    server = aServer();
    owner = await server.anEditor();
    league = await aLeague(owner, { teamNames: ["Aurora"] });
  });

  test("has an id that does not follow from his row", async () => {
    await importRossi();
    const [first] = await readPlayers();
    await owner.call("newsroom.deletePlayer", { id: first.id });
    await server.db.doc(`importedRows/${league.id}`).delete();

    await importRossi();

    const [second] = await readPlayers();
    expect(second.id).not.toBe(first.id);
  });

  test("is made once by two imports side by side", async () => {
    await Promise.all([importRossi(), importRossi()]);

    expect(await readPlayers()).toHaveLength(1);
  });
});

describe("a player with a guessable id who is hidden", () => {
  let server, owner, league, teamId, oldId, matchId;

  async function hide(caller = owner) {
    const { id } = await caller.call("newsroom.setPlayerHidden", { playerId: oldId, hidden: true });
    return id;
  }

  const hideAndDie = () => hide(owner.withoutTriggers);

  async function readScorers() {
    return (await readStandings(server.db, league.id)).scorers;
  }

  const aGoalBy = (playerId, minute) => anEvent("goal", teamId, { playerId, minute });

  beforeEach(async () => {
    server = aServer();
    owner = await server.anEditor();
    league = await aLeague(owner, { teamNames: ["Aurora", "Borgo"] });
    teamId = league.teams.Aurora;
    oldId = await aPlayer(owner, teamId);
    await server.db.doc(`playerDetails/${oldId}`).update({ hasGuessableId: true });
    matchId = await league.aMatch();
  });

  describe("after a match", () => {
    beforeEach(() => playThrough(owner, matchId, aLineup("home", [oldId]), aGoalBy(oldId, 10)));

    test("leaves his old id only where the server alone reads", async () => {
      await aGemAbout(owner, oldId);
      await follow(server, await server.aReader(), "player", oldId);

      await hide();

      expect(await otherPathsHolding(server, oldId)).toEqual([]);
    });

    test("keeps his goals under the new id", async () => {
      const playerId = await hide();

      expect(await readScorers()).toMatchObject([{ playerId, name: "M. R.", goals: 1 }]);
      expect(await findDifferences(server.db)).toEqual([]);
    });

    test("is moved by the schedule if the server died", async () => {
      const playerId = await hideAndDie();

      await finishCopies(server.context);

      expect(await readScorers()).toMatchObject([{ playerId, name: "M. R." }]);
    });

    test("has his new id in a result that is restored", async () => {
      await send(owner, matchId, { type: "takeBack" });
      const { revision } = await server.read(`matchRecords/${matchId}`);
      const playerId = await hide();

      await owner.call("matches.restore", { matchId, revision });

      expect(await readScorers()).toMatchObject([{ playerId, name: "M. R." }]);
    });

    test("gets a rating that names the old id", async () => {
      const playerId = await hide();

      await owner.call("reports.saveRatings", { matchId, ratings: { [oldId]: 7 } });

      expect((await server.read(`matchRecords/${matchId}`)).ratings).toEqual({ [playerId]: 7 });
    });
  });

  describe("during a match", () => {
    beforeEach(() => send(owner, matchId, aLineup("home", [oldId]), { type: "start" }));

    test("gets the goal of a waiting tap that names the old id", async () => {
      const playerId = await hide();

      await send(owner, matchId, aGoalBy(oldId, 10), { type: "finish" });

      expect(await readScorers()).toMatchObject([{ playerId, name: "M. R.", goals: 1 }]);
    });

    test("gets the goal of a proposal that was sent before", async () => {
      const reporter = await server.anEditor();
      const commands = [{ ...aGoalBy(oldId, 10), at: Date.now() }];
      const proposal = { matchId, kind: "taps", commands, newPlayers: [] };
      const { id } = await reporter.call("proposals.send", proposal);
      const playerId = await hide();

      await owner.call("proposals.accept", { id, score: { homeScore: 1, awayScore: 0 } });

      expect((await server.read(`matches/${matchId}`)).latestEvents).toMatchObject([{ playerId }]);
    });

    test("is one player to a match that his new id has not reached yet", async () => {
      await send(owner, matchId, aGoalBy(oldId, 10));
      const playerId = await hideAndDie();

      await send(owner, matchId, aGoalBy(playerId, 30), { type: "finish" });

      expect(await readScorers()).toMatchObject([{ playerId, goals: 2 }]);
    });
  });

  test("keeps one new id when the request is sent again", async () => {
    expect(await hide()).toBe(await hide());
  });

  test("is listed by his new id in a column that was being written", async () => {
    const playerId = await hide();

    const columnId = await aGemAbout(owner, oldId);

    expect((await server.read(`columns/${columnId}`)).playerIds).toEqual([playerId]);
  });

  test("is nobody to a subscriber who asks for the old id", async () => {
    const subscriber = await server.aSubscriber();
    const refusalFor = (playerId) =>
      subscriber
        .call("stats.getPlayerProfile", { playerId })
        .catch(({ code, message }) => ({ code, message }));

    await hide();

    expect(await refusalFor(oldId)).toEqual(await refusalFor("nobody"));
  });
});

describe("the player whom the first release imported and hid", () => {
  const OLD = { id: "797710a80d62b4d8cdd91a15", teamId: "d5bd20ebbb0bafc2a1ed05d6" };
  let server;

  beforeAll(async () => {
    server = await aServerWithFormat(1);
    const db = server.uncheckedDb;
    const late = newFollow({ userId: "late", targetType: "player", target: OLD, now: 1 });

    function report(line) {
      if (line.startsWith("Summing up")) throw new Error("Paused.");
    }

    await expect(migrate({ db }, { report })).rejects.toThrow("Paused.");
    await db.doc(`follows/${followIdOf(late)}`).set(late);
    await migrate({ db });
  });

  test("has his old id only where the server alone reads", async () => {
    expect(await otherPathsHolding(server, OLD.id)).toEqual([]);
  });

  test("keeps a follower who came during the migration", async () => {
    const [late] = await readQuery(server.db.collection("follows").where("userId", "==", "late"));

    expect((await server.read(`players/${late.targetId}`)).name).toBe("T. Z.");
  });

  test("is not made again by his roster after a transfer", async () => {
    const { desk } = server.users;
    await desk.call("newsroom.transferPlayer", { playerId: OLD.id, teamId: "borgo" });

    const { added } = await importRoster(desk, "u15-2025", "Aurora;Zanetti;Tommaso;2011");

    expect(added).toBe(0);
  });
});
