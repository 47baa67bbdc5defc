import { addDays, dayOf } from "../../functions/domain/time.js";
import {
  aLeague,
  aLineup,
  anEvent,
  aPlayer,
  aResult,
  create,
  randomId,
  send,
} from "../support/league.js";
import { playThrough } from "../support/playedMatches.js";
import { aServer } from "../support/server.js";
import { setUpOnce } from "../support/setUpOnce.js";

const server = aServer();
let editor, subscriber, league, aurora;

beforeAll(async () => {
  editor = await server.anEditor();
  subscriber = await server.aSubscriber();
});

setUpOnce(server, async () => {
  league = await aLeague(editor);
  aurora = league.teams.Aurora;
});

const anAward = (awarded) => ({
  type: "award",
  awarded: { homeScore: 0, awayScore: 3, ...awarded },
});

function aMatchOn(matchday, home = "Aurora", away = "Borgo") {
  return league.aMatch(home, away, { matchday, day: addDays("2026-08-16", 7 * matchday) });
}

async function readSeason(name = "Aurora") {
  const profile = await subscriber.call("stats.getTeamProfile", { teamId: league.teams[name] });
  return profile.season;
}

function changeRules(rules) {
  const fields = { ...league.fields, ...rules };
  return editor.call("newsroom.saveCompetition", {
    id: league.id,
    version: 1,
    formId: randomId(),
    fields,
  });
}

test("a team with no match has its analysis and no season", async () => {
  const draft = { id: aurora, version: 0, formId: randomId(), fields: { body: "Difesa a tre." } };
  await editor.call("reports.publishAnalysis", draft);

  const profile = await subscriber.call("stats.getTeamProfile", { teamId: aurora });

  expect(profile).toMatchObject({ analysis: "Difesa a tre.", season: null });
});

test("before the first result there are fixtures, in order of kick-off", async () => {
  const second = await aMatchOn(2, "Colle", "Aurora");
  const first = await aMatchOn(1);

  expect(await readSeason()).toMatchObject({
    results: [],
    positions: [],
    fixtures: [
      { matchId: first, side: "home", opponent: { name: "Borgo" } },
      { matchId: second, side: "away", opponent: { name: "Colle" } },
    ],
  });
});

describe("the next match", () => {
  const inDays = (count) => addDays(dayOf(server.context.now()), count);

  async function readNextMatchId() {
    const input = { teamId: aurora, competitionId: league.id };
    return (await subscriber.call("stats.getTeamProfile", input)).nextMatch.matchId;
  }

  test("may be of another competition than the one shown", async () => {
    await league.aMatch("Aurora", "Borgo", { day: inDays(4) });
    const competitionId = await create(editor, "Competition", { ...league.fields, name: "Torneo" });

    const sooner = await league.aMatch("Colle", "Aurora", { competitionId, day: inDays(1) });

    expect(await readNextMatchId()).toBe(sooner);
  });

  test("is not one whose day has passed without a result", async () => {
    await league.aMatch("Aurora", "Borgo", { day: inDays(-1) });

    const ahead = await league.aMatch("Colle", "Aurora", { matchday: 2, day: inDays(1) });

    expect(await readNextMatchId()).toBe(ahead);
  });
});

test("home and away are counted apart", async () => {
  await send(editor, await aMatchOn(1), aResult(3, 0));
  await send(editor, await aMatchOn(2, "Colle", "Aurora"), aResult(2, 0));

  expect((await readSeason()).records).toMatchObject({
    home: { played: 1, won: 1, gf: 3, ga: 0, points: 3, cleanSheets: 1, scoreless: 0 },
    away: { played: 1, lost: 1, gf: 0, ga: 2, points: 0, cleanSheets: 0, scoreless: 1 },
    overall: { played: 2, scoredPerMatch: 1.5, concededPerMatch: 1 },
  });
});

test("whoever played is listed with position and birth year, scorer or not", async () => {
  const rossi = await aPlayer(editor, aurora, { position: "DF", birthYear: 2008 });
  await playThrough(editor, await aMatchOn(1), aLineup("home", [rossi], []));

  expect((await readSeason()).players).toMatchObject([
    { id: rossi, name: "Mario Rossi", position: "DF", birthYear: 2008 },
  ]);
});

test("cards are unknown where there is only a result", async () => {
  const playerId = await aPlayer(editor, aurora);
  const booking = anEvent("yellow", aurora, { playerId });
  await playThrough(editor, await aMatchOn(1), aLineup("home", [playerId]), booking);
  await send(editor, await aMatchOn(2, "Colle", "Aurora"), aResult(0, 0));

  expect((await readSeason()).records).toMatchObject({
    home: { yellows: 1, reds: 0 },
    away: { yellows: null, reds: null },
  });
});

