import { createWriteStream } from "node:fs";
import { mkdir, readFile, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { createInterface } from "node:readline";
import { requireFreePort, requireProgram } from "./prerequisites.js";
import { onExit, ROOT, SetupProblem, startProgram } from "./processes.js";
import { LOOPBACK } from "./suites.js";

// The Firebase CLI takes the folder of its config file for the project, so the file goes there.
async function writeConfig({ projectId, ports }, { host, source, projectFolder }) {
  const storeConfig = JSON.parse(await readFile(path.join(ROOT, "firebase.json"), "utf8"));
  const config = {
    ...storeConfig,
    functions: { ...storeConfig.functions, source },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.websocket },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK, port: ports.hub },
      logging: { host: LOOPBACK, port: ports.logging },
      eventarc: { host: LOOPBACK, port: ports.eventarc },
      tasks: { host: LOOPBACK, port: ports.tasks },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  const file = path.join(projectFolder, `.firebase.${projectId}.json`);
  await writeFile(file, JSON.stringify(config));
  onExit(() => rm(file, { force: true }));
  return file;
}

async function untilItPrints(readyText, { child, exited }, logFile) {
  const log = createWriteStream(logFile);
  child.stdout.pipe(log, { end: false });
  child.stderr.pipe(log, { end: false });
  const ready = new Promise((resolve) => {
    createInterface(child.stdout).on(
      "line",
      (line) => line.includes(readyText) && resolve("ready"),
    );
  });
  if ((await Promise.race([ready, exited])) !== "ready") {
    throw new SetupProblem(`The emulators did not start: see ${logFile}.`);
  }
}

/** Starts the Auth, Firestore and Functions emulators, and the server of the stand-ins. */
export async function startEmulators(
  suite,
  { host = LOOPBACK, source = "dev/functions", projectFolder = ROOT, env } = {},
) {
  requireProgram("java");
  const firebase = requireProgram("firebase");
  for (const port of Object.values(suite.ports)) await requireFreePort(port, host);

  const folder = path.join(ROOT, ".firebase", suite.projectId);
  await mkdir(folder, { recursive: true });
  const configFile = await writeConfig(suite, { host, source, projectFolder });
  const options = {
    cwd: folder,
    stdio: ["ignore", "pipe", "pipe"],
    env: { FUNCTIONS_DISCOVERY_TIMEOUT: "60", ...env },
  };

  const standInsEntry = path.join(ROOT, "dev/standIns/server.js");
  const standIns = startProgram(
    process.execPath,
    [standInsEntry, host, suite.ports.standIns],
    options,
  );
  const selection = ["--only", "auth,firestore,functions", "--project", suite.projectId];
  const emulators = startProgram(
    firebase,
    ["emulators:start", ...selection, "--config", configFile],
    options,
  );
  const logFile = path.join(folder, "emulators.log");
  await Promise.all([
    untilItPrints("Stand-ins ready", standIns, path.join(folder, "stand-ins.log")),
    untilItPrints("All emulators ready", emulators, logFile),
  ]);
  const stop = () => Promise.all([emulators.stop(), standIns.stop()]);
  return { logFile, exited: emulators.exited, stop };
}
