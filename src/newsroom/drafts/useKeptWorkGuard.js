import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useLeaveGuard } from "../../components/forms/useLeaveGuard.js";

const STAYS_ON_PHONE = "Le modifiche restano solo su questo telefono: le ritrovi quando torni qui.";

/** Asks before work of `useKeptOnPhone` is left. Returns `close()`, which leaves without asking. */
export function useKeptWorkGuard(kept) {
  const navigation = useNavigation();
  const [isClosing, setIsClosing] = useState(false);
  useLeaveGuard(
    Boolean(kept.value) && !isClosing,
    kept.hasFailed ? {} : { message: STAYS_ON_PHONE },
  );

  // Leaving waits for the render that lifts the guard.
  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  return () => setIsClosing(true);
}
