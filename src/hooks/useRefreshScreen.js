import { useQueryClient } from "@tanstack/react-query";

/** For pulling to refresh a screen with several queries. Those of screens behind it are disabled. */
export function useRefreshScreen() {
  const queryClient = useQueryClient();
  return () => queryClient.refetchQueries({ type: "active" });
}