test("3 wins, 1 draw and a point of penalty are 9 on the page and in the chart", async () => {
  for (const matchday of [1, 2, 3]) await send(editor, await aMatchOn(matchday), aResult(1, 0));
  await send(editor, await aMatchOn(4), aResult(0, 0));

  await changeRules({ penalties: [{ teamId: aurora, points: 1, reason: "Rinuncia" }] });

  const { records, positions } = await readSeason();
  expect(records.overall.points).toBe(9);
  expect(positions.at(-1)).toEqual({ matchday: 4, position: 1, points: 9 });
});

describe("a 2–1 on the pitch that is awarded 0–3", () => {
  beforeEach(async () => {
    const playerId = await aPlayer(editor, aurora);
    const goals = [5, 50].map((minute) => anEvent("goal", aurora, { minute, playerId }));
    const matchId = await playThrough(
      editor,
      await aMatchOn(1),
      ...goals,
      anEvent("goal", league.teams.Borgo),
    );
    await send(editor, matchId, anAward());
  });

  test("counts 0–3 for the team", async () => {
    expect(await readSeason()).toMatchObject({
      records: { overall: { lost: 1, gf: 0, ga: 3 } },
      lastFive: [{ result: { outcome: "lost", gf: 0, ga: 3, isAwarded: true } }],
    });
  });

  test("leaves the scorer his goals", async () => {
    expect((await readSeason()).scorers).toMatchObject([{ name: "Mario Rossi", goals: 2 }]);
  });

  test("is left out of the goal bands, which say so", async () => {
    expect((await readSeason()).goalTiming).toMatchObject({
      scored: { counts: [0, 0, 0, 0, 0, 0] },
      awardedMatches: 1,
    });
  });
});

test("when both sides lose 0–3, the away side has lost too", async () => {
  await send(editor, await aMatchOn(1), anAward({ bothLose: true }));

  expect(await readSeason("Borgo")).toMatchObject({
    records: { overall: { lost: 1, gf: 0, ga: 3 } },
    lastFive: [{ result: { outcome: "lost" } }],
  });
});

test("a 4–0 over a team that withdraws stays listed and counts for nothing", async () => {
  await send(editor, await aMatchOn(1), aResult(4, 0));

  await changeRules({ exclusions: [{ teamId: league.teams.Borgo, reason: "withdrawn" }] });

  expect(await readSeason()).toMatchObject({
    records: { overall: { played: 0, gf: 0, points: 0, cleanSheets: 0 } },
    goalTiming: { scored: { untimed: 0 } },
    lastFive: [],
    results: [{ isVoid: true }],
  });
});

test("a team that withdraws has no position", async () => {
  await send(editor, await aMatchOn(1), aResult(4, 0));

  await changeRules({ exclusions: [{ teamId: aurora, reason: "withdrawn" }] });

  expect(await readSeason()).toMatchObject({
    exclusion: "withdrawn",
    records: { overall: { position: null } },
    positions: [],
  });
});

describe("a matchday 13 match won after matchday 18", () => {
  beforeEach(async () => {
    const postponedId = await aMatchOn(13);
    await send(editor, postponedId, { type: "postpone" });
    for (const matchday of [14, 15, 16, 17, 18])
      await send(editor, await aMatchOn(matchday), aResult(0, 1));
    await send(editor, postponedId, { type: "reschedule", day: "2026-12-23" }, aResult(2, 0));
  });

  test("counts under 13 in the position chart", async () => {
    expect((await readSeason()).positions[0]).toEqual({ matchday: 13, position: 1, points: 3 });
  });

  test("is the newest of the last five, marked as a recovery", async () => {
    const { lastFive } = await readSeason();

    expect(lastFive.map(({ matchday }) => matchday)).toEqual([15, 16, 17, 18, 13]);
    expect(lastFive.at(-1).isRecovery).toBe(true);
  });
});

test("the latest season is shown unless another competition is asked for", async () => {
  const oldId = await create(editor, "Competition", { ...league.fields, season: "2025/26" });
  await aMatchOn(1);
  await league.aMatch("Aurora", "Colle", { competitionId: oldId, day: "2025-10-19" });

  const read = (competitionId) =>
    subscriber.call("stats.getTeamProfile", { teamId: aurora, competitionId });

  expect((await read(null)).season.fixtures).toMatchObject([{ opponent: { name: "Borgo" } }]);
  expect((await read(oldId)).season.fixtures).toMatchObject([{ opponent: { name: "Colle" } }]);
});
