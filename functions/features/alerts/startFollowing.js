import { followIdOf, MAX_FOLLOWS, newFollow } from "../../domain/alerts/follow.js";
import { notFound, notPossibleNow } from "../../domain/refusal.js";
import { idSchema, parseInput, z } from "../../domain/schema.js";
import { MAX_CLUB_TEAMS } from "../../domain/teams/club.js";
import { dataOf, readAll, requireData } from "../../lib/documents.js";
import { requireExistingUser } from "../../lib/guards.js";

const COLLECTIONS = { competition: "competitions", team: "teams", player: "players" };

const inputSchema = z.object({
  targetType: z.enum(
    Object.keys(COLLECTIONS),
    "Puoi seguire una competizione, una squadra o un giocatore.",
  ),
  id: idSchema,
});

const GONE_MESSAGE = "Ciò che vuoi seguire non è più disponibile.";

/** A follow that exists keeps its switches. */
async function storeMissing({ db, transaction }, userId, wanted) {
  const follows = db.collection("follows");
  const refOf = (follow) => follows.doc(followIdOf(follow));
  const stored = await readAll(transaction, wanted.map(refOf));
  const missing = wanted.filter((follow, index) => !stored[index]);
  if (missing.length === 0) return;

  const own = await transaction.get(follows.where("userId", "==", userId).count());
  if (own.data().count + missing.length > MAX_FOLLOWS) {
    throw notPossibleNow(
      `Puoi seguire al massimo ${MAX_FOLLOWS} tra competizioni, squadre e giocatori.`,
    );
  }
  for (const follow of missing) transaction.create(refOf(follow), follow);
}

/** `id` is that of the target's public document. */
export async function startFollowing({ db, now }, request) {
  const userId = await requireExistingUser({ db }, request);
  const { targetType, id } = parseInput(inputSchema, request.data);

  await db.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(db.collection(COLLECTIONS[targetType]).doc(id));
    const target = requireData(snapshot, GONE_MESSAGE);
    const follow = newFollow({ userId, targetType, target, now: now() });
    await storeMissing({ db, transaction }, userId, [follow]);
  });
}

/** Follows each team that a club has now, or none if they would pass the limit. */
export async function followClub({ db, now }, request) {
  const userId = await requireExistingUser({ db }, request);
  const { clubId } = parseInput(z.object({ clubId: idSchema }), request.data);
  const teams = db.collection("teams").where("clubId", "==", clubId).where("archived", "==", false);

  await db.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(teams.limit(MAX_CLUB_TEAMS));
    if (docs.length === 0) throw notFound(GONE_MESSAGE);
    const follows = docs.map((team) =>
      newFollow({ userId, targetType: "team", target: dataOf(team), now: now() }),
    );
    await storeMissing({ db, transaction }, userId, follows);
  });
}
