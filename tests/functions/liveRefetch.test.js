import { deleteApp, initializeApp } from "firebase/app";
import { connectFirestoreEmulator, getFirestore } from "firebase/firestore";
import { LOOPBACK } from "../../dev/emulators/suites.js";
import { liveOfCompetitionSource, missedGoalTargets } from "../../src/football/matches/queries.js";
import { checkConnection, listenToServer, readFromServer } from "../../src/lib/firestore.js";
import { aLeague, anEvent, randomId, send } from "../support/league.js";
import { aServer } from "../support/server.js";

const meter = global.firestoreMeter;

let editor, league, matchId, db, liveMatches, heard, onHeard;

const scoresOf = (matches) =>
  matches.map(({ homeScore, awayScore }) => `${homeScore}-${awayScore}`);
const scoreFor = (teamName) => send(editor, matchId, anEvent("goal", league.teams[teamName]));

async function check() {
  const shown = await readFromServer(liveMatches);
  await checkConnection(db, missedGoalTargets(db, shown));
}

function hear(matches) {
  heard = scoresOf(matches);
  onHeard();
}

function untilHeard(score) {
  return new Promise((resolve) => {
    onHeard = () => heard.includes(score) && resolve(heard);
  });
}

beforeEach(async () => {
  const server = aServer();
  editor = await server.anEditor();
  league = await aLeague(editor);
  matchId = await league.aMatch();
  await send(editor, matchId, { type: "start" });

  db = getFirestore(initializeApp({ projectId: server.suite.projectId }, randomId()));
  connectFirestoreEmulator(db, LOOPBACK, meter.suite.ports.firestore);
  liveMatches = liveOfCompetitionSource(league.id).target(db);
  listenToServer(liveMatches, hear, jest.fn());
  await untilHeard("0-0");
});

afterEach(() => deleteApp(db.app));

test("checking a connection that works costs one read", async () => {
  const readsBefore = meter.totals.reads;

  await check();

  expect(meter.totals.reads - readsBefore).toBe(1);
});

describe("after a goal that a silent listener missed", () => {
  beforeEach(async () => {
    meter.silenceListeners();
    await scoreFor("Aurora");
  });

  test("a plain read misses it too", async () => {
    expect(scoresOf(await readFromServer(liveMatches))).toEqual(["0-0"]);
  });

  test("the listener has it by the time that the check ends", async () => {
    await check();

    expect(heard).toEqual(["1-0"]);
  });

  test("the listener hears the next goal by itself once the check has run", async () => {
    await check();
    const next = untilHeard("1-1");

    await scoreFor("Borgo");

    expect(await next).toEqual(["1-1"]);
  });
});

describe("after a goal whose update was lost on a connection that works", () => {
  beforeEach(() => Promise.all([meter.loseNextUpdate(), scoreFor("Borgo")]));

  test("a plain read misses it too", async () => {
    expect(scoresOf(await readFromServer(liveMatches))).toEqual(["0-0"]);
  });

  test("the check brings it to the listener", async () => {
    const next = untilHeard("0-1");

    await check();

    expect(await next).toEqual(["0-1"]);
  });
});

test("the check brings the undoing of a goal whose update was lost", async () => {
  const scored = untilHeard("0-1");
  const { record } = await scoreFor("Borgo");
  await scored;
  const undo = { type: "removeEvent", eventId: record.events.at(-1).id };
  await Promise.all([meter.loseNextUpdate(), send(editor, matchId, undo)]);
  const next = untilHeard("0-0");

  await check();

  expect(await next).toEqual(["0-0"]);
});
