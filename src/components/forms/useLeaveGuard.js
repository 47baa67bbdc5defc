import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useServices } from "../../hooks/useServices.js";

/**
 * Asks before a screen with unsaved changes is left, by a button, a gesture or Android's back.
 * Returns `close()`, which leaves without asking.
 */
export function useLeaveGuard(
  hasUnsavedChanges,
  { message = "Le modifiche andranno perse.", onLeave } = {},
) {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const [isClosing, setIsClosing] = useState(false);

  usePreventRemove(hasUnsavedChanges && !isClosing, async ({ data }) => {
    const wantsToLeave = await dialogs.confirm({
      title: "Uscire senza salvare?",
      message,
      confirmLabel: "Esci",
      cancelLabel: "Resta",
      destructive: true,
    });
    if (!wantsToLeave) return;
    onLeave?.();
    navigation.dispatch(data.action);
  });

  // Leaving waits for the render that lifts the guard.
  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  return () => setIsClosing(true);
}
