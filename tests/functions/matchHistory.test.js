import { readStandings } from "../../dev/readStandings.js";
import { edit } from "../support/forms.js";
import { aLeague, aLineup, anEvent, aResult, randomId, send } from "../support/league.js";
import { aMatchToWriteAbout } from "../support/press.js";
import { aServer } from "../support/server.js";

const server = aServer();
let desk;
let reporter;

beforeAll(async () => {
  desk = await server.anEditor();
  reporter = await server.anEditor("Dario Cronista");
});

const historyOf = (matchId, revision) => desk.call("matches.getHistory", { matchId, revision });
const readRecord = (matchId) => server.read(`matchRecords/${matchId}`);
const assign = (matchId) =>
  desk.call("newsroom.assignMatch", { matchId, assignees: { ownerId: reporter.id } });

async function undoLastChange(matchId, editor = desk) {
  const { changes } = await historyOf(matchId);
  await editor.call("matches.restore", { matchId, revision: changes[0].revision });
}

async function aFixture() {
  const league = await aLeague(desk);
  return { league, teamId: league.teams.Aurora, matchId: await league.aMatch() };
}

function saveFixture(id, fields) {
  return desk.call("newsroom.saveMatch", { id, version: 1, formId: randomId(), fields });
}

async function storedChangesOf(matchId) {
  const { docs } = await server.db.collection("matchChanges").where("matchId", "==", matchId).get();
  return docs.map((snapshot) => snapshot.data());
}

describe("a match's history", () => {
  test("says who changed what and when, whatever the action", async () => {
    const { matchId } = await aFixture();
    await saveFixture(matchId, { venue: "Comunale" });
    await assign(matchId);
    await send(reporter, matchId, aResult(2, 1));

    expect((await historyOf(matchId)).changes).toMatchObject([
      { editorId: reporter.id, at: expect.any(Number), after: { match: { homeScore: 2 } } },
      { editorId: desk.id, after: { match: { ownerId: reporter.id } } },
      { editorId: desk.id, after: { match: { venue: "Comunale" } } },
    ]);
  });

  test("has a live goal, which wrote no document for it", async () => {
    const { matchId, teamId } = await aFixture();

    await send(desk, matchId, { type: "start" }, anEvent("goal", teamId));

    expect(await storedChangesOf(matchId)).toEqual([]);
    expect((await historyOf(matchId)).changes).toMatchObject([
      { after: { match: { homeScore: 1 } } },
    ]);
  });

  test("comes in pages of twenty, with no change missing", async () => {
    const { matchId, teamId } = await aFixture();
    await send(desk, matchId, { type: "start" });
    for (let minute = 1; minute <= 21; minute += 1) {
      await send(desk, matchId, anEvent(minute % 4 ? "goal" : "yellow", teamId, { minute }));
    }

    const first = await historyOf(matchId);
    const second = await historyOf(matchId, first.nextRevision);

    expect(first.changes).toHaveLength(20);
    expect(second).toMatchObject({
      changes: [{ revision: 2 }, { revision: 1 }],
      nextRevision: null,
    });
  });

  test("stores no player's name", async () => {
    const { matchId, rossi } = await aMatchToWriteAbout(desk);

    const stored = JSON.stringify(await storedChangesOf(matchId));

    expect(stored).toContain(rossi);
    expect(stored).not.toMatch(/Mario|Rossi/);
  });

  test("is refused to an editor who owns only the report", async () => {
    const { matchId } = await aFixture();
    await desk.call("newsroom.assignMatch", { matchId, assignees: { reportOwnerId: reporter.id } });

    await expect(reporter.call("matches.getHistory", { matchId })).rejects.toMatchObject({
      code: "permission-denied",
    });
  });

  test("is deleted with its match", async () => {
    const { matchId } = await aFixture();
    await send(desk, matchId, { type: "postpone" });

    await desk.call("newsroom.deleteMatch", { id: matchId });

    expect(await storedChangesOf(matchId)).toEqual([]);
  });
});

