import path from "node:path";
import { sumOf } from "../../functions/domain/stats/arithmetic.js";
import { runCommand, SetupProblem } from "../emulators/processes.js";
import { FIRST_MEASURED_MATCHDAY, measureEleven } from "../replay/measureEleven.js";
import { readSeasonFile } from "../replay/seasonFile.js";

await runCommand(async () => {
  const names = process.argv.slice(2);
  if (names.length !== 1) throw new SetupProblem("Usage: npm run -s measure-eleven -- SEASON.json");
  const season = await readSeasonFile(path.resolve(process.env.INIT_CWD ?? "", names[0]));

  const counts = measureEleven(season);
  const scope = `line-ups from matchday ${FIRST_MEASURED_MATCHDAY}`;
  if (counts.length === 0) throw new SetupProblem(`The season has too few ${scope}.`);

  const meanOf = (method) => (sumOf(counts, (count) => count[method]) / counts.length).toFixed(2);
  console.log(`Starters named, of 11, in ${counts.length} ${scope}`);
  console.log(`The likely eleven:     ${meanOf("likely")}`);
  console.log(`The same as last time: ${meanOf("sameAsLast")}`);
});
