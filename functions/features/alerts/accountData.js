import { followIdOf } from "../../domain/alerts/follow.js";
import { commitInBatches } from "../../lib/commit.js";
import { forgetPhone } from "./phones.js";

const MOVES_PER_BATCH = 200;

async function readDocumentsOfUser(db, collection, userId) {
  const { docs } = await db.collection(collection).where("userId", "==", userId).get();
  return docs;
}

/**
 * Where both accounts follow the same thing, the switches of the lasting one stay. Tokens do not
 * move: a phone attaches itself to whoever is signed in on it.
 */
export async function moveAccountData({ db }, fromUserId, toUserId) {
  const ownIds = (await readDocumentsOfUser(db, "follows", toUserId)).map(({ id }) => id);

  function move({ writer }, snapshot) {
    const follow = { ...snapshot.data(), userId: toUserId };
    const id = followIdOf(follow);
    if (!ownIds.includes(id)) writer.set(db.collection("follows").doc(id), follow);
    writer.delete(snapshot.ref);
  }

  await commitInBatches(
    { db },
    await readDocumentsOfUser(db, "follows", fromUserId),
    move,
    MOVES_PER_BATCH,
  );
}

export async function eraseAccountData({ db }, userId) {
  const follows = await readDocumentsOfUser(db, "follows", userId);
  await commitInBatches({ db }, follows, ({ writer }, follow) => writer.delete(follow.ref));

  // A guest is erased while their phone attaches itself to the account that adopted them.
  for (const { id: token } of await readDocumentsOfUser(db, "pushTokens", userId)) {
    await forgetPhone(db, token, { onlyOfUserId: userId });
  }
}
