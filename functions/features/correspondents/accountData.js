import { deleteEach } from "../../lib/queryWrites.js";

/** Their clubs go with their role record. The results that were accepted do not name them. */
export async function eraseAccountData({ db }, userId) {
  const sent = db
    .collection("proposals")
    .where("senderId", "==", userId)
    .where("kind", "==", "club");
  await deleteEach(db, sent);
}
