import { columnItemOf } from "../../domain/feed.js";

/**
 * Puts a published column in the feed, or takes it out when `column` is null. `subjects` is
 * `{ players, competition }`: its players' public documents, and its competition or null.
 */
export function storeColumnFeedItem({ db, writer }, columnId, column, subjects) {
  const reference = db.collection("feed").doc(`column-${columnId}`);
  if (column) writer.set(reference, columnItemOf({ ...column, id: columnId }, subjects));
  else writer.delete(reference);
}
