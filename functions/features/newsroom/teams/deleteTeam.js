import { withoutTeam } from "../../../domain/competitions/competition.js";
import { notPossibleNow } from "../../../domain/refusal.js";
import { idInputSchema, parseInput } from "../../../domain/schema.js";
import { commitTransaction } from "../../../lib/commit.js";
import { deleteDocuments, hasAny } from "../../../lib/documents.js";
import { readEntity, readOwned } from "../../../lib/entities.js";
import { requireEditor } from "../../../lib/guards.js";
import { storeEntity } from "../../../storage/changeEntities.js";
import { readPlayingTeamIds } from "../../../storage/readMatches.js";
import { unindexText } from "../../../storage/textIndex.js";
import { requireSettled } from "../../../storage/merges.js";
import { readSoleClub, removeClub } from "./deleteClub.js";

// Each holds a document under the team's id.
const TEAM_COLLECTIONS = ["teams", "teamAnalyses", "teamMatches"];

async function readCompetitionsToLeave(source, team) {
  const competitions = [];
  for (const competitionId of team.competitionIds) {
    if ((await readPlayingTeamIds(source, competitionId)).has(team.id)) {
      throw notPossibleNow("La squadra ha delle partite: puoi solo archiviarla.");
    }
    const competition = await readEntity(source, "competition", competitionId);
    if (competition.ownerId !== team.ownerId) {
      throw notPossibleNow(
        `Un collega l'ha iscritta a «${competition.name}»: deve prima toglierla.`,
      );
    }
    competitions.push(competition);
  }
  return competitions;
}

export async function deleteTeam(context, request) {
  const { db } = context;
  const editorId = await requireEditor(context, request);
  const { id } = parseInput(idInputSchema, request.data);
  const players = db.collection("playerDetails").where("teamId", "==", id);

  await commitTransaction(context, async (store) => {
    const team = await readOwned(store, "team", id, editorId);
    await requireSettled(db, [team]);
    const competitions = await readCompetitionsToLeave(store, team);
    if (await hasAny(store.reader, players)) {
      throw notPossibleNow(
        "La squadra ha dei giocatori: trasferiscili o eliminali, oppure archiviala.",
      );
    }
    if (await hasAny(store.reader, db.collection("sanctions").where("teamId", "==", id))) {
      throw notPossibleNow("La squadra ha dei provvedimenti: eliminali, oppure archiviala.");
    }
    const club = await readSoleClub(store, team);
    if (club) removeClub(store, club);
    for (const competition of competitions) {
      storeEntity(store, "competition", competition, withoutTeam(competition, id));
    }
    deleteDocuments(store, TEAM_COLLECTIONS, id);
    unindexText(store, "analysis", id);
  });
}
