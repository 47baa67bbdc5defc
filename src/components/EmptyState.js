import { StyleSheet, View } from "react-native";
import { colors, space, tint } from "../theme/tokens.js";
import { Button } from "./Button.js";
import { Icon } from "./Icon.js";
import { Text } from "./Text.js";

export function Glyph({ icon, color = colors.cyan }) {
  const hue = {
    backgroundColor: tint(color, 0.08),
    borderColor: tint(color, 0.3),
    boxShadow: `0 0 32px ${tint(color, 0.22)}`,
  };
  return (
    <View style={[styles.glyph, hue]}>
      <Icon name={icon} color={color} size={32} />
    </View>
  );
}

/** `action` is the next step, as the props of a Button. */
export function EmptyState({ icon, color, title, sentence, action }) {
  return (
    <View style={styles.state}>
      <Glyph icon={icon} color={color} />
      <Text variant="heading" role="heading" align="center" style={styles.title}>
        {title}
      </Text>
      {sentence ? (
        <Text color={colors.secondary} align="center">
          {sentence}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.small,
    paddingHorizontal: space.gutter,
    paddingVertical: space.wide,
  },
  glyph: {
    width: 72,
    height: 72,
    borderRadius: 36,
    borderWidth: 1,
    alignItems: "center",
    justifyContent: "center",
  },
  title: { marginTop: space.medium },
  action: { marginTop: space.gutter, minWidth: 200 },
});
