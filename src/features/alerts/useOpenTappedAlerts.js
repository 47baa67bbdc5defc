import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { idSchema } from "../../../functions/domain/schema.js";
import { useServices } from "../../hooks/useServices.js";

const TABS = { report: "report", photos: "media" };

function isShowing(navigation, matchId) {
  const { name, params } = navigation.getState().routes.at(-1);
  return name === "Match" && params.matchId === matchId;
}

export function useOpenTappedAlerts() {
  const navigation = useNavigation();
  const { push } = useServices();

  useEffect(() => {
    return push.onTap(({ kind, matchId }) => {
      if (kind === "takedown") {
        navigation.navigate("MyMedia");
        return;
      }
      if (!idSchema.safeParse(matchId).success) return;
      const params = { matchId, tab: TABS[kind] };
      if (isShowing(navigation, matchId)) navigation.navigate("Match", params);
      else navigation.push("Match", params);
    });
  }, [navigation, push]);
}
