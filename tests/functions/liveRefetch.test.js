import { deleteApp, initializeApp } from "firebase/app";
import { connectFirestoreEmulator, getFirestore } from "firebase/firestore";
import { LOOPBACK } from "../../dev/emulators/suites.js";
import { liveMatchesSource } from "../../src/football/matches/queries.js";
import { listenToServer, readChecked, readFromServer } from "../../src/lib/firestore.js";
import { aLeague, anEvent, randomId, send } from "../support/league.js";
import { aServer } from "../support/server.js";

const meter = global.firestoreMeter;
const { target, checkedFields } = liveMatchesSource();

let editor, league, matchId, goal, db, onHeard;

function linesOf(matches) {
  const lineOf = ({ homeTeam, homeScore, awayScore, status }) =>
    `${homeTeam.name} ${homeScore}-${awayScore} ${status}`;
  return matches.map(lineOf).sort();
}

const refetch = async () => linesOf(await readChecked(target(db), checkedFields));

function untilHeard(line) {
  return new Promise((resolve) => {
    onHeard = (lines) => lines.includes(line) && resolve(lines);
  });
}

async function startAnotherMatch(...commands) {
  await send(editor, await league.aMatch("Colle", "Duomo"), { type: "start" }, ...commands);
}

beforeEach(async () => {
  const server = aServer();
  editor = await server.anEditor();
  league = await aLeague(editor, { teamNames: ["Aurora", "Borgo", "Colle", "Duomo"] });
  matchId = await league.aMatch();
  goal = anEvent("goal", league.teams.Aurora);
  await send(editor, matchId, { type: "start" }, goal);

  db = getFirestore(initializeApp({ projectId: server.suite.projectId }, randomId()));
  connectFirestoreEmulator(db, LOOPBACK, meter.suite.ports.firestore);
  listenToServer(target(db), (matches) => onHeard(linesOf(matches)), jest.fn());
  await untilHeard("Aurora 1-0 live");
});

afterEach(() => deleteApp(db.app));

test("Live's refetch costs one read while its listener is up to date", async () => {
  await Promise.all([untilHeard("Colle 0-0 live"), startAnotherMatch()]);
  const readsBefore = meter.totals.reads;

  await refetch();

  expect(meter.totals.reads - readsBefore).toBe(1);
});

describe("once Live's listener has gone silent at 1-0", () => {
  beforeEach(() => meter.silenceListeners());

  test("a plain read misses a goal", async () => {
    await send(editor, matchId, anEvent("goal", league.teams.Borgo));

    expect(linesOf(await readFromServer(target(db)))).toEqual(["Aurora 1-0 live"]);
  });

  test("the refetch recovers a goal", async () => {
    await send(editor, matchId, anEvent("goal", league.teams.Borgo));

    expect(await refetch()).toEqual(["Aurora 1-1 live"]);
  });

  test("the refetch recovers an undone goal", async () => {
    await send(editor, matchId, { type: "removeEvent", eventId: goal.id });

    expect(await refetch()).toEqual(["Aurora 0-0 live"]);
  });

  test("the refetch recovers a goal moved to the other side", async () => {
    const event = { ...goal.event, teamId: league.teams.Borgo };
    await send(editor, matchId, { type: "editEvent", eventId: goal.id, event });

    expect(await refetch()).toEqual(["Aurora 0-1 live"]);
  });

  test("the refetch recovers half-time", async () => {
    await send(editor, matchId, { type: "endFirstHalf" });

    expect(await refetch()).toEqual(["Aurora 1-0 halftime"]);
  });

  test("the refetch recovers a match that started", async () => {
    await startAnotherMatch();

    expect(await refetch()).toEqual(["Aurora 1-0 live", "Colle 0-0 live"]);
  });

  test("the refetch drops a match that ended", async () => {
    await send(editor, matchId, { type: "finish" });

    expect(await refetch()).toEqual([]);
  });

  test("the refetch tells a match that ended from a new one with the same score", async () => {
    await send(editor, matchId, { type: "finish" });
    await startAnotherMatch(anEvent("goal", league.teams.Colle));

    expect(await refetch()).toEqual(["Colle 1-0 live"]);
  });

  test("the listener hears again after a refetch has found it behind", async () => {
    await send(editor, matchId, anEvent("goal", league.teams.Borgo));
    await refetch();
    const heard = untilHeard("Aurora 2-1 live");

    await send(editor, matchId, anEvent("goal", league.teams.Aurora));

    expect(await heard).toEqual(["Aurora 2-1 live"]);
  });
});
