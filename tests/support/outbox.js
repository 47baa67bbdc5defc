import { EMPTY_RECORD } from "../../functions/domain/match/matchRecord.js";
import { notPossibleNow } from "../../functions/domain/refusal.js";
import { Unreachable } from "../../src/lib/errors.js";
import { createOutbox } from "../../src/newsroom/outbox/outbox.js";
import { MAX_SIGNAL_RETRY_DELAY } from "../../src/newsroom/outbox/scheduler.js";
import { aStorage } from "./storage.js";

export const settle = () => jest.advanceTimersByTimeAsync(0);
export const waitForRetry = () => jest.advanceTimersByTimeAsync(MAX_SIGNAL_RETRY_DELAY);
export const waitingIds = (outbox) => outbox.getSnapshot().entries.map(({ id }) => id);

export const aLogger = () => ({ error: jest.fn() });

export function aTap(id, { matchId = "derby", ...command } = {}) {
  return { id, matchId, label: id, refusal: null, command: { id, at: Date.now(), ...command } };
}

export function aReply(id, record) {
  return { match: { id }, record: { ...EMPTY_RECORD, ...record }, serverTime: Date.now() };
}

/** Like the real server, it takes all of a match's commands or none, and each id once. */
export function aServer(settings) {
  const server = { taken: [], fault: null, losesReplies: false, ...settings };

  function take({ id, matchId, commands = id ? [{ id }] : [] }) {
    if (commands.some(({ isWrong }) => isWrong)) throw notPossibleNow("Non si può.");
    server.taken = [...new Set([...server.taken, ...commands.map((command) => command.id)])];
    return aReply(matchId, { revision: server.taken.length });
  }

  function takeEach({ matches }) {
    const right = matches.filter(({ commands }) => !commands.some(({ isWrong }) => isWrong));
    return { appliedIds: right.map((input) => take(input).match.id) };
  }

  server.call = jest.fn(async (name, input) => {
    if (server.fault) throw server.fault;
    const reply = name === "matches.applyToMatches" ? takeEach(input) : take(input);
    if (server.losesReplies) throw new Unreachable();
    return reply;
  });
  return server;
}

export async function anOutbox({
  server = aServer(),
  storage = aStorage(),
  logger = aLogger(),
  userId = "rita",
} = {}) {
  const outbox = createOutbox({
    storage,
    logger,
    userId,
    call: server.call,
    onSent() {},
    onProposed() {},
    onRefused() {},
  });
  await outbox.start();
  return outbox;
}

export async function tap(outbox, ...entries) {
  outbox.add(entries);
  await settle();
}
