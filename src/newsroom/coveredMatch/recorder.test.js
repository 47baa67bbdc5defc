import { minuteAt } from "../../../functions/domain/match/clock.js";
import { MINUTE } from "../../../functions/domain/time.js";
import { aLineup, anEvent } from "../../../tests/support/league.js";
import { aLiveMatch, aScheduledMatch, play } from "../../../tests/support/matchState.js";
import { anOutbox } from "../../../tests/support/outbox.js";
import { aStorage } from "../../../tests/support/storage.js";
import { Unreachable } from "../../lib/errors.js";
import { withWaitingEntries } from "../outbox/entries.js";
import { MAX_SIGNAL_RETRY_DELAY } from "../outbox/scheduler.js";
import { createRecorder } from "./recorder.js";

jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));

const KICK_OFF = Date.UTC(2026, 9, 18, 13, 30);
const GOAL = { type: "addEvent", event: { type: "goal", teamId: "aurora", minute: 23 } };

beforeEach(() => jest.useFakeTimers({ now: KICK_OFF }));
afterEach(() => jest.clearAllTimers());

const untilSent = () => jest.advanceTimersByTimeAsync(MAX_SIGNAL_RETRY_DELAY);

/** `Date.now()` is the phone's time, which is `phoneLead` ahead of the server's. */
function aServer(state, phoneLead = 0) {
  const server = {
    state,
    isReachable: true,
    apply(command) {
      server.state = play(server.state, command);
    },
    async call(name, { commands = [] }) {
      if (!server.isReachable) throw new Unreachable();
      commands.forEach(server.apply);
      return { ...server.state, serverTime: Date.now() - phoneLead };
    },
  };
  return server;
}

async function aConsole(server, storage = aStorage()) {
  const outbox = await anOutbox({ server, storage });
  return { outbox, storage, ...createRecorder(outbox, "match") };
}

async function aCoveredMatch(state = aScheduledMatch(), phoneLead = 0) {
  const server = aServer(state, phoneLead);
  const phone = await aConsole(server);
  await phone.outbox.readMatchState("match");
  return { server, ...phone };
}

test("a kick-off that is sent late starts the clock at the tap", async () => {
  const { server, enqueue } = await aCoveredMatch();
  server.isReachable = false;
  enqueue([{ type: "start" }]);
  await jest.advanceTimersByTimeAsync(7 * MINUTE);

  server.isReachable = true;
  await untilSent();

  expect(server.state.match.clock.startedAt).toBe(KICK_OFF);
});

describe.each([
  ["fast", 8 * MINUTE],
  ["slow", -8 * MINUTE],
])("on a phone that is 8 minutes %s", (_, phoneLead) => {
  beforeEach(() => jest.setSystemTime(KICK_OFF + phoneLead));

  function shownMinute(outbox) {
    const { matchStates, entries } = outbox.getSnapshot();
    return minuteAt(withWaitingEntries(matchStates[0], entries).match, Date.now()).minute;
  }

  test("a match started before any reply reaches the server at its true time", async () => {
    const server = aServer(aScheduledMatch(), phoneLead);
    server.isReachable = false;
    const { outbox, enqueue } = await aConsole(server);
    await outbox.startFromFixture(server.state.match);
    enqueue([{ type: "start" }]);
    await jest.advanceTimersByTimeAsync(3 * MINUTE);

    server.isReachable = true;
    await untilSent();

    expect(server.state.match.clock.startedAt).toBe(KICK_OFF);
    expect(shownMinute(outbox)).toBe(4);
  });

  test("a whistle undone with no signal puts back the true minute", async () => {
    const { server, outbox, enqueue } = await aCoveredMatch(aScheduledMatch(), phoneLead);
    enqueue([{ type: "start" }, { id: "break", type: "endFirstHalf" }]);
    await jest.advanceTimersByTimeAsync(22 * MINUTE);
    server.isReachable = false;

    enqueue([{ type: "removeEvent", eventId: "break" }]);

    expect(shownMinute(outbox)).toBe(23);
  });

  test("a goal after a restart has its true time, and takes one call", async () => {
    const { server, storage } = await aCoveredMatch(aLiveMatch(), phoneLead);
    await jest.advanceTimersByTimeAsync(22 * MINUTE);
    jest.spyOn(server, "call");
    const restarted = await aConsole(server, storage);

    restarted.enqueue([GOAL]);
    await untilSent();

    expect(server.state.record.events.at(-1).happenedAt).toBe(KICK_OFF + 22 * MINUTE);
    expect(server.call).toHaveBeenCalledTimes(1);
  });
});

