import { setTimeout as sleep } from "node:timers/promises";
import { SetupProblem, startTool } from "./processes.js";
import { LOOPBACK } from "./suites.js";

const START_CHECKS = 240;

async function readPageOnceUp(url) {
  for (let check = 0; check < START_CHECKS; check += 1) {
    const response = await fetch(url, { headers: { accept: "text/html" } }).catch(() => null);
    if (response?.ok) return response.text();
    await sleep(500);
  }
  throw new SetupProblem("Expo did not start: its own output above says why.");
}

/** Starts Expo on the dev entry point, and waits until the browser preview has been bundled. */
export async function startExpo(suite, { phoneHost, isQuiet = false } = {}) {
  const parameters = [
    "start",
    "dev",
    "--port",
    suite.ports.expo,
    phoneHost ? "--lan" : "--localhost",
  ];
  const env = {
    EXPO_PUBLIC_EMULATOR_PROJECT: suite.projectId,
    EXPO_PUBLIC_EMULATOR_HOST: phoneHost ?? LOOPBACK,
    BROWSER: "none",
  };
  const stdio = ["ignore", isQuiet ? "ignore" : "inherit", "inherit"];
  const { exited } = startTool("expo", parameters, { env, stdio });

  const previewUrl = `http://localhost:${suite.ports.expo}`;
  const page = await readPageOnceUp(previewUrl);
  const [, bundlePath] = page.match(/<script src="([^"]+)"/);
  const bundle = await fetch(new URL(bundlePath.replaceAll("&amp;", "&"), previewUrl));
  await bundle.arrayBuffer();
  return { previewUrl, exited };
}
