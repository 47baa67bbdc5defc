import { finishCopies } from "../../functions/storage/refreshCopies.js";
import { findContradictions } from "../../scripts/recount/findContradictions.js";
import { edit } from "../support/forms.js";
import { aLeague, aLineup, aPlayer, send } from "../support/league.js";
import { runScript } from "../support/scripts.js";
import { aServer } from "../support/server.js";
import { setUpOnce } from "../support/setUpOnce.js";

const server = aServer();
let editor;
let league;
let ids;

setUpOnce(server, async () => {
  editor = await server.anEditor();
  league = await aLeague(editor, { teamNames: ["Aurora", "Borgo"] });
  const playerId = await aPlayer(editor, league.teams.Aurora);
  const matchId = await league.aMatch();
  await send(editor, matchId, aLineup("home", [playerId]));
  ids = {
    competitions: league.id,
    teams: league.teams.Aurora,
    playerDetails: playerId,
    matches: matchId,
    matchRecords: matchId,
  };
});

const pathIn = (collection) => `${collection}/${ids[collection]}`;
const lose = (collection) => server.uncheckedDb.doc(pathIn(collection)).delete();

async function aDoubledFixture() {
  const twinId = await league.aMatch("Aurora", "Borgo", { matchday: 2 });
  await server.uncheckedDb.doc(`matches/${twinId}`).update({ matchday: 1 });
  return twinId;
}

describe("the recount", () => {
  test.each([
    ["matchRecords", "playerDetails"],
    ["playerDetails", "teams"],
    ["matches", "competitions"],
    ["matchRecords", "matches"],
  ])("finds one of %s that refers to one of %s which is gone", async (holder, gone) => {
    await lose(gone);

    expect(await findContradictions(server.db)).toContainEqual({
      path: pathIn(holder),
      gonePath: pathIn(gone),
      isLost: true,
    });
  });

  test("names both matches of a doubled fixture, and leaves the choice to a person", async () => {
    const [first, second] = [ids.matches, await aDoubledFixture()].sort();

    await expect(runScript(server, "recount", "--mend")).rejects.toMatchObject({
      code: 2,
      stdout: expect.stringContaining(`matches/${second} is the same fixture as matches/${first}`),
    });
  });
});

test("a doubled fixture can still be edited", async () => {
  const twinId = await aDoubledFixture();

  await edit(server, editor, "Match", twinId, { venue: "Comunale" });

  expect((await server.read(`matches/${twinId}`)).venue).toBe("Comunale");
});

describe("the job that refreshes copies", () => {
  test.each([
    ["team", "teams", "teams"],
    ["team", "teams", "competitions"],
    ["competition", "competitions", "competitions"],
    ["player", "playerDetails", "matches"],
  ])("finishes a %s's note (%s) when one of %s is gone", async (kind, collection, gone) => {
    const note = server.db.doc(`staleCopies/${kind}-${ids[collection]}`);
    await note.set({ kind, id: ids[collection] });
    await server.db.doc(pathIn("playerDetails")).update({ lastName: "Rosi" });
    await lose(gone);

    await finishCopies(server.context);

    expect(await server.read(note.path)).toBeUndefined();
  });
});
