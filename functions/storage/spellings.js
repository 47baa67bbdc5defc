import { writeMapEntries } from "../lib/mapEntries.js";

/** One document repeats every club's spellings, so that the inbox reads no club. */
export function spellingsRef(db) {
  return db.doc("spellings/clubs");
}

/** `before` is null for a new club, and `club` for one that is deleted. */
export function storeSpellings({ db, writer }, before, club) {
  const hasSpellings = (version) => version?.spellings.length > 0;
  if (!hasSpellings(before) && !hasSpellings(club)) return;

  const entry = hasSpellings(club)
    ? { names: [club, ...club.formerNames].map(({ name }) => name), spellings: club.spellings }
    : null;
  writeMapEntries(writer, spellingsRef(db), {
    map: "clubs",
    entries: { [(club ?? before).id]: entry },
  });
}
