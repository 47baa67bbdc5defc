import { competitionSchema, competitionWith, newCompetition } from "../../domain/competition.js";
import { invalidInput } from "../../domain/refusal.js";
import { parseInput } from "../../domain/schema.js";
import { nextVersion, saveSchemaOf } from "../../domain/versioning.js";
import { readAll } from "../../lib/documents.js";
import { requireEditor, requireOwner } from "../../lib/guards.js";
import { refreshSummaries } from "../matches/summaries.js";
import { storeCompetition } from "./storeEntities.js";

const inputSchema = saveSchemaOf(competitionSchema);

export async function saveCompetition(context, request) {
  const { db } = context;
  const editorId = await requireEditor(context, request);
  const { id, fields, ...form } = parseInput(inputSchema, request.data);

  const stalePaths = await db.runTransaction(async (writer) => {
    const teamRefs = fields.teamIds.map((teamId) => db.collection("teams").doc(teamId));
    const [stored, ...teams] = await readAll(writer, [
      db.collection("competitions").doc(id),
      ...teamRefs,
    ]);
    const base = stored ?? newCompetition(id, editorId);
    requireOwner(base.ownerId, editorId);
    if (teams.includes(null)) throw invalidInput("Una delle squadre non esiste più.", "teamIds");

    const competition = { ...competitionWith(base, fields, teams), ...nextVersion(stored, form) };
    return storeCompetition({ db, writer }, stored, competition);
  });
  await refreshSummaries(context, stalePaths);
  return { id };
}
