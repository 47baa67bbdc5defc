import { connectToProject } from "./connectToProject.js";
import { findDifferences } from "./recount/findDifferences.js";
import { mendDifferences } from "./recount/mendDifferences.js";

const [projectId, ...options] = process.argv.slice(2);
const shouldMend = options.includes("--mend");
if (!projectId || projectId.startsWith("-") || options.some((option) => option !== "--mend")) {
  console.error("Usage: node scripts/recount.js PROJECT_ID [--mend]");
  process.exit(2);
}

const { db } = connectToProject(projectId);
const differences = await findDifferences(db);
for (const { path, matchId, sourcePath } of differences) {
  console.log(
    matchId ? `${path} is wrong about match ${matchId}` : `${path} does not sum up ${sourcePath}`,
  );
}

if (differences.length === 0) {
  console.log("Every score, table and total equals the recount.");
} else if (shouldMend) {
  await mendDifferences(db, differences);
  console.log(`Differences mended: ${differences.length}.`);
} else {
  console.log(`Differences found: ${differences.length}. Run again with --mend to put them right.`);
  process.exitCode = 1;
}
