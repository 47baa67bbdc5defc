import { LinearGradient } from "expo-linear-gradient";
import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, glow, radius, sizes, space, tint } from "../theme/tokens.js";
import { Icon } from "./Icon.js";
import { Row } from "./Layout.js";
import { Text } from "./Text.js";
import { Touchable } from "./Touchable.js";

const LABEL_COLORS = {
  primary: colors.page,
  secondary: colors.cyan,
  destructive: colors.red,
  plain: colors.cyan,
};
const GRADIENT = { colors: [colors.sky, colors.blue], start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

/** `variant` is primary, secondary, destructive or plain. A `busy` button takes no taps. */
export function Button({
  label,
  icon,
  variant = "primary",
  compact,
  busy,
  disabled,
  style,
  ...props
}) {
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, compact && styles.compact, styles[variant], style]}
      {...props}
    >
      {variant === "primary" && <LinearGradient {...GRADIENT} style={styles.gradient} />}
      <Row style={styles.content}>
        {busy ? <ActivityIndicator color={color} /> : icon && <Icon name={icon} color={color} />}
        <Text variant={compact ? "strong" : "cardTitle"} color={color} style={styles.label}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

export function IconButton({ icon, color = colors.cyan, style, ...props }) {
  return (
    <Touchable style={[styles.iconButton, style]} {...props}>
      <Icon name={icon} color={color} size={24} />
    </Touchable>
  );
}

function outlined(color) {
  return { backgroundColor: tint(color, 0.08), borderColor: tint(color, 0.35), borderWidth: 1 };
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    borderRadius: radius.control,
    paddingHorizontal: space.gutter,
    paddingVertical: space.tiny,
  },
  compact: { minHeight: sizes.target, paddingHorizontal: space.medium },
  primary: glow,
  secondary: outlined(colors.cyan),
  destructive: outlined(colors.red),
  gradient: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: radius.control,
  },
  content: { justifyContent: "center" },
  label: { flexShrink: 1, textAlign: "center" },
  iconButton: { alignItems: "center" },
});
