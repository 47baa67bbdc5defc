import { chunksOf, MAX_QUERY_VALUES } from "../../domain/chunks.js";
import { withoutTeam } from "../../domain/competitions/competition.js";
import { contestsOf } from "../../domain/stages/plan.js";
import { commitTransaction, withRefreshesJoined } from "../../lib/commit.js";
import { readAll } from "../../lib/documents.js";
import { readOwned } from "../../lib/entities.js";
import { mapConcurrently } from "../../lib/mapConcurrently.js";
import { deleteBareFixtures, readBareFixtures } from "../../storage/bareFixtures.js";
import { storeEntity } from "../../storage/changeEntities.js";
import { forgetMatches } from "../../storage/importMemory.js";
import { readPlayingTeamIds } from "../../storage/readMatches.js";
import { stagePlanRef } from "../../storage/stagePlans.js";
import { deleteCompetition } from "../newsroom/competitions/deleteCompetition.js";
import { deleteGround } from "../newsroom/grounds/deleteGround.js";
import { deleteTeam } from "../newsroom/teams/deleteTeam.js";
import { succeeds } from "./succeeds.js";

/** Deletes those of some matches that have no history yet, and gives the ids of the others. */
function deleteUntouched(context, matchIds, editorId) {
  return commitTransaction(context, async (store) => {
    const references = matchIds.map((id) => store.db.collection("matchRevisions").doc(id));
    const changedIds = (await readAll(store.reader, references)).map((revision) => revision?.id);
    const isUntouched = ({ id, competitionOwnerId }) =>
      competitionOwnerId === editorId && !changedIds.includes(id);
    const untouched = await readBareFixtures(store, matchIds, isUntouched);
    deleteBareFixtures(store, untouched);
    return matchIds.filter((id) => !untouched.some(({ match }) => match.id === id));
  });
}

/** A team that waits in a draw has no match yet to keep it. */
async function readDrawnTeamIds(db, competitionIds) {
  const references = competitionIds.map((id) => stagePlanRef(db, id));
  const contests = (await readAll(db, references)).filter(Boolean).flatMap(contestsOf);
  return new Set(contests.flatMap(({ sides }) => sides).map(({ teamId }) => teamId));
}

function unlistIdleTeam(context, { competitionId, teamId }, editorId) {
  return commitTransaction(context, async (store) => {
    const competition = await readOwned(store, "competition", competitionId, editorId);
    if ((await readPlayingTeamIds(store, competitionId)).has(teamId)) return;
    storeEntity(store, "competition", competition, withoutTeam(competition, teamId));
  });
}

/**
 * Removes what an accepted spreadsheet made, and gives the ids of the matches that have changed since
 * and so stay. A competition, team or ground stays for as long as anything refers to it.
 */
export async function undoImport(context, request, acceptance) {
  const { editorId, matchIds, newMatchIds, competitionIds } = acceptance;
  const keptIds = [];
  await withRefreshesJoined(context, async (joined) => {
    for (const chunk of chunksOf(newMatchIds, MAX_QUERY_VALUES)) {
      keptIds.push(...(await deleteUntouched(joined, chunk, editorId)));
    }
  });
  const undoneIds = new Set([...matchIds, ...newMatchIds.filter((id) => !keptIds.includes(id))]);
  await mapConcurrently(competitionIds, (id) => forgetMatches(context, id, undoneIds));

  const drawnIds = await readDrawnTeamIds(context.db, competitionIds);
  const newTeamIds = acceptance.newTeamIds.filter((id) => !drawnIds.has(id));
  for (const entered of acceptance.enteredTeams) {
    if (!drawnIds.has(entered.teamId)) await succeeds(unlistIdleTeam(context, entered, editorId));
  }

  for (const [remove, ids] of [
    [deleteCompetition, acceptance.newCompetitionIds],
    [deleteTeam, newTeamIds],
    [deleteGround, acceptance.newGroundIds],
  ]) {
    for (const id of ids) await succeeds(remove(context, { ...request, data: { id } }));
  }
  return keptIds;
}
