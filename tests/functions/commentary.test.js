import { findDifferences } from "../../scripts/recount/findDifferences.js";
import { aLeague, anEvent, send } from "../support/league.js";
import { anUpdate } from "../support/press.js";
import { aServer } from "../support/server.js";
import { setUpOnce } from "../support/setUpOnce.js";

const server = aServer();
let editor, league, matchId;

setUpOnce(server, async () => {
  editor = await server.anEditor();
  league = await aLeague(editor, { teamNames: ["Aurora", "Borgo"] });
  matchId = await league.aMatch();
  await send(editor, matchId, { type: "start" });
});

const write = (text, updateId) =>
  editor.call("matches.saveUpdate", anUpdate(matchId, text, updateId));

async function readTexts() {
  return (await editor.call("matches.getUpdates", { matchId })).map(({ text }) => text);
}

test("the public match says how many updates there are", async () => {
  await write("Palo.", "first");
  await write("Traversa.", "second");
  await write(null, "first");

  expect((await server.read(`matches/${matchId}`)).commentary.count).toBe(1);
});

test("an update raises no alert", async () => {
  const countAlerts = async () => (await server.db.collection("alertJobs").get()).size;
  const before = await countAlerts();

  await write("Palo.");

  expect(await countAlerts()).toBe(before);
});

test("a late resend does not undo another phone's correction", async () => {
  const first = anUpdate(matchId, "Palo.");
  await editor.call("matches.saveUpdate", first);
  await write("Traversa.");

  await editor.call("matches.saveUpdate", first);

  expect(await readTexts()).toEqual(["Traversa."]);
});

test("the reporter's other phone is told of a correction", async () => {
  await write("Palo.");

  const { record } = await write("Traversa.");

  expect((await server.read(`matchRevisions/${matchId}`)).revision).toBe(record.revision);
});

test("neither a goal nor the history holds an update's text", async () => {
  await write("Traversa.");

  const reply = await send(editor, matchId, anEvent("goal", league.teams.Aurora));
  await send(editor, matchId, { type: "finish" });

  const everything = Object.entries({ ...(await server.dump()), reply });
  const holding = everything.filter(([, data]) => JSON.stringify(data).includes("Traversa"));
  expect(holding.map(([path]) => path)).toEqual([`commentaries/${matchId}`]);
});

test("an update is corrected after the final whistle, and the recount agrees", async () => {
  await write("Palo.");
  await send(editor, matchId, { type: "finish" });

  await write("Traversa.");

  expect(await readTexts()).toEqual(["Traversa."]);
  expect(await findDifferences(server.db)).toEqual([]);
});

test("a colleague's update is refused", async () => {
  const colleague = await server.anEditor();

  await expect(
    colleague.call("matches.saveUpdate", anUpdate(matchId, "Palo.")),
  ).rejects.toMatchObject({ code: "permission-denied" });
});

test("an update of 281 characters is refused", async () => {
  await expect(write("a".repeat(281))).rejects.toThrow("Testo: al massimo 280 caratteri.");
});

describe("a match that is cleared", () => {
  let clearing;

  beforeEach(async () => {
    await write("Palo.");
    clearing = await send(editor, matchId, { type: "takeBack" });
  });

  test("takes no update", async () => {
    await expect(write("Traversa.", "later")).rejects.toThrow("dopo il calcio d'inizio");
  });

  test("starts again without its updates", async () => {
    await send(editor, matchId, { type: "start" });

    expect(await readTexts()).toEqual([]);
  });

  test("gets them back when it is restored", async () => {
    await editor.call("matches.restore", { matchId, revision: clearing.record.revision });

    expect(await readTexts()).toEqual(["Palo."]);
  });

  test("leaves no word of them when it is deleted", async () => {
    await editor.call("newsroom.deleteMatch", { id: matchId });

    expect(JSON.stringify(await server.dump())).not.toMatch(/"palo/i);
  });
});
