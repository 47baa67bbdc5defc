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
const CRASHLYTICS = /crashlytics|FirebaseApp\.configure/i;
const CRASHLYTICS_FILES = [
  "android/build.gradle",
  "android/app/build.gradle",
  "android/app/src/main/AndroidManifest.xml",
  "ios/Podfile",
  "ios/Tribunetta/AppDelegate.swift",
];
const RELEASE_SETTINGS = [
  ["android/app/src/main/AndroidManifest.xml", /launchMode="singleTop"/],
  ["android/app/src/main/AndroidManifest.xml", /autoVerify="true"/],
  ["ios/Tribunetta/Tribunetta.entitlements", /applinks:/],
  ["android/app/build.gradle", /gms\.google-services.*firebase\.crashlytics/s],
  ["ios/Tribunetta/Info.plist", /UIApplicationSceneManifest/],
  ["ios/Tribunetta/Info.plist", /NSCameraUsageDescription<\/key>\s*<string>Tribunetta/],
  ["ios/Tribunetta/Info.plist", /NSPhotoLibraryAddUsageDescription<\/key>\s*<string>Tribunetta/],
  ["ios/Tribunetta.xcodeproj/project.pbxproj", /SOURCEMAP_FILE/],
];

async function copyProject() {
  const folder = await scratchFolder();
  for (const input of PREBUILD_INPUTS) {
    await cp(path.join(ROOT, input), path.join(folder, input), { recursive: true });
  }
  await symlink(path.join(ROOT, "node_modules"), path.join(folder, "node_modules"));
  return folder;
}

export async function checkNativeProjects() {
  const folder = await copyProject();
  const read = (file) => readFile(path.join(folder, file), "utf8");
  await runExpo(["prebuild", folder, "--no-install"]);
  await runExpo(["prebuild", path.join(folder, "dev"), "--no-install"]);

  for (const file of CRASHLYTICS_FILES) {
    assert.match(await read(file), CRASHLYTICS, `${file} lacks Crashlytics.`);
    assert.doesNotMatch(await read(`dev/${file}`), CRASHLYTICS, `dev/${file} has Crashlytics.`);
  }
  for (const [file, setting] of RELEASE_SETTINGS) {
    assert.match(await read(file), setting, `${file} lacks ${setting}.`);
  }
  const manifest = await read("android/app/src/main/AndroidManifest.xml");
  assert.doesNotMatch(
    manifest,
    /READ_MEDIA_(IMAGES|VIDEO)/,
    "The app may only add to the gallery.",
  );
  return "Both native projects are set for release, and the dev entry point's have no Crashlytics";
}
