import { useServerQuery } from "../../hooks/useServer.js";

/** What only a player's owner may read. It is never saved on the phone. */
export function usePlayerDetails(playerId, options) {
  return useServerQuery("newsroom.getPlayer", { playerId }, options);
}
