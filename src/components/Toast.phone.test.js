import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform, Text } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";
import { ToastProvider, useToast } from "./Toast.js";

function SaveButton() {
  const toast = useToast();
  return <Text onPress={() => toast("Salvato.")}>Salva</Text>;
}

test("a toast is drawn over the whole window on iOS alone, where a modal would hide it", () => {
  render(
    <SafeAreaInsetsContext value={{ top: 0 }}>
      <ToastProvider>
        <SaveButton />
      </ToastProvider>
    </SafeAreaInsetsContext>,
  );

  fireEvent.press(screen.getByText("Salva"));

  expect(screen.getByText("Salvato.")).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(FullWindowOverlay)).toHaveLength(
    Platform.select({ ios: 1, android: 0 }),
  );
});
