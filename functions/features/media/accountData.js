import { commitInBatches } from "../../lib/commit.js";

async function writeOwned(db, collections, userId, write) {
  for (const collection of collections) {
    const { docs } = await db.collection(collection).where("userId", "==", userId).get();
    await commitInBatches({ db }, docs, ({ writer }, { ref }) => write(writer, ref));
  }
}

/** In this order, a takedown that comes halfway still credits the new account. */
export function moveAccountData({ db }, fromUserId, toUserId) {
  return writeOwned(db, ["mediaOrders", "purchases", "credits"], fromUserId, (writer, ref) =>
    writer.update(ref, { userId: toUserId }),
  );
}

/** What was paid for stays, as the stores' receipts need it, but belongs to nobody. */
export async function eraseAccountData(context, userId) {
  await writeOwned(context.db, ["mediaOrders"], userId, (writer, ref) => writer.delete(ref));
  await moveAccountData(context, userId, null);
}
