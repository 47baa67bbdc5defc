import { useState } from "react";
import { StyleSheet, TextInput } from "react-native";
import { colors, fonts, radius, space, tint } from "../theme/tokens.js";
import { MAX_TEXT_SCALE } from "./Text.js";

export function Input({ label, invalid, style, onBlur, ...props }) {
  const [isFocused, setIsFocused] = useState(false);

  function blur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.hint}
      selectionColor={colors.cyan}
      keyboardAppearance="dark"
      // iOS puts this key above a number pad, which has no return key to close it.
      inputAccessoryViewButtonLabel="Fine"
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      onFocus={() => setIsFocused(true)}
      onBlur={blur}
      style={[
        styles.input,
        props.multiline && styles.multiline,
        isFocused && styles.focused,
        invalid && styles.invalid,
        style,
      ]}
      {...props}
    />
  );
}

export const inputFrame = {
  minHeight: 48,
  paddingHorizontal: space.medium,
  borderRadius: radius.control,
  borderWidth: 1,
  borderColor: tint(colors.cyan, 0.5),
  backgroundColor: colors.page,
};

const styles = StyleSheet.create({
  input: {
    ...inputFrame,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  multiline: { minHeight: 160, paddingVertical: space.medium, textAlignVertical: "top" },
  focused: { borderColor: colors.cyan },
  invalid: { borderColor: colors.red },
});
