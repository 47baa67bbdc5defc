import { chunksOf, MAX_QUERY_VALUES } from "../../domain/chunks.js";
import { isUnplayed } from "../../domain/resultEntry.js";
import { idSchema, parseInput, z } from "../../domain/schema.js";
import { readQuery } from "../../lib/documents.js";
import { readOwned } from "../../lib/entities.js";
import { requireEditor } from "../../lib/guards.js";
import { matchRefs, stateFrom } from "../matches/changeMatch.js";
import { storeMatches } from "../matches/storeMatch.js";
import { refreshSummaries } from "../matches/summaries.js";
import { coverageRef } from "./references.js";

const inputSchema = z.object({ competitionId: idSchema, teamId: idSchema.nullish() });

/** A match's state if it is a bare fixture, on which nobody has worked or is to work; else null. */
async function readBareFixture({ db, reader }, matchId, editorId) {
  const references = [...matchRefs(db, matchId), db.collection("reports").doc(matchId)];
  const [matchSnapshot, recordSnapshot, report] = await reader.getAll(...references);
  if (!matchSnapshot.exists || report.exists) return null;

  const state = stateFrom(matchSnapshot, recordSnapshot);
  const isUnassigned = state.match.editorIds.every((id) => id === editorId);
  const isBare = isUnassigned && isUnplayed(state.match) && state.record.playerIds.length === 0;
  return isBare ? state : null;
}

async function deleteBareFixtures(db, matchIds, editorId) {
  const media = await readQuery(db.collection("media").where("matchId", "in", matchIds));
  const withoutMedia = matchIds.filter((id) => !media.some(({ matchId }) => matchId === id));

  return db.runTransaction(async (writer) => {
    const found = await Promise.all(
      withoutMedia.map((id) => readBareFixture({ db, reader: writer }, id, editorId)),
    );
    const changes = found.filter(Boolean).map((before) => ({ before, after: null }));
    for (const { before } of changes) writer.delete(coverageRef(db, before.match.id));
    return { count: changes.length, stalePaths: storeMatches({ db, writer }, changes) };
  });
}

/**
 * Takes back a wrong calendar or, with `teamId`, what a withdrawn team had left to play. Replies
 * with how many unplayed matches were `deleted`, and how many were `kept` for holding some work.
 */
export async function deleteFixtures(context, request) {
  const { db } = context;
  const editorId = await requireEditor(context, request);
  const { competitionId, teamId } = parseInput(inputSchema, request.data);
  await readOwned(context, "competition", competitionId, editorId);

  const matches = db.collection("matches").where("competitionId", "==", competitionId);
  const matchIds = (await readQuery(matches))
    .filter((match) => isUnplayed(match) && (!teamId || match.teamIds.includes(teamId)))
    .map(({ id }) => id);

  let deleted = 0;
  for (const chunk of chunksOf(matchIds, MAX_QUERY_VALUES)) {
    const { count, stalePaths } = await deleteBareFixtures(db, chunk, editorId);
    await refreshSummaries(context, stalePaths);
    deleted += count;
  }
  return { deleted, kept: matchIds.length - deleted };
}
