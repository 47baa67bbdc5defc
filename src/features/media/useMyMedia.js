import { useAccount } from "../../hooks/useAccount.js";
import { useLiveQuery } from "../../hooks/useFirestore.js";
import { groupByMatch } from "./purchases.js";
import { purchasesSource } from "./queries.js";

const NOTHING_BOUGHT = { data: [] };

/** A query of the reader's purchases, grouped by match, the latest first. */
export function useMyMedia() {
  const { userId } = useAccount();
  const query = useLiveQuery(purchasesSource(userId), {
    enabled: userId !== null,
    select: groupByMatch,
  });
  return userId === null ? NOTHING_BOUGHT : query;
}
