import { StyleSheet, Switch, View } from "react-native";
import { colors, space, tint } from "../theme/tokens.js";
import { Stack } from "./Layout.js";
import { Text } from "./Text.js";
import { Touchable } from "./Touchable.js";

const TRACK_COLORS = { false: tint(colors.text, 0.25), true: colors.blue };

/** The whole row is the switch, so it is easy to hit. */
export function SwitchRow({ label, hint, value, onChange, disabled }) {
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Stack grow gap={2}>
        <Text variant="strong">{label}</Text>
        {hint ? <Text variant="meta">{hint}</Text> : null}
      </Stack>
      <View aria-hidden style={styles.picture}>
        <Switch value={value} trackColor={TRACK_COLORS} thumbColor={colors.text} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.medium,
    paddingVertical: space.small,
  },
  picture: { pointerEvents: "none" },
});
