import { STORAGE_MIGRATIONS } from "./storageMigrations.js";

const VERSION_KEY = "storageVersion";
// The first release stored no version.
const FIRST_VERSION = 1;

/**
 * Brings what the phone stores to this app's version, and gives "ready". Storage that a newer app
 * wrote is not touched, and gives "newer". Rejects when the storage fails before it is migrated.
 */
export async function migrateStorage({ storage, logger }, migrations = STORAGE_MIGRATIONS) {
  const appVersion = migrations.at(-1).version;
  const storedVersion = Number(await storage.getItem(VERSION_KEY)) || FIRST_VERSION;
  if (storedVersion > appVersion) return "newer";
  if (storedVersion === appVersion) return "ready";

  for (const { version, migrate } of migrations) {
    if (version > storedVersion) await migrate(storage);
  }
  try {
    await storage.setItem(VERSION_KEY, String(appVersion));
  } catch (error) {
    // The data is right, so a full phone still opens. The next start tries again.
    logger.error("The storage's version could not be stored", error);
  }
  return "ready";
}
