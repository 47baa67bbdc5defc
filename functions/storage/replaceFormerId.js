import { topicOf } from "../domain/alerts/follow.js";
import { SIDES } from "../domain/match/sides.js";
import { recordWithoutAliases, withNewIds } from "../domain/players/aliases.js";
import { playerStatsPath } from "../domain/projections/statsPaths.js";
import { readOne, readQuery } from "../lib/documents.js";
import { entityRef } from "../lib/entities.js";
import { matchSteps, readUrgencies } from "./matchSteps.js";
import { mergeRef } from "./merges.js";
import { stepsMovingFollows, stepsReturningFollows } from "./movedFollows.js";
import { readCurrentId, readPlayersByAlias } from "./playerAliases.js";
import { stepsMovingSanctions, stepsReturningSanctions } from "./sanctionCopies.js";
import { deleteIfEmpty } from "./sharedDocuments.js";
import { indexDraft } from "./textIndex.js";

// In each step, `readHeirs(source)` gives the players who now take the place of their `aliases`.

async function readIdsListing(collection, field, value) {
  const found = await readQuery(collection.where(field, "array-contains", value).select());
  return found.map(({ id }) => id);
}

export function readMatchIdsNaming(db, playerId) {
  return readIdsListing(db.collection("matchRecords"), "playerIds", playerId);
}

export async function readColumnIdsListing(db, playerId) {
  const listing = (field) => readIdsListing(db.collection("columnDrafts"), field, playerId);
  const found = await Promise.all([listing("published.playerIds"), listing("fields.playerIds")]);
  return [...new Set(found.flat())];
}

async function stepsInMatches(context, matchIds, readHeirs) {
  const { db } = context;

  async function change({ match, record }, { transaction }) {
    const listed = SIDES.flatMap((side) => record.lineups[side]?.players ?? []);
    const isListed = (id) => listed.some(({ playerId }) => playerId === id);
    // Somebody has just put both in the line-ups, so each keeps what they have.
    const canStepIn = ({ id, aliases }) => !(isListed(id) && aliases.some(isListed));
    const heirs = (await readHeirs({ db, reader: transaction })).filter(canStepIn);
    return { match, record: recordWithoutAliases(record, heirs) };
  }

  return matchSteps(context, await readUrgencies(db, matchIds), change);
}

function stepsInColumns(db, columnIds, readHeirs) {
  async function replaceInColumn(transaction, columnId) {
    const newIds = new Map();
    for (const { id, aliases } of await readHeirs({ db, reader: transaction })) {
      for (const alias of aliases) {
        newIds.set(alias, id).set(topicOf("player", alias), topicOf("player", id));
      }
    }
    const paths = [`columnDrafts/${columnId}`, `columns/${columnId}`, `feed/column-${columnId}`];
    const snapshots = await transaction.getAll(...paths.map((path) => db.doc(path)));
    const [draft] = snapshots;
    if (!draft.exists) return;

    for (const snapshot of snapshots.filter(({ exists }) => exists)) {
      transaction.set(snapshot.ref, withNewIds(snapshot.data(), newIds));
    }
    indexDraft({ db, writer: transaction }, "column", columnId, withNewIds(draft.data(), newIds));
  }

  return columnIds.map((id) => () => db.runTransaction((reader) => replaceInColumn(reader, id)));
}

/** Puts a player's id wherever their `formerId` is stored. */
export async function planFormerId(context, { id, formerId, mergeId }) {
  const { db } = context;
  const readHeirs = (source) => readPlayersByAlias(source, [formerId]);
  const steps = [
    await stepsMovingFollows(db, { kind: "player", fromId: formerId, toId: id, mergeId }),
    await stepsMovingSanctions(db, { formerId, mergeId }),
    stepsInColumns(db, await readColumnIdsListing(db, formerId), readHeirs),
    await stepsInMatches(context, await readMatchIdsNaming(db, formerId), readHeirs),
  ];
  return [steps.flat(), [() => deleteIfEmpty(db, playerStatsPath(formerId))]];
}

async function readCurrentPlayer(source, id) {
  const reference = entityRef(source.db, "player", await readCurrentId(source, id));
  return readOne(source.reader, reference);
}

/** Gives the player `id` back the follows, sanctions, columns and matches that they brought to a merge. */
export async function planUnmergedPlayer(context, { id, mergeId }) {
  const { db } = context;
  const { keptId, matchIds, columnIds } = (await mergeRef(db, mergeId).get()).data();
  const fromId = await readCurrentId(context, keptId);

  async function readHeirs(source) {
    const kept = await readCurrentPlayer(source, keptId);
    const restored = await readCurrentPlayer(source, id);
    return kept && restored ? [{ ...restored, aliases: [kept.id, ...kept.aliases] }] : [];
  }

  const steps = [
    await stepsReturningFollows(db, { kind: "player", fromId, toId: id, mergeId }),
    await stepsReturningSanctions(db, { playerId: id, mergeId }),
    stepsInColumns(db, columnIds, readHeirs),
    await stepsInMatches(context, matchIds, readHeirs),
  ];
  return [steps.flat()];
}
