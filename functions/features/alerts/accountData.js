import { followIdOf, MAX_FOLLOWS } from "../../domain/alerts/follow.js";
import { commitInBatches } from "../../lib/commit.js";
import { deleteEach } from "../../lib/queryWrites.js";
import { forgetPhone } from "./phones.js";

// Two full lists merge whole, but adopting guest after guest cannot grow one for ever.
const MAX_MERGED_FOLLOWS = 2 * MAX_FOLLOWS;

async function readDocumentsOfUser(db, collection, userId) {
  const { docs } = await db.collection(collection).where("userId", "==", userId).get();
  return docs;
}

/**
 * Where both accounts follow the same thing, the switches of the lasting one stay. Tokens do not
 * move: a phone attaches itself to whoever is signed in on it. The guest's own follows go when the
 * guest is erased.
 */
export async function moveAccountData({ db }, fromUserId, toUserId) {
  const ownIds = (await readDocumentsOfUser(db, "follows", toUserId)).map(({ id }) => id);
  const guestFollows = await readDocumentsOfUser(db, "follows", fromUserId);
  const room = Math.max(0, MAX_MERGED_FOLLOWS - ownIds.length);
  const moved = guestFollows
    .map((snapshot) => ({ ...snapshot.data(), userId: toUserId }))
    .filter((follow) => !ownIds.includes(followIdOf(follow)))
    .slice(0, room);

  await commitInBatches({ db }, moved, ({ writer }, follow) =>
    writer.set(db.collection("follows").doc(followIdOf(follow)), follow),
  );
}

export async function eraseAccountData({ db }, userId) {
  await deleteEach(db, db.collection("follows").where("userId", "==", userId));

  // A guest is erased while their phone attaches itself to the account that adopted them.
  for (const { id: token } of await readDocumentsOfUser(db, "pushTokens", userId)) {
    await forgetPhone(db, token, { onlyOfUserId: userId });
  }
}
