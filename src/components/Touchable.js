import { Pressable, StyleSheet } from "react-native";
import { sizes } from "../theme/tokens.js";

/** Anything that can be tapped: large enough for a thumb, and it shows that it was pressed. */
export function Touchable({ role = "button", label, disabled, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target, justifyContent: "center" },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
