import { followIdOf, playerTopicsOf, topicOf } from "../domain/alerts/follow.js";
import { recordWithoutAliases, withNewIds } from "../domain/players/aliases.js";
import { playerStatsPath } from "../domain/projections/statsPaths.js";
import { readQuery } from "../lib/documents.js";
import { mapConcurrently } from "../lib/mapConcurrently.js";
import { changeMatch } from "./changeMatch.js";
import { readPlayersByAlias } from "./playerAliases.js";

async function readIdsListing(collection, field, value) {
  const found = await readQuery(collection.where(field, "array-contains", value).select());
  return found.map(({ id }) => id);
}

async function replaceInMatches(context, formerId) {
  const { db } = context;

  async function change({ match, record }, { transaction }) {
    const players = await readPlayersByAlias({ db, reader: transaction }, [formerId]);
    return { match, record: recordWithoutAliases(record, players) };
  }

  const matchIds = await readIdsListing(db.collection("matchRecords"), "playerIds", formerId);
  for (const matchId of matchIds) await changeMatch(context, matchId, change);
  await db.doc(playerStatsPath(formerId)).delete();
}

async function replaceInColumns(db, formerId, player) {
  const newIds = new Map([
    [formerId, player.id],
    [topicOf("player", formerId), topicOf("player", player.id)],
  ]);

  function replaceInColumn(id) {
    const paths = [`columnDrafts/${id}`, `columns/${id}`, `feed/column-${id}`];
    return db.runTransaction(async (transaction) => {
      for (const snapshot of await transaction.getAll(...paths.map((path) => db.doc(path)))) {
        if (snapshot.exists) transaction.set(snapshot.ref, withNewIds(snapshot.data(), newIds));
      }
    });
  }

  for (const field of ["published.playerIds", "fields.playerIds"]) {
    const columnIds = await readIdsListing(db.collection("columnDrafts"), field, formerId);
    await mapConcurrently(columnIds, replaceInColumn);
  }
}

async function replaceInFollows(db, formerId, player) {
  const follows = db.collection("follows");

  // A transaction, since the follower's phone may be changing or ending the follow just now.
  function moveFollow(id) {
    return db.runTransaction(async (transaction) => {
      const old = await transaction.get(follows.doc(id));
      if (!old.exists) return;

      const follow = { ...old.data(), targetId: player.id, topics: playerTopicsOf(player) };
      const current = await transaction.get(follows.doc(followIdOf(follow)));
      if (!current.exists) transaction.set(current.ref, follow);
      transaction.delete(old.ref);
    });
  }

  const followIds = await readIdsListing(follows, "topics", topicOf("player", formerId));
  await mapConcurrently(followIds, moveFollow);
}

/** Puts a player's id wherever their former one is stored. It is safe to run again. */
export async function replaceFormerId(context, formerId) {
  const [player] = await readPlayersByAlias(context, [formerId]);
  if (!player) return;
  await replaceInFollows(context.db, formerId, player);
  await replaceInColumns(context.db, formerId, player);
  await replaceInMatches(context, formerId);
}
