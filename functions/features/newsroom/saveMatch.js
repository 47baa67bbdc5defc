import { fixtureSchema, matchWith, newMatch } from "../../domain/match/fixture.js";
import { EMPTY_SHEET } from "../../domain/match/sheet.js";
import { parseInput } from "../../domain/schema.js";
import { nextVersion, saveSchemaOf } from "../../domain/versioning.js";
import { requireData } from "../../lib/documents.js";
import { requireEditor, requireOwner } from "../../lib/guards.js";
import { matchRefs, stateFrom } from "../matches/changeMatch.js";
import { storeMatch } from "../matches/storeMatch.js";
import { refreshSummaries } from "../matches/summaries.js";

const inputSchema = saveSchemaOf(fixtureSchema);

export async function saveMatch(context, request) {
  const { db } = context;
  const editorId = await requireEditor(context, request);
  const { id, fields, ...form } = parseInput(inputSchema, request.data);

  const stalePaths = await db.runTransaction(async (writer) => {
    const competitionRef = db.collection("competitions").doc(fields.competitionId);
    const [competitionSnapshot, matchSnapshot, sheetSnapshot] = await writer.getAll(
      competitionRef,
      ...matchRefs(db, id),
    );
    const competition = requireData(competitionSnapshot, "La competizione non esiste più.");
    const before = matchSnapshot.exists ? stateFrom(matchSnapshot, sheetSnapshot) : null;
    const base = before ?? { match: newMatch(id, competition), sheet: EMPTY_SHEET };
    requireOwner(base.match.ownerId, editorId);

    const match = {
      ...matchWith(base.match, fields, competition),
      ...nextVersion(before?.match, form),
    };
    return storeMatch({ db, writer }, before, { match, sheet: base.sheet });
  });
  await refreshSummaries(context, stalePaths);
  return { id };
}
