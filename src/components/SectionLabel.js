import { StyleSheet } from "react-native";
import { space } from "../theme/tokens.js";
import { Text } from "./Text.js";

export function SectionLabel({ children }) {
  return (
    <Text variant="label" role="heading" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: space.small },
});
