import { deployedNameOf, REGION } from "../functions/domain/region.js";
import { connectToProject } from "./connectToProject.js";
import { requireFirstReleaseGone } from "./migrate/firstRelease.js";
import { migrate } from "./migrate/migrate.js";

const [projectId, ...options] = process.argv.slice(2);
if (!/^[a-z][a-z\d-]*$/.test(projectId ?? "") || options.some((option) => option !== "--dry-run")) {
  console.error("Usage: node scripts/migrate.js PROJECT_ID [--dry-run]");
  process.exit(2);
}

try {
  const isDryRun = options.includes("--dry-run");
  const isDeployed = !process.env.FIRESTORE_EMULATOR_HOST;
  if (isDeployed && !isDryRun) {
    const origin = `https://${REGION}-${projectId}.cloudfunctions.net`;
    await requireFirstReleaseGone(`${origin}/${deployedNameOf("matches")}`);
  }
  await migrate(connectToProject(projectId), { isDryRun, report: console.log });
} catch (error) {
  console.error(`The migration stopped. ${error.message}`);
  process.exitCode = 1;
}
