import { addDays, MINUTE } from "../../functions/domain/time.js";
import { readQuery } from "../../functions/lib/documents.js";
import { mapConcurrently } from "../../functions/lib/mapConcurrently.js";
import { refreshNotedCopies, refreshStaleCopies } from "../../functions/storage/refreshCopies.js";
import { findDifferences } from "../../scripts/recount/findDifferences.js";
import { aLeague, anEvent, aPlayer, send } from "../support/league.js";
import { aHomeWinBy } from "../support/playedMatches.js";
import { aServer } from "../support/server.js";

// One story, in order: a scorer of twenty matches is hidden, and the trigger dies after sixteen.
const server = aServer();
let editor, league, playerId, matchIds;

const readNotes = () => readQuery(server.db.collection("staleCopies"));

async function readIdsOfMatchesNaming(name) {
  const records = await readQuery(server.db.collection("matchRecords"));
  const naming = records.filter(({ people }) => people[playerId].name === name);
  return naming.map(({ id }) => id).sort();
}

beforeAll(async () => {
  editor = await server.anEditor();
  league = await aLeague(editor, { teamNames: ["Aurora", "Borgo"], season: "2024/25" });
  playerId = await aPlayer(editor, league.teams.Aurora);
  matchIds = [];
  for (let matchday = 1; matchday <= 20; matchday += 1) {
    const day = addDays("2024-09-01", 7 * matchday);
    matchIds.push(await league.aMatch("Aurora", "Borgo", { matchday, day }));
  }
  const [oldestId, ...laterIds] = matchIds;
  await send(
    editor,
    oldestId,
    { type: "start" },
    anEvent("goal", league.teams.Aurora, { playerId }),
  );
  await mapConcurrently(laterIds, (id) => send(editor, id, aHomeWinBy(playerId, 1)));

  await editor.withoutTriggers.call("newsroom.setPlayerHidden", { playerId, hidden: true });
});

describe("when hiding is answered", () => {
  test("the player's own public document has lost the name", async () => {
    expect((await server.read(`players/${playerId}`)).name).toBe("M. R.");
  });

  test("no match has been waited for", async () => {
    expect(await readIdsOfMatchesNaming("M. R.")).toEqual([]);
  });
});

describe("when the trigger has been killed after its first steps", () => {
  beforeAll(async () => {
    const [note] = await readNotes();
    const runTransaction = server.db.runTransaction.bind(server.db);
    const dying = jest.spyOn(server.db, "runTransaction");
    await new Promise((onDeath) => {
      dying.mockImplementation((work) => {
        if (dying.mock.calls.length <= 16) return runTransaction(work);
        onDeath();
        return new Promise(() => {});
      });
      refreshNotedCopies(server.context, { params: { noteId: note.id } });
    });
    dying.mockRestore();
  });

  test("only the oldest matches that are not live are left", async () => {
    expect(await readIdsOfMatchesNaming("Mario Rossi")).toEqual(matchIds.slice(1, 5).sort());
  });

  test("the editor is told how far it got", async () => {
    expect(await readNotes()).toMatchObject([
      { editorId: editor.id, title: "M. R.", progress: 0.8 },
    ]);
  });

  test("the schedule does not take over at once", async () => {
    await refreshStaleCopies(server.context);

    expect(await readNotes()).toHaveLength(1);
  });

  test("the schedule finishes the work once the note has stood still", async () => {
    server.letTimePass(2 * MINUTE);

    await refreshStaleCopies(server.context);

    expect(await readIdsOfMatchesNaming("Mario Rossi")).toEqual([]);
    expect(await readNotes()).toEqual([]);
    expect(await findDifferences(server.db)).toEqual([]);
  });
});
