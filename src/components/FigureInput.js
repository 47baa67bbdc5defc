import { StyleSheet } from "react-native";
import { sizes, space, typography } from "../theme/tokens.js";
import { parseTypedNumber } from "../utils/numbers.js";
import { Input } from "./Input.js";

export function figureWidthOf(digits) {
  return digits * space.large;
}

/** A small box for a whole number of at most `digits` digits. Its value is null while it is blank. */
export function FigureInput({ digits, value, onChange, ...props }) {
  return (
    <Input
      inputMode="numeric"
      maxLength={digits}
      selectTextOnFocus
      value={String(value ?? "")}
      onChangeText={(text) => onChange(parseTypedNumber(text.replace(/\D/g, "")))}
      style={[styles.figure, { width: figureWidthOf(digits) }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  figure: {
    minHeight: sizes.target,
    paddingHorizontal: 0,
    paddingVertical: 0,
    textAlign: "center",
    fontFamily: typography.smallFigure.fontFamily,
    fontSize: typography.smallFigure.fontSize,
  },
});
