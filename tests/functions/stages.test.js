import { FieldValue } from "firebase-admin/firestore";
import { readStandings } from "../../dev/readStandings.js";
import { withContest } from "../../functions/domain/stages/plan.js";
import { refreshStaleSummaries } from "../../functions/storage/sharedDocuments.js";
import { findDifferences } from "../../scripts/recount/findDifferences.js";
import { edit } from "../support/forms.js";
import { aLineup, anEvent, aPlayer, aResult, send } from "../support/league.js";
import { aServer } from "../support/server.js";
import { setUpOnce } from "../support/setUpOnce.js";
import { aFinishedLeague, aPlayOff } from "../support/stages.js";

const server = aServer();
let desk;
let league;

setUpOnce(server, async () => {
  desk = await server.anEditor();
  league = await aFinishedLeague(server, desk);
});

const addPlayOff = (settings) =>
  league.savePlan({ league: { meetings: 1 }, stages: [aPlayOff(settings)] });

async function tap(title, ...commands) {
  return send(desk, (await league.findMatch(title)).id, ...commands);
}

async function reachTheFinal() {
  await addPlayOff();
  await tap("Aurora–Dora", aResult(1, 0));
  await tap("Borgo–Colle", aResult(1, 0));
}

async function costOf(work) {
  global.firestoreMeter.take();
  await work();
  return global.firestoreMeter.take();
}

test("a play-off waits for the league's last result", async () => {
  await send(desk, league.matchIds["Colle–Dora"], { type: "takeBack" });
  await addPlayOff();
  expect(await league.readFixtures()).toEqual([]);

  await send(desk, league.matchIds["Colle–Dora"], aResult(0, 1));

  expect(await league.readFixtures()).toEqual(["Aurora–Colle", "Borgo–Dora"]);
});

test("a league's result costs no more reads for having a play-off", async () => {
  const matchId = league.matchIds["Aurora–Borgo"];
  const without = await costOf(() => send(desk, matchId, aResult(2, 0)));
  await league.savePlan({ stages: [aPlayOff()] });

  expect((await costOf(() => send(desk, matchId, aResult(3, 0)))).reads).toBe(without.reads);
});

test("a goal in a play-off costs what it does in the league", async () => {
  await addPlayOff();
  const matchIds = [
    await league.aMatch("Dora", "Aurora"),
    (await league.findMatch("Aurora–Dora")).id,
  ];
  const costs = [];
  for (const matchId of matchIds) {
    await send(desk, matchId, { type: "start" });
    const cost = await costOf(() => send(desk, matchId, anEvent("goal", league.teams.Aurora)));
    costs.push([cost.reads, cost.writes]);
  }

  expect(costs[1]).toEqual(costs[0]);
});

describe("a play-off win", () => {
  let playerId;

  beforeEach(async () => {
    playerId = await aPlayer(desk, league.teams.Aurora);
    const oneNil = { ...aResult(1, 0), scorers: { home: [{ playerId }], away: [] } };
    await send(desk, league.matchIds["Aurora–Borgo"], oneNil);
    await addPlayOff();
    await tap("Aurora–Dora", oneNil);
  });

  test("adds nothing to the league's table or scorers", async () => {
    const { table, scorers } = await readStandings(server.db, league.id);

    expect(table[0]).toMatchObject({ points: 9, played: 3 });
    expect(scorers).toMatchObject([{ goals: 1 }]);
  });

  test("counts in a career, on a line of its own", async () => {
    const { career, seasons } = await desk.call("stats.getPlayerProfile", { playerId });

    expect(career.goals).toBe(2);
    expect(seasons[0].spells.map(({ stage }) => stage?.name)).toEqual([undefined, "Play-off"]);
  });

  test("has a line of its own in the team's profile", async () => {
    const { season } = await desk.call("stats.getTeamProfile", { teamId: league.teams.Aurora });

    expect(season.records.overall).toMatchObject({ played: 3, cleanSheets: 3 });
    expect(season.stages).toMatchObject([{ name: "Play-off", played: 1, won: 1 }]);
  });
});

test("a reporter's result moves the bracket on, though the next match is the desk's", async () => {
  await reachTheFinal();
  const reporter = await server.anEditor();
  const { id: matchId } = await league.findMatch("Aurora–Dora");
  await desk.call("newsroom.assignMatch", { matchId, assignees: { ownerId: reporter.id } });

  await send(reporter, matchId, aResult(0, 1));

  expect(await league.readFixtures()).toEqual(["Borgo–Dora"]);
});

test("results that arrive together make the next match once", async () => {
  await addPlayOff();

  await Promise.all([tap("Aurora–Dora", aResult(1, 0)), tap("Borgo–Colle", aResult(1, 0))]);

  expect(await league.readFixtures()).toEqual(["Aurora–Borgo"]);
});

test("a bracket that a dead function left behind is finished by the schedule", async () => {
  await league.savePlan({ stages: [aPlayOff()] });
  await server.db.doc(`ledgers/${league.id}`).update({ "plan.league.meetings": 1, stale: true });

  await refreshStaleSummaries(server.context);

  expect(await league.readFixtures()).toEqual(["Aurora–Dora", "Borgo–Colle"]);
});

