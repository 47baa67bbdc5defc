import { Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

/** iOS presents a modal screen over the app's own views, where it would hide these children. */
export function OverModals({ coversScreen = false, children }) {
  if (Platform.OS !== "ios") return children;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={coversScreen}>
      {children}
    </FullWindowOverlay>
  );
}
