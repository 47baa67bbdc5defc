import { EMPTY_RECORD } from "../../../functions/domain/match/matchRecord.js";
import { notPossibleNow } from "../../../functions/domain/refusal.js";
import { isFault, isFinalAnswer } from "../../lib/errors.js";
import { cameTooLate, isDeskEntry, isProposable, matchIdsOf, nextBatch } from "./entries.js";
import { createGroupSender } from "./groupSender.js";
import { createOutboxStore, entriesOfMatch, matchStateIn } from "./outboxStore.js";
import { commandInServerTime, correctedOffset, stateInPhoneTime } from "./phoneTime.js";
import { createScheduler } from "./scheduler.js";
import { sendingStatusOf } from "./sendingStatus.js";

export const MAX_ENTRIES = 1000;

/**
 * Keeps one account's match commands on the phone and sends each match's in order, between `start`
 * and `stop`. `onSent` is told of each batch that the server took, `onProposed` of each match whose
 * entries were proposed, and `onRefused` of each entry that it turned down.
 */
export function createOutbox({ storage, logger, userId, call, onSent, onProposed, onRefused }) {
  const store = createOutboxStore({ storage, logger, userId });
  const scheduler = createScheduler({ canSend, sendNext });
  const entries = () => store.getSnapshot().entries;
  const keptState = (matchId) => matchStateIn(store.getSnapshot(), matchId);
  const nextBatchOf = (matchId) => nextBatch(entriesOfMatch(store.getSnapshot(), matchId));
  const callAsOwner = (name, input) => call(name, input, { asUserId: userId });
  const sendInGroup = createGroupSender(callAsOwner);
  const proposedIds = new Set();
  let isRunning = false;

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
    // A reply to commands brings no `updates`, `lastLineups` or `bans`, which must outlast it.
    const state = isOvertaken ? { ...reply, ...kept } : { ...kept, ...reply };
    if (isRunning) store.keepMatchState(state);
    return state;
  }

  // A match that was started from its bare fixture has had no reply to learn the offset from.
  async function clockOffsetFor(matchId) {
    return keptState(matchId)?.clockOffset ?? (await readMatchState(matchId)).clockOffset;
  }

  async function deliver(batch) {
    const [{ id, matchId, command, newPlayer, clubResult, updateChange }] = batch;
    if (updateChange) return callForState("matches.saveUpdate", { matchId, ...updateChange });
    if (clubResult) {
      return callAsOwner("correspondents.sendResult", { matchId, command, ...clubResult });
    }
    if (newPlayer) {
      return callAsOwner("newsroom.addPlayerAtPitch", { id, matchId, fields: newPlayer });
    }
    const clockOffset = batch.every(isDeskEntry) ? 0 : await clockOffsetFor(matchId);
    const commands = batch.map((entry) => commandInServerTime(entry.command, clockOffset));
    // A matchday's results must not push out the matches that are kept for the pitch.
    if (!keptState(matchId)) return sendInGroup({ matchId, commands });
    return callForState("matches.applyCommands", { matchId, commands });
  }

  /** Sends all that waits for a match as one proposal, and gives those entries. */
  async function propose({ matchId, matchTitle }) {
    const late = entriesOfMatch(store.getSnapshot(), matchId).filter(isProposable);
    const clockOffset = keptState(matchId)?.clockOffset ?? 0;
    const commands = late
      .filter(({ command }) => command)
      .map(({ command }) => commandInServerTime(command, clockOffset));
    const newPlayers = late
      .filter(({ newPlayer }) => newPlayer)
      .map(({ id, newPlayer }) => ({ id, fields: newPlayer }));
    const proposal = { matchId, kind: "taps", commands, newPlayers };
    const reply = await callAsOwner("proposals.send", proposal);
    const isPending = reply.id !== null;
    if (isPending) for (const { id } of late) proposedIds.add(id);
    if (isRunning) onProposed({ matchId, matchTitle, isPending });
    return late;
  }

  /** Gives the entries that have reached the server, one way or the other. */
  async function deliverOrPropose(batch) {
    if (batch.some(({ isLate }) => isLate) && batch.every(isProposable)) return propose(batch[0]);
    try {
      await deliver(batch);
      return batch;
    } catch (error) {
      if (!cameTooLate(error) || !batch.every(isProposable)) throw error;
      return propose(batch[0]);
    }
  }

  function noteFailure({ id, matchId }, error) {
    if (isFault(error)) logger.error("The outbox could not send an entry", error, { id, matchId });
    store.setFailure(matchId, { entryId: id, error });
  }

  async function send(batch) {
    const [first] = batch;
    let sent;
    try {
      sent = await deliverOrPropose(batch);
    } catch (error) {
      if (!isRunning) return;
      // The server takes all of a call or none, so halving it leads to the entry that stops it.
      const mayBeOneEntry = isFinalAnswer(error) || isFault(error);
      if (mayBeOneEntry && batch.length > 1) {
        return send(batch.slice(0, Math.ceil(batch.length / 2)));
      }
      if (!isFinalAnswer(error)) {
        noteFailure(first, error);
        throw error;
      }
      replace({ ...first, refusal: error.message });
      onRefused(first);
      return;
    }
    if (!isRunning) return;
    store.update({ entries: entries().filter((entry) => !sent.includes(entry)) });
    onSent(batch);
  }

  function canSend(matchId) {
    return isRunning && nextBatchOf(matchId).length > 0;
  }

  async function sendNext(matchId) {
    const batch = nextBatchOf(matchId);
    await store.untilSaved();
    const batchNow = nextBatchOf(matchId);
    const isStillNext = batch.every((entry, index) => entry === batchNow[index]);
    if (!isRunning || batch.length === 0 || !isStillNext) return;

    await send(batch);
    store.setFailure(matchId, null);
  }

  function sendMatchesOf(someEntries) {
    return Promise.all(matchIdsOf(someEntries).map((matchId) => scheduler.sendMatch(matchId)));
  }

  /** Tries now to send the entries of one match, or of all. It never rejects. */
  function sendWaiting(matchId) {
    return matchId ? scheduler.sendMatch(matchId) : sendMatchesOf(entries());
  }

  /** For a save that builds on a match's taps: sends them, or throws why they are still waiting. */
  async function requireSent(matchId) {
    await store.untilSaved();
    await sendWaiting(matchId);
    const unsent = entriesOfMatch(store.getSnapshot(), matchId);
    const lastWaiting = unsent.filter(({ refusal }) => !refusal).at(-1);
    if (!lastWaiting) return;

    const { explanation } = sendingStatusOf(store.getSnapshot(), matchId);
    throw notPossibleNow(`«${lastWaiting.label}» è ancora da inviare. ${explanation}`);
  }

  /** Adds entries after all the others, or just before the one given. */
  function add(newEntries, nextEntry) {
    if (entries().length + newEntries.length > MAX_ENTRIES) {
      throw notPossibleNow(
        `Ci sono già ${MAX_ENTRIES} operazioni in attesa: cerca il segnale per inviarle.`,
      );
    }
    const place = nextEntry ? entries().indexOf(nextEntry) : entries().length;
    store.update({
      entries: [...entries().slice(0, place), ...newEntries, ...entries().slice(place)],
    });
    sendMatchesOf(newEntries);
  }

  /** Puts an entry in the place of the one that has its id. */
  function replace(newEntry) {
    store.update({
      entries: entries().map((entry) => (entry.id === newEntry.id ? newEntry : entry)),
    });
    sendMatchesOf([newEntry]);
  }

  /** The corrections of a dropped event go with it. */
  function drop(ids) {
    const dropped = entries().filter(
      ({ id, command }) => ids.includes(id) || ids.includes(command?.eventId),
    );
    store.update({ entries: entries().filter((entry) => !dropped.includes(entry)) });
    sendMatchesOf(dropped);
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
    scheduler.cancelRetries();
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
    dropUnreadable: () => store.update({ unreadable: [] }),
    wasProposed: (entryId) => proposedIds.has(entryId),
    readMatchState,
    startFromFixture,
  };
}
