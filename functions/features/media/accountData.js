import { commitInBatches } from "../../lib/commit.js";

export async function moveAccountData({ db }, fromUserId, toUserId) {
  for (const collection of ["mediaOrders", "purchases"]) {
    const { docs } = await db.collection(collection).where("userId", "==", fromUserId).get();
    await commitInBatches({ db }, docs, ({ writer }, { ref }) =>
      writer.update(ref, { userId: toUserId }),
    );
  }
}

/** The records stay, as the stores' receipts need them, but belong to nobody. */
export function eraseAccountData(context, userId) {
  return moveAccountData(context, userId, null);
}
