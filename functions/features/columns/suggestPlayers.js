import { EMPTY_RECORD } from "../../domain/match/matchRecord.js";
import { parseInput } from "../../domain/schema.js";
import { filingSchema, suggestedPlayers } from "../../domain/writing/column.js";
import { readAll, readQuery } from "../../lib/documents.js";
import { requireEditor } from "../../lib/guards.js";

const MAX_MATCHES = 100;

/** The query of the finished matches that a Top 5+1 is filed under. */
export function playedMatchesOf(db, { category, season, matchday, competitionId }) {
  const played = db
    .collection("matches")
    .where("matchday", "==", matchday)
    .where("status", "==", "finished");
  if (competitionId) return played.where("competitionId", "==", competitionId);
  return played
    .where("competition.category", "==", category)
    .where("competition.season", "==", season);
}

/** Candidates for a Top 5+1, from every girone of the category unless a competition is named. */
export async function suggestPlayers(context, request) {
  const { db } = context;
  await requireEditor(context, request);
  const filing = parseInput(filingSchema, request.data);

  const matches = await readQuery(playedMatchesOf(db, filing).limit(MAX_MATCHES));
  const recordRefs = matches.map(({ id }) => db.collection("matchRecords").doc(id));
  const records = await readAll(db, recordRefs);
  return suggestedPlayers(
    matches.map((match, index) => ({ match, record: records[index] ?? EMPTY_RECORD })),
  );
}
