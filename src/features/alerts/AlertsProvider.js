import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useAccount } from "../../hooks/useAccount.js";
import { useServices } from "../../hooks/useServices.js";
import { newsKey } from "../home/queries.js";
import { AttachmentFailedContext, usePhoneAttachment } from "./usePhoneAttachment.js";

function useNewsOfAlerts(userId) {
  const { push } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    return push.onMessage(({ kind }) => {
      const isInFeed = kind === "final" || kind === "report";
      if (isInFeed) queryClient.invalidateQueries({ queryKey: newsKey(userId) });
    });
  }, [push, queryClient, userId]);
}

export function AlertsProvider({ children }) {
  const { userId } = useAccount();
  const { hasFailed } = usePhoneAttachment(userId);
  useNewsOfAlerts(userId);
  return <AttachmentFailedContext value={hasFailed}>{children}</AttachmentFailedContext>;
}
