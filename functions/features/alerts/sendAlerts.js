import pMap from "p-map";
import { sendJob } from "./sendJob.js";
import { acquireLease } from "./lease.js";

const MATCHES_AT_ONCE = 4;

async function readJobs(db, matchId) {
  const { docs } = await db.collection("alertJobs").where("matchId", "==", matchId).get();
  return docs.sort(
    (first, second) =>
      first.get("revision") - second.get("revision") ||
      first.get("position") - second.get("position"),
  );
}

/**
 * Triggers come twice, side by side and out of order. So each one tries to send all the waiting
 * jobs of its match, oldest first, and leaves them to whoever has the lease. That one looks again
 * after releasing its lease. While some phones fail, this throws, and the trigger is run again later.
 */
async function sendAlertsOfMatch(context, matchId) {
  const { db } = context;
  const triedIds = new Set();
  const isUntried = (job) => !triedIds.has(job.id);
  let waiting;
  do {
    const lease = await acquireLease(context, matchId);
    if (!lease) return;
    try {
      for (const job of (await readJobs(db, matchId)).filter(isUntried)) {
        triedIds.add(job.id);
        await sendJob(context, lease, job);
      }
    } finally {
      await lease.release();
    }
    waiting = await readJobs(db, matchId);
  } while (waiting.some(isUntried));

  if (waiting.length > 0) throw new Error(`Some alerts of match ${matchId} could not be sent yet.`);
}

export function sendQueuedAlerts(context, event) {
  return sendAlertsOfMatch(context, event.data.get("matchId"));
}

/** Finishes the work of a function that died while it had the lease. */
export async function resumeAlerts(context) {
  const { docs } = await context.db.collection("alertJobs").select("matchId").get();
  const matchIds = new Set(docs.map((job) => job.get("matchId")));
  const options = { concurrency: MATCHES_AT_ONCE, stopOnError: false };
  await pMap(matchIds, (matchId) => sendAlertsOfMatch(context, matchId), options);
}
