import { readFile } from "node:fs/promises";
import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { setLogLevel } from "firebase/firestore";
import { adminContextOf } from "../../dev/emulators/adminContext.js";
import { LOOPBACK, TEST_SUITE } from "../../dev/emulators/suites.js";
import { randomId } from "./league.js";

const CLAIMS = {
  guest: { firebase: { sign_in_provider: "anonymous" } },
  reader: { email: "reader@tribunetta.test" },
  subscriber: { email: "subscriber@tribunetta.test" },
  owner: { email: "owner@tribunetta.test", role: "editor" },
  otherEditor: { email: "editor@tribunetta.test", role: "editor" },
};

export const EVERYONE = ["stranger", ...Object.keys(CLAIMS)];

// The library logs each refusal, and these tests ask for hundreds.
setLogLevel("silent");

async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== "permission-denied") throw error;
    return false;
  }
}

/**
 * The real rules on an empty project, for the tests of one file. Each actor's name is their user
 * id, and `as[name]` is the database as they reach it.
 */
export function withRules() {
  let environment;
  const as = {};
  const projectId = `demo-${randomId()}`;
  const { db } = adminContextOf({ ...TEST_SUITE, projectId });
  const store = (path, data) => db.doc(path).set(data);

  /** The names of the actors for whom `attempt(db, name)` is allowed. */
  async function whoMay(attempt) {
    const verdicts = await Promise.all(EVERYONE.map((name) => isAllowed(attempt(as[name], name))));
    return EVERYONE.filter((_, index) => verdicts[index]);
  }

  beforeAll(async () => {
    const rules = await readFile("firestore.rules", "utf8");
    environment = await initializeTestEnvironment({
      projectId,
      firestore: { host: LOOPBACK, port: TEST_SUITE.ports.firestore, rules },
    });
    as.stranger = environment.unauthenticatedContext().firestore();
    for (const [name, claims] of Object.entries(CLAIMS)) {
      as[name] = environment.authenticatedContext(name, claims).firestore();
    }
  });

  beforeEach(() => environment.clearFirestore());
  afterAll(() => environment.cleanup());

  return { projectId, as, store, whoMay };
}
