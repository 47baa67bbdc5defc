import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect } from "react";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { heirSource } from "./queries.js";

const ID_PARAMS = { players: "playerId", teams: "teamId" };

/**
 * Takes the `query` of a screen's player or team. If that one was merged into another, it turns the
 * screen to the other. Gives the query to show, which has no data while it is looking.
 */
export function useTurnToHeir(collectionName, query) {
  const navigation = useNavigation();
  const param = ID_PARAMS[collectionName];
  const source = heirSource(collectionName, useRoute().params[param]);
  const isGone = query.data === null;
  // Not kept, since the merge may be undone.
  const heirs = useFirestoreQuery(source, { enabled: isGone, gcTime: 0 });
  const heirId = isGone ? heirs.data?.[0]?.id : undefined;

  useEffect(() => {
    if (heirId) navigation.setParams({ [param]: heirId });
  }, [navigation, param, heirId]);

  return isGone && heirs.data?.length !== 0 ? { ...heirs, data: undefined } : query;
}
