import { isDeepStrictEqual } from "node:util";
import { columnItemOf } from "../../domain/alerts/feed.js";
import { withNewIds } from "../../domain/players/aliases.js";
import { invalidInput } from "../../domain/refusal.js";
import { idInputSchema, parseInput } from "../../domain/schema.js";
import { columnSchema, publicColumnOf } from "../../domain/writing/column.js";
import { readAll, readOne } from "../../lib/documents.js";
import { draftActionsOf } from "../../lib/draftActions.js";
import { requireEditor, requireOwner } from "../../lib/guards.js";
import { readNewIds } from "../../storage/playerAliases.js";
import { indexDraft, unindexText } from "../../storage/textIndex.js";

function draftRef(db, columnId) {
  return db.collection("columnDrafts").doc(columnId);
}

async function readDraft({ db }, { id, editorId }, reader = db) {
  const draft = await readOne(reader, draftRef(db, id));
  if (draft) requireOwner(draft.ownerId, editorId);
  return draft;
}

/** The `{ players, competition }` that an entry is about. Refuses any that readers could not open. */
async function readSubjects(db, transaction, { playerIds, competitionId, category, season }) {
  const playerRefs = playerIds.map((playerId) => db.collection("players").doc(playerId));
  const players = await readAll(transaction, playerRefs);
  if (players.includes(null)) throw invalidInput("Uno dei giocatori non esiste più.", "playerIds");
  if (competitionId === null) return { players, competition: null };

  const competitionRef = db.collection("competitions").doc(competitionId);
  const competition = await readOne(transaction, competitionRef);
  if (!competition) throw invalidInput("La competizione non esiste più.", "competitionId");
  if (category && category !== competition.category) {
    throw invalidInput("La competizione è di un'altra categoria.", "competitionId");
  }
  if (season && season !== competition.season) {
    throw invalidInput("La competizione è di un'altra stagione.", "competitionId");
  }
  return { players, competition };
}

/** Shows an entry to readers, in its list and in their feeds, or takes it away when it is null. */
function storePublicColumn({ db, writer }, columnId, column, subjects) {
  const columnRef = db.collection("columns").doc(columnId);
  const feedItemRef = db.collection("feed").doc(`column-${columnId}`);
  if (column) {
    writer.set(columnRef, column);
    writer.set(feedItemRef, columnItemOf({ ...column, id: columnId }, subjects));
  } else {
    writer.delete(columnRef);
    writer.delete(feedItemRef);
  }
}

function changeDraft({ db }, { id, editorId }, change) {
  return db.runTransaction(async (writer) => {
    const stored = await readDraft({ db }, { id, editorId }, writer);
    const changed = { ...change(stored), ownerId: editorId };
    const newIds = await readNewIds({ db, reader: writer }, changed.fields.playerIds);
    const draft = withNewIds(changed, newIds);

    if (!isDeepStrictEqual(draft.published, stored?.published ?? null)) {
      const column = publicColumnOf(draft);
      const subjects = column && (await readSubjects(db, writer, column));
      storePublicColumn({ db, writer }, id, column, subjects);
    }
    writer.set(draftRef(db, id), draft);
    indexDraft({ db, writer }, "column", id, draft);
    return draft;
  });
}

export const columnActions = draftActionsOf({ fieldsSchema: columnSchema, readDraft, changeDraft });

/** Deletes an entry, published or not. Deleting it again is no error. */
export async function remove(context, request) {
  const { db } = context;
  const editorId = await requireEditor(context, request);
  const { id } = parseInput(idInputSchema, request.data);

  await db.runTransaction(async (writer) => {
    const stored = await readDraft(context, { id, editorId }, writer);
    if (!stored) return;
    writer.delete(draftRef(db, id));
    unindexText({ db, writer }, "column", id);
    storePublicColumn({ db, writer }, id, null);
  });
}
