import { emptyProject } from "./database.js";

/**
 * A cheaper `beforeEach(setUp)`: it runs once, and each test starts from the documents that it left.
 * Accounts, files, the server's clock and the test file's variables are not put back.
 */
export function setUpOnce(server, setUp) {
  let documents;

  beforeAll(async () => {
    await setUp();
    documents = await server.dump();
  });

  beforeEach(async () => {
    const db = server.uncheckedDb;
    await emptyProject(server.suite.projectId);
    const batch = db.batch();
    for (const [path, data] of Object.entries(documents)) batch.set(db.doc(path), data);
    await batch.commit();
  });
}
