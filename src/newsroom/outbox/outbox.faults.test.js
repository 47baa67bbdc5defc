import { appTooOld, serverUpgrading } from "../../../functions/domain/format.js";
import { Refusal } from "../../../functions/domain/refusal.js";
import { MINUTE, SECOND } from "../../../functions/domain/time.js";
import {
  aLogger,
  anOutbox,
  aServer,
  aTap,
  settle,
  tap,
  waitingIds,
} from "../../../tests/support/outbox.js";
import { aStorage } from "../../../tests/support/storage.js";
import { Unreachable } from "../../lib/errors.js";
import { sendingStatusOf } from "./sendingStatus.js";

const SERVER_BUG = new Refusal("internal", "Il server ha avuto un problema.");
const APP_BUG = new TypeError("undefined is not a function");

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** A server that answers with `outcome()` to any call which carries the command with this id. */
function aServerThatTripsOn(commandId, outcome) {
  const server = aServer();
  const answer = server.call;
  server.call = (name, input) =>
    input.commands?.some(({ id }) => id === commandId) ? outcome() : answer(name, input);
  return server;
}

async function secondsBetweenCalls(fault) {
  const times = [];
  async function call() {
    times.push(Date.now());
    throw fault;
  }
  await tap(await anOutbox({ server: { call } }), aTap("goal"));
  await jest.advanceTimersByTimeAsync(10 * MINUTE);
  return times.slice(1, 9).map((time, index) => (time - times[index]) / SECOND);
}

describe("a call that fails", () => {
  test("for a fault is made ever more rarely, down to once in two minutes", async () => {
    expect(await secondsBetweenCalls(SERVER_BUG)).toEqual([2, 4, 8, 16, 32, 64, 120, 120]);
  });

  test("for lack of signal is made again within 15 seconds", async () => {
    expect(await secondsBetweenCalls(new Unreachable())).toEqual([2, 4, 8, 15, 15, 15, 15, 15]);
  });

  test.each([SERVER_BUG, APP_BUG])("with a $name is logged with its entry", async (fault) => {
    const logger = aLogger();

    await tap(await anOutbox({ server: aServer({ fault }), logger }), aTap("goal"));

    expect(logger.error.mock.calls).toEqual([
      ["The outbox could not send an entry", fault, { id: "goal", matchId: "derby" }],
    ]);
  });

  test("for lack of signal is not logged", async () => {
    const [server, logger] = [aServer({ fault: new Unreachable() }), aLogger()];

    await tap(await anOutbox({ server, logger }), aTap("goal"));

    expect(logger.error).not.toHaveBeenCalled();
  });

  test.each([
    ["no signal", "1 da inviare", new Unreachable(), "appena c'è segnale"],
    ["a server bug", "Invio fermo", SERVER_BUG, "Il server ha avuto un problema"],
    ["a damaged match", "Invio fermo", new Refusal("data-loss", ""), "Il server ha avuto"],
    ["a TypeError", "Invio fermo", APP_BUG, "L'app ha avuto un problema"],
    ["a lapsed login", "Invio fermo", new Refusal("unauthenticated", ""), "accedi di nuovo"],
    ["an old app", "Aggiorna l'app", appTooOld(), "dopo l'aggiornamento"],
    ["a migration", "1 da inviare", serverUpgrading(), "Il server si sta aggiornando"],
  ])("for %s reads “%s”, with its cause", async (_, label, fault, cause) => {
    const outbox = await anOutbox({ server: aServer({ fault }) });

    await tap(outbox, aTap("goal"));

    expect(sendingStatusOf(outbox.getSnapshot(), "derby")).toMatchObject({
      label,
      explanation: expect.stringContaining(cause),
    });
  });
});

describe("a tap that meets a server bug", () => {
  const aBuggyServer = () => aServerThatTripsOn("card", () => Promise.reject(SERVER_BUG));

  test("holds back only the later taps of its match", async () => {
    const outbox = await anOutbox({ server: aBuggyServer() });

    await tap(outbox, aTap("goal"), aTap("card"), aTap("final"), aTap("start", { matchId: "cup" }));

    expect(waitingIds(outbox)).toEqual(["card", "final"]);
  });

  test("is the one that the reporter is shown", async () => {
    const outbox = await anOutbox({ server: aBuggyServer() });

    await tap(outbox, aTap("goal"), aTap("card"), aTap("final"));

    expect(sendingStatusOf(outbox.getSnapshot(), "derby").stoppedEntry.id).toBe("card");
  });

  test("lets the others go as soon as it is dropped", async () => {
    const server = aBuggyServer();
    const outbox = await anOutbox({ server });
    await tap(outbox, aTap("card"), aTap("final"));

    outbox.drop(["card"]);
    await settle();

    expect(server.taken).toEqual(["final"]);
  });
});

test("a call that hangs does not hold back another match", async () => {
  const server = aServerThatTripsOn("goal", () => new Promise(() => {}));

  await tap(await anOutbox({ server }), aTap("goal"), aTap("start", { matchId: "cup" }));

  expect(server.taken).toEqual(["start"]);
});

test("the taps of an app that is too old go after its update", async () => {
  const [server, storage] = [aServer({ fault: appTooOld() }), aStorage()];
  const oldApp = await anOutbox({ server, storage });
  await tap(oldApp, aTap("start"), aTap("goal"));
  oldApp.stop();

  server.fault = null;
  await anOutbox({ server, storage });

  expect(server.taken).toEqual(["start", "goal"]);
});

describe("what is stored in an unknown shape", () => {
  async function aStorageHolding(text) {
    const storage = aStorage();
    await storage.setItem("outbox:rita", text);
    return storage;
  }

  test.each([
    ["a text cut short", '[{"id":"go', ['[{"id":"go']],
    ["no list", '{"taps":[1]}', [{ taps: [1] }]],
    ["strange items", '[null,{"tap":"goal"}]', [null, { tap: "goal" }]],
  ])("outlasts later taps, when it is %s", async (_, text, kept) => {
    const storage = await aStorageHolding(text);

    await tap(await anOutbox({ storage }), aTap("start"));

    expect(JSON.parse(await storage.getItem("outbox:rita"))).toEqual(kept);
  });

  test("does not stop the taps beside it", async () => {
    const server = aServer();

    await anOutbox({ server, storage: await aStorageHolding(JSON.stringify([7, aTap("goal")])) });

    expect(server.taken).toEqual(["goal"]);
  });

  test("is logged", async () => {
    const logger = aLogger();

    await anOutbox({ logger, storage: await aStorageHolding("[7]") });

    expect(logger.error).toHaveBeenCalledWith(expect.any(String), null, { count: 1 });
  });

  test("does not stop the taps, when it is a kept match", async () => {
    const server = aServer();
    const storage = await aStorageHolding(JSON.stringify([aTap("goal")]));
    await storage.setItem("matchStates:rita", '[{"game":"derby"}]');

    await anOutbox({ server, storage });

    expect(server.taken).toEqual(["goal"]);
  });
});
