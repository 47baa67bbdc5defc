import { chunksOf, MAX_QUERY_VALUES } from "../../domain/chunks.js";
import { commitTransaction, withRefreshesJoined } from "../../lib/commit.js";
import { readAll } from "../../lib/documents.js";
import { mapConcurrently } from "../../lib/mapConcurrently.js";
import { deleteBareFixtures, readBareFixtures } from "../../storage/bareFixtures.js";
import { forgetMatches } from "../../storage/importMemory.js";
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

/**
 * Removes what an accepted calendar made, and gives the ids of the matches that have changed since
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

  for (const [remove, ids] of [
    [deleteCompetition, acceptance.newCompetitionIds],
    [deleteTeam, acceptance.newTeamIds],
    [deleteGround, acceptance.newGroundIds],
  ]) {
    for (const id of ids) await succeeds(remove(context, { ...request, data: { id } }));
  }
  return keptIds;
}
