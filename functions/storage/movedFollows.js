import { followIdOf, newFollow } from "../domain/alerts/follow.js";
import { chunksOf } from "../domain/chunks.js";
import { readAll } from "../lib/documents.js";
import { entityRef } from "../lib/entities.js";
import { readCurrentId } from "./playerAliases.js";

const FOLLOWS_PER_STEP = 100;

/**
 * The steps that call `change(transaction, { source, snapshot, twin, copy })` for each follow of
 * `source`, the "player" or "team" `fromId`. `copy` is the follow turned to `toId`, and `twin` the
 * snapshot of where it would be stored.
 * They use transactions, since a follower's phone may be changing or ending a follow just now.
 */
async function followSteps(db, { kind, fromId, toId }, change) {
  const follows = db.collection("follows");
  const ofSource = follows.where("targetType", "==", kind).where("targetId", "==", fromId);

  async function changeEach(transaction, references) {
    const id = kind === "player" ? await readCurrentId({ db, reader: transaction }, toId) : toId;
    const entityRefs = [entityRef(db, kind, fromId), entityRef(db, kind, id)];
    const [source, target] = await readAll(transaction, entityRefs);
    const snapshots = (await transaction.getAll(...references)).filter(({ exists }) => exists);
    if (!target || snapshots.length === 0) return;

    const { targetId, topics } = newFollow({ targetType: kind, target });
    const copies = snapshots.map((snapshot) => ({ ...snapshot.data(), targetId, topics }));
    const twins = await transaction.getAll(...copies.map((copy) => follows.doc(followIdOf(copy))));
    for (const [index, snapshot] of snapshots.entries()) {
      change(transaction, { source, snapshot, twin: twins[index], copy: copies[index] });
    }
  }

  const references = (await ofSource.select().get()).docs.map(({ ref }) => ref);
  return chunksOf(references, FOLLOWS_PER_STEP).map(
    (chunk) => () => db.runTransaction((transaction) => changeEach(transaction, chunk)),
  );
}

/** Moves the follows of an id that is gone. Each notes the `mergeId`, if any, so it can move back. */
export function stepsMovingFollows(db, { mergeId, ...move }) {
  return followSteps(db, move, (transaction, { source, snapshot, twin, copy }) => {
    const wasUndone = source !== null;
    if (wasUndone) return;

    const mark = mergeId && { [mergeId]: twin.exists ? "joined" : "moved" };
    const merges = { ...copy.merges, ...twin.get("merges"), ...mark };
    transaction.set(twin.ref, { ...(twin.data() ?? copy), merges });
    transaction.delete(snapshot.ref);
  });
}

/** Gives back the follows that a merge moved. Whoever followed both does so again. */
export function stepsReturningFollows(db, { mergeId, ...move }) {
  return followSteps(db, move, (transaction, { snapshot, twin, copy }) => {
    const { [mergeId]: mark, ...merges } = copy.merges ?? {};
    if (!mark) return;

    if (!twin.exists) transaction.set(twin.ref, { ...copy, merges });
    if (Object.values(copy.merges).includes("joined")) transaction.update(snapshot.ref, { merges });
    else transaction.delete(snapshot.ref);
  });
}
