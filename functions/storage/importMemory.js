import { FieldValue } from "firebase-admin/firestore";
import { commitTransaction } from "../lib/commit.js";
import { readSchedule } from "./readMatches.js";

function memoryRef(db, competitionId) {
  return db.collection("importedRows").doc(competitionId);
}

/** What spreadsheets have said of a competition's matches, and the rows whose players were deleted. */
export async function readImportMemory(db, competitionId) {
  const snapshot = await memoryRef(db, competitionId).get();
  return {
    saidById: snapshot.get("matches") ?? {},
    deletedRowIds: snapshot.get("deletedPlayers") ?? [],
  };
}

export function storeSaid({ db, writer }, competitionId, saidById) {
  // Merged into a document, an empty map would replace the stored one.
  if (Object.keys(saidById).length === 0) return;
  writer.set(memoryRef(db, competitionId), { matches: saidById }, { merge: true });
}

/** Keeps the roster that made a player from making them again. Call it before any write. */
export async function noteDeletedPlayer({ db, reader, writer }, player) {
  if (!player.importedInto) return;
  const competition = await reader.get(db.collection("competitions").doc(player.importedInto));
  const rowIds = player.hasGuessableId ? [player.id, ...player.aliases] : player.aliases;
  if (!competition.exists || rowIds.length === 0) return;

  const deletedPlayers = FieldValue.arrayUnion(...rowIds);
  writer.set(memoryRef(db, competition.id), { deletedPlayers }, { merge: true });
}

function keepOnly(context, competitionId, isKept) {
  return commitTransaction(context, async ({ db, reader, writer }) => {
    const memory = await reader.get(memoryRef(db, competitionId));
    if (!memory.get("matches")) return;
    const kept = Object.entries(memory.get("matches")).filter(([id, said]) => isKept(id, said));
    writer.update(memory.ref, { matches: Object.fromEntries(kept) });
  });
}

/** Makes whatever a spreadsheet next says of a Set of matches news again. */
export function forgetMatches(context, competitionId, matchIds) {
  return keepOnly(context, competitionId, (id) => !matchIds.has(id));
}

/** Lets the next spreadsheet make a league's deleted matches again. A tie's entry has no fixture. */
export async function forgetDeletedMatches(context, competitionId) {
  const storedIds = new Set((await readSchedule(context, competitionId)).map(({ id }) => id));
  await keepOnly(context, competitionId, (id, { fixture }) => !fixture || storedIds.has(id));
}
