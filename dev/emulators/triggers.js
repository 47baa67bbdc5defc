import { LOOPBACK } from "./suites.js";

/** Runs bulk writes that must not reach the Functions emulator, which drains triggers slowly. */
export async function withoutTriggers(suite, write) {
  const hub = `http://${LOOPBACK}:${suite.ports.hub}/functions`;
  await fetch(`${hub}/disableBackgroundTriggers`, { method: "PUT" });
  try {
    return await write();
  } finally {
    await fetch(`${hub}/enableBackgroundTriggers`, { method: "PUT" });
  }
}
