import * as logger from "firebase-functions/logger";
import { FIRST_FORMAT, FORMAT, serverUpgrading } from "../domain/format.js";
import { MINUTE } from "../domain/time.js";

/** How long an instance trusts the format that it has read. A migration waits that out. */
export const FORMAT_TRUSTED_FOR = MINUTE;

// A new project can hold these before any function has run.
const ACCOUNT_COLLECTIONS = ["users", "roles", "entitlements"];

const trustedUntilByDatabase = new WeakMap();

export function dataFormatRef(db) {
  return db.collection("dataFormat").doc("current");
}

/**
 * The stored data's `{ format, progress }`, or null for a new project. `progress` is null unless a
 * migration has begun and not finished.
 */
export async function readDataFormat(db) {
  const snapshot = await dataFormatRef(db).get();
  if (snapshot.exists) return snapshot.data();

  const collections = await db.listCollections();
  if (collections.every(({ id }) => ACCOUNT_COLLECTIONS.includes(id))) return null;
  // Another call may have marked a new project, and stored its first team, since the read above.
  return (await dataFormatRef(db).get()).data() ?? { format: FIRST_FORMAT, progress: null };
}

export function markDataCurrent(db) {
  return dataFormatRef(db).set({ format: FORMAT, progress: null });
}

/** Why this code must leave the data alone, in words for the operator, or null. */
export function formatProblemOf(dataFormat) {
  if (!dataFormat) return null;

  const { format, progress } = dataFormat;
  const formats = `The data has format ${format}, and this code has format ${FORMAT}.`;
  const remedy = "Run: node scripts/migrate.js PROJECT_ID";
  if (format > FORMAT) return `${formats} Use the newer release.`;
  if (progress)
    return `A migration has not finished. If none is running, it was cut off. ${remedy}`;
  return format < FORMAT ? `${formats} ${remedy}` : null;
}

/** Refuses unless the stored data has this code's format, which a new project is given. */
export async function requireCurrentData({ db, now }) {
  const checkedAt = now();
  if (checkedAt < trustedUntilByDatabase.get(db)) return;

  const dataFormat = await readDataFormat(db);
  const problem = formatProblemOf(dataFormat);
  if (problem) {
    logger.warn(problem);
    throw serverUpgrading();
  }
  if (!dataFormat) await markDataCurrent(db);
  trustedUntilByDatabase.set(db, checkedAt + FORMAT_TRUSTED_FOR);
}
