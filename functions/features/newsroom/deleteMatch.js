import { PARTS } from "../../domain/coverage.js";
import { notPossibleNow } from "../../domain/refusal.js";
import { isUnplayed } from "../../domain/resultEntry.js";
import { idSchema, parseInput, z } from "../../domain/schema.js";
import { hasAny } from "../../lib/documents.js";
import { readOwned } from "../../lib/entities.js";
import { requireEditor, requireOwner } from "../../lib/guards.js";
import { readMatchState } from "../matches/changeMatch.js";
import { storeMatch } from "../matches/storeMatch.js";
import { refreshSummaries } from "../matches/summaries.js";
import { coverageRef } from "./references.js";

const inputSchema = z.object({ id: idSchema });

function requireDeletable(match, hasMedia) {
  if (!isUnplayed(match)) {
    throw notPossibleNow("La partita ha un risultato: azzerala prima di eliminarla.");
  }
  if (match.reportPublishedAt) {
    throw notPossibleNow("La partita ha una cronaca pubblicata: ritirala prima di eliminarla.");
  }
  if (hasMedia) throw notPossibleNow("La partita ha foto o video: non si può eliminare.");
}

/** For the competition's owner, who must hold all three parts. Line-ups and drafts go with it. */
export async function deleteMatch(context, request) {
  const { db } = context;
  const editorId = await requireEditor(context, request);
  const { id } = parseInput(inputSchema, request.data);
  const hasMedia = await hasAny(db.collection("media").where("matchId", "==", id));

  const stalePaths = await db.runTransaction(async (writer) => {
    const state = await readMatchState(db, id, writer);
    await readOwned({ db, reader: writer }, "competition", state.match.competitionId, editorId);
    for (const part of PARTS) requireOwner(state.match[part], editorId);
    requireDeletable(state.match, hasMedia);

    writer.delete(coverageRef(db, id));
    writer.delete(db.collection("reports").doc(id));
    return storeMatch({ db, writer }, state, null);
  });
  await refreshSummaries(context, stalePaths);
}
