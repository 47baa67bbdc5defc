import { notPossibleNow } from "../../../domain/refusal.js";
import { idInputSchema, parseInput } from "../../../domain/schema.js";
import { commitTransaction } from "../../../lib/commit.js";
import { hasAny, readOne } from "../../../lib/documents.js";
import { entityRef, readOwned } from "../../../lib/entities.js";
import { requireEditor } from "../../../lib/guards.js";
import { pictureUrlsOf } from "../../../storage/pictures.js";
import { storeSpellings } from "../../../storage/spellings.js";
import { markCopiesStale } from "../../../storage/staleCopies.js";

function teamsOf(db, clubId) {
  return db.collection("teams").where("clubId", "==", clubId);
}

/** A team's club, if it has the same owner and no other team; else null. It shares the team's fate. */
export async function readSoleClub({ db, reader }, team) {
  const club = await readOne(reader, entityRef(db, "club", team.clubId));
  const teams = await reader.get(teamsOf(db, team.clubId).select().limit(2));
  return club?.ownerId === team.ownerId && teams.size === 1 ? club : null;
}

export function removeClub(store, club) {
  store.writer.delete(entityRef(store.db, "club", club.id));
  storeSpellings(store, club, null);
  markCopiesStale(store, "club", club, { discardedPictureUrls: pictureUrlsOf(club) });
}

export async function deleteClub(context, request) {
  const editorId = await requireEditor(context, request);
  const { id } = parseInput(idInputSchema, request.data);

  await commitTransaction(context, async (store) => {
    const club = await readOwned(store, "club", id, editorId);
    if (await hasAny(store.reader, teamsOf(store.db, id))) {
      throw notPossibleNow("La società ha delle squadre: spostale o eliminale, oppure archiviala.");
    }
    removeClub(store, club);
  });
}
