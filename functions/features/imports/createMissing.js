const STEPS_PER_TRANSACTION = 200;

/**
 * Calls `create(store, steps)` for the steps whose document does not exist yet, a few hundred in
 * each transaction. An import that is cut off leaves whole entities, and the next one adds the rest.
 */
export async function createMissing(db, collection, steps, create) {
  const outcomes = [];
  for (let start = 0; start < steps.length; start += STEPS_PER_TRANSACTION) {
    const chunk = steps.slice(start, start + STEPS_PER_TRANSACTION);
    const outcome = await db.runTransaction(async (writer) => {
      const snapshots = await writer.getAll(
        ...chunk.map(({ id }) => db.collection(collection).doc(id)),
      );
      const missing = chunk.filter((step, index) => !snapshots[index].exists);
      return create({ db, writer }, missing);
    });
    outcomes.push(outcome);
  }
  return outcomes;
}
