import { followIdOf, MAX_FOLLOWS, newFollow } from "../../domain/alerts/follow.js";
import { notPossibleNow } from "../../domain/refusal.js";
import { idSchema, parseInput, z } from "../../domain/schema.js";
import { requireData } from "../../lib/documents.js";
import { requireExistingUser } from "../../lib/guards.js";

const COLLECTIONS = { competition: "competitions", team: "teams", player: "players" };

const inputSchema = z.object({
  targetType: z.enum(
    Object.keys(COLLECTIONS),
    "Puoi seguire una competizione, una squadra o un giocatore.",
  ),
  id: idSchema,
});

/** `id` is that of the target's public document. A follow that exists keeps its switches. */
export async function startFollowing({ db, now }, request) {
  const userId = await requireExistingUser({ db }, request);
  const { targetType, id } = parseInput(inputSchema, request.data);
  const follows = db.collection("follows");

  await db.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(db.collection(COLLECTIONS[targetType]).doc(id));
    const target = requireData(snapshot, "Ciò che vuoi seguire non è più disponibile.");
    const follow = newFollow({ userId, targetType, target, now: now() });
    const stored = await transaction.get(follows.doc(followIdOf(follow)));
    if (stored.exists) return;

    const own = await transaction.get(follows.where("userId", "==", userId).count());
    if (own.data().count >= MAX_FOLLOWS) {
      throw notPossibleNow(
        `Puoi seguire al massimo ${MAX_FOLLOWS} tra competizioni, squadre e giocatori.`,
      );
    }
    transaction.create(stored.ref, follow);
  });
}
