import { keepPreviousData, skipToken } from "@tanstack/react-query";
import { MINUTE } from "../../../functions/domain/time.js";
import { useAccount } from "../../hooks/useAccount.js";
import { useServerQuery } from "../../hooks/useServer.js";
import { refetchEvery } from "../../lib/queryClient.js";
import { keyOf, userKeyOf } from "../../lib/queryKeys.js";
import { useEntitlement } from "./useEntitlement.js";

export function isLockedQuery(query) {
  return query.meta?.locked === true;
}

// No listener can hold locked content, so a correction reaches an open screen only by asking again.
const EVERY_MINUTE = refetchEvery(MINUTE);

/** `useServerQuery` for what only subscribers get. Without a subscription it holds no data. */
export function useLockedQuery(name, input, options) {
  const { isSubscribed } = useEntitlement();
  const asSubscriber = { ...EVERY_MINUTE, ...options, meta: { locked: true } };
  const asReader = { queryKey: keyOf("locked"), queryFn: skipToken, enabled: false };
  return useServerQuery(name, input, isSubscribed ? asSubscriber : asReader);
}

/** A locked part of a match, read again as soon as the public `match` changes. */
export function useLockedMatchQuery(name, match, options) {
  const queryKey = userKeyOf(useAccount().userId, name, match);
  const inStep = { queryKey, placeholderData: keepPreviousData };
  return useLockedQuery(name, { matchId: match.id }, { ...inStep, ...options });
}
