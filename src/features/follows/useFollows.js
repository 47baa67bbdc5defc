import { targetIdOf } from "../../../functions/domain/alerts/follow.js";
import { useAccount } from "../../hooks/useAccount.js";
import { useAppWideLiveQuery } from "../../hooks/useFirestore.js";
import { followsSource } from "./queries.js";

const NO_FOLLOWS = { data: [], refetch: async () => {} };

function oldestFirst(follows) {
  return [...follows].sort((first, second) => first.createdAt - second.createdAt);
}

/** A query of the reader's follows. Firestore serves all its callers from one listener. */
export function useFollows() {
  const { userId } = useAccount();
  const follows = useAppWideLiveQuery(followsSource(userId), {
    enabled: userId !== null,
    select: oldestFirst,
  });
  return userId === null ? NO_FOLLOWS : follows;
}

export function findFollow(follows, targetType, target) {
  const targetId = targetIdOf(targetType, target);
  return follows?.find(
    (follow) => follow.targetType === targetType && follow.targetId === targetId,
  );
}
