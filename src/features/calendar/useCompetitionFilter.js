import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { idSchema } from "../../../functions/domain/schema.js";
import { useServices } from "../../hooks/useServices.js";
import { readStoredJson, storeJson } from "../../lib/storedJson.js";

const FILTER_KEY = "calendarCompetition";

/**
 * The Calendar's `competitionId`: null for all, undefined while the phone recalls it. What the
 * reader chooses is remembered; what another screen asks for is only shown.
 */
export function useCompetitionFilter() {
  const navigation = useNavigation();
  const { storage } = useServices();
  const [rememberedId, setRememberedId] = useState(undefined);
  const competitionId = useRoute().params?.competitionId ?? rememberedId;

  useEffect(() => {
    readStoredJson(storage, FILTER_KEY).then((stored) => {
      setRememberedId(idSchema.safeParse(stored).data ?? null);
    });
  }, [storage]);

  function chooseCompetition(chosenId) {
    setRememberedId(chosenId);
    navigation.setParams({ competitionId: undefined });
    storeJson(storage, FILTER_KEY, chosenId);
  }

  return { competitionId, chooseCompetition };
}
