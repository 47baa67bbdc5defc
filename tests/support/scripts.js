import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { adminEnvironmentOf } from "../../dev/emulators/environment.js";
import { TEST_SUITE } from "../../dev/emulators/suites.js";

/** Runs an operator's script on a test server's project. It rejects unless the exit code is 0. */
export function runScript(server, name, ...words) {
  const parameters = [`scripts/${name}.js`, server.suite.projectId, ...words];
  return promisify(execFile)(process.execPath, parameters, { env: adminEnvironmentOf(TEST_SUITE) });
}
