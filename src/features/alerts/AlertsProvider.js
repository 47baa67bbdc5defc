import { useQuery } from "@tanstack/react-query";
import { createContext, useContext, useState } from "react";
import { HOUR, SECOND } from "../../../functions/domain/time.js";
import { useAccount } from "../../hooks/useAccount.js";
import { useServices } from "../../hooks/useServices.js";
import { keyOf } from "../../lib/queryKeys.js";
import { createPhoneLink } from "./phoneLink.js";
import { useAlertSettings } from "./useAlertSettings.js";

const RETRY_INTERVAL = 15 * SECOND;

const AttachmentFailedContext = createContext(false);

/** Whether the server has yet to learn, after a failed try, if this phone is to get alerts. */
export function useHasAttachmentFailed() {
  return useContext(AttachmentFailedContext);
}

// `error` would not do: it is cleared while the next try is under way.
function hasLastTryFailed({ errorUpdatedAt, dataUpdatedAt }) {
  return errorUpdatedAt > dataUpdatedAt;
}

/**
 * Keeps the phone attached to the account while its alerts are on. As a query, the change waits for
 * signal, is tried again after a failure, and picks up a new token when the app comes to the front.
 */
export function AlertsProvider({ children }) {
  const { userId } = useAccount();
  const services = useServices();
  const [phoneLink] = useState(() => createPhoneLink(services));
  const settings = useAlertSettings();
  const listenerId = settings?.isOn ? userId : null;

  const attachment = useQuery({
    queryKey: keyOf("phoneAttachment", listenerId),
    queryFn: () => phoneLink.attachTo(listenerId),
    enabled: settings !== undefined,
    refetchInterval: ({ state }) => hasLastTryFailed(state) && RETRY_INTERVAL,
    staleTime: HOUR,
    gcTime: 0,
  });
  const hasFailed = hasLastTryFailed(attachment);

  return <AttachmentFailedContext value={hasFailed}>{children}</AttachmentFailedContext>;
}
