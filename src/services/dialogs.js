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

/** Resolves to the `value` of the option chosen, or to null. Android has room for two options. */
function choose({ title, message, options }) {
  return new Promise((resolve) => {
    const buttons = [
      { text: "Annulla", style: "cancel", onPress: () => resolve(null) },
      ...options.map(({ label, value }) => ({ text: label, onPress: () => resolve(value) })),
    ];
    Alert.alert(title, message, buttons, { cancelable: true, onDismiss: () => resolve(null) });
  });
}

async function shareText(message) {
  await Share.share({ message });
}

export const dialogs = { confirm, choose, shareText };
