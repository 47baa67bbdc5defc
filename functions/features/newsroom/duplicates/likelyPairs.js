import { playerStatsPath } from "../../../domain/projections/statsPaths.js";
import { idSchema, parseInput, z } from "../../../domain/schema.js";
import { entriesInOrder } from "../../../domain/stats/entries.js";
import { dayOf } from "../../../domain/time.js";
import { commitTransaction } from "../../../lib/commit.js";
import { readAll, readQuery } from "../../../lib/documents.js";
import { entityRef } from "../../../lib/entities.js";
import { requireEditor, requireOwner } from "../../../lib/guards.js";
import { mapConcurrently } from "../../../lib/mapConcurrently.js";
import { storeEntity } from "../../../storage/changeEntities.js";
import { comparePage, editorsToAsk, likelyPairRef, uncomparedOf } from "./compareEntities.js";
import { describeMergeable, readMergeable, mergeableKindSchema } from "./mergeable.js";

// More come into the list as these are settled.
const MAX_LISTED = 20;

const OPTIONAL_FIELDS = ["firstName", "birthYear", "position", "photoUrl", "crestUrl"];

const listSchema = z.object({ kind: mergeableKindSchema });
const pairSchema = listSchema.extend({ id: idSchema, otherId: idSchema });

async function havePlayedOnOneDay(db, playerIds) {
  const references = playerIds.map((id) => db.doc(playerStatsPath(id)));
  const careers = await readAll(db, references);
  const [days, otherDays] = careers.map((career) =>
    entriesInOrder(career).map(({ kickoff }) => dayOf(kickoff)),
  );
  return days.some((day) => otherDays.includes(day));
}

/** A pair's two entities, or null if the editor need no longer look at them. */
async function readIfStillLikely(db, { kind, ids }, editorId) {
  const references = ids.map((id) => entityRef(db, kind, id));
  const entities = await readAll(db, references);
  const isRuledOut =
    entities.includes(null) || (kind === "player" && (await havePlayedOnOneDay(db, ids)));
  const editorIds = isRuledOut ? [] : editorsToAsk(kind, ...entities);
  if (editorIds.includes(editorId)) return entities;

  const reference = likelyPairRef(db, kind, ids);
  await (editorIds.length > 0 ? reference.set({ kind, ids, editorIds }) : reference.delete());
  return null;
}

async function readPairs(db, kind, editorId) {
  const own = db.collection("likelyPairs").where("editorIds", "array-contains", editorId);
  const stored = await readQuery(own.where("kind", "==", kind).limit(MAX_LISTED));
  const found = await mapConcurrently(stored, (pair) => readIfStillLikely(db, pair, editorId));
  const pairs = found.filter(Boolean);
  return pairs.length === 0 && stored.length === MAX_LISTED ? readPairs(db, kind, editorId) : pairs;
}

/** How much would be lost, or have to move, if this were the one to go. */
function worthOf({ archived, competitionIds = [], ...entity }) {
  if (archived) return -1;
  return competitionIds.length + OPTIONAL_FIELDS.filter((field) => entity[field]).length;
}

/**
 * Some `pairs` of entities that are likely to be one, each with the better one to keep first.
 * `isPartial` says that not all of the editor's entities have been compared yet.
 */
export async function listDuplicates(context, request) {
  const { db } = context;
  const editorId = await requireEditor(context, request);
  const { kind } = parseInput(listSchema, request.data);

  const isPartial = await comparePage(
    db,
    kind,
    uncomparedOf(db, kind).where("ownerId", "==", editorId),
  );
  const pairs = (await readPairs(db, kind, editorId)).map((entities) =>
    entities
      .sort((first, second) => worthOf(second) - worthOf(first))
      .map((entity) => describeMergeable(kind, entity, editorId)),
  );
  return { pairs, isPartial };
}

/** Notes on the editor's own entity that the other is somebody else. */
export async function markDistinct(context, request) {
  const editorId = await requireEditor(context, request);
  const { kind, id, otherId } = parseInput(pairSchema, request.data);

  await commitTransaction(context, async (store) => {
    const entity = await readMergeable(store, kind, id);
    requireOwner(entity.ownerId, editorId);
    const other = await readMergeable(store, kind, otherId);
    // A hidden namesake hides whoever may be them, and only their owner may say who is not.
    if (other.hidden) requireOwner(other.ownerId, editorId);

    const distinctFrom = [...new Set([...(entity.distinctFrom ?? []), other.id])];
    storeEntity(store, kind, entity, { ...entity, distinctFrom });
    store.writer.delete(likelyPairRef(store.db, kind, [entity.id, other.id]));
  });
}
