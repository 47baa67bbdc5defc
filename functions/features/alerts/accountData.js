import { followIdOf } from "../../domain/alerts/follow.js";
import { writeInBatches } from "../../lib/documents.js";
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

  function move(batch, snapshot) {
    const follow = { ...snapshot.data(), userId: toUserId };
    const id = followIdOf(follow);
    if (!ownIds.includes(id)) batch.set(db.collection("follows").doc(id), follow);
    batch.delete(snapshot.ref);
  }

  await writeInBatches(
    db,
    await readDocumentsOfUser(db, "follows", fromUserId),
    move,
    MOVES_PER_BATCH,
  );
}

export async function eraseAccountData({ db }, userId) {
  const follows = await readDocumentsOfUser(db, "follows", userId);
  await writeInBatches(db, follows, (batch, follow) => batch.delete(follow.ref));

  // A guest is erased while their phone attaches itself to the account that adopted them.
  for (const { id: token } of await readDocumentsOfUser(db, "pushTokens", userId)) {
    await forgetPhone(db, token, { onlyOfUserId: userId });
  }
}
