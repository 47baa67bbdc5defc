import { deleteApp } from "firebase/app";
import { createEmulatedFirebase } from "../emulatedFirebase.js";
import { adminContextOf } from "../emulators/adminContext.js";
import { createRemoteEditor } from "../emulators/remoteUsers.js";
import { LOOPBACK } from "../emulators/suites.js";
import { enterSeason } from "./enterSeason.js";
import { readOutcome } from "./readOutcome.js";

/** Enters a season file in a running suite of emulators, and gives `{ table, players, ties }`. */
export async function replaySeason(suite, season) {
  const editor = await createRemoteEditor(suite, adminContextOf(suite));
  const { db } = createEmulatedFirebase({ ...suite, host: LOOPBACK });
  const entered = await enterSeason({ editor, db }, season);
  const outcome = await readOutcome({ editor, db }, season, entered);
  await deleteApp(db.app);
  return outcome;
}
