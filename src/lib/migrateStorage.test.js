import guestPhone from "../../tests/formats/1/guestPhone.json";
import reporterPhone from "../../tests/formats/1/reporterPhone.json";
import { aStorage } from "../../tests/support/storage.js";
import { migrateStorage } from "./migrateStorage.js";
import { STORAGE_MIGRATIONS } from "./storageMigrations.js";

const logger = { error() {} };
const migrate = (storage, migrations) => migrateStorage({ storage, logger }, migrations);

/** A migration that adds its version to the text under "trail". */
function aMigration(version) {
  async function leaveTrail(storage) {
    const trail = await storage.getItem("trail");
    await storage.setItem("trail", `${trail} ${version}`);
  }
  return { version, migrate: leaveTrail };
}

/** The same storage, on a phone that dies after so many writes. */
function cutAfter(writeCount, storage) {
  let writesLeft = writeCount;
  async function write(method, key, value) {
    if (writesLeft === 0) throw new Error("The app was killed.");
    writesLeft -= 1;
    await storage[method](key, value);
  }
  return {
    ...storage,
    setItem: (key, value) => write("setItem", key, value),
    removeItem: (key) => write("removeItem", key),
  };
}

test("the migrations are numbered from 2 with no gap", () => {
  const versions = STORAGE_MIGRATIONS.map(({ version }) => version);

  expect(versions).toEqual(versions.map((version, index) => index + 2));
});

test("storage with no version gets every migration, in order", async () => {
  const storage = aStorage({ trail: "1" });

  await migrate(storage, [aMigration(2), aMigration(3)]);

  expect(Object.fromEntries(storage.entries)).toEqual({ trail: "1 2 3", storageVersion: "3" });
});

test("a migration that has run is not run again", async () => {
  const storage = aStorage({ trail: "1" });
  await migrate(storage, [aMigration(2)]);

  await migrate(storage, [aMigration(2), aMigration(3)]);

  expect(storage.entries.get("trail")).toBe("1 2 3");
});

test("a reader's phone that is full still opens, without its offline cache", async () => {
  const storage = aStorage(guestPhone);
  jest.spyOn(storage, "setItem").mockRejectedValue(new Error("The disk is full."));

  const status = await migrate(storage);

  const { offlineCache, ...rest } = guestPhone;
  expect(status).toBe("ready");
  expect(Object.fromEntries(storage.entries)).toEqual(rest);
});

test("a value that could not be read is not taken for migrated", async () => {
  const storage = aStorage(reporterPhone);
  storage.getItem = async (key) => {
    if (key.startsWith("matchStates:")) throw new Error("The disk is busy.");
    return storage.entries.get(key) ?? null;
  };

  await expect(migrate(storage)).rejects.toThrow("The disk is busy.");
  expect(storage.entries.has("storageVersion")).toBe(false);
});

test("cut off at any write, the next start ends as one that was never cut", async () => {
  const uncut = aStorage(reporterPhone);
  const writes = [jest.spyOn(uncut, "setItem"), jest.spyOn(uncut, "removeItem")];
  await migrate(uncut);
  const writeCount = writes.flatMap(({ mock }) => mock.calls).length;

  expect.hasAssertions();
  for (let doneCount = 0; doneCount < writeCount; doneCount += 1) {
    const storage = aStorage(reporterPhone);
    await Promise.allSettled([migrate(cutAfter(doneCount, storage))]);
    await migrate(storage);

    expect(storage.entries).toEqual(uncut.entries);
  }
});

test.each(['[{"id":"cut sho', '{"from":"elsewhere"}', '[null,7,{"from":"elsewhere"}]'])(
  "a stored %s is left as it is, under any key",
  async (text) => {
    const texts = Object.fromEntries(Object.keys(reporterPhone).map((key) => [key, text]));
    const storage = aStorage(texts);

    await migrate(storage);

    expect(Object.fromEntries(storage.entries)).toMatchObject(texts);
  },
);

test("version 2 calls a kept match's sheet its record, for each account on the phone", async () => {
  const kept = '[{"match":{"id":"derby"},"sheet":{"revision":3}}]';
  const storage = aStorage({ "matchStates:rita": kept, "matchStates:bruno": kept });

  await migrate(storage, STORAGE_MIGRATIONS.slice(0, 1));

  expect(Object.fromEntries(storage.entries)).toMatchObject({
    "matchStates:rita": '[{"match":{"id":"derby"},"record":{"revision":3}}]',
    "matchStates:bruno": '[{"match":{"id":"derby"},"record":{"revision":3}}]',
  });
});

test.each(["matchStates:reporter", "offlineCache"])(
  "version 2 names the competition's owner in each match of %s",
  async (key) => {
    const storage = aStorage(reporterPhone);

    await migrate(storage, STORAGE_MIGRATIONS.slice(0, 1));

    const matchCount = reporterPhone[key].match(/"editorIds"/g).length;
    expect(storage.entries.get(key).match(/"competitionOwnerId":"desk"/g)).toHaveLength(matchCount);
  },
);
