import assert from "node:assert/strict";
import { cp, readFile, symlink } from "node:fs/promises";
import path from "node:path";
import { ROOT } from "../emulators/processes.js";
import { runExpo, scratchFolder } from "./scratch.js";

const PREBUILD_INPUTS = [
  "package.json",
  "app.config.js",
  "assets",
  "plugins",
  "dev/package.json",
  "dev/app.config.js",
];
const CRASHLYTICS_FILES = [
  "android/build.gradle",
  "android/app/build.gradle",
  "android/app/src/main/AndroidManifest.xml",
  "ios/Podfile",
  "ios/Tribunetta/AppDelegate.swift",
];

async function filesWithCrashlytics(projectFolder) {
  await runExpo(["prebuild", projectFolder, "--no-install"]);
  const texts = await Promise.all(
    CRASHLYTICS_FILES.map((file) => readFile(path.join(projectFolder, file), "utf8")),
  );
  return CRASHLYTICS_FILES.filter((file, index) =>
    /crashlytics|FirebaseApp\.configure/i.test(texts[index]),
  );
}

export async function checkNativeProjects() {
  const folder = await scratchFolder();
  for (const input of PREBUILD_INPUTS) {
    await cp(path.join(ROOT, input), path.join(folder, input), { recursive: true });
  }
  await symlink(path.join(ROOT, "node_modules"), path.join(folder, "node_modules"));

  assert.deepEqual(await filesWithCrashlytics(folder), CRASHLYTICS_FILES);
  assert.deepEqual(await filesWithCrashlytics(path.join(folder, "dev")), []);
  return "Crashlytics is in both native projects, and not in the dev entry point's";
}
