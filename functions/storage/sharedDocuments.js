import { GrpcStatus } from "firebase-admin/firestore";
import pMap from "p-map";
import {
  hasSummary,
  sharedMapOf,
  summariesOf,
  SUMMED_COLLECTIONS,
} from "../domain/projections/summaries.js";
import { writeMapEntries } from "../lib/mapEntries.js";
import { advanceStages } from "./stageMatches.js";

const MAX_ATTEMPTS = 8;

/** Writes what `summariesOf` gives. */
export function storeSummaries({ db, writer }, summaries) {
  for (const [path, data] of Object.entries(summaries)) {
    const map = sharedMapOf(path);
    if (map) {
      const { [map]: entries, ...alsoSet } = data;
      writeMapEntries(writer, db.doc(path), { map, entries, alsoSet });
    } else {
      writer.set(db.doc(path), data);
    }
  }
}

function isEmpty({ stale, matches, ...fields }) {
  return Object.keys({ ...matches, ...fields }).length === 0;
}

/**
 * Sums up the document at `path`, if it is stale. The precondition fails if a newer entry came in
 * meanwhile, so an older summary never wins. A ledger with a plan stays stale until the matches of
 * its stages follow from it. A document that is left with nothing is deleted.
 */
export async function refreshSummary(context, path) {
  const { db } = context;
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt += 1) {
    const snapshot = await db.doc(path).get();
    if (!snapshot.get("stale")) return;

    const writer = db.batch();
    const data = snapshot.data();
    const unchanged = { lastUpdateTime: snapshot.updateTime };
    if (isEmpty(data)) writer.delete(snapshot.ref, unchanged);
    else writer.update(snapshot.ref, { stale: false }, unchanged);
    try {
      if (data.plan && (await advanceStages(context, snapshot))) continue;
      storeSummaries({ db, writer }, summariesOf(path, data));
      await writer.commit();
      return;
    } catch (error) {
      if (error.code === GrpcStatus.FAILED_PRECONDITION) continue;
      throw new Error(`${path} could not be summed up: ${error.message}`, { cause: error });
    }
  }
}

/**
 * Replaces some matches' `entries`, and any other `fields`, of a document that many matches share.
 * If it has a summary, the same write flags it as stale, and the commit then sums it up.
 */
export function storeShared({ db, writer, refreshAfterCommit }, path, { entries = {}, fields }) {
  const alsoSet = { ...fields };
  if (hasSummary(path)) {
    alsoSet.stale = true;
    refreshAfterCommit(path, (context) => refreshSummary(context, path));
  }
  writeMapEntries(writer, db.doc(path), { map: "matches", entries, alsoSet });
}

/** Deletes a shared document in which no match has an entry any more. */
export function deleteIfEmpty(db, path) {
  return db.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(db.doc(path));
    if (Object.keys(snapshot.get("matches") ?? {}).length === 0) transaction.delete(snapshot.ref);
  });
}

/** Finishes the work of a function that died between storing a match and summing it up. */
export async function refreshStaleSummaries(context) {
  const { db } = context;
  const paths = [];
  for (const collection of SUMMED_COLLECTIONS) {
    const stale = await db.collection(collection).where("stale", "==", true).select().get();
    paths.push(...stale.docs.map(({ ref }) => ref.path));
  }
  await pMap(paths, (path) => refreshSummary(context, path), {
    concurrency: 1,
    stopOnError: false,
  });
}
