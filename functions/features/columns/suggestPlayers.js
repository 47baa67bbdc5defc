import { filingSchema, suggestedPlayers } from "../../domain/column.js";
import { EMPTY_SHEET } from "../../domain/match/sheet.js";
import { parseInput } from "../../domain/schema.js";
import { readAll, readQuery } from "../../lib/documents.js";
import { requireEditor } from "../../lib/guards.js";

const MOST_MATCHES = 100;

/** Candidates for a Top 5+1, from every girone of the category unless a competition is named. */
export async function suggestPlayers(context, request) {
  const { db } = context;
  await requireEditor(context, request);
  const { category, season, matchday, competitionId } = parseInput(filingSchema, request.data);

  const played = db
    .collection("matches")
    .where("matchday", "==", matchday)
    .where("status", "==", "finished")
    .limit(MOST_MATCHES);
  const matches = await readQuery(
    competitionId
      ? played.where("competitionId", "==", competitionId)
      : played
          .where("competition.category", "==", category)
          .where("competition.season", "==", season),
  );
  const sheetRefs = matches.map(({ id }) => db.collection("matchSheets").doc(id));
  const sheets = await readAll(db, sheetRefs);
  return suggestedPlayers(
    matches.map((match, index) => ({ match, sheet: sheets[index] ?? EMPTY_SHEET })),
  );
}
