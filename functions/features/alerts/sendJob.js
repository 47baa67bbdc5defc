import pMap from "p-map";
import { alertIdOf, isWorthStarting, messageOfAlert } from "../../domain/alertMessages.js";
import { HOUR } from "../../domain/time.js";
import { matchRefs, stateFrom } from "../matches/changeMatch.js";
import { readAudiencePage } from "./audience.js";
import { forgetPhone, readAttachedPhones } from "./phones.js";

const JOB_LASTS = HOUR;
const PHONES_FORGOTTEN_AT_ONCE = 20;

async function readMessage({ db, now }, { matchId, alert, queuedAt }) {
  if (now() - queuedAt > JOB_LASTS) return null;
  const [match, sheet] = await db.getAll(...matchRefs(db, matchId));
  return match.exists ? messageOfAlert(alert, stateFrom(match, sheet)) : null;
}

async function sendToPhones({ pushSender }, message, phones) {
  if (phones.length === 0) return { deadTokens: [], failedTokens: [] };
  return pushSender.send(message, phones);
}

function forgetPhones({ db }, tokens) {
  return pMap(tokens, (token) => forgetPhone(db, token), { concurrency: PHONES_FORGOTTEN_AT_ONCE });
}

// Phones that failed get a job of their own, so one service's trouble does not hold up the other.
async function sendToFollowers(context, turn, job, message) {
  const { afterUserId, ...fields } = job.data();
  let cursor = afterUserId;
  while (cursor !== null) {
    const { phones, lastUserId } = await readAudiencePage(context.db, fields.alert, cursor);
    const { deadTokens, failedTokens } = await sendToPhones(context, message, phones);
    const batch = context.db.batch();
    if (failedTokens.length > 0) {
      batch.create(job.ref.parent.doc(), { ...fields, isStarted: true, failedTokens });
    }
    if (lastUserId === null) batch.delete(job.ref);
    else batch.update(job.ref, { afterUserId: lastUserId });
    await turn.save(batch);
    await forgetPhones(context, deadTokens);
    cursor = lastUserId;
  }
}

async function sendAgain(context, turn, job, message) {
  const phones = await readAttachedPhones(context.db, job.get("failedTokens"));
  const { deadTokens, failedTokens } = await sendToPhones(context, message, phones);
  const batch = context.db.batch();
  if (failedTokens.length === 0) batch.delete(job.ref);
  else batch.update(job.ref, { failedTokens });
  await turn.save(batch);
  await forgetPhones(context, deadTokens);
}

/** Sends what is left of a job, given as its snapshot. A job is deleted once it is done. */
export async function sendJob(context, turn, job) {
  const { db } = context;
  const { alert, isStarted, failedTokens } = job.data();
  const isWanted = isStarted || isWorthStarting(alert, turn.startedIds);
  const message = isWanted ? await readMessage(context, job.data()) : null;
  if (!message) {
    await turn.save(db.batch().delete(job.ref));
    return;
  }

  if (!isStarted) {
    turn.startedIds.push(alertIdOf(alert));
    await turn.save(db.batch().update(job.ref, { isStarted: true }));
  }
  const send = failedTokens ? sendAgain : sendToFollowers;
  await send(context, turn, job, message);
}
