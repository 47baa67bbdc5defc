import { Alert, Share } from "react-native";

/** Asks in the phone's own dialog, and resolves to whether the person agreed. */
function confirm({ title, message, confirmLabel, cancelLabel = "Annulla", destructive = false }) {
  return new Promise((resolve) => {
    const buttons = [
      { text: cancelLabel, style: "cancel", onPress: () => resolve(false) },
      {
        text: confirmLabel,
        style: destructive ? "destructive" : "default",
        onPress: () => resolve(true),
      },
    ];
    Alert.alert(title, message, buttons, { cancelable: true, onDismiss: () => resolve(false) });
  });
}

async function shareText(message) {
  await Share.share({ message });
}

export const dialogs = { confirm, shareText };
