import { skipToken } from "@tanstack/react-query";
import { useServerQuery } from "../../hooks/useServer.js";
import { keyOf } from "../../lib/queryKeys.js";
import { useEntitlement } from "./useEntitlement.js";

export function isLockedQuery(query) {
  return query.meta?.locked === true;
}

/** `useServerQuery` for what only subscribers get. Without a subscription it holds no data. */
export function useLockedQuery(name, input, options) {
  const { isSubscribed } = useEntitlement();
  const asSubscriber = { ...options, meta: { locked: true } };
  const asReader = { queryKey: keyOf("locked"), queryFn: skipToken, enabled: false };
  return useServerQuery(name, input, isSubscribed ? asSubscriber : asReader);
}
