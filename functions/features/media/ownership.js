import { isPaidFor } from "../../domain/shop/sandbox.js";

/** `scope` is the context, with a `transaction` if the answer must hold until that commits. */
export async function ownsAnyOf(scope, userId, mediaIds) {
  const query = scope.db
    .collection("purchases")
    .where("userId", "==", userId)
    .where("mediaIds", "array-contains-any", mediaIds);
  const { docs } = await (scope.transaction ? scope.transaction.get(query) : query.get());
  return docs.some((purchase) => isPaidFor(scope, purchase.data()));
}
