import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { idSchema } from "../../../functions/domain/schema.js";
import { useServices } from "../../hooks/useServices.js";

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
      const params = kind === "report" ? { matchId, tab: "report" } : { matchId };
      if (isShowing(navigation, matchId)) navigation.navigate("Match", params);
      else navigation.push("Match", params);
    });
  }, [navigation, push]);
}
