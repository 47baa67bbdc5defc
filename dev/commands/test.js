import { execFileSync } from "node:child_process";
import { readdirSync } from "node:fs";
import { startDemo } from "../demo/startDemo.js";
import { requireChromium } from "../emulators/prerequisites.js";
import { ROOT, runCommand, SetupProblem, startTool } from "../emulators/processes.js";
import { startEmulators } from "../emulators/startEmulators.js";
import { startExpo } from "../emulators/startExpo.js";
import { TEST_SUITE } from "../emulators/suites.js";

// Java's default collector spends processor time on keeping its pauses short, which no test needs.
const EMULATOR_ENVIRONMENT = { JAVA_TOOL_OPTIONS: "-XX:+UseParallelGC -Xms2g" };

const patterns = process.argv.slice(2);

function jestFiles() {
  const parameters = ["--listTests", "--json", ...patterns];
  const options = { cwd: ROOT, stdio: "pipe" };
  return JSON.parse(execFileSync(`${ROOT}node_modules/.bin/jest`, parameters, options));
}

function browserFiles() {
  const isWanted = (file) => patterns.some((pattern) => new RegExp(pattern, "i").test(file));
  return readdirSync(`${ROOT}tests/browser`)
    .filter((name) => name.endsWith(".spec.js"))
    .map((name) => `tests/browser/${name}`)
    .filter((file) => patterns.length === 0 || isWanted(file));
}

function isPlainUnitTest(file) {
  return !file.startsWith(`${ROOT}tests/`) && !file.endsWith(".phone.test.js");
}

async function runJest(files) {
  if (files.every(isPlainUnitTest)) return startTool("jest", patterns).exited;

  const emulators = await startEmulators(TEST_SUITE, { env: EMULATOR_ENVIRONMENT });
  const exitCode = await startTool("jest", patterns).exited;
  await emulators.stop();
  return exitCode;
}

// Storing the demo beside all that Jest left would take minutes, so it gets new emulators.
async function runBrowserTests(files, chromiumPath) {
  await Promise.all([startExpo(TEST_SUITE), startDemo(TEST_SUITE)]);
  return startTool("playwright", ["test", ...files], { env: { CHROMIUM_PATH: chromiumPath } })
    .exited;
}

await runCommand(async () => {
  const forJest = jestFiles();
  const forBrowser = browserFiles();
  if (forJest.length + forBrowser.length === 0) {
    throw new SetupProblem(`No test file matches ${patterns.join(" or ")}.`);
  }
  const needsBrowser = forBrowser.length > 0;
  const chromiumPath = needsBrowser && requireChromium();

  const jestExitCode = forJest.length > 0 ? await runJest(forJest) : 0;
  const browserExitCode = needsBrowser ? await runBrowserTests(forBrowser, chromiumPath) : 0;
  return jestExitCode || browserExitCode;
});
