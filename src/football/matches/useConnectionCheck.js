import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useId } from "react";
import { isLive } from "../../../functions/domain/match/status.js";
import { SECOND } from "../../../functions/domain/time.js";
import { useServices } from "../../hooks/useServices.js";
import { checkConnection } from "../../lib/firestore.js";
import { keyOf } from "../../lib/queryKeys.js";
import { missedGoalTargets } from "./queries.js";

/**
 * Keeps the listeners of the screen in front from dying in silence, and its `matches` from missing
 * a goal or its undoing. It runs every 30 seconds and when the screen is pulled down, by default
 * only while one of them is live. Gives the error of a check that failed, or null.
 */
export function useConnectionCheck(matches, { enabled = matches.some(isLive) } = {}) {
  const { db } = useServices().firebase;
  const { error } = useQuery({
    queryKey: keyOf("connectionCheck", useId()),
    queryFn: () => checkConnection(db, missedGoalTargets(db, matches.filter(isLive))),
    // A screen that has just opened is loading, and a slow connection would pass for a dead one.
    initialData: null,
    staleTime: Infinity,
    gcTime: 0,
    enabled: useIsFocused() && enabled,
    refetchInterval: 30 * SECOND,
  });
  return enabled ? error : null;
}
