import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useServices } from "../../hooks/useServices.js";

/** Asks before a screen with unsaved changes is left, by a button, a gesture or Android's back. */
export function useLeaveGuard(
  hasUnsavedChanges,
  { message = "Le modifiche andranno perse.", onLeave } = {},
) {
  const navigation = useNavigation();
  const { dialogs } = useServices();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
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
}
