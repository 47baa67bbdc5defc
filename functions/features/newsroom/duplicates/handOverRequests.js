import { Timestamp } from "firebase-admin/firestore";
import { notPossibleNow } from "../../../domain/refusal.js";
import { idSchema, parseInput, z } from "../../../domain/schema.js";
import { DAY } from "../../../domain/time.js";
import { derivedId } from "../../../lib/derivedId.js";
import { readOne } from "../../../lib/documents.js";
import { entityRef } from "../../../lib/entities.js";
import { requireEditor, requireOwner } from "../../../lib/guards.js";
import { HANDOVERS } from "../staff/handOver.js";
import { requireColleagues } from "../staff/staff.js";
import { readMergeable, mergeableKindSchema } from "./mergeable.js";

const LIFETIME = 30 * DAY;

const askSchema = z.object({ kind: mergeableKindSchema, id: idSchema });
const answerSchema = z.object({ id: idSchema, isGranted: z.boolean() });

function requestRef(db, id) {
  return db.collection("recordRequests").doc(id);
}

/** Asks the owner of a player or a team to hand it over. Replies with the request's `id`. */
export async function askForHandOver(context, request) {
  const askerId = await requireEditor(context, request);
  const { kind, id } = parseInput(askSchema, request.data);
  const { id: recordId, ownerId } = await readMergeable(context, kind, id);
  if (ownerId === askerId) throw notPossibleNow("Questa scheda è già tua.");

  const reference = requestRef(context.db, derivedId(kind, recordId, askerId));
  const expiresAt = Timestamp.fromMillis(context.now() + LIFETIME);
  await reference.set({ kind, recordId, askerId, ownerId, isDeclined: false, expiresAt });
  return { id: reference.id };
}

/** A request for what is no longer the editor's is only closed, whatever the answer. */
export async function answerRequest(context, request) {
  const { db } = context;
  const editorId = await requireEditor(context, request);
  const { id, isGranted } = parseInput(answerSchema, request.data);
  const asked = await requestRef(db, id).get();
  if (!asked.exists) return;

  const { kind, recordId, askerId, ownerId } = asked.data();
  requireOwner(ownerId, editorId);
  const entity = await readOne(db, entityRef(db, kind, recordId));
  const isStillOwn = entity?.ownerId === editorId;
  if (isStillOwn && !isGranted) {
    await asked.ref.update({ isDeclined: true });
    return;
  }
  if (isStillOwn) {
    await requireColleagues(db, [askerId]);
    await HANDOVERS[kind](context, recordId, { fromEditorId: editorId, toEditorId: askerId });
  }
  await asked.ref.delete();
}
