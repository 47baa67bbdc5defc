import { generateRegion } from "../../dev/demo/generateRegion.js";
import { storeRegion } from "../../dev/demo/storeRegion.js";
import { saturdayFor } from "../../functions/domain/match/weekend.js";
import { addDays, dayOf } from "../../functions/domain/time.js";
import { aCurrentLeague, aResult, send } from "../support/league.js";
import { aServer } from "../support/server.js";

const TODAY = dayOf(Date.now());

const server = aServer();
let desk;
let league;

beforeEach(async () => {
  desk = await server.anEditor();
  league = await aCurrentLeague(desk);
});

const aMatch = (home, away, day = TODAY) => league.aMatch(home, away, { day });
const weekendOf = (editor, day = TODAY) =>
  editor.call("matches.getWeekend", { saturday: saturdayFor(day) });

test("a girone counts its results, and asks none of a postponed match", async () => {
  await send(desk, await aMatch("Aurora", "Borgo"), aResult(2, 1));
  await send(desk, await aMatch("Borgo", "Colle"), { type: "postpone" });
  await aMatch("Colle", "Aurora");

  expect(await weekendOf(desk)).toMatchObject([
    { name: "Eccellenza Girone A", done: 1, total: 2, missing: 1, postponed: 1 },
  ]);
});

test("a match whose day is still to come is not missing", async () => {
  await aMatch("Aurora", "Borgo", addDays(TODAY, 7));

  expect(await weekendOf(desk, addDays(TODAY, 7))).toMatchObject([{ total: 1, missing: 0 }]);
});

test("an assigned match is missing for the desk, and the reporter's to enter", async () => {
  const reporter = await server.anEditor();
  const matchId = await aMatch("Aurora", "Borgo");

  await desk.call("newsroom.assignMatch", { matchId, assignees: { ownerId: reporter.id } });

  expect(await weekendOf(desk)).toMatchObject([{ missing: 1, toEnter: 0 }]);
  expect(await weekendOf(reporter)).toMatchObject([{ missing: 1, toEnter: 1 }]);
});

test("sixty gironi in six categories take seven reads", async () => {
  const region = aServer();
  const editor = await region.anEditor();
  const leagues = ["promozione", "u19", "u17", "u16", "u15", "u14"].flatMap((category) =>
    [..."ABCDEFGHIL"].map((letter, index) => ({
      id: `${category}-${letter}`,
      name: `Girone ${letter}`,
      category,
      liveCovered: false,
      resultsOnly: true,
      teamCount: 2,
      firstClub: 2 * index,
    })),
  );
  const generated = generateRegion({
    seed: 1,
    now: Date.now(),
    ownerId: editor.id,
    leagues,
    seasonCount: 1,
  });
  await storeRegion(region.db, { ...generated, players: [] });
  const { day } = generated.matches[0].match;
  await weekendOf(editor, day);
  const readsBefore = global.firestoreMeter.totals.reads;

  expect(await weekendOf(editor, day)).toHaveLength(60);
  expect(global.firestoreMeter.totals.reads - readsBefore).toBe(7);
});
