import { partsOwnedBy } from "../../../domain/match/coverage.js";
import { notAllowed } from "../../../domain/refusal.js";
import { idSchema, parseInput, z } from "../../../domain/schema.js";
import { commitTransaction } from "../../../lib/commit.js";
import { readQuery } from "../../../lib/documents.js";
import { collectionOf, entityRef, readOwned } from "../../../lib/entities.js";
import { requireEditor, requireOwner } from "../../../lib/guards.js";
import { mapConcurrently } from "../../../lib/mapConcurrently.js";
import { changeEntity, storeEntity } from "../../../storage/changeEntities.js";
import { readSoleClub } from "../teams/deleteClub.js";
import { changeCoverage } from "./coverage.js";
import { requireColleagues } from "./staff.js";

// A `move` is `{ fromEditorId, toEditorId }`.

function handOverEntity(context, kind, id, move) {
  return changeEntity(context, kind, id, (entity) => {
    requireOwner(entity.ownerId, move.fromEditorId);
    return { ...entity, ownerId: move.toEditorId };
  });
}

function handOverCompetition(context, id, move) {
  return handOverEntity(context, "competition", id, move);
}

function handOverPlayer(context, id, move) {
  return handOverEntity(context, "player", id, move);
}

async function handOverSquad(context, teamId, move) {
  const players = await readQuery(
    heldBy(context.db, "player", move.fromEditorId).where("teamId", "==", teamId),
  );
  await mapConcurrently(players, (player) => handOverPlayer(context, player.id, move));
}

// The squad goes first, so that the team's owner can finish a handover that was cut off. It is
// read again afterwards, for a player who joined meanwhile.
async function handOverTeam(context, id, move) {
  await readOwned(context, "team", id, move.fromEditorId);
  await handOverSquad(context, id, move);
  await commitTransaction(context, async (store) => {
    const team = await readOwned(store, "team", id, move.fromEditorId);
    const club = await readSoleClub(store, team);
    if (club) storeEntity(store, "club", club, { ...club, ownerId: move.toEditorId });
    storeEntity(store, "team", team, { ...team, ownerId: move.toEditorId });
  });
  await handOverSquad(context, id, move);
}

function handOverMatch(context, id, move) {
  return changeCoverage(context, id, (match) => {
    const parts = partsOwnedBy(move.fromEditorId, match);
    if (parts.length === 0) throw notAllowed("Questa partita è affidata a un altro redattore.");
    return Object.fromEntries(parts.map((part) => [part, move.toEditorId]));
  });
}

function handOverColumn({ db }, id, move) {
  return db.runTransaction(async (transaction) => {
    await readOwned({ db, reader: transaction }, "column", id, move.fromEditorId);
    transaction.update(entityRef(db, "column", id), { ownerId: move.toEditorId });
  });
}

/** By kind of document. A competition takes its matches along, so it comes before them. */
export const HANDOVERS = {
  competition: handOverCompetition,
  match: handOverMatch,
  player: handOverPlayer,
  team: handOverTeam,
  club: (context, id, move) => handOverEntity(context, "club", id, move),
  ground: (context, id, move) => handOverEntity(context, "ground", id, move),
  column: handOverColumn,
};

/** A query for the ids of an editor's documents of one kind. */
export function heldBy(db, kind, editorId) {
  const ids = collectionOf(db, kind).select();
  if (kind === "match") return ids.where("editorIds", "array-contains", editorId);
  return ids.where("ownerId", "==", editorId);
}

const inputSchema = z.object({
  kind: z.enum(Object.keys(HANDOVERS), "Tipo di scheda non riconosciuto."),
  id: idSchema,
  toEditorId: idSchema,
});

export async function handOver(context, request) {
  const fromEditorId = await requireEditor(context, request);
  const { kind, id, toEditorId } = parseInput(inputSchema, request.data);

  await requireColleagues(context.db, [toEditorId]);
  await HANDOVERS[kind](context, id, { fromEditorId, toEditorId });
}
