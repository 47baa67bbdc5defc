import { competitionsIn } from "../../functions/domain/competitions/week.js";
import { liveMatchesIn, liveShardOf } from "../../functions/domain/match/liveShards.js";
import { edit } from "../support/forms.js";
import { aLeague, anEvent, send } from "../support/league.js";
import { aServer } from "../support/server.js";
import { setUpOnce } from "../support/setUpOnce.js";

const MONDAY = "2026-10-12";
const SATURDAY = "2026-10-17";
const SUNDAY = "2026-10-18";

const server = aServer();
let editor, league, matchId;

const readWeek = async (monday) => competitionsIn(await server.read(`weeks/${monday}`));
const shardPath = () => `liveShards/${liveShardOf(league.id)}`;
const readLive = async () => liveMatchesIn(await server.read(shardPath()));
const lastWriteTo = async (path) => (await server.db.doc(path).get()).updateTime;

setUpOnce(server, async () => {
  editor = await server.anEditor();
  league = await aLeague(editor, { teamNames: ["Aurora", "Borgo", "Colle", "Duomo"] });
  matchId = await league.aMatch("Aurora", "Borgo", { day: SUNDAY });
});

describe("a week", () => {
  test("counts a competition's matches on each day", async () => {
    await league.aMatch("Colle", "Duomo", { day: SATURDAY });

    expect(await readWeek(MONDAY)).toMatchObject([
      { id: league.id, matchCounts: { [SATURDAY]: 1, [SUNDAY]: 1 } },
    ]);
  });

  test("drops a competition whose only match moves to another week", async () => {
    await edit(server, editor, "Match", matchId, { day: "2026-10-21" });

    expect(await readWeek(MONDAY)).toEqual([]);
  });

  test("follows a competition's new name", async () => {
    await edit(server, editor, "Competition", league.id, { name: "Girone Nord" });

    expect(await readWeek(MONDAY)).toMatchObject([{ name: "Girone Nord" }]);
  });

  test("is not written while a match is played", async () => {
    const before = await lastWriteTo(`weeks/${MONDAY}`);

    await send(editor, matchId, { type: "start" });
    await send(editor, matchId, { type: "finish" });

    expect(await lastWriteTo(`weeks/${MONDAY}`)).toEqual(before);
  });
});

describe("a match that has kicked off", () => {
  beforeEach(() => send(editor, matchId, { type: "start" }));

  test("is listed as live, with its competition and its week", async () => {
    expect(await readLive()).toEqual([{ competitionId: league.id, monday: MONDAY }]);
  });

  test("does not write that list at a goal or at half-time", async () => {
    const before = await lastWriteTo(shardPath());

    await send(editor, matchId, anEvent("goal", league.teams.Aurora), { type: "endFirstHalf" });

    expect(await lastWriteTo(shardPath())).toEqual(before);
  });

  test.each(["finish", "suspend", "takeBack"])("leaves it on %s", async (type) => {
    await send(editor, matchId, { type });

    expect(await readLive()).toEqual([]);
  });
});
