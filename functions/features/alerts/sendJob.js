import pMap from "p-map";
import {
  alertIdOf,
  isWorthStarting,
  maxWaitOf,
  messageOfAlert,
} from "../../domain/alerts/alertMessages.js";
import { matchRefs, stateFrom } from "../../storage/readMatches.js";
import { readAudiencePage, withBorrowedPlayers } from "./audience.js";
import { forgetPhone, readAttachedPhones } from "./phones.js";

const PHONES_FORGOTTEN_AT_ONCE = 20;

async function readState(db, matchId) {
  const [match, record] = await db.getAll(...matchRefs(db, matchId));
  return match.exists ? stateFrom(match, record) : null;
}

async function sendToPhones({ pushSender }, message, phones) {
  if (phones.length === 0) return { deadTokens: [], failedTokens: [] };
  return pushSender.send(message, phones);
}

function forgetPhones({ db }, tokens) {
  return pMap(tokens, (token) => forgetPhone(db, token), { concurrency: PHONES_FORGOTTEN_AT_ONCE });
}

// Phones that failed get a job of their own, so one service's trouble does not hold up the other.
async function sendToFollowers(context, lease, job, { message, state }) {
  const { afterUserId, ...fields } = job.data();
  const alert = await withBorrowedPlayers(context.db, fields.alert, state);
  let cursor = afterUserId;
  while (cursor !== null) {
    const { phones, lastUserId } = await readAudiencePage(context.db, alert, cursor);
    const { deadTokens, failedTokens } = await sendToPhones(context, message, phones);
    const batch = context.db.batch();
    if (failedTokens.length > 0) {
      batch.create(job.ref.parent.doc(), { ...fields, isStarted: true, failedTokens });
    }
    if (lastUserId === null) batch.delete(job.ref);
    else batch.update(job.ref, { afterUserId: lastUserId });
    await lease.save(batch);
    await forgetPhones(context, deadTokens);
    cursor = lastUserId;
  }
}

async function sendAgain(context, lease, job, message) {
  const phones = await readAttachedPhones(context.db, job.get("failedTokens"));
  const { deadTokens, failedTokens } = await sendToPhones(context, message, phones);
  const batch = context.db.batch();
  if (failedTokens.length === 0) batch.delete(job.ref);
  else batch.update(job.ref, { failedTokens });
  await lease.save(batch);
  await forgetPhones(context, deadTokens);
}

/** Sends what is left of a job, given as its snapshot. A job is deleted once it is done. */
export async function sendJob(context, lease, job) {
  const { db, now } = context;
  const { matchId, alert, queuedAt, isStarted, failedTokens } = job.data();
  const isInTime = now() - queuedAt <= maxWaitOf(alert);
  const isWanted = isStarted || isWorthStarting(alert, lease.startedIds);
  const state = isInTime && isWanted ? await readState(db, matchId) : null;
  const message = state && messageOfAlert(alert, state);
  if (!message) {
    await lease.save(db.batch().delete(job.ref));
    return;
  }

  if (!isStarted) {
    lease.startedIds.push(alertIdOf(alert));
    await lease.save(db.batch().update(job.ref, { isStarted: true }));
  }
  if (failedTokens) await sendAgain(context, lease, job, message);
  else await sendToFollowers(context, lease, job, { message, state });
}
