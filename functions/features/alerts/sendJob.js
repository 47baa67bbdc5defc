import pMap from "p-map";
import { maxWaitOf, messageOfAlert } from "../../domain/alerts/alertMessages.js";
import { announce } from "../../domain/alerts/announcements.js";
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
async function sendToFollowers(context, lease, job, { alert, message }) {
  const { afterUserId, ...fields } = job.data();
  let cursor = afterUserId;
  while (cursor !== null) {
    const { phones, lastUserId } = await readAudiencePage(context.db, alert, cursor);
    const { deadTokens, failedTokens } = await sendToPhones(context, message, phones);
    const batch = context.db.batch();
    if (failedTokens.length > 0) {
      batch.create(job.ref.parent.doc(), { ...fields, alert, isStarted: true, failedTokens });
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

/** Settles who gets a job's alert, and logs it before any phone does. Gives that alert, or null. */
async function startJob({ db }, lease, job, state) {
  if (job.get("isStarted")) return job.get("alert");

  const alert = await withBorrowedPlayers(db, job.get("alert"), state);
  const started = announce({ ...job.data(), alert }, state, lease.announced);
  if (!started) return null;

  Object.assign(lease.announced, started.log);
  await lease.save(db.batch().update(job.ref, { alert: started.alert, isStarted: true }));
  return started.alert;
}

/** Sends what is left of a job, given as its snapshot. A job is deleted once it is done. */
export async function sendJob(context, lease, job) {
  const { db, now } = context;
  const isInTime = now() - job.get("queuedAt") <= maxWaitOf(job.get("alert"));
  const state = isInTime ? await readState(db, job.get("matchId")) : null;
  const alert = state && (await startJob(context, lease, job, state));
  const message = alert && messageOfAlert(alert, state);

  if (!message) await lease.save(db.batch().delete(job.ref));
  else if (job.get("failedTokens")) await sendAgain(context, lease, job, message);
  else await sendToFollowers(context, lease, job, { alert, message });
}
