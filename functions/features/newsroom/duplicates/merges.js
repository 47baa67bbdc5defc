import { Timestamp } from "firebase-admin/firestore";
import { invalidInput, notPossibleNow } from "../../../domain/refusal.js";
import { idInputSchema, idSchema, parseInput, z } from "../../../domain/schema.js";
import { DAY } from "../../../domain/time.js";
import { commitTransaction } from "../../../lib/commit.js";
import { requireData } from "../../../lib/documents.js";
import { requireEditor, requireOwner } from "../../../lib/guards.js";
import { idsOf, mergeRef, readMergesOf, requireSettled } from "../../../storage/merges.js";
import { playerMerge } from "./playerMerge.js";
import { describeMergeable, readMergeable, mergeableKindSchema } from "./mergeable.js";
import { teamMerge } from "./teamMerge.js";

const UNDO_PERIOD = 400 * DAY;

// `survey(source, kept, gone)` gives a merge's `obstacle` or null, its `effects`, and what `join` needs.
// `join` stores the merge, and gives what `split` will need to undo it.
const KINDS = { player: playerMerge, team: teamMerge };

const entitySchema = idInputSchema.extend({ kind: mergeableKindSchema });
const pairSchema = z.object({ kind: mergeableKindSchema, keptId: idSchema, goneId: idSchema });
const mergeSchema = pairSchema.extend({ id: idSchema });

async function readPair(source, kind, { keptId, goneId }) {
  const kept = await readMergeable(source, kind, keptId);
  const gone = await readMergeable(source, kind, goneId);
  if (kept.id === gone.id) throw invalidInput("È una scheda sola: scegline un'altra da unire.");
  return { kept, gone };
}

/** What a merge would do: `{ kept, gone, obstacle, effects }`. The `effects` are for who owns both. */
export async function previewMerge(context, request) {
  const editorId = await requireEditor(context, request);
  const { kind, ...ids } = parseInput(pairSchema, request.data);
  const { kept, gone } = await readPair(context, kind, ids);
  if (kept.ownerId !== editorId) requireOwner(gone.ownerId, editorId);

  const { obstacle, effects } = await KINDS[kind].survey(context, kept, gone);
  return {
    kept: describeMergeable(kind, kept, editorId),
    gone: describeMergeable(kind, gone, editorId),
    obstacle,
    effects: kept.ownerId === gone.ownerId ? effects : null,
  };
}

/** The phone makes the merge's `id`. Replies with `keptId`, which hiding may have changed. */
export async function merge(context, request) {
  const { db, now } = context;
  const editorId = await requireEditor(context, request);
  const { id, kind, ...ids } = parseInput(mergeSchema, request.data);

  return commitTransaction(context, async (store) => {
    const earlier = await store.reader.get(mergeRef(db, id));
    if (earlier.exists) return { keptId: earlier.get("keptId") };

    const { kept, gone } = await readPair(store, kind, ids);
    for (const { ownerId } of [kept, gone]) requireOwner(ownerId, editorId);
    await requireSettled(db, [kept, gone]);
    const survey = await KINDS[kind].survey(store, kept, gone);
    if (survey.obstacle) throw notPossibleNow(survey.obstacle);

    const joined = await KINDS[kind].join(store, { id, kept, gone }, survey);
    store.writer.set(earlier.ref, {
      ...joined,
      id,
      kind,
      gone,
      ids: [joined.keptId, ...idsOf(gone)],
      mergedAt: now(),
      undoneAt: null,
      expiresAt: Timestamp.fromMillis(now() + UNDO_PERIOD),
    });
    return { keptId: joined.keptId };
  });
}

/** Whether what a merge kept has since gone in one of `merges`. That one must be undone first. */
function isBuried({ keptId }, merges) {
  return merges.some(
    (other) => !other.undoneAt && other.keptId !== keptId && other.ids.includes(keptId),
  );
}

/** The merges into an entity that can be undone, newest first, as `{ id, mergedAt, gone }`. */
export async function listMerges(context, request) {
  const editorId = await requireEditor(context, request);
  const { kind, id } = parseInput(entitySchema, request.data);
  const entity = await readMergeable(context, kind, id);
  requireOwner(entity.ownerId, editorId);

  const merges = await readMergesOf(context.db, kind, idsOf(entity));
  return merges
    .filter((one) => !one.undoneAt && !isBuried(one, merges))
    .sort((first, second) => second.mergedAt - first.mergedAt)
    .map((one) => {
      const gone = describeMergeable(kind, { ...one.gone, ownerId: editorId }, editorId);
      return { id: one.id, mergedAt: one.mergedAt, gone };
    });
}

/** The entity that went comes back with what it brought. What was added since stays with the other. */
export async function undoMerge(context, request) {
  const { db, now } = context;
  const editorId = await requireEditor(context, request);
  const { id } = parseInput(idInputSchema, request.data);

  await commitTransaction(context, async (store) => {
    const snapshot = await store.reader.get(mergeRef(db, id));
    const stored = requireData(snapshot, "Questa unione non si può più annullare.");
    if (stored.undoneAt) return;

    const { kind, keptId } = stored;
    if (isBuried(stored, await readMergesOf(db, kind, [keptId]))) {
      throw notPossibleNow("La scheda è stata poi unita a un'altra: annulla prima quell'unione.");
    }
    const merged = await readMergeable(store, kind, keptId);
    requireOwner(merged.ownerId, editorId);
    await KINDS[kind].split(store, merged, stored);
    store.writer.update(snapshot.ref, { undoneAt: now() });
  });
}
