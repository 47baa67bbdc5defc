import { FieldValue } from "firebase-admin/firestore";
import { storedMatch } from "../../functions/schemas/matches.js";
import { findDifferences } from "../../scripts/recount/findDifferences.js";
import { repairDifferences } from "../../scripts/recount/repairDifferences.js";
import { aLeague, aLineup, anEvent, aPlayer, send } from "../support/league.js";
import { runScript } from "../support/scripts.js";
import { aServer } from "../support/server.js";

const EMPTY_IN_MATCH = [
  ...["id", "time", "venue", "version", "formId", "isRecovery", "awarded", "reopened"],
  ...["reportPublishedAt", "reportCorrectedAt", "voidReason", "groundId", "ground"],
  ...["latestEvents", "hasLineups", "hasRatings", "lineupTeamIds"],
];
const EMPTY_IN_RECORD = [
  "lineups",
  "referee",
  "minutesOverrides",
  "ratings",
  "playerIds",
  "handledIds",
  "revision",
];
const OPTIONAL_IN_MATCH = [
  "stage",
  "tie",
  "extraTime",
  "shootOut",
  "commentary",
  "movedFrom",
  "photosPublishedAt",
];
const NEEDED_IN_MATCH = Object.keys(storedMatch.shape).filter(
  (field) => !EMPTY_IN_MATCH.includes(field) && !OPTIONAL_IN_MATCH.includes(field),
);

const fieldsOf = (collection, fields) => fields.map((field) => [collection, field]);

/** Aurora leads Borgo 1–0, with a named scorer. */
async function aLiveMatch() {
  const server = aServer();
  const editor = await server.anEditor();
  const league = await aLeague(editor, { teamNames: ["Aurora", "Borgo"] });
  const playerId = await aPlayer(editor, league.teams.Aurora);
  const matchId = await league.aMatch();
  const aGoal = () => anEvent("goal", league.teams.Aurora, { playerId });
  const firstGoal = aGoal();
  const tap = (...commands) => send(editor, matchId, ...commands);
  await tap(aLineup("home", [playerId]), { type: "start" }, firstGoal);

  const lose = (path, field) => server.uncheckedDb.doc(path).update(field, FieldValue.delete());
  return { server, editor, league, playerId, matchId, firstGoal, aGoal, tap, lose };
}

describe("a tap", () => {
  let live, intact;

  beforeAll(async () => {
    live = await aLiveMatch();
    intact = await live.server.dump();
  });

  afterEach(async () => {
    const { uncheckedDb } = live.server;
    const batch = uncheckedDb.batch();
    for (const [path, data] of Object.entries(intact)) batch.set(uncheckedDb.doc(path), data);
    await batch.commit();
  });

  test.each([...fieldsOf("matches", EMPTY_IN_MATCH), ...fieldsOf("matchRecords", EMPTY_IN_RECORD)])(
    "counts when a document of %s lacks %s",
    async (collection, field) => {
      await live.lose(`${collection}/${live.matchId}`, field);

      const { match } = await live.tap(live.aGoal(), { type: "finish" });

      expect(match).toMatchObject({ status: "finished", homeScore: 2, awayScore: 0 });
    },
  );

  test.each([
    ...fieldsOf("matches", [...NEEDED_IN_MATCH, "clock.period", "homeTeam.name"]),
    ...fieldsOf("matchRecords", ["events", "people"]),
  ])("is refused by name when a document of %s lacks %s", async (collection, field) => {
    const path = `${collection}/${live.matchId}`;
    await live.lose(path, field);

    await expect(live.tap(live.aGoal(), { type: "finish" })).rejects.toMatchObject({
      code: "data-loss",
      message: expect.stringContaining(`«${field}» di ${path}`),
    });
  });

  test("is refused by name when an earlier goal has lost its team", async () => {
    const path = `matchRecords/${live.matchId}`;
    const [kickoff, { teamId, ...goal }] = intact[path].events;
    await live.server.uncheckedDb.doc(path).update({ events: [kickoff, goal] });

    await expect(live.tap(live.aGoal())).rejects.toThrow(`«events.1.teamId» di ${path}`);
  });

  test("counts when its scorer lacks a position", async () => {
    await live.lose(`playerDetails/${live.playerId}`, "position");

    expect((await live.tap(live.aGoal())).match.homeScore).toBe(2);
  });

  test("counts once when it is sent again to a record that lacks handledIds", async () => {
    await live.lose(`matchRecords/${live.matchId}`, "handledIds");

    expect((await live.tap(live.firstGoal)).match.homeScore).toBe(1);
  });
});

test("a match opens although its team's last line-up is damaged", async () => {
  const { editor, league, matchId, lose } = await aLiveMatch();
  const nextId = await league.aMatch("Aurora", "Borgo", { matchday: 2, day: "2026-10-25" });
  await lose(`matchRecords/${matchId}`, "people");

  const { lastLineups } = await editor.call("matches.getRecord", { matchId: nextId });

  expect(lastLineups.home).toBeNull();
});

test("a ledger that cannot be summed up is named in the error", async () => {
  const { league, tap, lose } = await aLiveMatch();
  await lose(`ledgers/${league.id}`, "rules");

  await expect(tap({ type: "finish" })).rejects.toThrow(`ledgers/${league.id} could not be summed`);
});

describe("the recount", () => {
  async function aFinishedMatch() {
    const live = await aLiveMatch();
    await live.tap({ type: "finish" });
    return { ...live, intact: await live.server.dump() };
  }

  test("names each damaged document and field, and goes on", async () => {
    const { server, league, matchId, lose } = await aFinishedMatch();
    await lose(`teams/${league.teams.Borgo}`, "crestUrl");
    await lose(`matches/${matchId}`, "day");
    await lose(`scorerLists/${league.id}`, "scorers");

    const { code, stdout } = await runScript(server, "recount").catch((failure) => failure);

    expect(stdout.trim().split("\n")).toEqual([
      `teams/${league.teams.Borgo} has a missing or wrong "crestUrl"`,
      `matches/${matchId} has a missing or wrong "day"`,
      `scorerLists/${league.id} does not sum up ledgers/${league.id}`,
      "Differences found: 2. Run again with --mend to put them right.",
      `Correct these by hand, or restore them from a backup: matches/${matchId}.`,
    ]);
    expect(code).toBe(2);
  });

  test("gives a missing field its empty value", async () => {
    const { server, league, matchId, lose, intact } = await aFinishedMatch();
    await lose(`competitions/${league.id}`, "penalties");
    await lose(`matchRecords/${matchId}`, "ratings");

    await repairDifferences(server.db, await findDifferences(server.db));

    expect(await server.dump()).toEqual(intact);
  });

  test("gives a record back its players' names", async () => {
    const { server, matchId, lose, intact } = await aFinishedMatch();
    await lose(`matchRecords/${matchId}`, "people");

    await repairDifferences(server.db, await findDifferences(server.db));

    expect(await server.dump()).toEqual(intact);
  });

  test("names a played match's lost record, and leaves its result alone", async () => {
    const { server, matchId } = await aFinishedMatch();
    await server.db.doc(`matchRecords/${matchId}`).delete();

    expect(await findDifferences(server.db)).toEqual([
      { path: `matchRecords/${matchId}`, field: "events", isLost: true },
    ]);
  });
});
