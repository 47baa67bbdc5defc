import { EMPTY_RECORD, recomputeMatch } from "../../functions/domain/match/matchRecord.js";
import {
  documentsOf,
  entriesOf,
  SHARED_COLLECTIONS,
} from "../../functions/domain/projections/matchProjections.js";
import { readEntity } from "../../functions/lib/entities.js";
import { matchRefs } from "../../functions/storage/readMatches.js";
import { storeCompetition } from "../../functions/storage/storeEntities.js";
import { storeEntries } from "../../functions/storage/storeMatch.js";
import { refreshSummaries } from "../../functions/storage/summaries.js";

// The match is read again in the transaction, so this is safe while reporters are at work.
function repairMatch(db, { matchId, path }) {
  return db.runTransaction(async (writer) => {
    const [match, record] = await writer.getAll(...matchRefs(db, matchId));
    const state = match.exists
      ? recomputeMatch({ match: match.data(), record: record.data() ?? EMPTY_RECORD })
      : null;
    const reference = db.doc(path);

    if (SHARED_COLLECTIONS.includes(reference.parent.id)) {
      const entry = state && entriesOf(state)[path];
      return storeEntries({ db, writer }, { [path]: { [matchId]: entry } });
    }
    const data = state && documentsOf(state)[path];
    if (data) writer.set(reference, data);
    else writer.delete(reference);
    return [];
  });
}

function repairTableRules(db, { competitionId }) {
  return db.runTransaction(async (writer) => {
    const competition = await readEntity({ db, reader: writer }, "competition", competitionId);
    return storeCompetition({ db, writer }, competition, competition);
  });
}

async function markStale(db, { sourcePath }) {
  await db.doc(sourcePath).update({ stale: true });
  return [sourcePath];
}

function repair(db, difference) {
  if (difference.matchId) return repairMatch(db, difference);
  if (difference.competitionId) return repairTableRules(db, difference);
  return markStale(db, difference);
}

/** Mends what `findDifferences` found. It sends no alert. */
export async function repairDifferences(db, differences) {
  const stalePaths = [];
  for (const difference of differences) {
    stalePaths.push(...(await repair(db, difference)));
  }
  await refreshSummaries({ db }, stalePaths);
}
