import { useMemo } from "react";
import { useAccount } from "../../hooks/useAccount.js";
import { useLivePagedQuery } from "../../hooks/useFirestore.js";
import { groupByMatch } from "./purchases.js";
import { purchasesSource } from "./queries.js";

const NOTHING_BOUGHT = { data: [] };

/** A paged query of the reader's purchases, grouped by match, the latest first. */
export function useMyMedia() {
  const { userId } = useAccount();
  const query = useLivePagedQuery(purchasesSource(userId), { enabled: userId !== null });
  const groups = useMemo(() => query.data && groupByMatch(query.data), [query.data]);
  return userId === null ? NOTHING_BOUGHT : { ...query, data: groups };
}
