import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";
import { SECOND } from "../../functions/domain/time.js";
import { refreshLeaderboards } from "../../functions/storage/leaderboards/refresh.js";
import { fillWithDemoData } from "../demo/index.js";
import { adminContextOf } from "../emulators/adminContext.js";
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
    console.log(`  ${role.padEnd(14)} ${email.padEnd(27)} ${password}`);
  }
}

async function startFilledEmulators(host) {
  const emulators = await startEmulators(DEV_SUITE, { host });
  console.log("Filling the emulators with demo data…");
  await fillWithDemoData(DEV_SUITE);
  return emulators;
}

// The emulators run no scheduled function.
function refreshLeaderboardsRegularly() {
  const context = adminContextOf(DEV_SUITE);
  setInterval(() => refreshLeaderboards(context).catch(console.error), 20 * SECOND).unref();
}

await runCommand(async () => {
  const { values } = parseArgs({ options: { phone: { type: "boolean" } } });
  const phoneHost = values.phone ? networkAddress() : undefined;
  // The file stand-in signs addresses that the phone must be able to reach.
  process.env.STAND_INS_PUBLIC_HOST = phoneHost ?? LOOPBACK;

  console.log("Starting the emulators and Expo…");
  const [emulators, expo] = await Promise.all([
    startFilledEmulators(phoneHost ? "0.0.0.0" : LOOPBACK),
    startExpo(DEV_SUITE, { phoneHost }),
  ]);
  reloadFunctionsOnChange();
  refreshLeaderboardsRegularly();
  printWelcome({ previewUrl: expo.previewUrl, phoneHost, logFile: emulators.logFile });
  return Promise.race([emulators.exited, expo.exited]);
});
