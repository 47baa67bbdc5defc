import { publicNameOf } from "../domain/players/player.js";

/**
 * Notes that other documents hold an outdated copy of a part of `entity`. A trigger then refreshes
 * them: refreshCopies.js lists the kinds of note, and what else each may hold as `details`.
 */
export function markCopiesStale({ db, writer, callerId }, kind, entity, details) {
  writer.create(db.collection("staleCopies").doc(), {
    kind,
    id: entity.id,
    title: entity.name ?? publicNameOf(entity),
    editorId: callerId ?? entity.ownerId,
    ...details,
  });
}
