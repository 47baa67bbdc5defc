import { createContext, useCallback, useContext, useEffect, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radius, space } from "../theme/tokens.js";
import { Notice } from "./Notice.js";
import { OverModals } from "./OverModals.js";

const SHOWN_FOR = 4000;
const ToastContext = createContext(null);

/** `toast(message, tone)` shows a passing Notice; the tone is "success" unless given. */
export function useToast() {
  return useContext(ToastContext);
}

export function ToastProvider({ children }) {
  const [shown, setShown] = useState(null);
  const { top } = useSafeAreaInsets();

  const toast = useCallback((message, tone = "success") => {
    setShown({ message, tone });
  }, []);

  useEffect(() => {
    if (!shown) return undefined;
    AccessibilityInfo.announceForAccessibility(shown.message);
    const timer = setTimeout(() => setShown(null), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [shown]);

  return (
    <ToastContext value={toast}>
      {children}
      {shown && (
        <OverModals>
          <View style={[styles.toast, { top: top + space.small }]}>
            <Notice tone={shown.tone}>{shown.message}</Notice>
          </View>
        </OverModals>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: "absolute",
    left: space.gutter,
    right: space.gutter,
    borderRadius: radius.control,
    backgroundColor: colors.card,
    pointerEvents: "none",
  },
});
