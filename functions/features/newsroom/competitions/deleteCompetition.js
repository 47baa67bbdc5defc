import { FieldValue } from "firebase-admin/firestore";
import { competitionStatsPath, teamStatsPath } from "../../../domain/projections/statsPaths.js";
import { notPossibleNow } from "../../../domain/refusal.js";
import { idInputSchema, parseInput } from "../../../domain/schema.js";
import { commitTransaction } from "../../../lib/commit.js";
import { deleteDocuments, hasAny } from "../../../lib/documents.js";
import { entityRef, readOwned } from "../../../lib/entities.js";
import { requireEditor } from "../../../lib/guards.js";
import { storeListing } from "../../../storage/directories.js";
import { removeFromLeaderboards } from "../../../storage/leaderboards/write.js";
import { readPlayingTeamIds } from "../../../storage/readMatches.js";

// Each holds a document under the competition's id.
const COMPETITION_COLLECTIONS = [
  "competitions",
  "ledgers",
  "tables",
  "scorerLists",
  "stagePlans",
  "brackets",
  "schedules",
  "matchdayLists",
  "fixtureLists",
  "competitionStats",
  "discipline",
  "importedRows",
];

export async function deleteCompetition(context, request) {
  const { db } = context;
  const editorId = await requireEditor(context, request);
  const { id } = parseInput(idInputSchema, request.data);
  const columns = db.collection("columns").where("competitionId", "==", id);
  const sanctions = db.collection("sanctions").where("competitionId", "==", id);

  await commitTransaction(context, async (store) => {
    const { reader, writer } = store;
    const competition = await readOwned(store, "competition", id, editorId);
    if ((await readPlayingTeamIds(store, id)).size > 0) {
      throw notPossibleNow("La competizione ha delle partite: puoi solo archiviarla.");
    }
    if (await hasAny(reader, columns)) {
      throw notPossibleNow("Una rubrica cita la competizione: puoi solo archiviarla.");
    }
    if (await hasAny(reader, sanctions)) {
      throw notPossibleNow("La competizione ha dei provvedimenti: eliminali, oppure archiviala.");
    }

    // Results that were taken back leave empty statistics, also of teams that have since left.
    const statistics = await reader.get(db.doc(competitionStatsPath(id)));
    for (const teamId of Object.keys(statistics.get("squads") ?? {})) {
      writer.delete(db.doc(teamStatsPath(id, teamId)));
    }
    for (const teamId of competition.teamIds) {
      writer.update(entityRef(db, "team", teamId), { competitionIds: FieldValue.arrayRemove(id) });
    }
    storeListing(store, competition, null);
    removeFromLeaderboards(store, competition);
    deleteDocuments(store, COMPETITION_COLLECTIONS, id);
  });
}
