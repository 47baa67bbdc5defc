import { useIsFocused } from "@react-navigation/native";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";
import { MINUTE } from "../../functions/domain/time.js";
import { callServer } from "../lib/callServer.js";
import { useAccount } from "./useAccount.js";
import { useServices } from "./useServices.js";

/** `call("feature.action", input, options)`, as `callServer` describes it. */
export function useCall() {
  const { firebase } = useServices();
  return useCallback(
    (name, input, options) => callServer(firebase, name, input, options),
    [firebase],
  );
}

export function serverQueryKey(userId, name, input) {
  return ["user", userId, name, input];
}

/** An action's reply. It stays in memory only, and leaves it when the account changes. */
export function useServerQuery(name, input, { enabled = true, ...options } = {}) {
  const call = useCall();
  const { userId } = useAccount();
  return useQuery({
    queryKey: serverQueryKey(userId, name, input),
    queryFn: () => call(name, input),
    gcTime: 5 * MINUTE,
    enabled: useIsFocused() && enabled,
    ...options,
  });
}

/** An action that changes something. Each screen reads again when it is next in front. */
export function useServerMutation(name, callOptions) {
  const call = useCall();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => call(name, input, callOptions),
    onSuccess: () => {
      queryClient.invalidateQueries();
    },
  });
}
