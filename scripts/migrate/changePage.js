import pMap from "p-map";
import { TRUTH_SCHEMAS } from "../../functions/schemas/collections.js";
import { wrongFieldsOf } from "../../functions/schemas/damage.js";

const DOCUMENTS_AT_ONCE = 20;

function explain(error, snapshot) {
  if (error.damage) return `${error.damage.path} has a missing or wrong "${error.damage.field}".`;

  const schema = TRUTH_SCHEMAS[snapshot.ref.parent.id];
  const fields = schema ? wrongFieldsOf(schema, snapshot.data()) : [];
  const hint = fields.length > 0 ? ` Look at these fields: ${fields.join(", ")}.` : "";
  return `${snapshot.ref.path} cannot be changed: ${error.message}${hint}`;
}

/** Runs a step's `change` on each snapshot of a page, and gives the batch of all that it wrote. */
export async function changePage(db, page, change) {
  const batch = db.batch();
  const readings = new Map();

  async function read(path) {
    if (!readings.has(path)) readings.set(path, db.doc(path).get());
    return (await readings.get(path)).data() ?? null;
  }

  async function changeDocument(snapshot) {
    try {
      await change(snapshot, { db, batch, read });
    } catch (cause) {
      throw new Error(`${explain(cause, snapshot)} Put that right and run it again.`, { cause });
    }
  }

  await pMap(page, changeDocument, { concurrency: DOCUMENTS_AT_ONCE });
  return batch;
}
