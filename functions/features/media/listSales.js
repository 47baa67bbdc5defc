import { groupsOf } from "../../domain/groupBy.js";
import { isPaidFor } from "../../domain/shop/sandbox.js";
import { readQuery } from "../../lib/documents.js";
import { matchSchema, parseAsOwner, purchasesOfMatch } from "./matchMedia.js";

/** How often each item of a match was sold, best first. Refunds do not count, and no buyer is named. */
export async function listSales(context, request) {
  const { matchId } = await parseAsOwner(context, request, matchSchema);

  const purchases = await readQuery(purchasesOfMatch(context.db, matchId));
  const paid = purchases.filter((purchase) => isPaidFor(context, purchase));
  const copies = paid.flatMap((purchase) => purchase.items);
  const sales = groupsOf(copies, ({ id }) => id)
    .map((sold) => ({ item: sold[0], count: sold.length }))
    .sort((first, second) => second.count - first.count);
  return { purchaseCount: paid.length, sales };
}
