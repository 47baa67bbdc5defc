import { groupBy } from "../../functions/domain/groupBy.js";
import { recomputeMatch } from "../../functions/domain/match/matchRecord.js";
import {
  documentsOf,
  entriesOf,
  SHARED_COLLECTIONS,
} from "../../functions/domain/projections/matchProjections.js";
import { commitTransaction } from "../../functions/lib/commit.js";
import { readEntity } from "../../functions/lib/entities.js";
import { mapConcurrently } from "../../functions/lib/mapConcurrently.js";
import { TRUTH_SCHEMAS } from "../../functions/schemas/collections.js";
import { recordWithCopies } from "../../functions/storage/copies.js";
import { matchRefs, stateFrom } from "../../functions/storage/readMatches.js";
import { storeShared } from "../../functions/storage/sharedDocuments.js";
import { readLedgerFields } from "../../functions/storage/stagePlans.js";
import { repairLeaderboard } from "./leaderboards.js";

/** What `project` gives for a match as it is now, by path. A match that is gone gives nothing. */
async function readProjection({ db, reader }, matchId, project) {
  const [match, record] = await reader.getAll(...matchRefs(db, matchId));
  return match.exists ? project(recomputeMatch(stateFrom(match, record))) : {};
}

async function fillMissingFields({ db, reader, writer }, path) {
  const snapshot = await reader.get(db.doc(path));
  if (!snapshot.exists) return;

  const collection = snapshot.ref.parent.id;
  const data = TRUTH_SCHEMAS[collection].parse(snapshot.data());
  const isRecord = collection === "matchRecords";
  writer.set(snapshot.ref, isRecord ? await recordWithCopies({ db, reader }, data) : data);
}

async function repairMatchDocument(store, path, [{ matchId }]) {
  const { db, writer } = store;
  const documents = await readProjection(store, matchId, documentsOf);
  if (documents[path]) writer.set(db.doc(path), documents[path]);
  else writer.delete(db.doc(path));
}

async function repairSharedDocument(store, path, differences) {
  const entries = {};
  const fields = {};

  async function readRightValue({ matchId, competitionId }) {
    if (matchId) {
      entries[matchId] = (await readProjection(store, matchId, entriesOf))[path];
    }
    if (competitionId) {
      const competition = await readEntity(store, "competition", competitionId);
      Object.assign(fields, await readLedgerFields(store, competition));
    }
  }

  await mapConcurrently(differences, readRightValue);
  storeShared(store, path, { entries, fields });
}

// A wrong summary is repaired by storing its source again.
function pathToRepair({ path, sourcePath }) {
  return sourcePath ?? path;
}

/**
 * Repairs what `findDifferences` found, and sends no alert. Each document is repaired whole, in a
 * transaction that reads its matches again. So this is safe while reporters are at work, and no
 * table is summed up from a half-repaired ledger.
 */
export async function repairDifferences(db, differences) {
  for (const { path } of differences.filter(({ field, isLost }) => field && !isLost)) {
    await commitTransaction({ db }, (store) => fillMissingFields(store, path));
  }
  const miscounted = differences.filter(
    ({ field, isLost, rankedId }) => !field && !isLost && !rankedId,
  );
  for (const [path, inDocument] of groupBy(miscounted, pathToRepair)) {
    const isShared = SHARED_COLLECTIONS.includes(db.doc(path).parent.id);
    const repair = isShared ? repairSharedDocument : repairMatchDocument;
    await commitTransaction({ db }, (store) => repair(store, path, inDocument));
  }
  for (const difference of differences.filter(({ rankedId }) => rankedId)) {
    await repairLeaderboard(db, difference);
  }
}