test("a command is checked against the taps that still wait", async () => {
  const { enqueue } = await aCoveredMatch();
  enqueue([{ type: "start" }, { type: "finish" }]);

  expect(() => enqueue([GOAL])).toThrow("La partita è terminata");
});

test("when one command of a save is refused, none enters the outbox", async () => {
  const { outbox, enqueue } = await aCoveredMatch();

  expect(() => enqueue([{ type: "start" }, { type: "setClock", minute: 131 }])).toThrow(
    "da 0 a 130",
  );
  expect(outbox.getSnapshot().entries).toEqual([]);
});

test("a repaired goal is not undone by the naming that waited behind it", async () => {
  const { server, outbox, enqueue, repair } = await aCoveredMatch(aLiveMatch());
  server.apply({ type: "finish" });
  const naming = { type: "editEvent", eventId: "goal", event: { ...GOAL.event, playerId: "neri" } };
  const players = [{ id: "neri", name: "Neri" }];
  enqueue([{ id: "goal", ...GOAL }, naming], players);
  await untilSent();
  server.apply({ type: "reopen" });

  repair(outbox.getSnapshot().entries[0], { event: { ...naming.event, minute: 30 } }, players);
  await untilSent();

  expect(server.state.record.events.at(-1)).toMatchObject({ minute: 30, playerId: "neri" });
});

describe("a save that builds on the final whistle", () => {
  test("waits until the whistle is sent", async () => {
    const { server, outbox, enqueue } = await aCoveredMatch(aLiveMatch());
    enqueue([{ type: "finish" }]);

    await outbox.requireSent("match");

    expect(server.state.match.status).toBe("finished");
  });

  test("is told which refused tap holds the whistle back", async () => {
    const { server, outbox, enqueue } = await aCoveredMatch(aLiveMatch());
    server.apply({ type: "suspend" });
    enqueue([{ type: "endFirstHalf" }, { type: "startSecondHalf" }, { type: "finish" }]);

    await expect(outbox.requireSent("match")).rejects.toThrow(
      "«Fischio finale» è ancora da inviare. Il server ha rifiutato «Fine",
    );
  });

  test("is not held back by the taps of another match", async () => {
    const { server, outbox, enqueue } = await aCoveredMatch(aLiveMatch());
    server.isReachable = false;
    enqueue([GOAL]);

    await expect(outbox.requireSent("cup")).resolves.toBeUndefined();
  });
});

describe("a substitute whom nobody listed", () => {
  const change = anEvent("substitution", "aurora", { playerOutId: "neri", playerId: "riva" });
  const players = [
    { id: "neri", name: "Neri" },
    { id: "riva", name: "Riva" },
  ];

  test("joins the bench and comes on", async () => {
    const { server, enqueue } = await aCoveredMatch(aLiveMatch(aLineup("home", ["neri"])));

    enqueue([change], players);
    await untilSent();

    expect(server.state.record.events.at(-1).playerId).toBe("riva");
    expect(server.state.record.lineups.home.players).toEqual([
      { playerId: "neri", shirtNumber: 1, starter: true },
      { playerId: "riva", shirtNumber: null, starter: false },
    ]);
  });

  test("is repaired onto the bench of a line-up that the phone had not seen", async () => {
    const { server, outbox, enqueue, repair } = await aCoveredMatch(aLiveMatch());
    server.apply(aLineup("home", ["neri"]));
    enqueue([change], players);
    await untilSent();
    await outbox.readMatchState("match");

    repair(outbox.getSnapshot().entries[0], {}, players);
    await untilSent();

    expect(server.state.record.events.at(-1).playerId).toBe("riva");
  });

  test("starts no line-up for a side that has none", async () => {
    const { server, enqueue } = await aCoveredMatch(aLiveMatch());

    enqueue([change], players);
    await untilSent();

    expect(server.state.record.events.at(-1).playerId).toBe("riva");
    expect(server.state.record.lineups.home).toBeNull();
  });
});
