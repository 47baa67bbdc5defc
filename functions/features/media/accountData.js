import { deleteEach, updateEach } from "../../lib/queryWrites.js";

/** In this order, a takedown that comes halfway still credits the new account. */
export async function moveAccountData({ db }, fromUserId, toUserId) {
  for (const collection of ["mediaOrders", "purchases", "credits"]) {
    const owned = db.collection(collection).where("userId", "==", fromUserId);
    await updateEach(db, owned, { userId: toUserId });
  }
}

/** What was paid for stays, as the stores' receipts need it, but belongs to nobody. */
export async function eraseAccountData({ db }, userId) {
  await deleteEach(db, db.collection("mediaOrders").where("userId", "==", userId));
  await moveAccountData({ db }, userId, null);
}
