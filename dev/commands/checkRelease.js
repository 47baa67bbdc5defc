import { runCommand } from "../emulators/processes.js";
import { checkBundles } from "../release/bundles.js";
import { checkNativeProjects } from "../release/nativeProjects.js";
import { checkServer } from "../release/server.js";

await runCommand(async () => {
  const findings = await Promise.all([checkNativeProjects(), checkServer(), checkBundles()]);
  for (const finding of findings) console.log(`ok  ${finding}`);
});
