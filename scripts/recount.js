import { connectToProject } from "./connectToProject.js";
import { findDifferences } from "./recount/findDifferences.js";
import { mendDifferences } from "./recount/mendDifferences.js";

function describe({ path, matchId, competitionId, sourcePath }) {
  if (matchId) return `${path} is wrong about match ${matchId}`;
  if (competitionId) return `${path} is wrong about the rules of competition ${competitionId}`;
  return `${path} does not sum up ${sourcePath}`;
}

async function recountProject({ db }, shouldMend) {
  const differences = await findDifferences(db);
  for (const difference of differences) console.log(describe(difference));

  if (differences.length === 0) {
    console.log("Every score, table and total equals the recount.");
  } else if (shouldMend) {
    await mendDifferences(db, differences);
    console.log(`Differences mended: ${differences.length}.`);
  } else {
    console.log(
      `Differences found: ${differences.length}. Run again with --mend to put them right.`,
    );
    process.exitCode = 1;
  }
}

const [projectId, ...options] = process.argv.slice(2);
const shouldMend = options.includes("--mend");
if (!projectId || projectId.startsWith("-") || options.some((option) => option !== "--mend")) {
  console.error("Usage: node scripts/recount.js PROJECT_ID [--mend]");
  process.exit(2);
}

try {
  await recountProject(connectToProject(projectId), shouldMend);
} catch (error) {
  console.error(`The recount stopped. ${error.message}`);
  process.exitCode = 2;
}
