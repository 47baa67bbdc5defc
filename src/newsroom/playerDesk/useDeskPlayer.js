import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { playerSource } from "../../football/players/queries.js";
import { useLiveQuery } from "../../hooks/useFirestore.js";
import { usePlayerDetails } from "./usePlayerDetails.js";

/**
 * A query of the public document of the screen's player. Hiding or a merge can change the id, so
 * when the document is gone it asks the server, and turns the screen to the new id if there is one.
 */
export function useDeskPlayer(playerId) {
  const navigation = useNavigation();
  const query = useLiveQuery(playerSource(playerId));
  const isGone = query.data === null;
  const details = usePlayerDetails(playerId, { enabled: isGone, staleTime: 0 });
  // An older answer may be from a merge that has been undone.
  const currentId = (details.isFetchedAfterMount && details.data?.id) || playerId;

  useEffect(() => {
    if (currentId !== playerId) navigation.setParams({ playerId: currentId });
  }, [navigation, currentId, playerId]);

  const isAsking = isGone && !details.error;
  return isAsking ? { ...details, data: undefined } : query;
}
