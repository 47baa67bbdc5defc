import { alertIdOf, isWorthStarting, messageOfAlert } from "../../domain/alertMessages.js";
import { HOUR } from "../../domain/time.js";
import { matchRefs, stateFrom } from "../matches/changeMatch.js";
import { readAudiencePage, readPhones } from "./audience.js";
import { phoneRef } from "./phones.js";

const JOB_LASTS = HOUR;

async function readMessage({ db, now }, { matchId, alert, queuedAt }) {
  if (now() - queuedAt > JOB_LASTS) return null;
  const [match, sheet] = await db.getAll(...matchRefs(db, matchId));
  return match.exists ? messageOfAlert(alert, stateFrom(match, sheet)) : null;
}

/** Gives the tokens to try again, and a batch that forgets the phones which are gone. */
async function sendToPhones({ db, pushSender }, message, phones) {
  const batch = db.batch();
  if (phones.length === 0) return { batch, failedTokens: [] };

  const { deadTokens, failedTokens } = await pushSender.send(message, phones);
  for (const token of deadTokens) batch.delete(phoneRef(db, token));
  return { batch, failedTokens };
}

// Phones that failed get a job of their own, so one service's trouble does not hold up the other.
async function sendToFollowers(context, turn, job, message) {
  const { afterUserId, ...fields } = job.data();
  let cursor = afterUserId;
  while (cursor !== null) {
    const { phones, lastUserId } = await readAudiencePage(context.db, fields.alert, cursor);
    const { batch, failedTokens } = await sendToPhones(context, message, phones);
    if (failedTokens.length > 0) {
      batch.create(job.ref.parent.doc(), { ...fields, isStarted: true, failedTokens });
    }
    if (lastUserId === null) batch.delete(job.ref);
    else batch.update(job.ref, { afterUserId: lastUserId });
    await turn.save(batch);
    cursor = lastUserId;
  }
}

async function sendAgain(context, turn, job, message) {
  const phones = await readPhones(context.db, job.get("failedTokens"));
  const { batch, failedTokens } = await sendToPhones(context, message, phones);
  if (failedTokens.length === 0) batch.delete(job.ref);
  else batch.update(job.ref, { failedTokens });
  await turn.save(batch);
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
