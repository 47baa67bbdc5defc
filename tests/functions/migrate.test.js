import { FieldValue } from "firebase-admin/firestore";
import { FIRST_FORMAT, FORMAT } from "../../functions/domain/format.js";
import { dataFormatRef, FORMAT_TRUSTED_FOR } from "../../functions/lib/dataFormat.js";
import { DERIVED_COLLECTIONS } from "../../functions/schemas/collections.js";
import { decompress } from "../../functions/storage/leaderboards/layout.js";
import { migrate } from "../../scripts/migrate/migrate.js";
import { MIGRATIONS } from "../../scripts/migrations/index.js";
import { findDifferences } from "../../scripts/recount/findDifferences.js";
import { aServerWithFormat } from "../support/formats.js";
import { aTeam } from "../support/league.js";
import { runScript } from "../support/scripts.js";
import { aServer } from "../support/server.js";

function decompressed(key, value) {
  return value?.type === "Buffer" ? decompress(Buffer.from(value.data)) : value;
}

/** Every document by path, without what differs between two copies of the data. */
async function documentsIn(db) {
  const queries = [...(await db.listCollections()), db.collectionGroup("events")];
  const snapshots = await Promise.all(queries.map((query) => query.get()));
  const documents = snapshots.flatMap(({ docs }) => docs);
  const byPath = Object.fromEntries(
    documents.map((snapshot) => [snapshot.ref.path, snapshot.data()]),
  );
  // Each copy of the data has a file server of its own, and draws its own ids for hidden players.
  let text = JSON.stringify(byPath, decompressed).replace(/http:\/\/[\d.:]+/g, "");
  for (const alias of documents.filter(({ ref }) => ref.parent.id === "playerAliases")) {
    text = text.replaceAll(alias.get("playerId"), `was-${alias.id}`);
  }
  return JSON.parse(text);
}

// A match's history notes when it changed, so runs that are compared share one instant.
const now = () => Date.UTC(2026, 0, 1);

async function migrateUntil({ uncheckedDb: db }, lastLine) {
  function report(line) {
    if (lastLine.test(line)) throw new Error("Cut off");
  }

  await expect(migrate({ db, now }, { report })).rejects.toThrow("Cut off");
}

function migrateAll({ uncheckedDb: db }, options) {
  return migrate({ db, now }, options);
}

test("there is one migration for each format after the first, in order", () => {
  const formats = Array.from({ length: FORMAT - FIRST_FORMAT }, (_, index) => index + 2);

  expect(MIGRATIONS.map(({ format }) => format)).toEqual(formats);
});

describe("the first release's data", () => {
  let server, migrated;

  beforeAll(async () => {
    server = await aServerWithFormat(1);
    await migrateAll(server);
    migrated = await documentsIn(server.db);
  });

  test("fits today's schemas and equals the recount once it is migrated", async () => {
    expect(await findDifferences(server.db)).toEqual([]);
  });

  test("is not written to by a second run", async () => {
    const writesBefore = global.firestoreMeter.totals.writes;

    await migrate(server.context);

    expect(global.firestoreMeter.totals.writes).toBe(writesBefore);
  });

  test("comes out the same from runs that are cut off", async () => {
    const other = await aServerWithFormat(1);

    await migrateUntil(other, /^Migration 2, step 1/);
    await migrateUntil(other, /^Rebuild.*matches: 10 of/);
    await migrateUntil(other, /^Summing up/);
    await migrateAll(other);

    expect(await documentsIn(other.db)).toEqual(migrated);
  });

  test("has each derived document rebuilt from the truth alone", async () => {
    const other = await aServerWithFormat(1);
    const batch = other.db.batch();
    for (const collection of DERIVED_COLLECTIONS) {
      const { docs } = await other.db.collectionGroup(collection).select().get();
      for (const { ref } of docs) batch.delete(ref);
    }
    await batch.commit();

    await migrateAll(other);

    expect(await documentsIn(other.db)).toEqual(migrated);
  });

  test("loses the derived documents and entries that nothing accounts for", async () => {
    const other = await aServerWithFormat(1);
    const batch = other.db.batch();
    for (const collection of DERIVED_COLLECTIONS) {
      const parent = collection === "events" ? "matches/gone/" : "";
      batch.set(other.db.doc(`${parent}${collection}/result-gone`), { matches: { gone: {} } });
    }
    await batch.commit();

    await migrateAll(other);

    expect(await documentsIn(other.db)).toEqual(migrated);
  });
});

describe("before it is migrated", () => {
  let server;

  beforeAll(async () => {
    server = await aServerWithFormat(1);
  });

  test("a dry run tells what there is to do, and changes nothing", async () => {
    const before = await documentsIn(server.db);

    const { stdout } = await runScript(server, "migrate", "--dry-run");

    expect(stdout).toContain("Migration 2, step 1 of 2, matchSheets: 19 to go through");
    expect(await documentsIn(server.db)).toEqual(before);
  });

  test("the recount asks for the migration instead of repairing", async () => {
    await expect(runScript(server, "recount", "--mend")).rejects.toMatchObject({
      stderr: expect.stringContaining("Run: node scripts/migrate.js"),
    });
  });
});

test("a document that cannot be rebuilt stops the migration by name", async () => {
  const server = await aServerWithFormat(1);
  await server.uncheckedDb.doc("matches/torre-pievevecchia").update({ day: FieldValue.delete() });

  await expect(migrateAll(server)).rejects.toThrow(
    'matches/torre-pievevecchia has a missing or wrong "day".',
  );
});

test("a migration first waits for servers that still trust the stored format", async () => {
  const server = aServer();
  await dataFormatRef(server.db).set({ format: FORMAT - 1, progress: null });
  const wait = jest.fn();

  await migrate({ db: server.db, now: () => 0 }, { wait });

  expect(wait).toHaveBeenCalledWith(FORMAT_TRUSTED_FOR);
});

test("of two runs side by side, one stops", async () => {
  const server = aServer();
  await dataFormatRef(server.db).set({ format: FORMAT - 1, progress: null });
  const runAnother = () => migrateAll(server, { wait() {} });

  await expect(migrateAll(server, { wait: runAnother })).rejects.toThrow("Another run");
});

test("newer data is left alone", async () => {
  const server = aServer();
  await aTeam(await server.anEditor());
  await dataFormatRef(server.db).update({ format: FORMAT + 1 });

  await expect(migrateAll(server)).rejects.toThrow("Use the newer release.");
});
