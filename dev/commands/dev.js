import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";
import { fillWithDemoData } from "../demo/index.js";
import { runCommand, SetupProblem } from "../emulators/processes.js";
import { startEmulators } from "../emulators/startEmulators.js";
import { startExpo } from "../emulators/startExpo.js";
import { DEV_SUITE, LOOPBACK } from "../emulators/suites.js";
import { reloadFunctionsOnChange } from "../emulators/watchFunctions.js";
import { LOGINS } from "../logins.js";

function networkAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  const found = addresses.find(({ family, internal }) => family === "IPv4" && !internal);
  if (!found) throw new SetupProblem("--phone needs this computer to be on a network.");
  return found.address;
}

function printWelcome({ previewUrl, phoneHost, logFile }) {
  const onPhone = phoneHost
    ? `open exp://${phoneHost}:${DEV_SUITE.ports.expo} in Expo Go`
    : 'run "npm run dev -- --phone", which opens the emulators to your network';
  console.log(`\nTribunetta is running. Ctrl-C stops it.\n`);
  console.log(`  Preview     ${previewUrl}`);
  console.log(`  On a phone  ${onPhone}`);
  console.log(`  Server log  ${logFile}\n`);
  for (const [role, { email, password }] of Object.entries(LOGINS)) {
    console.log(`  ${role.padEnd(11)} ${email.padEnd(27)} ${password}`);
  }
}

await runCommand(async () => {
  const { values } = parseArgs({ options: { phone: { type: "boolean" } } });
  const phoneHost = values.phone ? networkAddress() : undefined;
  // The file stand-in signs addresses that the phone must be able to reach.
  process.env.STAND_INS_PUBLIC_HOST = phoneHost ?? LOOPBACK;

  console.log("Starting the emulators…");
  const emulators = await startEmulators(DEV_SUITE, { host: phoneHost ? "0.0.0.0" : LOOPBACK });
  console.log("Filling them with demo data, and starting Expo…");
  const [expo] = await Promise.all([
    startExpo(DEV_SUITE, { phoneHost }),
    fillWithDemoData(DEV_SUITE),
  ]);
  reloadFunctionsOnChange();
  printWelcome({ previewUrl: expo.previewUrl, phoneHost, logFile: emulators.logFile });
  return Promise.race([emulators.exited, expo.exited]);
});
