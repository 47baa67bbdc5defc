import { runCommand } from "../emulators/processes.js";
import { checkBundles } from "../release/bundles.js";
import { checkNativeProjects } from "../release/nativeProjects.js";
import { checkServer } from "../release/server.js";

await runCommand(async () => {
  for (const check of [checkNativeProjects, checkServer, checkBundles]) {
    console.log(`ok  ${await check()}`);
  }
});
