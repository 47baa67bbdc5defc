import { isDeepStrictEqual } from "node:util";
import { EMPTY_RECORD, recomputeMatch, withRecord } from "../../domain/match/matchRecord.js";
import { requireEntity } from "../../lib/entities.js";
import { queueAlerts } from "../alerts/queueAlerts.js";
import { storeMatch } from "./storeMatch.js";
import { refreshSummaries } from "./summaries.js";

export function matchRefs(db, matchId) {
  return [db.collection("matches").doc(matchId), db.collection("matchRecords").doc(matchId)];
}

export function stateFrom(matchSnapshot, recordSnapshot) {
  const match = requireEntity("match", matchSnapshot);
  return { match, record: recordSnapshot.data() ?? EMPTY_RECORD };
}

/** `reader` is the database or a transaction. */
export async function readMatchState(db, matchId, reader = db) {
  const [matchSnapshot, recordSnapshot] = await reader.getAll(...matchRefs(db, matchId));
  return stateFrom(matchSnapshot, recordSnapshot);
}

/**
 * The one way to change a stored match. `change(state, { transaction, snapshots })` checks who is
 * asking and gives the next `{ match, record }`; `snapshots` are those of `alsoRead`, fetched in the
 * same round trip. One transaction stores the match with all that follows from it.
 */
export async function changeMatch(context, matchId, change, alsoRead = []) {
  const { db, now } = context;
  const { state, stalePaths } = await db.runTransaction(async (transaction) => {
    const references = [...matchRefs(db, matchId), ...alsoRead];
    const [matchSnapshot, recordSnapshot, ...snapshots] = await transaction.getAll(...references);
    const before = stateFrom(matchSnapshot, recordSnapshot);
    const changed = recomputeMatch(await change(before, { transaction, snapshots }));
    if (isDeepStrictEqual(before, changed)) return { state: before, stalePaths: [] };

    const after = withRecord(changed, { revision: before.record.revision + 1 });
    const store = { db, writer: transaction };
    queueAlerts(store, before, after, now());
    return { state: after, stalePaths: storeMatch(store, before, after) };
  });
  await refreshSummaries(context, stalePaths);
  return state;
}
