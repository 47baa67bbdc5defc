import { readFile } from "node:fs/promises";
import { LOOPBACK, TEST_SUITE } from "../../dev/emulators/suites.js";
import { httpBytes } from "../../dev/httpBytes.js";
import { DAY } from "../../functions/domain/time.js";
import { entitlementRef, writeGrant } from "../../functions/lib/entitlements.js";

const EMULATOR_URL = `http://${LOOPBACK}:${TEST_SUITE.ports.firestore}`;

const documentsOf = (projectId) => `projects/${projectId}/databases/(default)/documents`;

async function askEmulator(method, path, data) {
  const { status, body } = await httpBytes(`${EMULATOR_URL}/${path}`, {
    method,
    headers: { authorization: "Bearer owner" },
    bytes: JSON.stringify(data),
  });
  if (status !== 200) throw new Error(`${method} ${path}: ${body}`);
  return JSON.parse(body);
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

export async function loadRules(projectId) {
  const rules = { files: [{ content: await readFile("firestore.rules", "utf8") }] };
  await askEmulator("PUT", `emulator/v1/projects/${projectId}:securityRules`, { rules });
}

/** Gives a user a month's subscription, with no store involved. */
export async function subscribe({ db, now }, userId) {
  const grant = { planId: "monthly", expiresAt: now() + 30 * DAY };
  await db.runTransaction(async (transaction) => {
    const entitlement = await transaction.get(entitlementRef(db, userId));
    writeGrant(transaction, entitlement, { grantId: "test", grant, now: now() });
  });
}
