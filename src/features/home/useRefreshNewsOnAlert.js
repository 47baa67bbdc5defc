import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useAccount } from "../../hooks/useAccount.js";
import { useServices } from "../../hooks/useServices.js";
import { refreshQueries } from "../../lib/refreshQueries.js";
import { newsKey } from "./queries.js";

export function useRefreshNewsOnAlert() {
  const { userId } = useAccount();
  const { push } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    return push.onMessage(({ kind }) => {
      const isInFeed = kind === "final" || kind === "report";
      if (isInFeed) refreshQueries(queryClient, { queryKey: newsKey(userId) });
    });
  }, [push, queryClient, userId]);
}
