import { directoryIdOf, listingOf } from "../domain/competitions/directory.js";
import { writeMapEntries } from "../lib/mapEntries.js";

// A document in `seasons` only says that a directory exists, for a phone that wants no more.
function referencesOf(db, season) {
  const id = directoryIdOf(season);
  return { directoryRef: db.doc(`directories/${id}`), seasonRef: db.doc(`seasons/${id}`) };
}

function removeSeasonIfEmpty({ db }, season) {
  const { directoryRef, seasonRef } = referencesOf(db, season);
  return db.runTransaction(async (transaction) => {
    const directory = await transaction.get(directoryRef);
    if (Object.keys(directory.get("competitions") ?? {}).length > 0) return;
    transaction.delete(directoryRef);
    transaction.delete(seasonRef);
  });
}

function writeListing({ db, writer }, { id, season }, listing) {
  const { directoryRef, seasonRef } = referencesOf(db, season);
  const entries = { [id]: listing };
  writeMapEntries(writer, directoryRef, { map: "competitions", entries, alsoSet: { season } });
  writer.set(seasonRef, { season });
}

/** Keeps a competition listed in its season's directory. Null is one that does not exist. */
export function storeListing(store, before, after) {
  const keepsSeason = before?.season === after?.season;
  if (keepsSeason && listingOf(before) === listingOf(after)) return;

  if (after) writeListing(store, after, listingOf(after));
  if (before && !keepsSeason) {
    writeListing(store, before, null);
    store.refreshAfterCommit(`seasons/${before.season}`, (context) =>
      removeSeasonIfEmpty(context, before.season),
    );
  }
}
