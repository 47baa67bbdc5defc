import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { idSchema } from "../../../functions/domain/schema.js";
import { seasonOf } from "../../../functions/domain/time.js";
import { useServices } from "../../hooks/useServices.js";
import { readStoredJson, storeJson } from "../../lib/storedJson.js";

// A competition ends with its season, and would hold the Calendar on its last day for ever.
const filterKey = () => `calendarCompetition:${seasonOf(Date.now())}`;

/**
 * The Calendar's `competitionId`: null for all, undefined while the phone recalls it. What the
 * reader chooses is remembered for the season; what another screen asks for is only shown.
 */
export function useCompetitionFilter() {
  const navigation = useNavigation();
  const { storage } = useServices();
  const [rememberedId, setRememberedId] = useState(undefined);
  const competitionId = useRoute().params?.competitionId ?? rememberedId;

  useEffect(() => {
    readStoredJson(storage, filterKey()).then((stored) => {
      setRememberedId(idSchema.safeParse(stored).data ?? null);
    });
  }, [storage]);

  function chooseCompetition(chosenId) {
    setRememberedId(chosenId);
    navigation.setParams({ competitionId: undefined });
    storeJson(storage, filterKey(), chosenId);
  }

  return { competitionId, chooseCompetition };
}
