import { writeFile } from "node:fs/promises";
import path from "node:path";
import { runCommand, SetupProblem } from "../emulators/processes.js";
import { startEmulators } from "../emulators/startEmulators.js";
import { TEST_SUITE } from "../emulators/suites.js";
import { replaySeason } from "../replay/replaySeason.js";
import { readSeasonFile } from "../replay/seasonFile.js";

await runCommand(async () => {
  // npm runs a script in the project's root, and names the folder that it was called from.
  const paths = process.argv
    .slice(2)
    .map((given) => path.resolve(process.env.INIT_CWD ?? "", given));
  if (paths.length !== 2) throw new SetupProblem("Usage: npm run replay -- SEASON.json OUT.json");
  const [seasonPath, outcomePath] = paths;
  const season = await readSeasonFile(seasonPath);

  await startEmulators(TEST_SUITE);
  console.log(`Entering ${season.name} ${season.season}…`);
  const outcome = await replaySeason(TEST_SUITE, season);
  await writeFile(outcomePath, `${JSON.stringify(outcome, null, 2)}\n`);
  console.log(`Wrote ${outcomePath}`);
});
