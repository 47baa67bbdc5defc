import { TRUTH_SCHEMAS } from "../../functions/schemas/collections.js";
import { wrongFieldsOf } from "../../functions/schemas/damage.js";
import { readInPages } from "../readInPages.js";

const PAGE_SIZE = 300;

function damageIn(snapshot, schema) {
  const data = snapshot.data();
  return wrongFieldsOf(schema, data).map((field) => {
    const isLost = !schema.safeParse(data).success;
    return { path: snapshot.ref.path, field, isLost };
  });
}

/**
 * Holds every source of truth to its schema, and gives a `{ path, field, isLost }` for each field
 * that fails. Where nothing `isLost`, empty values make the document whole again.
 */
export async function findDamage(db) {
  const damage = [];
  for (const [collection, schema] of Object.entries(TRUTH_SCHEMAS)) {
    for await (const page of readInPages(db.collection(collection), PAGE_SIZE)) {
      damage.push(...page.flatMap((snapshot) => damageIn(snapshot, schema)));
    }
  }
  return damage;
}
