import { notAllowed, notPossibleNow } from "../../../functions/domain/refusal.js";
import { MINUTE, SECOND } from "../../../functions/domain/time.js";
import { aResult } from "../../../tests/support/league.js";
import {
  anOutbox,
  aServer,
  aTap,
  tap,
  waitForRetry,
  waitingIds,
} from "../../../tests/support/outbox.js";
import { Unreachable } from "../../lib/errors.js";
import { sendDeskCommand } from "./deskCommands.js";

jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));

const aMatch = (id) => ({ id, homeTeam: { name: "Aurora" }, awayTeam: { name: "Borgo" } });
const DERBY = aMatch("derby");
const MATCHDAY = [..."abcdefghi"].map(aMatch);
const REFUSAL = notPossibleNow("La partita è stata rinviata.");

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const waitingLabels = (outbox) => outbox.getSnapshot().entries.map(({ label }) => label);
const saveMatchday = (outbox) =>
  Promise.all(MATCHDAY.map((match) => sendDeskCommand(outbox, match, aResult(2, 1))));

test("a result does not overtake the taps that wait for its match", async () => {
  const server = aServer({ fault: new Unreachable() });
  const outbox = await anOutbox({ server });
  await tap(outbox, aTap("start"), aTap("goal"));
  server.fault = null;

  await sendDeskCommand(outbox, DERBY, { ...aResult(2, 1), id: "result" });

  expect(server.taken).toEqual(["start", "goal", "result"]);
});

test("a result is not left behind a refused tap, where it would never leave", async () => {
  const outbox = await anOutbox();
  await tap(outbox, aTap("card", { isWrong: true }));

  const saving = sendDeskCommand(outbox, DERBY, aResult(2, 1));

  await expect(saving).rejects.toThrow("Il server ha rifiutato «card»");
});

test("a result whose reply was lost is reported as saved", async () => {
  const server = aServer();
  server.call.mockRejectedValueOnce(new Unreachable());

  const saving = sendDeskCommand(await anOutbox({ server }), DERBY, aResult(2, 1));

  expect(await saving).toEqual({ isSent: true });
});

test("a result for a match that has changed hands is reported as proposed", async () => {
  const server = aServer();
  server.call.mockRejectedValueOnce(notAllowed("Non è tua.")).mockResolvedValueOnce({ id: "sent" });

  const saving = sendDeskCommand(await anOutbox({ server }), DERBY, aResult(2, 1));

  await expect(saving).rejects.toThrow("il risultato è ora una proposta");
});

describe("a matchday's results", () => {
  test("go in one call", async () => {
    const server = aServer();

    await saveMatchday(await anOutbox({ server }));

    expect(server.call).toHaveBeenCalledTimes(1);
    expect(server.taken).toHaveLength(9);
  });

  test("go one by one when that call is refused as a whole", async () => {
    const server = aServer();
    server.call.mockRejectedValueOnce(REFUSAL);

    const outcomes = await saveMatchday(await anOutbox({ server }));

    expect(outcomes).toEqual(Array(9).fill({ isSent: true }));
  });

  test("leave only the refused one on the phone, with its reason", async () => {
    const outbox = await anOutbox();
    const right = aTap("right", { matchId: "a", at: undefined });
    const wrong = aTap("wrong", { matchId: "b", at: undefined, isWrong: true });

    await tap(outbox, right, wrong);

    expect(outbox.getSnapshot().entries).toMatchObject([{ id: "wrong", refusal: "Non si può." }]);
  });

  test("do not push out a match that is kept for the pitch", async () => {
    const outbox = await anOutbox();
    await outbox.readMatchState("derby");

    await saveMatchday(outbox);

    expect(outbox.getSnapshot().matchStates).toMatchObject([{ match: { id: "derby" } }]);
  });
});

test("a result that is refused at once goes back to its form, and leaves the outbox", async () => {
  const outbox = await anOutbox({ server: aServer({ fault: REFUSAL }) });

  await expect(sendDeskCommand(outbox, DERBY, aResult(2, 1))).rejects.toThrow(REFUSAL.message);

  expect(waitingIds(outbox)).toEqual([]);
});

test("on a dead connection a form is told after 15 seconds that its result waits", async () => {
  const outbox = await anOutbox({ server: { call: () => new Promise(() => {}) } });

  const saving = sendDeskCommand(outbox, DERBY, aResult(2, 1));
  await jest.advanceTimersByTimeAsync(15 * SECOND);

  expect(await saving).toEqual({ isSent: false });
});

describe("with no signal", () => {
  let server;
  let outbox;

  beforeEach(async () => {
    server = aServer({ fault: new Unreachable() });
    outbox = await anOutbox({ server });
  });

  test("a result waits, and goes when the signal returns", async () => {
    await sendDeskCommand(outbox, DERBY, { ...aResult(2, 1), id: "result" });
    await jest.advanceTimersByTimeAsync(MINUTE);

    server.fault = null;
    await waitForRetry();

    expect(server.taken).toEqual(["result"]);
  });

  test("a postponement asked for twice waits once", async () => {
    await sendDeskCommand(outbox, DERBY, { type: "postpone" });
    await sendDeskCommand(outbox, DERBY, { type: "postpone" });

    expect(waitingLabels(outbox)).toEqual(["Rinvio"]);
  });

  test("a result that is refused later stays until a corrected one takes its place", async () => {
    await sendDeskCommand(outbox, DERBY, aResult(2, 1));
    server.fault = REFUSAL;
    await waitForRetry();
    expect(waitingLabels(outbox)).toEqual(["Risultato 2–1"]);

    server.fault = new Unreachable();
    await sendDeskCommand(outbox, DERBY, aResult(3, 1));

    expect(waitingLabels(outbox)).toEqual(["Risultato 3–1"]);
  });
});
