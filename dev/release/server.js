import assert from "node:assert/strict";
import { cp, writeFile } from "node:fs/promises";
import path from "node:path";
import { SECRET_NAMES } from "../../functions/settings.js";
import { adminContextOf } from "../emulators/adminContext.js";
import { ROOT } from "../emulators/processes.js";
import { createRemoteReader } from "../emulators/remoteUsers.js";
import { startEmulators } from "../emulators/startEmulators.js";
import { standInsUrlOf, TEST_SUITE } from "../emulators/suites.js";
import { aShopper } from "../standIns/store/shopper.js";
import { run, scratchFolder } from "./scratch.js";
import { REQUIRED_SERVER_SETTINGS } from "./serverSettings.js";

// Its ports follow the tests' ten, so that CI can run both at once.
const RELEASE_SUITE = {
  projectId: "demo-tribunetta-release",
  ports: Object.fromEntries(
    Object.entries(TEST_SUITE.ports).map(([name, port]) => [name, port + 10]),
  ),
};

function writeSettings(file, entries) {
  return writeFile(file, entries.map(([name, value]) => `${name}=${value}\n`).join(""));
}

/** Copies functions/ alone, without this machine's settings, and installs it as a deploy does. */
async function installCopy() {
  const projectFolder = await scratchFolder();
  const copy = path.join(projectFolder, "functions");
  const filter = (source) => !/^(node_modules|\..*)$/.test(path.basename(source));
  await cp(path.join(ROOT, "functions"), copy, { recursive: true, filter });
  await run("npm", ["ci", "--omit=dev", "--prefer-offline"], { cwd: copy, env: {} });

  const plain = Object.entries(REQUIRED_SERVER_SETTINGS).filter(
    ([name]) => !SECRET_NAMES.includes(name),
  );
  const secrets = SECRET_NAMES.map((name) => [name, REQUIRED_SERVER_SETTINGS[name] ?? "none"]);
  await writeSettings(path.join(copy, ".env"), plain);
  await writeSettings(path.join(copy, ".secret.local"), secrets);
  for (const file of ["firestore.rules", "firestore.indexes.json"]) {
    await cp(path.join(ROOT, file), path.join(projectFolder, file));
  }
  return projectFolder;
}

export async function checkServer() {
  await startEmulators(RELEASE_SUITE, { projectFolder: await installCopy(), source: "functions" });
  const context = adminContextOf(RELEASE_SUITE);
  const reader = await createRemoteReader(RELEASE_SUITE, context);

  const shopper = aShopper(`${standInsUrlOf(RELEASE_SUITE)}/store`);
  const transaction = await shopper.payAtStore({ productId: "monthly" });
  await assert.rejects(reader.call("billing.confirmPurchase", transaction), {
    code: "failed-precondition",
  });
  assert.equal((await context.db.doc(`entitlements/${reader.id}`).get()).exists, false);
  return "functions/ installs alone from its lockfile, runs, and refuses a stand-in's transaction";
}
