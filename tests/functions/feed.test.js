import { readQuery } from "../../functions/lib/documents.js";
import { follow, publishColumn, publishReport } from "../support/follows.js";
import { aLeague, aLineup, aPlayer, aResult, send } from "../support/league.js";
import { startNextSeason } from "../support/seasons.js";
import { aServer } from "../support/server.js";
import { setUpOnce } from "../support/setUpOnce.js";

const server = aServer();
let editor;
let league;
let matchId;

const readFeed = () => readQuery(server.db.collection("feed"));

setUpOnce(server, async () => {
  editor = await server.anEditor();
  league = await aLeague(editor);
  matchId = await league.aMatch();
  await send(editor, matchId, aResult(2, 1));
});

test("a corrected result replaces its item", async () => {
  await send(editor, matchId, aResult(2, 2));

  expect(await readFeed()).toMatchObject([
    { kind: "result", match: { homeScore: 2, awayScore: 2 } },
  ]);
});

test("a result that is taken back leaves the feed", async () => {
  await send(editor, matchId, { type: "takeBack" });

  expect(await readFeed()).toEqual([]);
});

test("a report's item does not give away its title", async () => {
  await publishReport(editor, matchId, "Titolo riservato");

  const item = await server.read(`feed/report-${matchId}`);
  expect(item.kind).toBe("report");
  expect(JSON.stringify(item)).not.toContain("Titolo riservato");
});

test("a withdrawn report leaves the feed", async () => {
  await publishReport(editor, matchId);

  await editor.call("reports.withdrawReport", { id: matchId });

  expect(await readFeed()).toMatchObject([{ kind: "result" }]);
});

test("an item does not give away who was in the line-up", async () => {
  const playerId = await aPlayer(editor, league.teams.Aurora);

  await send(editor, matchId, aLineup("home", [playerId]));

  expect(JSON.stringify(await server.read(`feed/result-${matchId}`))).not.toContain(playerId);
});

test("a column is for the followers of its players and of their teams", async () => {
  const playerId = await aPlayer(editor, league.teams.Aurora);

  const columnId = await publishColumn(editor, [playerId]);

  const { topics } = await server.read(`feed/column-${columnId}`);
  expect(topics).toEqual([`player:${playerId}`, `team:${league.teams.Aurora}`]);
});

test("a competition's follow carries over into its next season", async () => {
  await follow(server, { id: "lia" }, "competition", league.id);
  const next = await startNextSeason(server, editor, league.id);
  const openerId = await league.aMatch("Aurora", "Colle", {
    competitionId: next.id,
    day: "2027-09-12",
  });

  await send(editor, openerId, { type: "start" }, aResult(1, 0));

  const [{ topics }] = await readQuery(server.db.collection("follows"));
  expect((await server.read(`feed/result-${openerId}`)).topics).toContain(topics[0]);
});
