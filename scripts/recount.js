import { formatProblemOf, readDataFormat } from "../functions/lib/dataFormat.js";
import { connectToProject } from "./connectToProject.js";
import { findDifferences } from "./recount/findDifferences.js";
import { repairDifferences } from "./recount/repairDifferences.js";

function describe(difference) {
  const { path, field, matchId, competitionId, rankedId, sourcePath, gonePath, twinPath } =
    difference;
  if (gonePath) return `${path} refers to ${gonePath}, which is gone`;
  if (twinPath) return `${path} is the same fixture as ${twinPath}`;
  if (field) return `${path} has a missing or wrong "${field}"`;
  if (matchId) return `${path} is wrong about match ${matchId}`;
  if (competitionId) return `${path} is wrong about the rules of competition ${competitionId}`;
  if (rankedId) return `${path} is wrong about the players of competition ${rankedId}`;
  return `${path} does not sum up ${sourcePath}`;
}

async function recountProject({ db }, { shouldRepair }) {
  const problem = formatProblemOf(await readDataFormat(db));
  if (problem) throw new Error(problem);

  const differences = await findDifferences(db);
  for (const difference of differences) console.log(describe(difference));
  if (differences.length === 0) console.log("Every score, table and total equals the recount.");

  const lost = differences.filter(({ isLost }) => isLost);
  const repairableCount = differences.length - lost.length;
  if (repairableCount > 0 && shouldRepair) {
    await repairDifferences(db, differences);
    console.log(`Differences repaired: ${repairableCount}.`);
  } else if (repairableCount > 0) {
    console.log(`Differences found: ${repairableCount}. Run again with --mend to put them right.`);
    process.exitCode = 1;
  }
  if (lost.length > 0) {
    const paths = [...new Set(lost.map(({ path }) => path))];
    console.log(`Correct these by hand, or restore them from a backup: ${paths.join(", ")}.`);
    process.exitCode = 2;
  }
}

const [projectId, ...options] = process.argv.slice(2);
const shouldRepair = options.includes("--mend");
if (!projectId || projectId.startsWith("-") || options.some((option) => option !== "--mend")) {
  console.error("Usage: node scripts/recount.js PROJECT_ID [--mend]");
  process.exit(2);
}

try {
  await recountProject(connectToProject(projectId), { shouldRepair });
} catch (error) {
  console.error(`The recount stopped. ${error.message}`);
  process.exitCode = 2;
}
