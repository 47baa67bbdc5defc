import { followIdOf, playerTopicsOf, topicOf } from "../domain/alerts/follow.js";
import { recordWithoutAliases, withNewIds } from "../domain/players/aliases.js";
import { playerStatsPath } from "../domain/projections/statsPaths.js";
import { readQuery } from "../lib/documents.js";
import { matchSteps, readUrgencies } from "./matchSteps.js";
import { readPlayersByAlias } from "./playerAliases.js";

async function readIdsListing(collection, field, value) {
  const found = await readQuery(collection.where(field, "array-contains", value).select());
  return found.map(({ id }) => id);
}

async function stepsInMatches(context, formerId) {
  const { db } = context;

  async function change({ match, record }, { transaction }) {
    const players = await readPlayersByAlias({ db, reader: transaction }, [formerId]);
    return { match, record: recordWithoutAliases(record, players) };
  }

  const matchIds = await readIdsListing(db.collection("matchRecords"), "playerIds", formerId);
  return matchSteps(context, await readUrgencies(db, matchIds), change);
}

async function stepsInColumns(db, formerId, player) {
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

  const drafts = db.collection("columnDrafts");
  const published = await readIdsListing(drafts, "published.playerIds", formerId);
  const unpublished = await readIdsListing(drafts, "fields.playerIds", formerId);
  return [...new Set([...published, ...unpublished])].map((id) => () => replaceInColumn(id));
}

async function stepsInFollows(db, formerId, player) {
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
  return followIds.map((id) => () => moveFollow(id));
}

/** Puts a player's id wherever their `formerId` is stored. */
export async function planFormerId(context, { formerId }) {
  const { db } = context;
  const [player] = await readPlayersByAlias(context, [formerId]);
  if (!player) return [];

  const steps = await Promise.all([
    stepsInFollows(db, formerId, player),
    stepsInColumns(db, formerId, player),
    stepsInMatches(context, formerId),
  ]);
  return [steps.flat(), [() => db.doc(playerStatsPath(formerId)).delete()]];
}
