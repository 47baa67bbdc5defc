import { EMPTY_RECORD } from "../../domain/match/matchRecord.js";
import { parseInput } from "../../domain/schema.js";
import { filingSchema, suggestedPlayers } from "../../domain/writing/column.js";
import { readAll, readQuery } from "../../lib/documents.js";
import { requireEditor } from "../../lib/guards.js";

const MAX_MATCHES = 100;

/** Candidates for a Top 5+1, from every girone of the category unless a competition is named. */
export async function suggestPlayers(context, request) {
  const { db } = context;
  await requireEditor(context, request);
  const { category, season, matchday, competitionId } = parseInput(filingSchema, request.data);

  const played = db
    .collection("matches")
    .where("matchday", "==", matchday)
    .where("status", "==", "finished")
    .limit(MAX_MATCHES);
  const matches = await readQuery(
    competitionId
      ? played.where("competitionId", "==", competitionId)
      : played
          .where("competition.category", "==", category)
          .where("competition.season", "==", season),
  );
  const recordRefs = matches.map(({ id }) => db.collection("matchRecords").doc(id));
  const records = await readAll(db, recordRefs);
  return suggestedPlayers(
    matches.map((match, index) => ({ match, record: records[index] ?? EMPTY_RECORD })),
  );
}
