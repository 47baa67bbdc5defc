import { GrpcStatus } from "firebase-admin/firestore";
import { commitInBatches, commitTransaction } from "../../functions/lib/commit.js";
import { markCopiesStale } from "../../functions/storage/staleCopies.js";
import { storeCompetition, storeTeam } from "../../functions/storage/storeEntities.js";
import { aLeague, anEvent, send } from "../support/league.js";
import { aServer } from "../support/server.js";

let server;

beforeEach(() => {
  server = aServer();
});

async function aLeagueWithAMatch() {
  const editor = await server.anEditor();
  const league = await aLeague(editor, { teamNames: ["Aurora", "Borgo"] });
  return { editor, league, teamId: league.teams.Aurora, matchId: await league.aMatch() };
}

describe.each([
  ["a transaction", (write) => commitTransaction(server.context, write)],
  ["a batch", (write) => commitInBatches(server.context, ["one item"], write)],
])("%s", (name, commit) => {
  test("refreshes the table that it made stale", async () => {
    const { league, teamId } = await aLeagueWithAMatch();
    const before = await server.read(`competitions/${league.id}`);
    const after = { ...before, penalties: [{ teamId, points: 2, reason: "Rinuncia" }] };

    await commit((store) => storeCompetition(store, before, after));

    const { table } = await server.read(`standings/${league.id}`);
    expect(table.at(-1)).toMatchObject({ teamId, points: -2 });
  });

  test("refreshes the copies that it made stale", async () => {
    const { teamId, matchId } = await aLeagueWithAMatch();
    const team = await server.read(`teams/${teamId}`);

    await commit((store) => {
      storeTeam(store, { ...team, name: "Alba" });
      markCopiesStale(store, "team", teamId);
    });

    expect((await server.read(`matches/${matchId}`)).homeTeam.name).toBe("Alba");
  });

  test("refreshes a path once, however many writes ask", async () => {
    const refresh = jest.fn();

    await commit((store) => {
      store.refreshAfterCommit("ledgers/league", refresh);
      store.refreshAfterCommit("ledgers/league", refresh);
    });

    expect(refresh).toHaveBeenCalledTimes(1);
  });

  test("that fails refreshes nothing", async () => {
    const refresh = jest.fn();

    const committing = commit((store) => {
      store.refreshAfterCommit("ledgers/gone", refresh);
      store.writer.update(store.db.doc("ledgers/gone"), { stale: true });
    });

    await expect(committing).rejects.toMatchObject({ code: GrpcStatus.NOT_FOUND });
    expect(refresh).not.toHaveBeenCalled();
  });
});

test("a goal costs one trip to read and one to write", async () => {
  const { editor, teamId, matchId } = await aLeagueWithAMatch();
  await send(editor, matchId, { id: "kickoff", type: "start" });
  global.firestoreMeter.take();

  await send(editor, matchId, anEvent("goal", teamId));

  expect(global.firestoreMeter.take().trips).toEqual(["BatchGetDocuments", "Commit"]);
});
