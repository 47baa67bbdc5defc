import { notPossibleNow, Refusal } from "../../domain/refusal.js";
import { readOwned } from "../../lib/entities.js";
import { requireOwner } from "../../lib/guards.js";
import { changeEntity } from "../../storage/changeEntities.js";
import { deletePicture, publishPicture } from "../../storage/pictures.js";
import { processEmblem } from "./images.js";
import { incomingKeyOf, uploadRef } from "./references.js";

// An emblem is the small public picture that stands for a club or a player.
const EMBLEMS = {
  crest: { entityKind: "club", field: "crestUrl" },
  playerPhoto: { entityKind: "player", field: "photoUrl" },
};

function requireShown(entity) {
  if (entity.hidden) throw notPossibleNow("Un giocatore nascosto non può avere una foto.");
}

export async function requireEmblemTarget(db, { kind, targetId, ownerId }) {
  requireShown(await readOwned({ db }, EMBLEMS[kind].entityKind, targetId, ownerId));
}

/** Sets an emblem's address, or clears it with null. The change takes the old picture down. */
export async function replaceEmblem(context, { kind, targetId, ownerId }, url) {
  const { entityKind, field } = EMBLEMS[kind];
  await changeEntity(context, entityKind, targetId, (entity) => {
    requireOwner(entity.ownerId, ownerId);
    if (url) requireShown(entity);
    return { ...entity, [field]: url };
  });
}

export async function showEmblem(context, upload) {
  const wholeFile = { start: 0, length: upload.size };
  const bytes = await context.fileStore.read(incomingKeyOf(upload.id), wholeFile);
  const url = await publishPicture(context, await processEmblem(bytes, upload.kind));
  try {
    await replaceEmblem(context, upload, url);
  } catch (error) {
    if (error instanceof Refusal) await deletePicture(context, url);
    throw error;
  }
  await uploadRef(context.db, upload.id).update({ isFinished: true });
}
