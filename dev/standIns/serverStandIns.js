import { createFakeFileStore } from "./files/fakeFileStore.js";
import { createFakePushSender } from "./push/fakePushSender.js";
import { createFakeStores } from "./store/fakeStores.js";

/** The services that the dev entry point hands to the server. */
export function createServerStandIns(standInsUrl) {
  return {
    fileStore: createFakeFileStore(`${standInsUrl}/files`),
    pushSender: createFakePushSender(`${standInsUrl}/push`),
    stores: createFakeStores(`${standInsUrl}/store`),
    apps: {
      appId: "it.tribunetta.app",
      appleTeamId: "DEVTEAM",
      androidFingerprints: ["DE:AD"],
      appStoreUrl: `${standInsUrl}/store/app`,
      playStoreUrl: `${standInsUrl}/store/app`,
    },
    sandboxUntil: Infinity,
  };
}
