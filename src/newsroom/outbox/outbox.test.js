import fc from "fast-check";
import { Refusal } from "../../../functions/domain/refusal.js";
import {
  anOutbox,
  aReply,
  aServer,
  aTap,
  settle,
  tap,
  waitForRetry,
  waitingIds,
} from "../../../tests/support/outbox.js";
import { aStorage } from "../../../tests/support/storage.js";
import { Unreachable } from "../../lib/errors.js";
import { MAX_ENTRIES } from "./outbox.js";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const keptMatchIds = (outbox) => outbox.getSnapshot().matchStates.map(({ match }) => match.id);

describe("sending", () => {
  test("taps made with no signal go in order, in one batch, when it returns", async () => {
    const server = aServer({ fault: new Unreachable() });
    const outbox = await anOutbox({ server });
    for (const id of ["start", "goal", "card"]) await tap(outbox, aTap(id));

    server.fault = null;
    server.call.mockClear();
    await waitForRetry();

    expect(server.taken).toEqual(["start", "goal", "card"]);
    const calledNames = server.call.mock.calls.map(([name]) => name);
    expect(calledNames).toEqual(["matches.getRecord", "matches.applyCommands"]);
    expect(waitingIds(outbox)).toEqual([]);
  });

  test("a tap shows at once, and is not sent before the phone has stored it", async () => {
    const [server, storage] = [aServer(), aStorage()];
    const outbox = await anOutbox({ server, storage });
    storage.setItem = () => new Promise(() => {});

    await tap(outbox, aTap("goal"));

    expect(waitingIds(outbox)).toEqual(["goal"]);
    expect(server.call).not.toHaveBeenCalled();
  });

  test.each(["internal", "unauthenticated"])("an %s answer is tried again", async (code) => {
    const server = aServer({ fault: new Refusal(code, "Riprova.") });
    await tap(await anOutbox({ server }), aTap("goal"));

    server.fault = null;
    await waitForRetry();

    expect(server.taken).toEqual(["goal"]);
  });

  test("a new player is sent before the commands that wait", async () => {
    const server = aServer();
    const newPlayer = { id: "rossi", matchId: "derby", newPlayer: { lastName: "Rossi" } };

    await tap(await anOutbox({ server }), aTap("lineup"), newPlayer);

    expect(server.taken).toEqual(["rossi", "lineup"]);
  });

  test("every tap arrives once and in order, whatever the signal and the restarts", async () => {
    const step = fc.constantFrom("tap", "tap", "good", "none", "oneWay", "restart", "wait");
    const property = fc.asyncProperty(
      fc.array(step, { maxLength: 30, size: "max" }),
      async (steps) => {
        const [server, storage, tapped] = [aServer(), aStorage(), []];
        let outbox = await anOutbox({ server, storage });
        for (const act of [...steps, "good", "wait"]) {
          if (act === "tap") {
            tapped.push(`tap${tapped.length}`);
            await tap(outbox, aTap(tapped.at(-1)));
          } else if (act === "restart") {
            outbox.stop();
            outbox = await anOutbox({ server, storage });
          } else if (act === "wait") {
            await waitForRetry();
          } else {
            server.fault = act === "none" ? new Unreachable() : null;
            server.losesReplies = act === "oneWay";
          }
        }
        expect(server.taken).toEqual(tapped);
        expect(waitingIds(outbox)).toEqual([]);
      },
    );

    await fc.assert(property, { seed: 23, numRuns: 40 });
  });

  test("a full outbox refuses another tap and keeps those that it has", async () => {
    const outbox = await anOutbox({ server: aServer({ fault: new Unreachable() }) });
    await tap(outbox, ...Array.from({ length: MAX_ENTRIES }, (_, index) => aTap(`tap${index}`)));

    expect(() => outbox.add([aTap("goal")])).toThrow("Ci sono già 1000 operazioni in attesa");
    expect(waitingIds(outbox)).toHaveLength(1000);
  });
});

describe("a refused entry", () => {
  async function anOutboxWithARefusal(server) {
    const outbox = await anOutbox({ server });
    const naming = aTap("name", { eventId: "card" });
    await tap(outbox, aTap("goal"), aTap("card", { isWrong: true }), naming, aTap("final"));
    return outbox;
  }

  test("stays with its reason, and holds back only what came after it", async () => {
    const server = aServer();

    const outbox = await anOutboxWithARefusal(server);
    await waitForRetry();

    expect(server.taken).toEqual(["goal"]);
    expect(outbox.getSnapshot().entries).toMatchObject([
      { id: "card", refusal: "Non si può." },
      { id: "name", refusal: null },
      { id: "final", refusal: null },
    ]);
  });

  test("does not hold back another match", async () => {
    const server = aServer();
    const outbox = await anOutboxWithARefusal(server);

    await tap(outbox, aTap("start", { matchId: "cup" }));

    expect(server.taken).toEqual(["goal", "start"]);
  });

  test("is sent in its own place once it is repaired", async () => {
    const server = aServer();
    const outbox = await anOutboxWithARefusal(server);

    outbox.replace(aTap("card"));
    await settle();

    expect(server.taken).toEqual(["goal", "card", "name", "final"]);
  });

  test("takes its corrections with it when it is dropped", async () => {
    const server = aServer();
    const outbox = await anOutboxWithARefusal(server);

    outbox.drop(["card"]);
    await settle();

    expect(server.taken).toEqual(["goal", "final"]);
  });
});

