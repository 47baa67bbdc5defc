import { isPaidFor } from "../../domain/shop/sandbox.js";
import { readQuery } from "../../lib/documents.js";

/** `scope` is the context, with a `transaction` if the answer must hold until that commits. */
export async function ownsAnyOf(scope, userId, mediaIds) {
  const query = scope.db
    .collection("purchases")
    .where("userId", "==", userId)
    .where("mediaIds", "array-contains-any", mediaIds);
  const purchases = await readQuery(query, scope.transaction);
  return purchases.some((purchase) => isPaidFor(scope, purchase));
}
