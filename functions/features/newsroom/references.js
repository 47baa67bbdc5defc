import { createHash } from "node:crypto";
import { invalidInput } from "../../domain/refusal.js";
import { entriesIn } from "../../domain/schedule.js";
import { requireData } from "../../lib/documents.js";
import { requireOwner } from "../../lib/guards.js";

// For each kind of entity, the collection that says who owns it.
const KINDS = {
  competition: { collection: "competitions", missing: "Questa competizione non esiste più." },
  team: { collection: "teams", missing: "Questa squadra non esiste più." },
  player: { collection: "playerDetails", missing: "Questo giocatore non esiste più." },
  match: { collection: "matches", missing: "Questa partita non esiste più." },
  column: { collection: "columnDrafts", missing: "Questa rubrica non esiste più." },
};

export function collectionOf(db, kind) {
  return db.collection(KINDS[kind].collection);
}

export function entityRef(db, kind, id) {
  return collectionOf(db, kind).doc(id);
}

/** `reader` is the database or a transaction. */
export async function readEntity({ db, reader = db }, kind, id) {
  const [snapshot] = await reader.getAll(entityRef(db, kind, id));
  return requireData(snapshot, KINDS[kind].missing);
}

export async function readOwned(source, kind, id, editorId) {
  const entity = await readEntity(source, kind, id);
  requireOwner(entity.ownerId, editorId);
  return entity;
}

export function coverageRef(db, matchId) {
  return db.collection("coverages").doc(matchId);
}

/** The teams that have a match in a competition. A transaction can read this, unlike a query. */
export async function readPlayingTeamIds({ db, reader }, competitionId) {
  const schedule = await reader.get(db.collection("schedules").doc(competitionId));
  const entries = entriesIn(schedule.data());
  return new Set(entries.flatMap(({ homeTeamId, awayTeamId }) => [homeTeamId, awayTeamId]));
}

/** For a team or competition that a form's `field` picks anew. */
export function requirePickable(entity, field) {
  if (entity.archived) {
    throw invalidInput(`«${entity.name}» è in archivio: ripristinala per usarla.`, field);
  }
}

export async function hasAny(query) {
  const found = await query.select().limit(1).get();
  return !found.empty;
}

/** An id that the same parts always give, so that two calls side by side make one document. */
export function derivedId(...parts) {
  return createHash("sha256").update(JSON.stringify(parts)).digest("hex").slice(0, 24);
}
