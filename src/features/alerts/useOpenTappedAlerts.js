import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { idSchema } from "../../../functions/domain/schema.js";
import { useServices } from "../../hooks/useServices.js";

export function useOpenTappedAlerts() {
  const navigation = useNavigation();
  const { push } = useServices();

  useEffect(() => {
    return push.onTap(({ kind, matchId }) => {
      if (!idSchema.safeParse(matchId).success) return;
      navigation.push("Match", kind === "report" ? { matchId, tab: "report" } : { matchId });
    });
  }, [navigation, push]);
}
