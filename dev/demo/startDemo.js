import { startEmulators } from "../emulators/startEmulators.js";
import { fillWithDemoData } from "./index.js";

// For so little work, Java's optimising compiler takes more time than it saves.
const QUICK_START = { JAVA_TOOL_OPTIONS: "-XX:TieredStopAtLevel=1 -XX:+UseParallelGC -Xms1g" };

/** Starts the emulators and fills them. Gives the `emulators`, and what the `demo` is made of. */
export async function startDemo(suite, host) {
  const emulators = await startEmulators(suite, { host, env: QUICK_START });
  console.log("Filling the emulators with demo data…");
  return { emulators, demo: await fillWithDemoData(suite) };
}
