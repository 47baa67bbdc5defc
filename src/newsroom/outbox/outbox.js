import { EMPTY_RECORD } from "../../../functions/domain/match/matchRecord.js";
import { notPossibleNow, Refusal } from "../../../functions/domain/refusal.js";
import { SECOND } from "../../../functions/domain/time.js";
import { nextBatch } from "./entries.js";
import { createOutboxStore, entriesOfMatch, matchStateIn } from "./outboxStore.js";
import { commandInServerTime, correctedOffset, stateInPhoneTime } from "./phoneTime.js";

export const MAX_ENTRIES = 1000;
export const RETRY_DELAY = 5 * SECOND;

// These say nothing about what was sent: the same call can work later.
const PASSING_FAULTS = ["internal", "unauthenticated"];

export function isFinalAnswer(error) {
  return error instanceof Refusal && !PASSING_FAULTS.includes(error.code);
}

/**
 * Keeps one account's taps on the phone and sends them in order, between `start` and `stop`.
 * `onSent` is told of each batch that the server took, and `onRefused` of each entry that it did not.
 */
export function createOutbox({ storage, userId, call, onSent, onRefused }) {
  const store = createOutboxStore(storage, userId);
  const entries = () => store.getSnapshot().entries;
  const keptState = (matchId) => matchStateIn(store.getSnapshot(), matchId);
  const callAsOwner = (name, input) => call(name, input, { asUserId: userId });
  let isRunning = false;
  let isSending = false;
  let sending;
  let retryTimer;

  async function callInPhoneTime(name, input) {
    const sentAt = Date.now();
    const { serverTime, ...state } = await callAsOwner(name, input);
    const times = { sentAt, serverTime, repliedAt: Date.now() };
    const offsetSoFar = keptState(input.matchId)?.clockOffset ?? 0;
    return stateInPhoneTime(state, correctedOffset(offsetSoFar, times));
  }

  // Replies can cross: of two that were under way together, the higher revision is kept.
  async function callForState(name, input) {
    const keptBefore = keptState(input.matchId);
    const reply = await callInPhoneTime(name, input);
    const kept = keptState(input.matchId);
    const isOvertaken = kept !== keptBefore && kept?.record.revision > reply.record.revision;
    // Only a reading brings `lastLineups`, which must outlast the replies to commands.
    const state = isOvertaken ? { ...reply, ...kept } : { ...kept, ...reply };
    if (isRunning) store.keepMatchState(state);
    return state;
  }

  // A match that was started from its bare fixture has had no reply to learn the offset from.
  async function clockOffsetFor(matchId) {
    return keptState(matchId)?.clockOffset ?? (await readMatchState(matchId)).clockOffset;
  }

  async function deliver(batch) {
    const [{ id, matchId, newPlayer }] = batch;
    if (newPlayer) {
      return callAsOwner("newsroom.addPlayerAtPitch", { id, matchId, fields: newPlayer });
    }
    const clockOffset = await clockOffsetFor(matchId);
    const commands = batch.map(({ command }) => commandInServerTime(command, clockOffset));
    return callForState("matches.applyCommands", { matchId, commands });
  }

  async function send(batch) {
    try {
      await deliver(batch);
      if (!isRunning) return;
      setEntries(entries().filter((entry) => !batch.includes(entry)));
      onSent(batch);
    } catch (error) {
      if (!isRunning || !isFinalAnswer(error)) throw error;
      // The server takes all of a call or none, so halving it leads to the entry that it refuses.
      if (batch.length > 1) return send(batch.slice(0, Math.ceil(batch.length / 2)));
      replace({ ...batch[0], refusal: error.message });
      onRefused(batch[0]);
    }
  }

  async function sendInOrder() {
    isSending = true;
    clearTimeout(retryTimer);
    try {
      while (isRunning && nextBatch(entries()).length > 0) {
        // A tap made during this wait is not stored yet, so the loop goes round again.
        const saved = entries();
        await store.untilSaved();
        if (isRunning && saved === entries()) await send(nextBatch(saved));
      }
    } catch {
      if (isRunning) retryTimer = setTimeout(sendWaiting, RETRY_DELAY);
    } finally {
      isSending = false;
    }
  }

  /** Resolves once all that can go now has gone. It never rejects. */
  function sendWaiting() {
    if (!isSending) sending = sendInOrder();
    return sending;
  }

  /** For a save that builds on a match's taps: sends them, or throws why they are still waiting. */
  async function requireSent(matchId) {
    await sendWaiting();
    const unsent = entriesOfMatch(store.getSnapshot(), matchId);
    const lastWaiting = unsent.filter(({ refusal }) => !refusal).at(-1);
    if (!lastWaiting) return;

    const refused = unsent.find(({ refusal }) => refusal);
    const remedy = refused
      ? `Il server ha rifiutato «${refused.label}»: risolvi nella Console e riprova.`
      : "Riprova dove c'è segnale.";
    throw notPossibleNow(`«${lastWaiting.label}» è ancora da inviare. ${remedy}`);
  }

  function setEntries(newEntries) {
    store.update({ entries: newEntries });
    sendWaiting();
  }

  /** Adds entries after all the others, or just before the one given. */
  function add(newEntries, nextEntry) {
    if (entries().length + newEntries.length > MAX_ENTRIES) {
      throw notPossibleNow(
        `Ci sono già ${MAX_ENTRIES} operazioni in attesa: cerca il segnale per inviarle.`,
      );
    }
    const place = nextEntry ? entries().indexOf(nextEntry) : entries().length;
    setEntries([...entries().slice(0, place), ...newEntries, ...entries().slice(place)]);
  }

  /** Puts an entry in the place of the one that has its id. */
  function replace(newEntry) {
    setEntries(entries().map((entry) => (entry.id === newEntry.id ? newEntry : entry)));
  }

  /** The corrections of a dropped event go with it. */
  function drop(ids) {
    const isDropped = ({ id, command }) => ids.includes(id) || ids.includes(command?.eventId);
    setEntries(entries().filter((entry) => !isDropped(entry)));
  }

  async function readMatchState(matchId) {
    await store.untilSaved();
    return callForState("matches.getRecord", { matchId });
  }

  /** A match that has not started has no events, so it can be covered before its record is read. */
  async function startFromFixture(match) {
    await store.untilSaved();
    const isKept = keptState(match.id);
    if (isRunning && !isKept) await store.keepMatchState({ match, record: EMPTY_RECORD });
  }

  async function start() {
    isRunning = true;
    await store.update({});
    await sendWaiting();
  }

  function stop() {
    isRunning = false;
    clearTimeout(retryTimer);
  }

  const { subscribe, getSnapshot } = store;
  return {
    subscribe,
    getSnapshot,
    start,
    stop,
    sendWaiting,
    requireSent,
    add,
    replace,
    drop,
    readMatchState,
    startFromFixture,
  };
}
