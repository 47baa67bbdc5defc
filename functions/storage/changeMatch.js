import { isDeepStrictEqual } from "node:util";
import { alertsRaisedBy } from "../domain/alerts/alerts.js";
import { requireDeskDecisionsKept } from "../domain/match/coverage.js";
import { requirePossibleDates } from "../domain/match/dates.js";
import { recomputeMatch, withRecord } from "../domain/match/matchRecord.js";
import { commitTransaction } from "../lib/commit.js";
import { firstDamageIn } from "../schemas/damage.js";
import { noteChange } from "./matchHistory.js";
import { noteMove } from "./moveNotes.js";
import { readdressProposals } from "./proposals.js";
import { matchRefs, stateFrom } from "./readMatches.js";
import { storeMatch } from "./storeMatch.js";

/**
 * Queues the alerts that a change of a match raises, in the transaction that stores it. The
 * reporter waits for one small write a goal, however many follow the match.
 */
function queueAlerts({ db, writer }, before, after, now) {
  const matchId = after.match.id;
  const { revision } = after.record;
  for (const [position, alert] of alertsRaisedBy(before, after, now).entries()) {
    const job = { matchId, revision, position, alert, queuedAt: now, isStarted: false };
    writer.create(db.collection("alertJobs").doc(), job);
  }
}

/** Gives a change its revision, its place in the history and its alerts. Gives the state to store. */
export function reviseMatch(store, before, changed) {
  const revised = withRecord(changed, { revision: before.record.revision + 1 });
  const after = noteChange(store, before, noteMove(store, before, revised));
  queueAlerts(store, before, after, store.now());
  return after;
}

/**
 * How every action changes a match. `change(state, { transaction, snapshots })` checks who is
 * asking and gives the next `{ match, record }`; `snapshots` are those of `alsoRead`, fetched in the
 * same round trip. One transaction stores the match with all that follows from it. The history
 * names the context's `callerId`, and its `cause` if it has one.
 */
export function changeMatch(context, matchId, change, alsoRead = []) {
  return commitTransaction(context, async (store) => {
    const { db, reader: transaction } = store;
    const references = [...matchRefs(db, matchId), ...alsoRead];
    const [matchSnapshot, recordSnapshot, ...snapshots] = await transaction.getAll(...references);
    const before = stateFrom(matchSnapshot, recordSnapshot);
    try {
      const changed = recomputeMatch(await change(before, { transaction, snapshots }));
      if (isDeepStrictEqual(before, changed)) return before;

      requireDeskDecisionsKept(before.match, changed.match, context.callerId);
      requirePossibleDates(before, changed, context.now());
      const after = reviseMatch(store, before, changed);
      await readdressProposals(store, before.match, after.match);
      storeMatch(store, before, after);
      return after;
    } catch (error) {
      // Refusals and Firestore's errors have a code. Any other may come from deep in a document.
      if (error.code) throw error;
      throw firstDamageIn([matchSnapshot, recordSnapshot]) ?? error;
    }
  });
}
