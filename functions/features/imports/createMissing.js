import { chunksOf } from "../../domain/chunks.js";
import { commitTransaction } from "../../lib/commit.js";

const STEPS_PER_TRANSACTION = 200;

/**
 * Calls `create(store, steps)` for the steps whose document does not exist yet, a few hundred in
 * each transaction. An import that is cut off leaves whole entities, and the next one adds the rest.
 */
export async function createMissing(context, collection, steps, create) {
  for (const chunk of chunksOf(steps, STEPS_PER_TRANSACTION)) {
    const references = chunk.map(({ id }) => context.db.collection(collection).doc(id));
    await commitTransaction(context, async (store) => {
      const snapshots = await store.reader.getAll(...references);
      const missing = chunk.filter((step, index) => !snapshots[index].exists);
      await create(store, missing);
    });
  }
}
