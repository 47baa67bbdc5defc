import { useEffect, useState } from "react";
import { DevSettings, Pressable, StyleSheet } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { sizes, space } from "../src/theme/tokens.js";
import { BillingSheet } from "./BillingSheet.js";

const TITLE = "Store di prova";

/**
 * The stand-in store's controls. They open from the phone's developer menu, from "Gestisci nello
 * store", and from an unseen handle halfway down the right edge, inside the page's empty gutter.
 */
export function BillingPanel({ billing }) {
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    const open = () => setIsOpen(true);
    // The browser preview has no developer menu.
    DevSettings?.addMenuItem(TITLE, open);
    return billing.onManage(open);
  }, [billing]);

  if (!isOpen) {
    return <Pressable aria-label={TITLE} onPress={() => setIsOpen(true)} style={styles.handle} />;
  }
  return (
    <SafeAreaProvider style={StyleSheet.absoluteFill}>
      <BillingSheet billing={billing} onClose={() => setIsOpen(false)} />
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: "absolute",
    top: "45%",
    right: 0,
    width: space.small,
    height: 2 * sizes.target,
  },
});
