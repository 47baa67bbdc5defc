import { deleteApp, getApps } from "firebase-admin/app";
import { getFirestore } from "firebase-admin/firestore";
import { TEST_SUITE } from "../../dev/emulators/suites.js";
import { emptyProject } from "./database.js";

// Otherwise the worker would keep each connection, and the emulator each project's data.
afterAll(async () => {
  const projectIds = new Set(getApps().map(({ options }) => options.projectId));
  for (const app of getApps()) {
    await getFirestore(app).terminate();
    await deleteApp(app);
  }
  for (const projectId of projectIds) {
    const isSharedByFiles = projectId === TEST_SUITE.projectId;
    if (!isSharedByFiles) await emptyProject(projectId);
  }
});
