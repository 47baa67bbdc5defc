import { Alert, Share } from "react-native";
import { DOUBLE_TAP_TIME } from "../utils/doubleTap.js";

/** Resolves to the `value` of the button pressed. Dismissing the dialog is the first button. */
async function ask(title, message, answers) {
  const askedAt = performance.now();
  const answer = await new Promise((resolve) => {
    const buttons = answers.map(({ value, ...button }) => ({
      ...button,
      onPress: () => resolve(value),
    }));
    Alert.alert(title, message, buttons, { cancelable: true, onDismiss: buttons[0].onPress });
  });
  // Nobody reads this fast: the dialog rose under the second touch of a double tap.
  const isAccidental = performance.now() - askedAt < DOUBLE_TAP_TIME;
  return isAccidental ? ask(title, message, answers) : answer;
}

/** Asks in the phone's own dialog, and resolves to whether the person agreed. */
function confirm({ title, message, confirmLabel, cancelLabel = "Annulla", destructive = false }) {
  return ask(title, message, [
    { text: cancelLabel, style: "cancel", value: false },
    { text: confirmLabel, style: destructive ? "destructive" : "default", value: true },
  ]);
}

/** Resolves to the `value` of the option chosen, or to null. Android has room for two options. */
function choose({ title, message, options }) {
  return ask(title, message, [
    { text: "Annulla", style: "cancel", value: null },
    ...options.map(({ label, value }) => ({ text: label, value })),
  ]);
}

async function shareText(message) {
  await Share.share({ message });
}

export const dialogs = { confirm, choose, shareText };
