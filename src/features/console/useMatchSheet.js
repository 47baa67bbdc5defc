import { useServerQuery } from "../../hooks/useServer.js";
import { useOutbox } from "../outbox/useOutbox.js";

/** The server's `{ match, sheet }`. It is read through the outbox, which keeps it for the pitch. */
export function useMatchSheet(matchId, options) {
  const outbox = useOutbox();
  const queryFn = () => outbox.readMatchState(matchId);
  return useServerQuery("matches.getSheet", { matchId }, { queryFn, ...options });
}
