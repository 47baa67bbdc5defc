import { chunksOf, MAX_QUERY_VALUES } from "../domain/chunks.js";
import { newMatch } from "../domain/match/fixture.js";
import { EMPTY_RECORD } from "../domain/match/matchRecord.js";
import { followPlan } from "../domain/stages/bracket.js";
import { followsPlan } from "../domain/stages/stageMatch.js";
import { withFixture } from "../domain/stages/withFixture.js";
import { commitBatch, commitTransaction } from "../lib/commit.js";
import { entityRef, requireEntity } from "../lib/entities.js";
import { randomId } from "../lib/randomId.js";
import { deleteBareFixtures, readBareFixtures } from "./bareFixtures.js";
import { reviseMatch } from "./changeMatch.js";
import { matchRefs, stateFrom } from "./readMatches.js";
import { storeMatches } from "./storeMatch.js";

const MATCHES_PER_COMMIT = 100;

/** Makes the commit fail if a document is no longer as it was read. It changes nothing. */
function requireUnchanged(writer, snapshot, anyField) {
  const { ref, exists, updateTime: lastUpdateTime } = snapshot;
  if (exists) writer.update(ref, { [anyField]: snapshot.get(anyField) }, { lastUpdateTime });
  else writer.delete(ref, { exists: false });
}

// Results that arrive together all find the same work. Transactions would queue for its locks;
// with preconditions one does it and the others look again.
function storeFixtures(context, ledger, matches) {
  const { db } = context;
  return commitBatch(context, async (store) => {
    const competitionSnapshot = await entityRef(db, "competition", ledger.id).get();
    const competition = requireEntity("competition", competitionSnapshot);
    requireUnchanged(store.writer, ledger, "stale");
    requireUnchanged(store.writer, competitionSnapshot, "id");

    async function changeFor({ fixture, stored }) {
      if (!stored) {
        const blank = { match: newMatch(randomId(), competition), record: EMPTY_RECORD };
        return { before: null, after: withFixture(blank, fixture, competition) };
      }
      const [matchSnapshot, recordSnapshot] = await db.getAll(...matchRefs(db, stored.id));
      requireUnchanged(store.writer, matchSnapshot, "id");
      requireUnchanged(store.writer, recordSnapshot, "revision");
      if (!matchSnapshot.exists) return null;

      const before = stateFrom(matchSnapshot, recordSnapshot);
      const changed = withFixture(before, fixture, competition);
      return { before, after: reviseMatch(store, before, changed) };
    }

    storeMatches(store, (await Promise.all(matches.map(changeFor))).filter(Boolean));
  });
}

/** A stray match that holds anyone's work is left to the owner. Says whether it deleted any. */
async function deleteStrays(context, ledger, strays) {
  const matchIds = strays.filter(followsPlan).map(({ id }) => id);
  for (const chunk of chunksOf(matchIds, MAX_QUERY_VALUES)) {
    const deleted = await commitTransaction(context, async (store) => {
      const bare = await readBareFixtures(store, chunk);
      if (bare.length > 0) requireUnchanged(store.writer, ledger, "stale");
      deleteBareFixtures(store, bare);
      return bare.length;
    });
    if (deleted > 0) return true;
  }
  return false;
}

/**
 * Makes, changes or deletes some of a competition's matches, so that they follow its plan and its
 * results as the `ledger` snapshot has them. Says whether it stored anything: the ledger is then
 * stale again, and its next refresh goes on from there. Fails with FAILED_PRECONDITION if it was
 * overtaken.
 */
export async function advanceStages({ db, now = Date.now, afterAction }, ledger) {
  // The history names no editor for these changes: nobody made them.
  const context = { db, now, afterAction, cause: "bracket" };
  const { outdated, strays } = followPlan(ledger.data());
  if (outdated.length === 0) return deleteStrays(context, ledger, strays);

  await storeFixtures(context, ledger, outdated.slice(0, MATCHES_PER_COMMIT));
  return true;
}