describe("accounts", () => {
  test("each call names the account that it must be sent as", async () => {
    const server = aServer();

    await tap(await anOutbox({ server, userId: "rita" }), aTap("goal"));

    expect(server.call).toHaveBeenCalledWith("matches.applyCommands", expect.anything(), {
      asUserId: "rita",
    });
  });

  test("nothing of an account that has left is sent or shown to the next", async () => {
    const [server, storage] = [aServer({ fault: new Unreachable() }), aStorage()];
    const ritas = await anOutbox({ server, storage, userId: "rita" });
    await tap(ritas, aTap("goal"));

    ritas.stop();
    server.fault = null;
    const brunos = await anOutbox({ server, storage, userId: "bruno" });
    await waitForRetry();

    expect(waitingIds(brunos)).toEqual([]);
    expect(server.taken).toEqual([]);
  });
});

describe("the phone's storage", () => {
  test("a tap that cannot be stored is reported, and sent all the same", async () => {
    const [server, storage] = [aServer(), aStorage()];
    const outbox = await anOutbox({ server, storage });
    jest.spyOn(storage, "setItem").mockRejectedValue(new Error("disk full"));

    await tap(outbox, aTap("goal"));

    expect(outbox.getSnapshot().hasStorageFault).toBe(true);
    expect(server.taken).toEqual(["goal"]);
  });

  test("taps that could not be read at the start are not overwritten", async () => {
    const [server, storage] = [aServer({ fault: new Unreachable() }), aStorage()];
    const killed = await anOutbox({ server, storage });
    await tap(killed, aTap("start"));
    killed.stop();
    jest.spyOn(storage, "getItem").mockRejectedValueOnce(new Error("locked"));
    const outbox = await anOutbox({ server, storage });

    await tap(outbox, aTap("goal"));

    expect(outbox.getSnapshot()).toMatchObject({
      entries: [{ id: "start" }, { id: "goal" }],
      hasStorageFault: false,
    });
  });

  test("a match is kept over a restart without its players' details", async () => {
    const [server, storage] = [aServer(), aStorage()];
    const people = { rossi: { name: "Rossi", birthYear: 2010 } };
    server.call.mockResolvedValue(aReply("derby", { people }));
    await (await anOutbox({ server, storage })).readMatchState("derby");
    await settle();

    const restarted = await anOutbox({ storage });

    expect(restarted.getSnapshot().matchStates[0].record.people).toEqual({
      rossi: { name: "Rossi" },
    });
  });

  test("the last line-ups stay with a match after a tap is sent and the app restarts", async () => {
    const [server, storage] = [aServer(), aStorage()];
    const lastLineups = { home: { opponentName: "Colle" }, away: null };
    server.call.mockResolvedValueOnce({ ...aReply("derby"), lastLineups });
    const outbox = await anOutbox({ server, storage });
    await outbox.readMatchState("derby");
    await tap(outbox, aTap("start"));

    const restarted = await anOutbox({ storage });

    expect(restarted.getSnapshot().matchStates[0].lastLineups).toEqual(lastLineups);
  });

  test("a bare fixture never replaces a record that the phone has kept", async () => {
    const [server, storage] = [aServer(), aStorage()];
    server.call.mockResolvedValue(aReply("derby", { referee: "Gialli" }));
    await (await anOutbox({ server, storage })).readMatchState("derby");
    await settle();
    const restarted = await anOutbox({ storage });

    await restarted.startFromFixture({ id: "derby" });

    expect(restarted.getSnapshot().matchStates[0].record.referee).toBe("Gialli");
  });

  test("eight matches are kept: those with waiting taps, then the last used", async () => {
    const outbox = await anOutbox();
    await outbox.readMatchState("derby");
    await tap(outbox, aTap("card", { isWrong: true }));

    for (const matchId of "abcdefghij") await outbox.readMatchState(matchId);

    expect(keptMatchIds(outbox)).toEqual(["j", "derby", "i", "h", "g", "f", "e", "d"]);
  });

  test("a slow reply does not replace a newer state", async () => {
    const server = aServer();
    const outbox = await anOutbox({ server });
    let reply;
    server.call.mockReturnValueOnce(new Promise((resolve) => (reply = resolve)));
    const reading = outbox.readMatchState("derby");
    await tap(outbox, aTap("goal"));

    reply(aReply("derby", { revision: 0 }));
    await reading;

    expect(outbox.getSnapshot().matchStates).toMatchObject([{ record: { revision: 1 } }]);
  });
});
