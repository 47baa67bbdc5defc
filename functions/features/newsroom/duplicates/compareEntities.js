import { GrpcStatus } from "firebase-admin/firestore";
import { isLikelySamePlayer } from "../../../domain/players/namesakes.js";
import { isLikelySameTeam } from "../../../domain/teams/likeness.js";
import { derivedId } from "../../../lib/derivedId.js";
import { dataOf, readHoldingAny } from "../../../lib/documents.js";
import { collectionOf } from "../../../lib/entities.js";
import { idsOf } from "../../../storage/merges.js";

// An entity is compared once after each save, with the few that share one of its `likenessKeys`.

const PAGE_SIZE = 200;
const PAGES_PER_RUN = 25;

const LIKENESS = { player: isLikelySamePlayer, team: isLikelySameTeam };

export function likelyPairRef(db, kind, ids) {
  return db.collection("likelyPairs").doc(derivedId(kind, ...ids.toSorted()));
}

function isSaidToDiffer({ distinctFrom = [] }, other) {
  return idsOf(other).some((id) => distinctFrom.includes(id));
}

/** The editors who should look at two entities: none, unless they are likely to be one. */
export function editorsToAsk(kind, first, second) {
  const isSettled = isSaidToDiffer(first, second) || isSaidToDiffer(second, first);
  if (isSettled || (first.archived && second.archived)) return [];
  if (first.id === second.id || !LIKENESS[kind](first, second)) return [];

  // To anyone but its owner, the pair would give a hidden name away.
  const hidden = [first, second].filter((entity) => entity.hidden);
  const ownerIds = [...new Set([first.ownerId, second.ownerId])];
  return ownerIds.filter((id) => hidden.every(({ ownerId }) => ownerId === id));
}

export function uncomparedOf(db, kind) {
  return collectionOf(db, kind).where("isCompared", "==", false);
}

/** Stores the likely pairs of a page of the `uncompared` query. Says whether more may be left. */
export async function comparePage(db, kind, uncompared) {
  const { docs } = await uncompared.limit(PAGE_SIZE).get();
  if (docs.length === 0) return false;

  const keys = docs.flatMap((snapshot) => snapshot.get("likenessKeys"));
  const others = await readHoldingAny(collectionOf(db, kind), "likenessKeys", keys);
  const batch = db.batch();
  for (const snapshot of docs) {
    const entity = dataOf(snapshot);
    const sharesKey = (other) =>
      other.likenessKeys.some((key) => entity.likenessKeys.includes(key));
    for (const other of others.filter(sharesKey)) {
      const ids = [entity.id, other.id];
      const editorIds = editorsToAsk(kind, entity, other);
      if (editorIds.length > 0) batch.set(likelyPairRef(db, kind, ids), { kind, ids, editorIds });
    }
    batch.update(snapshot.ref, { isCompared: true }, { lastUpdateTime: snapshot.updateTime });
  }

  try {
    await batch.commit();
    return docs.length === PAGE_SIZE;
  } catch (error) {
    const wasOneSavedMeanwhile = error.code === GrpcStatus.FAILED_PRECONDITION;
    if (wasOneSavedMeanwhile) return true;
    throw error;
  }
}

/** Works off what imports and migrations leave, so that an editor's look finds little to do. */
export async function compareEntities({ db }) {
  for (const kind of Object.keys(LIKENESS)) {
    for (let page = 0; page < PAGES_PER_RUN; page += 1) {
      if (!(await comparePage(db, kind, uncomparedOf(db, kind)))) break;
    }
  }
}
