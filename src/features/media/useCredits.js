import { useAccount } from "../../hooks/useAccount.js";
import { useLiveQuery } from "../../hooks/useFirestore.js";
import { creditsSource } from "./queries.js";

const NONE = [];

/** What the reader has paid for and not chosen yet. */
export function useCredits() {
  const { userId } = useAccount();
  return useLiveQuery(creditsSource(userId), { enabled: userId !== null }).data ?? NONE;
}
