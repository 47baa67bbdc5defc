import { FieldValue } from "firebase-admin/firestore";
import { withoutSpelling, withSpelling } from "../../../domain/teams/club.js";
import { readAll, readQuery } from "../../../lib/documents.js";
import { entityRef } from "../../../lib/entities.js";
import { storeEntity } from "../../../storage/changeEntities.js";
import { markCopiesStale } from "../../../storage/staleCopies.js";
import { readSoleClub, removeClub } from "../teams/deleteClub.js";

// What a merge of two teams does to their clubs. Each function reads and then writes, so it must be
// its transaction's last to read.

function readClubs({ db, reader }, teams) {
  const references = teams.map(({ clubId }) => entityRef(db, "club", clubId));
  return readAll(reader, references);
}

function readCorrespondents({ db, reader }, club) {
  const query = db.collection("roles").where("clubIds", "array-contains", club.id);
  return readQuery(query, reader);
}

function storeClubIds({ db, writer }, correspondent, clubIds) {
  writer.update(db.collection("roles").doc(correspondent.id), { clubIds });
}

function withClubReplaced({ clubIds }, club, heir) {
  return [...new Set(clubIds.map((id) => (id === club.id ? heir.id : id)))];
}

function withoutCrest(club) {
  return { ...club, crestUrl: null };
}

/** Gives what `splitClubs` needs. A colleague's club stays as it is. */
export async function joinClubs(store, kept, gone) {
  const [keptClub, club] = await readClubs(store, [kept, gone]);
  if (keptClub.ownerId !== kept.ownerId) return { club, addedSpelling: null, correspondents: {} };

  const isEmptied = Boolean(await readSoleClub(store, gone));
  const moved = isEmptied ? await readCorrespondents(store, club) : [];
  const crestUrl = keptClub.crestUrl ?? (isEmptied ? club.crestUrl : null);
  // A crest that passes to the other club must not be discarded.
  if (isEmptied) removeClub(store, crestUrl === club.crestUrl ? withoutCrest(club) : club);
  for (const one of moved) storeClubIds(store, one, withClubReplaced(one, club, keptClub));

  // The next sheet that has the other name must not make the team again.
  const spelled = withSpelling(keptClub, club.name);
  storeEntity(store, "club", keptClub, { ...spelled, crestUrl });

  const marks = moved.map(({ id, clubIds }) => [
    id,
    clubIds.includes(keptClub.id) ? "joined" : "moved",
  ]);
  const addedSpelling = spelled === keptClub ? null : club.name;
  return { club, addedSpelling, correspondents: Object.fromEntries(marks) };
}

/** Gives the club of the team that comes back. */
export async function splitClubs(store, merged, { gone, club, addedSpelling, correspondents }) {
  const [keptClub, stored] = await readClubs(store, [merged, gone]);
  for (const one of await readCorrespondents(store, keptClub)) {
    const mark = correspondents[one.id];
    if (mark === "moved") storeClubIds(store, one, withClubReplaced(one, keptClub, club));
    if (mark === "joined") storeClubIds(store, one, FieldValue.arrayUnion(club.id));
  }
  const returnsCrest = !stored && keptClub.crestUrl === club.crestUrl;
  // A crest that goes back must not be discarded.
  const left = returnsCrest ? withoutCrest(keptClub) : keptClub;
  const wasSpelled = left.spellings.includes(addedSpelling);
  storeEntity(store, "club", left, wasSpelled ? withoutSpelling(left, addedSpelling) : left);
  if (returnsCrest && club.crestUrl) markCopiesStale(store, "club", keptClub);

  const restored = { ...(returnsCrest ? club : withoutCrest(club)), ownerId: merged.ownerId };
  return stored ?? storeEntity(store, "club", null, restored);
}
