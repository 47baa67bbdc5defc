import { doc } from "firebase/firestore";
import { readFromServer } from "../../src/lib/firestore.js";
import { createEmulatedFirebase } from "../emulatedFirebase.js";
import { LOOPBACK } from "../emulators/suites.js";

async function readTable(suite, competitionId) {
  const { db } = createEmulatedFirebase({ ...suite, host: LOOPBACK });
  const { teams } = await readFromServer(doc(db, "competitions", competitionId));
  const { table } = await readFromServer(doc(db, "standings", competitionId));
  return table.map(({ teamId, played, won, drawn, lost, gf, ga, points }) => {
    return { team: teams[teamId].name, played, won, drawn, lost, gf, ga, points };
  });
}

/** Reads an entered season back as the app does. */
export async function readOutcome(suite, editor, { competitionId }) {
  return { table: await readTable(suite, competitionId) };
}
