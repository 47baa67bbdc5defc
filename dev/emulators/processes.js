import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { OFFLINE_ENVIRONMENT } from "./environment.js";

export const ROOT = fileURLToPath(new URL("../..", import.meta.url));

/** Something that the person at the terminal can put right. It is printed as one sentence. */
export class SetupProblem extends Error {}

const cleanUps = [];

export function onExit(cleanUp) {
  cleanUps.push(cleanUp);
}

/** Starts a program in a process group of its own, which ends when the command does. */
export function startProgram(command, parameters, { env, ...options } = {}) {
  const child = spawn(command, parameters, {
    cwd: ROOT,
    stdio: ["ignore", "inherit", "inherit"],
    detached: true,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...env },
    ...options,
  });
  const exited = once(child, "exit").then(([exitCode]) => exitCode ?? 1);

  async function stop() {
    if (child.exitCode !== null || child.signalCode !== null) return;
    process.kill(-child.pid, "SIGINT");
    await exited;
  }

  onExit(stop);
  return { child, exited, stop };
}

/** Starts a program that a package of this project provides. */
export function startTool(name, parameters, options = {}) {
  // Compiling and rendering make short-lived objects, which a larger young generation collects less often.
  const NODE_OPTIONS = `${process.env.NODE_OPTIONS ?? ""} --max-semi-space-size=64`;
  const env = { NODE_OPTIONS, ...options.env };
  return startProgram(`${ROOT}node_modules/.bin/${name}`, parameters, { ...options, env });
}

/** Runs a command to its end or to Ctrl-C, then stops all that it started. */
export async function runCommand(main) {
  const interrupted = new Promise((resolve) => {
    for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => resolve(130));
  });
  const finished = main().catch((error) => {
    const isMistyped = String(error.code).startsWith("ERR_PARSE_ARGS");
    console.error(error instanceof SetupProblem || isMistyped ? error.message : error);
    return 1;
  });
  const exitCode = await Promise.race([finished, interrupted]);
  while (cleanUps.length > 0) await cleanUps.pop()();
  process.exit(exitCode ?? 0);
}