describe("restoring", () => {
  test("brings a cleared match back with its events, ratings and points", async () => {
    const { league, matchId, teamId, rossi } = await aMatchToWriteAbout(desk);
    await desk.call("reports.saveRatings", { matchId, ratings: { [rossi]: 7.5 } });
    const { events } = await readRecord(matchId);
    await send(desk, matchId, { type: "takeBack" }, aLineup("home", []));

    await undoLastChange(matchId);

    expect(await readRecord(matchId)).toMatchObject({ events, ratings: { [rossi]: 7.5 } });
    const { table, scorers } = await readStandings(server.db, league.id);
    expect(table[0]).toMatchObject({ teamId, points: 3 });
    expect(scorers).toMatchObject([{ name: "Mario Rossi", goals: 1 }]);
  });

  test("does not bring back the name of a player who was hidden since", async () => {
    const { league, matchId, rossi } = await aMatchToWriteAbout(desk);
    await send(desk, matchId, { type: "takeBack" });
    const [{ revision }] = (await historyOf(matchId)).changes;
    await desk.call("newsroom.setPlayerHidden", { playerId: rossi, hidden: true });

    await desk.call("matches.restore", { matchId, revision });

    const { scorers } = await readStandings(server.db, league.id);
    expect(scorers).toMatchObject([{ name: "M. R.", goals: 1 }]);
  });

  test("goes back over several changes", async () => {
    const { matchId } = await aFixture();
    for (const homeScore of [1, 2, 3]) await send(desk, matchId, aResult(homeScore, 0));

    await desk.call("matches.restore", { matchId, revision: 2 });

    expect((await server.read(`matches/${matchId}`)).homeScore).toBe(1);
  });

  test("can itself be undone", async () => {
    const { matchId } = await aFixture();
    await send(desk, matchId, aResult(2, 1));
    await undoLastChange(matchId);

    await undoLastChange(matchId);

    expect(await server.read(`matches/${matchId}`)).toMatchObject({ homeScore: 2, awayScore: 1 });
  });

  test("leaves the ratings that another editor has given since", async () => {
    const { matchId, rossi } = await aMatchToWriteAbout(desk);
    await assign(matchId);
    await desk.call("reports.saveRatings", { matchId, ratings: { [rossi]: 7 } });

    await undoLastChange(matchId, reporter);

    expect((await readRecord(matchId)).ratings).toEqual({ [rossi]: 7 });
  });

  test("is refused to the competition's owner while the match is a reporter's", async () => {
    const { matchId } = await aFixture();
    await assign(matchId);
    await send(reporter, matchId, aResult(2, 1));

    await expect(undoLastChange(matchId)).rejects.toMatchObject({ code: "permission-denied" });
  });

  test("does not let a reporter overturn an award", async () => {
    const { matchId } = await aFixture();
    await send(desk, matchId, { type: "award", awarded: { homeScore: 0, awayScore: 3 } });
    await assign(matchId);

    const restoring = reporter.call("matches.restore", { matchId, revision: 1 });

    await expect(restoring).rejects.toThrow("a tavolino");
  });

  test("does not make a match live in a competition that is no longer covered", async () => {
    const { league, matchId } = await aFixture();
    await send(desk, matchId, { type: "start" });
    await send(desk, matchId, { type: "finish" });
    await edit(server, desk, "Competition", league.id, { liveCovered: false });

    await expect(undoLastChange(matchId)).rejects.toThrow("non ha la diretta");
  });

  test("works within a live match whose competition is no longer covered", async () => {
    const { league, teamId, matchId } = await aFixture();
    await send(desk, matchId, { type: "start" });
    await edit(server, desk, "Competition", league.id, { liveCovered: false });
    await send(desk, matchId, anEvent("goal", teamId));

    await undoLastChange(matchId);

    expect(await server.read(`matches/${matchId}`)).toMatchObject({ status: "live", homeScore: 0 });
  });

  test("does not cross a change of opponent", async () => {
    const { league, matchId } = await aFixture();
    await saveFixture(matchId, { awayTeamId: league.teams.Colle });

    await expect(undoLastChange(matchId)).rejects.toThrow("sono cambiate le squadre");
  });
});
