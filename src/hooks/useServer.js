import { useIsFocused } from "@react-navigation/native";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";
import { MINUTE } from "../../functions/domain/time.js";
import { callServer } from "../lib/callServer.js";
import { userKeyOf } from "../lib/queryKeys.js";
import { refreshAfter, timeoutOf } from "../lib/serverActions.js";
import { useAccount } from "./useAccount.js";
import { useServices } from "./useServices.js";

/**
 * `call("feature.action", input, options)`, as `callServer` describes it, and then refreshes what
 * the action changes. Give it to `useMutation` to show how a change is going.
 */
export function useCall() {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  return useCallback(
    async (name, input, options) => {
      try {
        return await callServer(firebase, name, input, { timeout: timeoutOf(name), ...options });
      } finally {
        // Also after a failure: the reply may be what was lost, or a newer version may be stored.
        refreshAfter(queryClient, name);
      }
    },
    [firebase, queryClient],
  );
}

/** An action's reply. It stays in memory only, and leaves it when the account changes. */
export function useServerQuery(name, input, { enabled = true, ...options } = {}) {
  const call = useCall();
  const { userId } = useAccount();
  return useQuery({
    queryKey: userKeyOf(userId, name, input),
    queryFn: () => call(name, input),
    gcTime: 5 * MINUTE,
    enabled: useIsFocused() && enabled,
    ...options,
  });
}
