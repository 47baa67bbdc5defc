import { withRecord } from "../domain/match/matchRecord.js";
import { goalCountOf } from "../domain/match/statedResult.js";
import { isLive } from "../domain/match/status.js";
import { differenceBetween } from "../lib/matchDifference.js";
import { withCurrentIds } from "./playerAliases.js";

function announceRevision({ db, writer }, { match, record }) {
  const announcement = { matchId: match.id, revision: record.revision };
  writer.set(db.collection("matchRevisions").doc(match.id), announcement);
}

/**
 * Adds a change to its match's history, and gives the state to store.
 *
 * A live goal writes no further document. Its change waits in the record's `unfiledChanges` for the
 * next one, and the owner's other phones notice the public score. Any other change is filed, and
 * announced to them in `matchRevisions`. The history holds no free text, so an update is only announced.
 */
export function noteChange(store, before, after) {
  const { db, writer, now, callerId = null, cause = null, acceptanceId } = store;
  const difference = differenceBetween(before, after);
  if (!difference) {
    const hasNewText = before.match.commentary?.version !== after.match.commentary?.version;
    if (hasNewText) announceRevision(store, after);
    return after;
  }

  const { match, record } = after;
  const origin = { editorId: callerId, cause, ...(acceptanceId && { acceptanceId }) };
  const change = { revision: record.revision, at: now(), ...origin, ...difference };
  const unfiledChanges = [...record.unfiledChanges, change];
  const isLiveGoal = isLive(match) && goalCountOf(match) > goalCountOf(before.match);
  if (isLiveGoal) return withRecord(after, { unfiledChanges });

  for (const unfiled of unfiledChanges) {
    const reference = db.collection("matchChanges").doc(`${match.id}-${unfiled.revision}`);
    writer.set(reference, { ...unfiled, matchId: match.id });
  }
  announceRevision(store, after);
  return withRecord(after, { unfiledChanges: [] });
}

/** Up to `count` changes of a match, newest first, from the revision `newest` down to `oldest`. */
export async function readChanges(db, { match, record }, { newest, oldest = 0, count }) {
  const unfiled = record.unfiledChanges.filter(
    ({ revision }) => revision <= newest && revision >= oldest,
  );
  const filed = await db
    .collection("matchChanges")
    .where("matchId", "==", match.id)
    .where("revision", "<", unfiled[0]?.revision ?? newest + 1)
    .where("revision", ">=", oldest)
    .orderBy("revision", "desc")
    .limit(count)
    .get();
  const changes = [...unfiled.reverse(), ...filed.docs.map((snapshot) => snapshot.data())];
  return withCurrentIds({ db }, match, changes.slice(0, count));
}
