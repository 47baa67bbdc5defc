import { teamAnalysisSchema } from "../../domain/writing/report.js";
import { dataOf } from "../../lib/documents.js";
import { draftActionsOf } from "../../lib/draftActions.js";
import { requireEntity } from "../../lib/entities.js";
import { requireOwner } from "../../lib/guards.js";
import { indexDraft } from "../../storage/textIndex.js";

function teamAnalysisRef(db, teamId) {
  return db.collection("teamAnalyses").doc(teamId);
}

/** The text that subscribers are given, or null. */
export async function readPublishedAnalysis(db, teamId) {
  const draft = dataOf(await teamAnalysisRef(db, teamId).get());
  return draft?.published?.body ?? null;
}

async function readDraft({ db }, { id, editorId }, reader = db) {
  const teamRef = db.collection("teams").doc(id);
  const [teamSnapshot, draftSnapshot] = await reader.getAll(teamRef, teamAnalysisRef(db, id));
  const team = requireEntity("team", teamSnapshot);
  requireOwner(team.ownerId, editorId);
  return dataOf(draftSnapshot);
}

function changeDraft({ db }, target, change) {
  return db.runTransaction(async (transaction) => {
    const draft = change(await readDraft({ db }, target, transaction));
    transaction.set(teamAnalysisRef(db, target.id), draft);
    indexDraft({ db, writer: transaction }, "analysis", target.id, draft);
    return draft;
  });
}

export const analysisActions = draftActionsOf({
  fieldsSchema: teamAnalysisSchema,
  readDraft,
  changeDraft,
});
