import { Text as NativeText, StyleSheet } from "react-native";
import { colors, typography } from "../theme/tokens.js";

export const MAX_TEXT_SCALE = 1.5;

/** `variant` names a style of the theme's `typography`. */
export function Text({ variant = "body", color, align, style, ...props }) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[
        styles.text,
        typography[variant],
        color && { color },
        align && { textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { color: colors.text },
});
