import { chunksOf } from "../domain/chunks.js";

const WRITES_PER_BATCH = 400;

function refreshAll(context, refreshes) {
  return Promise.all([...refreshes.values()].map((refresh) => refresh(context)));
}

/**
 * Calls `write(store)`, commits what it wrote, and then refreshes what that made stale. The store
 * is the context with a `reader`, a `writer` and `refreshAfterCommit(path, refresh)`, which the
 * functions in storage/ call as they write. Each path is refreshed once.
 */
async function commit(context, runAtomically, write) {
  const { result, refreshes } = await runAtomically(async (reader, writer) => {
    // Made for each attempt, since Firestore may run a transaction again.
    const refreshes = new Map();
    const refreshAfterCommit = (path, refresh) => refreshes.set(path, refresh);
    const result = await write({ ...context, reader, writer, refreshAfterCommit });
    return { result, refreshes };
  });
  if (context.joinedRefreshes) {
    for (const [path, refresh] of refreshes) context.joinedRefreshes.set(path, refresh);
  } else {
    await refreshAll(context, refreshes);
  }
  return result;
}

/** Runs `work(context)`, and only then refreshes what its many commits made stale, each path once. */
export async function withRefreshesJoined(context, work) {
  const joinedRefreshes = new Map();
  const result = await work({ ...context, joinedRefreshes });
  await refreshAll(context, joinedRefreshes);
  return result;
}

/** Runs `write(store)` in a transaction, which is the store's `reader` and its `writer`. */
export function commitTransaction(context, write) {
  function inTransaction(work) {
    return context.db.runTransaction((transaction) => work(transaction, transaction));
  }

  return commit(context, inTransaction, write);
}

/** Runs `write(store)` with a batch as the store's `writer`. What it reads is not locked. */
export function commitBatch(context, write) {
  async function inBatch(work) {
    const batch = context.db.batch();
    const outcome = await work(context.db, batch);
    await batch.commit();
    return outcome;
  }

  return commit(context, inBatch, write);
}

/** Calls `write(store, item)` for each item. The writes of one item always share a batch. */
export async function commitInBatches(context, items, write, itemsPerBatch = WRITES_PER_BATCH) {
  for (const chunk of chunksOf(items, itemsPerBatch)) {
    await commitBatch(context, async (store) => {
      for (const item of chunk) await write(store, item);
    });
  }
}
