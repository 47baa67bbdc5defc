import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { checkConnection } from "../lib/firestore.js";
import { keyOf } from "../lib/queryKeys.js";
import { SAFETY_REFETCH } from "./useFirestore.js";
import { useServices } from "./useServices.js";

/**
 * Keeps the listeners of the screen in front from dying in silence. It costs one read every 30
 * seconds, and one when the screen is pulled down. Gives the error of a check that failed, or null.
 */
export function useConnectionCheck({ enabled }) {
  const { db } = useServices().firebase;
  const { error } = useQuery({
    queryKey: keyOf("connectionCheck"),
    queryFn: () => checkConnection(db),
    // A screen that has just opened is loading, and a slow connection would pass for a dead one.
    initialData: null,
    staleTime: Infinity,
    enabled: useIsFocused() && enabled,
    ...SAFETY_REFETCH,
  });
  return enabled ? error : null;
}
