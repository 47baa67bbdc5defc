import { refreshLeaderboards } from "../../functions/storage/leaderboards/refresh.js";
import { edit } from "../support/forms.js";
import { aLeague, aLineup, aPlayer, send } from "../support/league.js";
import { aHomeWinBy } from "../support/playedMatches.js";
import { aServer } from "../support/server.js";
import { setUpOnce } from "../support/setUpOnce.js";

const season = "2026/27";

const server = aServer();
let editor, subscriber, gironeA, gironeB, rossi, verdi;

async function score(league, playerId, goals, matchday = 1) {
  const matchId = await league.aMatch(undefined, undefined, { matchday });
  await send(editor, matchId, aLineup("home", [playerId]), aHomeWinBy(playerId, goals));
}

const refresh = () => refreshLeaderboards(server.context);

async function readRows(filters) {
  const input = { season, metric: "goals", ...filters };
  return (await subscriber.call("stats.getLeaderboard", input)).rows;
}

async function readScorers(category = "u15") {
  return (await server.stranger.call("stats.getCategoryScorers", { season, category })).rows;
}

setUpOnce(server, async () => {
  editor = await server.anEditor();
  subscriber = await server.aSubscriber();
  const category = "u15";
  gironeA = await aLeague(editor, { name: "Girone A", category, teamNames: ["Aurora", "Borgo"] });
  gironeB = await aLeague(editor, {
    name: "Girone B",
    category,
    province: "Trieste",
    teamNames: ["Colle", "Dora"],
  });
  rossi = await aPlayer(editor, gironeA.teams.Aurora, { birthYear: 2012 });
  verdi = await aPlayer(editor, gironeB.teams.Colle, { lastName: "Verdi", birthYear: 2012 });
  await score(gironeA, rossi, 3);
  await score(gironeB, verdi, 2);
  await refresh();
});

test("a leaderboard spans gironi, and each row names its own", async () => {
  expect(await readRows()).toMatchObject([
    { rank: 1, name: "Mario Rossi", team: { name: "Aurora" }, competition: { name: "Girone A" } },
    { rank: 2, name: "Mario Verdi", team: { name: "Colle" }, competition: { name: "Girone B" } },
  ]);
});

test("one who also plays above his age has a row for the minutes played there", async () => {
  const under17 = await aLeague(editor, { category: "u17", teamNames: ["Elce", "Fonte"] });
  await score(under17, rossi, 1);
  await refresh();

  expect(await readRows({ onlyUnderage: true })).toMatchObject([
    { playerId: rossi, isUnderage: true, figures: { goals: 1, minutes: 90 } },
  ]);
});

test("a category's scorers add up the goals of one who changed girone", async () => {
  await score(gironeA, verdi, 2, 2);
  await refresh();

  expect(await readScorers()).toMatchObject([
    { name: "Mario Verdi", goals: 4 },
    { name: "Mario Rossi", goals: 3 },
  ]);
});

describe("a hidden player", () => {
  const hide = (caller) =>
    caller.call("newsroom.setPlayerHidden", { playerId: rossi, hidden: true });
  const ONLY_VERDI = [{ rank: 1, name: "Mario Verdi" }];

  test("leaves both lists before anything is refreshed", async () => {
    await hide(editor.withoutTriggers);

    expect([await readRows(), await readScorers()]).toMatchObject([ONLY_VERDI, ONLY_VERDI]);
  });

  test("leaves them at once although hiding gives him a new id", async () => {
    await server.db.doc(`playerDetails/${rossi}`).update({ hasGuessableId: true });

    await hide(editor.withoutTriggers);

    expect([await readRows(), await readScorers()]).toMatchObject([ONLY_VERDI, ONLY_VERDI]);
  });

  test("comes back when he is shown again", async () => {
    await hide(editor);
    await refresh();

    await editor.call("newsroom.setPlayerHidden", { playerId: rossi, hidden: false });
    await refresh();

    expect((await readRows())[0].name).toBe("Mario Rossi");
  });
});

test("a club's new name reaches the rows", async () => {
  await edit(server, editor, "Club", gironeA.teams.Aurora, { name: "Nuova Aurora" });
  await refresh();

  expect((await readRows())[0].team.name).toBe("Nuova Aurora");
});

test("a girone whose category is corrected takes its scorers along", async () => {
  await edit(server, editor, "Competition", gironeA.id, { category: "u16" });
  await refresh();

  expect([await readScorers("u15"), await readScorers("u16")]).toMatchObject([
    [{ name: "Mario Verdi" }],
    [{ name: "Mario Rossi" }],
  ]);
});

test("a refresh with nothing new is one read and no write", async () => {
  global.firestoreMeter.take();

  await refresh();

  expect(global.firestoreMeter.take()).toMatchObject({ reads: 1, writes: 0 });
});
