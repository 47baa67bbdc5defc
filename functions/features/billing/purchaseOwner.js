import { idSchema } from "../../domain/schema.js";
import { dataOf } from "../../lib/documents.js";
import { checkoutsOf, receiptRef } from "./references.js";

// The id comes from the store, but a phone chose it.
async function readCheckout({ db, transaction }, checkoutId) {
  if (!idSchema.safeParse(checkoutId).success) return null;
  return dataOf(await transaction.get(checkoutsOf(db).doc(checkoutId)));
}

async function readPreviousReceipt({ db, transaction }, { store, previousId }) {
  if (!previousId) return null;
  return dataOf(await transaction.get(receiptRef(db, store, previousId)));
}

/**
 * Whose a purchase is, as `{ userId, orderId }`. It belongs to whoever opened its checkout, until
 * its receipt says otherwise. Apple keeps one id for a subscription that is bought again, perhaps
 * from another account, so a new checkout outranks the receipt.
 */
export async function readOwner(scope, purchase, receipt) {
  const earlier = receipt ?? (await readPreviousReceipt(scope, purchase));
  const isNewCheckout = purchase.checkoutId !== earlier?.checkoutId;
  const checkout = isNewCheckout ? await readCheckout(scope, purchase.checkoutId) : null;
  const { userId = null, orderId = null } = checkout ?? earlier ?? {};
  return { userId, orderId };
}

/** A guest cannot sign in on another phone, and a deleted account cannot sign in at all. */
export async function canSignInAgain({ auth }, userId) {
  if (userId === null) return false;
  const { users } = await auth.getUsers([{ uid: userId }]);
  return users.some(({ email }) => email);
}
