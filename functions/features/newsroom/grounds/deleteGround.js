import { notPossibleNow } from "../../../domain/refusal.js";
import { idInputSchema, parseInput } from "../../../domain/schema.js";
import { commitTransaction } from "../../../lib/commit.js";
import { hasAny } from "../../../lib/documents.js";
import { collectionOf, entityRef, readOwned } from "../../../lib/entities.js";
import { requireEditor } from "../../../lib/guards.js";

const USERS = { club: "una società", team: "una squadra", match: "una partita" };

export async function deleteGround(context, request) {
  const { db } = context;
  const editorId = await requireEditor(context, request);
  const { id } = parseInput(idInputSchema, request.data);

  await commitTransaction(context, async (store) => {
    await readOwned(store, "ground", id, editorId);
    for (const [kind, user] of Object.entries(USERS)) {
      if (await hasAny(store.reader, collectionOf(db, kind).where("ground.id", "==", id))) {
        throw notPossibleNow(`È il campo di ${user}: puoi solo archiviarlo.`);
      }
    }
    store.writer.delete(entityRef(db, "ground", id));
  });
}
