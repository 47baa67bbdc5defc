import { disciplinePath, oldestFirst } from "../../../domain/discipline/entries.js";
import { suspensionsOf } from "../../../domain/discipline/suspensions.js";
import { idInputSchema, idSchema, parseInput, z } from "../../../domain/schema.js";
import { dayOf } from "../../../domain/time.js";
import { commitTransaction } from "../../../lib/commit.js";
import { readOne } from "../../../lib/documents.js";
import { readOwned } from "../../../lib/entities.js";
import { requireEditor } from "../../../lib/guards.js";
import { sanctionRef, storeSanction } from "../../../storage/sanctions.js";

const MAX_ENDED = 50;

const competitionInputSchema = z.object({ competitionId: idSchema });

/** Null for a sanction that is gone. Its owner is its competition's. */
async function readOwnedSanction({ db, reader = db }, id, editorId) {
  const sanction = await readOne(reader, sanctionRef(db, id));
  if (sanction) await readOwned({ db, reader }, "competition", sanction.competitionId, editorId);
  return sanction;
}

/** A competition's suspensions by `teams`, and the latest sanctions that have `ended`. */
export async function listSanctions(context, request) {
  const { db, now } = context;
  const editorId = await requireEditor(context, request);
  const { competitionId } = parseInput(competitionInputSchema, request.data);
  await readOwned(context, "competition", competitionId, editorId);

  const discipline = await readOne(db, db.doc(disciplinePath(competitionId)));
  const teams = suspensionsOf(discipline, { today: dayOf(now()) });
  const standing = Object.values(teams).flatMap(({ bans, warnings }) => [...bans, ...warnings]);
  const hasEnded = ({ id }) => !standing.some(({ sanctionId }) => sanctionId === id);
  return {
    teams,
    ended: oldestFirst(discipline?.sanctions).filter(hasEnded).slice(-MAX_ENDED).reverse(),
  };
}

export async function getSanction(context, request) {
  const editorId = await requireEditor(context, request);
  const { id } = parseInput(idInputSchema, request.data);

  return readOwnedSanction(context, id, editorId);
}

export async function deleteSanction(context, request) {
  const editorId = await requireEditor(context, request);
  const { id } = parseInput(idInputSchema, request.data);

  await commitTransaction(context, async (store) => {
    const sanction = await readOwnedSanction(store, id, editorId);
    if (sanction) storeSanction(store, sanction, null);
  });
}
