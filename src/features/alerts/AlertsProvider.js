import { useAccount } from "../../hooks/useAccount.js";
import { AttachmentFailedContext, usePhoneAttachment } from "./usePhoneAttachment.js";

export function AlertsProvider({ children }) {
  const { userId } = useAccount();
  const { hasFailed } = usePhoneAttachment(userId);
  return <AttachmentFailedContext value={hasFailed}>{children}</AttachmentFailedContext>;
}
