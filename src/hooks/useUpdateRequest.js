import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { onAppTooOld } from "../lib/callServer.js";

/** Asks once for each launch: a reporter who cannot update at the ground goes on tapping. */
export function useUpdateRequest() {
  const navigation = useNavigation();
  const hasAsked = useRef(false);

  useEffect(() => {
    return onAppTooOld(() => {
      if (!hasAsked.current) navigation.navigate("UpdateApp");
      hasAsked.current = true;
    });
  }, [navigation]);
}
