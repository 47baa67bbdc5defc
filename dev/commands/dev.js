import { mkdir, writeFile } from "node:fs/promises";
import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";
import { MINUTE, SECOND } from "../../functions/domain/time.js";
import { refreshLeaderboards } from "../../functions/storage/leaderboards/refresh.js";
import { sampleChatOf, sampleComunicatoOf } from "../demo/inbox.js";
import { playOneMinute } from "../demo/liveMatches.js";
import { startDemo } from "../demo/startDemo.js";
import { ROOT, runCommand, SetupProblem } from "../emulators/processes.js";
import { startExpo } from "../emulators/startExpo.js";
import { DEV_SUITE, LOOPBACK } from "../emulators/suites.js";
import { reloadFunctionsOnChange } from "../emulators/watchFunctions.js";
import { LOGINS } from "../logins.js";

const SAMPLES_FOLDER = `${ROOT}dev/samples`;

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
  console.log(`  Server log  ${logFile}`);
  console.log(`  Samples     chat.txt and comunicato.txt in ${SAMPLES_FOLDER}`);
  console.log(`              As the desk, paste or pick one in Redazione → In arrivo.\n`);
  for (const [role, { email, password }] of Object.entries(LOGINS)) {
    console.log(`  ${role.padEnd(14)} ${email.padEnd(27)} ${password}`);
  }
}

async function writeSamples({ region }) {
  await mkdir(SAMPLES_FOLDER, { recursive: true });
  await writeFile(`${SAMPLES_FOLDER}/chat.txt`, sampleChatOf(region));
  await writeFile(`${SAMPLES_FOLDER}/comunicato.txt`, sampleComunicatoOf(region));
}

function keepDemoGoing({ context, users }) {
  setInterval(() => playOneMinute(context, users.desk).catch(console.error), MINUTE);
  // The emulators run no scheduled function.
  setInterval(() => refreshLeaderboards(context).catch(console.error), 20 * SECOND);
}

await runCommand(async () => {
  const { values } = parseArgs({ options: { phone: { type: "boolean" } } });
  const phoneHost = values.phone ? networkAddress() : undefined;
  // The file stand-in signs addresses that the phone must be able to reach.
  process.env.STAND_INS_PUBLIC_HOST = phoneHost ?? LOOPBACK;

  console.log("Starting the emulators and Expo…");
  const [{ emulators, demo }, expo] = await Promise.all([
    startDemo(DEV_SUITE, phoneHost ? "0.0.0.0" : LOOPBACK),
    startExpo(DEV_SUITE, { phoneHost }),
  ]);
  await writeSamples(demo);
  reloadFunctionsOnChange();
  keepDemoGoing(demo);
  printWelcome({ previewUrl: expo.previewUrl, phoneHost, logFile: emulators.logFile });
  return Promise.race([emulators.exited, expo.exited]);
});
