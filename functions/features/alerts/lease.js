import { GrpcStatus, Timestamp } from "firebase-admin/firestore";
import { DAY, MINUTE } from "../../domain/time.js";

const LEASE_DURATION = 2 * MINUTE;
const LOG_LIFETIME = 90 * DAY;
const LOST_RACE_CODES = [GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION];

async function claim(log, busyUntil) {
  const expiresAt = Timestamp.fromMillis(busyUntil + LOG_LIFETIME);
  try {
    const { writeTime } = log.exists
      ? await log.ref.update({ busyUntil, expiresAt }, { lastUpdateTime: log.updateTime })
      : await log.ref.create({ busyUntil, expiresAt, startedIds: [] });
    return writeTime;
  } catch (error) {
    if (LOST_RACE_CODES.includes(error.code)) return null;
    throw error;
  }
}

/**
 * One function at a time sends a match's alerts. This gives it the lease, or null when another has
 * it. A lease runs out unless progress is saved, so a function that dies blocks nobody for long.
 * `announced` is the log that `announce` works on, and is stored with each save.
 */
export async function acquireLease({ db, now }, matchId) {
  const log = await db.collection("alertLogs").doc(matchId).get();
  if (log.get("busyUntil") > now()) return null;
  let lastUpdateTime = await claim(log, now() + LEASE_DURATION);
  if (!lastUpdateTime) return null;

  const announced = { startedIds: log.get("startedIds") ?? [], claims: log.get("claims") ?? [] };

  // The precondition stops a function that was so slow that another has taken over.
  async function save(batch) {
    const busyUntil = now() + LEASE_DURATION;
    batch.update(log.ref, { busyUntil, ...announced }, { lastUpdateTime });
    lastUpdateTime = (await batch.commit()).at(-1).writeTime;
  }

  return {
    announced,
    save,
    release: () => log.ref.update({ busyUntil: 0 }, { lastUpdateTime }),
  };
}
