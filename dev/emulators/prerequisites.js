import { existsSync } from "node:fs";
import { createServer } from "node:net";
import path from "node:path";
import { SetupProblem } from "./processes.js";

const PROGRAMS = {
  firebase: "the Firebase CLI 14 (npm install --global firebase-tools@14)",
  java: "Java 17 or later, which the Firestore emulator runs on",
  chromium: "Chromium for the browser tests and the benchmark, or set CHROMIUM_PATH",
};

/** The full path of a program that the README names as a prerequisite. */
export function requireProgram(name) {
  const folders = process.env.PATH.split(path.delimiter);
  const found = folders.map((folder) => path.join(folder, name)).find(existsSync);
  if (!found) throw new SetupProblem(`"${name}" is not on your PATH: install ${PROGRAMS[name]}.`);
  return found;
}

export function requireChromium() {
  return process.env.CHROMIUM_PATH ?? requireProgram("chromium");
}

export function requireFreePort(port, host) {
  return new Promise((resolve, reject) => {
    const probe = createServer();
    probe.once("error", () => {
      reject(
        new SetupProblem(`Port ${port} is taken: stop the program that uses it and try again.`),
      );
    });
    probe.listen(port, host, () => probe.close(resolve));
  });
}
