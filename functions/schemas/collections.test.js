import { readFileSync } from "node:fs";
import { DERIVED_COLLECTIONS, TRUTH_SCHEMAS } from "./collections.js";
import { expiry } from "./fields.js";

test("the TTL policies are on exactly the fields that the schemas call an expiry", () => {
  const { fieldOverrides } = JSON.parse(readFileSync("firestore.indexes.json", "utf8"));
  const policies = fieldOverrides
    .filter(({ ttl }) => ttl)
    .map(({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`);

  const expiries = Object.entries(TRUTH_SCHEMAS)
    .filter(([, schema]) => schema.shape.expiresAt === expiry)
    .map(([collection]) => `${collection}.expiresAt`);

  expect(policies.sort()).toEqual(expiries.sort());
});

test("docs/data.md has a row for each collection", () => {
  const page = readFileSync("docs/data.md", "utf8");

  const collections = [...Object.keys(TRUTH_SCHEMAS), ...DERIVED_COLLECTIONS];

  expect(collections.filter((name) => !page.includes(`${name}/`))).toEqual([]);
});
