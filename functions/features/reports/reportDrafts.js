import { withMatch } from "../../domain/match/matchRecord.js";
import { requireStatus } from "../../domain/match/status.js";
import { withdrawnDraft } from "../../domain/writing/draft.js";
import { reportSchema } from "../../domain/writing/report.js";
import { dataOf } from "../../lib/documents.js";
import { draftActionsOf } from "../../lib/draftActions.js";
import { requireOwner } from "../../lib/guards.js";
import { changeMatch } from "../../storage/changeMatch.js";
import { matchRefs, stateFrom } from "../../storage/readMatches.js";
import { indexDraft } from "../../storage/textIndex.js";

function reportRef(db, matchId) {
  return db.collection("reports").doc(matchId);
}

/** The match says whether its report is out: clearing a match withdraws the report with it. */
function draftFrom(match, reportSnapshot) {
  const draft = dataOf(reportSnapshot);
  return draft && match.reportPublishedAt === null ? withdrawnDraft(draft) : draft;
}

/** A match's `{ match, record, draft }`. */
export async function readReport(db, matchId) {
  const [matchSnapshot, recordSnapshot, reportSnapshot] = await db.getAll(
    ...matchRefs(db, matchId),
    reportRef(db, matchId),
  );
  const state = stateFrom(matchSnapshot, recordSnapshot);
  return { ...state, draft: draftFrom(state.match, reportSnapshot) };
}

async function readDraft({ db }, { id, editorId }) {
  const { match, draft } = await readReport(db, id);
  requireOwner(match.reportOwnerId, editorId);
  return draft;
}

async function changeDraft(context, { id, editorId }, change) {
  let draft;

  function changeReport(state, { transaction, snapshots: [reportSnapshot] }) {
    const { match } = state;
    requireOwner(match.reportOwnerId, editorId);
    draft = change(draftFrom(match, reportSnapshot));

    const isComingOut = draft.published !== null && match.reportPublishedAt === null;
    if (isComingOut) requireStatus(match, ["finished", "suspended"], "pubblicare la cronaca");
    transaction.set(reportSnapshot.ref, draft);
    indexDraft({ db: context.db, writer: transaction }, "report", id, draft);
    return withMatch(state, {
      reportPublishedAt: draft.published?.publishedAt ?? null,
      reportCorrectedAt: draft.published?.correctedAt ?? null,
    });
  }

  await changeMatch(context, id, changeReport, [reportRef(context.db, id)]);
  return draft;
}

export const reportActions = draftActionsOf({ fieldsSchema: reportSchema, readDraft, changeDraft });
