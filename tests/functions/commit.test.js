import { GrpcStatus } from "firebase-admin/firestore";
import { readStandings } from "../../dev/readStandings.js";
import { commitInBatches, commitTransaction } from "../../functions/lib/commit.js";
import { storeEntity } from "../../functions/storage/changeEntities.js";
import { findDifferences } from "../../scripts/recount/findDifferences.js";
import { repairDifferences } from "../../scripts/recount/repairDifferences.js";
import { aLeague, anEvent, aResult, send } from "../support/league.js";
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

    await commit((store) => storeEntity(store, "competition", before, after));

    const { table } = await readStandings(server.db, league.id);
    expect(table.at(-1)).toMatchObject({ teamId, points: -2 });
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

test("a repair sums up a ledger only once all of it is right", async () => {
  const { editor, league, matchId } = await aLeagueWithAMatch();
  const returnMatchId = await league.aMatch("Borgo", "Aurora", { matchday: 2 });
  for (const id of [matchId, returnMatchId]) await send(editor, id, aResult(2, 1));
  const ledger = server.db.doc(`ledgers/${league.id}`);
  await ledger.update({ matches: { [matchId]: {}, [returnMatchId]: {} } });

  await repairDifferences(server.db, await findDifferences(server.db));

  expect(await findDifferences(server.db)).toEqual([]);
});
