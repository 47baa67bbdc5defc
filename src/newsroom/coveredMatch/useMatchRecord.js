import { useServerQuery } from "../../hooks/useServer.js";
import { useOutbox } from "../outbox/useOutbox.js";

/** The server's `{ match, record }`. It is read through the outbox, which keeps it for the pitch. */
export function useMatchRecord(matchId, options) {
  const outbox = useOutbox();
  const queryFn = () => outbox.readMatchState(matchId);
  return useServerQuery("matches.getRecord", { matchId }, { queryFn, ...options });
}
