import { useInfiniteQuery } from "@tanstack/react-query";
import { useAccount } from "../../hooks/useAccount.js";
import { useCall } from "../../hooks/useServer.js";
import { userKeyOf } from "../../lib/queryKeys.js";

function joinPages({ pages }) {
  return pages.flatMap(({ changes, playerNames }) =>
    changes.map((change) => ({ id: String(change.revision), change, playerNames })),
  );
}

/** A match's changes, newest first and a page at a time, as `{ id, change, playerNames }`. */
export function useMatchHistory(matchId) {
  const call = useCall();
  const { userId } = useAccount();
  return useInfiniteQuery({
    queryKey: userKeyOf(userId, "matches.getHistory", matchId),
    queryFn: ({ pageParam }) => call("matches.getHistory", { matchId, revision: pageParam }),
    initialPageParam: null,
    getNextPageParam: ({ nextRevision }) => nextRevision,
    select: joinPages,
    gcTime: 0,
  });
}
