import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { useToast } from "../../components/Toast.js";

/**
 * Closes a viewer when a refund or a takedown takes one of its items from what is `owned`. If they
 * `wereBought` when it opened, that may happen before `owned` is first read.
 */
export function useLeaveOnceLost(owned, shownIds, { wereBought }) {
  const navigation = useNavigation();
  const toast = useToast();
  const [heldIds, setHeldIds] = useState(wereBought ? shownIds : []);

  const gainedIds = shownIds.filter((id) => owned.ids.has(id) && !heldIds.includes(id));
  if (gainedIds.length > 0) setHeldIds([...heldIds, ...gainedIds]);
  const isLost = useIsFocused() && owned.isKnown && heldIds.some((id) => !owned.ids.has(id));

  const leave = useEffectEvent(() => {
    navigation.goBack();
    toast("Questo contenuto non è più tra i tuoi acquisti.", "info");
  });

  useEffect(() => {
    if (isLost) leave();
  }, [isLost]);
}
