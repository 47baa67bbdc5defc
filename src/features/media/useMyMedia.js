import { useAccount } from "../../hooks/useAccount.js";
import { usePagedQuery } from "../../hooks/useFirestore.js";
import { groupByMatch } from "./purchases.js";
import { purchasesSource } from "./queries.js";

const NOTHING_BOUGHT = { data: [] };

const groupPages = ({ pages }) => groupByMatch(pages.flat());

/** A query of the reader's purchases, grouped by match, the latest first. */
export function useMyMedia() {
  const { userId } = useAccount();
  const query = usePagedQuery(purchasesSource(userId), {
    enabled: userId !== null,
    select: groupPages,
  });
  return userId === null ? NOTHING_BOUGHT : query;
}
