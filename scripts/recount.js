import { connectToProject } from "./connectToProject.js";
import { findDifferences } from "./recount/findDifferences.js";
import { repairDifferences } from "./recount/repairDifferences.js";

function describe({ path, matchId, competitionId, sourcePath }) {
  if (matchId) return `${path} is wrong about match ${matchId}`;
  if (competitionId) return `${path} is wrong about the rules of competition ${competitionId}`;
  return `${path} does not sum up ${sourcePath}`;
}

async function recountProject({ db }, shouldRepair) {
  const differences = await findDifferences(db);
  for (const difference of differences) console.log(describe(difference));

  if (differences.length === 0) {
    console.log("Every score, table and total equals the recount.");
  } else if (shouldRepair) {
    await repairDifferences(db, differences);
    console.log(`Differences repaired: ${differences.length}.`);
  } else {
    console.log(
      `Differences found: ${differences.length}. Run again with --mend to put them right.`,
    );
    process.exitCode = 1;
  }
}

const [projectId, ...options] = process.argv.slice(2);
const shouldRepair = options.includes("--mend");
if (!projectId || projectId.startsWith("-") || options.some((option) => option !== "--mend")) {
  console.error("Usage: node scripts/recount.js PROJECT_ID [--mend]");
  process.exit(2);
}

try {
  await recountProject(connectToProject(projectId), shouldRepair);
} catch (error) {
  console.error(`The recount stopped. ${error.message}`);
  process.exitCode = 2;
}
