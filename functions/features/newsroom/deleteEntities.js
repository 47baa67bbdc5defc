import { FieldValue } from "firebase-admin/firestore";
import { withoutTeam } from "../../domain/competitions/competition.js";
import { competitionStatsPath, teamStatsPath } from "../../domain/projections/statsPaths.js";
import { notPossibleNow } from "../../domain/refusal.js";
import { idSchema, parseInput, z } from "../../domain/schema.js";
import { hasAny } from "../../lib/documents.js";
import { entityRef, readEntity, readOwned } from "../../lib/entities.js";
import { requireEditor } from "../../lib/guards.js";
import { readPlayingTeamIds } from "../../storage/readMatches.js";
import { markCopiesStale, refreshCopies } from "../../storage/staleCopies.js";
import { storeCompetition } from "../../storage/storeEntities.js";
import { refreshSummaries } from "../../storage/summaries.js";

const inputSchema = z.object({ id: idSchema });

// The collections in which an entity has a document under its own id.
const COMPETITION_COLLECTIONS = [
  "competitions",
  "ledgers",
  "standings",
  "schedules",
  "competitionStats",
];
const TEAM_COLLECTIONS = ["teams", "teamAnalyses", "teamMatches"];
const PLAYER_COLLECTIONS = ["playerDetails", "players", "playerStats"];

function deleteDocuments({ db, writer }, collections, id) {
  for (const collection of collections) writer.delete(db.collection(collection).doc(id));
}

export async function deleteCompetition(context, request) {
  const { db } = context;
  const editorId = await requireEditor(context, request);
  const { id } = parseInput(inputSchema, request.data);
  const isInColumn = await hasAny(db.collection("columns").where("competitionId", "==", id));

  await db.runTransaction(async (writer) => {
    const source = { db, reader: writer };
    const competition = await readOwned(source, "competition", id, editorId);
    if ((await readPlayingTeamIds(source, id)).size > 0) {
      throw notPossibleNow("La competizione ha delle partite: puoi solo archiviarla.");
    }
    if (isInColumn)
      throw notPossibleNow("Una rubrica cita la competizione: puoi solo archiviarla.");

    // Results that were taken back leave empty statistics, also of teams that have since left.
    const statistics = await writer.get(db.doc(competitionStatsPath(id)));
    for (const teamId of Object.keys(statistics.get("squads") ?? {})) {
      writer.delete(db.doc(teamStatsPath(id, teamId)));
    }
    for (const teamId of competition.teamIds) {
      writer.update(entityRef(db, "team", teamId), { competitionIds: FieldValue.arrayRemove(id) });
    }
    deleteDocuments({ db, writer }, COMPETITION_COLLECTIONS, id);
  });
}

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
  const { id } = parseInput(inputSchema, request.data);
  const hasPlayers = await hasAny(db.collection("playerDetails").where("teamId", "==", id));

  const stalePaths = await db.runTransaction(async (writer) => {
    const team = await readOwned({ db, reader: writer }, "team", id, editorId);
    const competitions = await readCompetitionsToLeave({ db, reader: writer }, team);
    if (hasPlayers) {
      throw notPossibleNow(
        "La squadra ha dei giocatori: trasferiscili o eliminali, oppure archiviala.",
      );
    }
    const ledgerPaths = competitions.flatMap((competition) =>
      storeCompetition({ db, writer }, competition, withoutTeam(competition, id)),
    );
    deleteDocuments({ db, writer }, TEAM_COLLECTIONS, id);
    markCopiesStale({ db, writer }, "team", id, team.crestUrl);
    return ledgerPaths;
  });
  await refreshSummaries(context, stalePaths);
  await refreshCopies(context, "team", id);
}

export async function deletePlayer(context, request) {
  const { db } = context;
  const editorId = await requireEditor(context, request);
  const { id } = parseInput(inputSchema, request.data);
  const isNamedIn = (collection) =>
    hasAny(db.collection(collection).where("playerIds", "array-contains", id));
  const isInMatch = await isNamedIn("matchRecords");
  const isInColumn = await isNamedIn("columns");

  await db.runTransaction(async (writer) => {
    const player = await readOwned({ db, reader: writer }, "player", id, editorId);
    if (isInMatch)
      throw notPossibleNow("Il giocatore compare in una partita: puoi solo archiviarlo.");
    if (isInColumn) throw notPossibleNow("Una rubrica cita il giocatore: puoi solo archiviarlo.");

    deleteDocuments({ db, writer }, PLAYER_COLLECTIONS, id);
    markCopiesStale({ db, writer }, "player", id, player.photoUrl);
  });
  await refreshCopies(context, "player", id);
}
