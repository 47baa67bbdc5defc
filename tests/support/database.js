import { LOOPBACK, TEST_SUITE } from "../../dev/emulators/suites.js";
import { DAY } from "../../functions/domain/time.js";
import { entitlementRef, writeGrant } from "../../functions/lib/entitlements.js";

const EMULATOR_URL = `http://${LOOPBACK}:${TEST_SUITE.ports.firestore}`;

const documentsOf = (projectId) => `projects/${projectId}/databases/(default)/documents`;

async function askEmulator(method, path, body) {
  const response = await fetch(`${EMULATOR_URL}/${path}`, {
    method,
    headers: { authorization: "Bearer owner", connection: "close" },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${method} ${path}: ${await response.text()}`);
  return response.json();
}

/** Every document of a database, by path. The SDK has no query across all collections. */
export async function dumpDatabase(db) {
  const root = documentsOf(db.projectId);
  const structuredQuery = {
    from: [{ allDescendants: true }],
    select: { fields: [{ fieldPath: "__name__" }] },
  };
  const results = await askEmulator("POST", `v1/${root}:runQuery`, { structuredQuery });
  const references = results
    .filter(({ document }) => document)
    .map(({ document }) => db.doc(document.name.replace(root, "")));
  if (references.length === 0) return {};
  const snapshots = await db.getAll(...references);
  return Object.fromEntries(snapshots.map((snapshot) => [snapshot.ref.path, snapshot.data()]));
}

export function emptyProject(projectId) {
  return askEmulator("DELETE", `emulator/v1/${documentsOf(projectId)}`);
}

/** Gives a user a month's subscription, with no store involved. */
export async function subscribe({ db, now }, userId) {
  const grant = { planId: "monthly", expiresAt: now() + 30 * DAY };
  await db.runTransaction(async (transaction) => {
    const entitlement = await transaction.get(entitlementRef(db, userId));
    writeGrant(transaction, entitlement, { grantId: "test", grant, now: now() });
  });
}
