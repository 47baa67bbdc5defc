import { StyleSheet } from "react-native";
import { colors, space } from "../../theme/tokens.js";
import { Icon } from "../Icon.js";
import { Stack } from "../Layout.js";
import { Text } from "../Text.js";

/** Stands where a chart has nothing to draw, and says why. */
export function NoChart({ children }) {
  return (
    <Stack gap={space.small} style={styles.area}>
      <Icon name="analytics-outline" color={colors.secondary} size={28} />
      <Text color={colors.secondary} align="center">
        {children}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  area: { alignItems: "center", paddingVertical: space.large, paddingHorizontal: space.gutter },
});