test("a correction keeps the next match's own date, and the line-up of the team that stays", async () => {
  await reachTheFinal();
  const { id } = await league.findMatch("Aurora–Borgo");
  const [leaver, stayer] = [league.teams.Aurora, league.teams.Borgo].map((team) =>
    aPlayer(desk, team),
  );
  await edit(server, desk, "Match", id, { day: "2026-05-24" });
  await send(desk, id, aLineup("home", [await leaver]), aLineup("away", [await stayer]));

  await tap("Aurora–Dora", aResult(0, 1));

  expect(await league.findMatch("Borgo–Dora")).toMatchObject({ id, day: "2026-05-24" });
  expect((await server.read(`matchRecords/${id}`)).lineups).toMatchObject({
    home: { players: [{ playerId: await stayer }] },
    away: null,
  });
});

test("a match that was edited and is no longer due is left for the owner to delete", async () => {
  await reachTheFinal();
  const { id } = await league.findMatch("Aurora–Borgo");
  await edit(server, desk, "Match", id, { day: "2026-05-24" });

  await tap("Aurora–Dora", { type: "takeBack" });
  expect((await league.readBracket()).tasks).toMatchObject([{ type: "stray", id }]);
  await desk.call("newsroom.deleteMatch", { id });

  expect(await league.readFixtures()).toEqual(["Aurora–Dora"]);
});

describe("a correction after the next match has begun", () => {
  beforeEach(async () => {
    await reachTheFinal();
    await tap("Aurora–Borgo", aResult(2, 0));
    await tap("Aurora–Dora", aResult(0, 1));
  });

  const clearFinal = () =>
    desk.call("newsroom.clearDisputedMatches", { competitionId: league.id, id: "final" });

  test("leaves that match alone, and asks the owner", async () => {
    expect(await league.findMatch("Aurora–Borgo")).toMatchObject({ homeScore: 2 });
    expect(await league.readBracket()).toMatchObject({
      waitsFor: desk.id,
      tasks: [{ type: "dispute", name: "Finale" }],
    });
  });

  test("is settled by keeping the teams that played", async () => {
    const keptTeamIds = (await league.readBracket()).tasks[0].teamIds;

    await league.savePlan({ stages: withContest([aPlayOff()], "final", { keptTeamIds }) });

    expect((await league.readBracket()).tasks).toEqual([]);
    expect(await league.findMatch("Aurora–Borgo")).toMatchObject({ homeScore: 2 });
  });

  test("is settled by playing the match again between the teams that are due", async () => {
    await clearFinal();

    expect(await league.readFixtures()).toEqual(["Borgo–Dora"]);
    expect(await findDifferences(server.db)).toEqual([]);
  });

  test("does not let the desk clear a match that is a colleague's", async () => {
    const { id: matchId } = await league.findMatch("Aurora–Borgo");
    const assignees = { ownerId: (await server.anEditor()).id };
    await desk.call("newsroom.assignMatch", { matchId, assignees });

    await expect(clearFinal()).rejects.toThrow("è affidata a un collega");
  });
});

test("a round's new date moves its matches, except one that was edited", async () => {
  await addPlayOff();
  await edit(server, desk, "Match", (await league.findMatch("Aurora–Dora")).id, { time: "20:30" });

  await addPlayOff({ dates: [{ day: "2026-05-03" }] });

  expect((await league.findMatch("Borgo–Colle")).day).toBe("2026-05-03");
  expect((await league.findMatch("Aurora–Dora")).day).toBe("2026-05-10");
});

test("a stage is removed with its unplayed matches", async () => {
  await addPlayOff();

  await league.savePlan({ stages: [] });

  expect(await league.readFixtures()).toEqual([]);
});

test("a stage with a result cannot be removed", async () => {
  await reachTheFinal();

  await expect(league.savePlan({ stages: [] })).rejects.toThrow("ha già un risultato");
});

test("the match of a tie cannot be given other teams by hand", async () => {
  await addPlayOff();
  const { id } = await league.findMatch("Aurora–Dora");

  await expect(edit(server, desk, "Match", id, { awayTeamId: league.teams.Colle })).rejects.toThrow(
    "si cambiano dal tabellone",
  );
});

test("the match of a tie cannot be deleted by hand", async () => {
  await addPlayOff();
  const { id } = await league.findMatch("Aurora–Dora");

  await expect(desk.call("newsroom.deleteMatch", { id })).rejects.toThrow("prevista dal tabellone");
});

test.each(["stage", "tie"])(
  "the match of a tie takes no result once it has lost its %s",
  async (field) => {
    await addPlayOff();
    const { id } = await league.findMatch("Aurora–Dora");
    await server.uncheckedDb.doc(`matches/${id}`).update(field, FieldValue.delete());

    await expect(send(desk, id, aResult(1, 0))).rejects.toThrow(`«${field}» di matches/${id}`);
  },
);
