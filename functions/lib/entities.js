import { invalidInput, notFound } from "../domain/refusal.js";
import { requireWhole } from "../schemas/damage.js";
import { dataOf } from "./documents.js";
import { requireOwner } from "./guards.js";

// For each kind of entity, the collection that says who owns it.
const KINDS = {
  competition: { collection: "competitions", missing: "Questa competizione non esiste più." },
  ground: { collection: "grounds", missing: "Questo campo non esiste più." },
  club: { collection: "clubs", missing: "Questa società non esiste più." },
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

/** The data of an entity that was read with other documents. Refuses one that is gone or damaged. */
export function requireEntity(kind, snapshot) {
  if (!snapshot.exists) throw notFound(KINDS[kind].missing);
  return requireWhole(snapshot.ref.path, dataOf(snapshot));
}

/** `reader` is the database or a transaction. */
export async function readEntity({ db, reader = db }, kind, id) {
  const [snapshot] = await reader.getAll(entityRef(db, kind, id));
  return requireEntity(kind, snapshot);
}

export async function readOwned(source, kind, id, editorId) {
  const entity = await readEntity(source, kind, id);
  requireOwner(entity.ownerId, editorId);
  return entity;
}

/** For an entity that a form's `field` picks anew. */
export function requirePickable(entity, field) {
  if (entity.archived) {
    throw invalidInput(`«${entity.name}» è in archivio: ripristina la scheda per usarla.`, field);
  }
}
