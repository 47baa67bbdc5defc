import { squadTopicsOf } from "../domain/alerts/feed.js";
import { groupMoves } from "../domain/alerts/groupMoves.js";
import { moveBetween, withMovedFrom } from "../domain/match/move.js";
import { dayOf, SECOND } from "../domain/time.js";
import { commitInBatches } from "../lib/commit.js";
import { derivedId } from "../lib/derivedId.js";
import { readAll, readQuery } from "../lib/documents.js";

const BATCH_ENDS_AFTER = 30 * SECOND;

function noteRef(db, id) {
  return db.collection("moveNotes").doc(id);
}

// The same notes always give the same `eventId`, so an alert that is queued twice is sent once.
function jobOf({ topics, notes }, now) {
  const [{ matchId, revision, move }] = notes;
  const eventId = derivedId(notes.map(({ id }) => id).sort());
  const change = { move, matchCount: notes.length, today: dayOf(now) };
  const alert = { type: "change", eventId, topics, change };
  return { matchId, revision, position: 0, alert, queuedAt: now, isStarted: false };
}

async function queueMoveAlerts({ db, now }, notes) {
  await commitInBatches({ db }, groupMoves(notes), ({ writer }, group) =>
    writer.create(db.collection("alertJobs").doc(), jobOf(group, now())),
  );
  await commitInBatches({ db }, notes, ({ writer }, { id }) => writer.delete(noteRef(db, id)));
}

async function announceMoves(context, noteIds) {
  const references = noteIds.map((id) => noteRef(context.db, id));
  await queueMoveAlerts(context, (await readAll(context.db, references)).filter(Boolean));
}

/**
 * Notices that a change moves a match, and gives the state to store. Its alert waits for the end of
 * the action, which may move many.
 */
export function noteMove({ db, writer, now, afterAction }, before, after) {
  const move = moveBetween(before.match, after.match, now());
  const match = withMovedFrom(before.match, after.match, move);
  if (move) {
    const { revision } = after.record;
    const id = `${match.id}-${revision}`;
    const about = { matchId: match.id, kickoff: match.kickoff, topics: squadTopicsOf(match) };
    writer.set(noteRef(db, id), { ...about, revision, move, notedAt: now() });
    afterAction?.(announceMoves, id);
  }
  return { ...after, match };
}

/** For moves that were made in the background, or by an action that was cut off. */
export async function announceLeftMoves(context) {
  const notes = await readQuery(context.db.collection("moveNotes"));
  const mayGoOn = notes.some(({ notedAt }) => context.now() - notedAt < BATCH_ENDS_AFTER);
  if (!mayGoOn) await queueMoveAlerts(context, notes);
}
