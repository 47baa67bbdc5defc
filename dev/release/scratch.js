import { execFile } from "node:child_process";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { OFFLINE_ENVIRONMENT } from "../emulators/environment.js";
import { onExit, ROOT } from "../emulators/processes.js";

/** An empty folder that is removed when the command ends. */
export async function scratchFolder() {
  const folder = await mkdtemp(path.join(tmpdir(), "tribunetta-"));
  onExit(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

export function run(command, parameters, { cwd = ROOT, env = OFFLINE_ENVIRONMENT } = {}) {
  const running = promisify(execFile)(command, parameters, {
    cwd,
    env: { ...process.env, ...env },
  });
  onExit(() => running.child.kill());
  return running;
}

export function runExpo(parameters) {
  return run(`${ROOT}node_modules/.bin/expo`, parameters);
}
