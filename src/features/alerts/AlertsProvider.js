import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { HOUR } from "../../../functions/domain/time.js";
import { useAccount } from "../../hooks/useAccount.js";
import { useServices } from "../../hooks/useServices.js";
import { newsKey } from "../home/queries.js";
import { createPhoneLink } from "./phoneLink.js";
import { useAlertSettings } from "./useAlertSettings.js";

// As a query, the change waits for signal, is tried again after a failure, and picks up a new token
// when the app comes back to the front.
function usePhoneAttachment(userId) {
  const services = useServices();
  const [phoneLink] = useState(() => createPhoneLink(services));
  const settings = useAlertSettings();
  const listenerId = settings?.isOn ? userId : null;

  useQuery({
    queryKey: ["phoneAttachment", listenerId],
    queryFn: () => phoneLink.attachTo(listenerId),
    enabled: settings !== undefined,
    staleTime: HOUR,
    gcTime: 0,
  });
}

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
  usePhoneAttachment(userId);
  useNewsOfAlerts(userId);
  return children;
}
