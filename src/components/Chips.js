import { ScrollView, StyleSheet } from "react-native";
import { colors, radius, space, tint } from "../theme/tokens.js";
import { Icon } from "./Icon.js";
import { Row } from "./Layout.js";
import { Text } from "./Text.js";
import { Touchable } from "./Touchable.js";
import { useChoiceStrip } from "./useChoiceStrip.js";

/** A small choice or filter. `icon` follows the label, as a chevron or a cross does. */
export function Chip({ label, icon, selected, wrap, style, ...props }) {
  const color = selected ? colors.cyan : colors.secondary;
  return (
    <Touchable
      label={label}
      style={[styles.chip, wrap && styles.wrapping, selected && styles.selected, style]}
      {...props}
    >
      <Text
        variant="strong"
        color={color}
        numberOfLines={wrap ? undefined : 1}
        style={styles.label}
      >
        {label}
      </Text>
      {icon && <Icon name={icon} color={color} size={16} />}
    </Touchable>
  );
}

/**
 * One choice among `options`, each `{ value, label }`. They scroll sideways unless they `wrap`.
 * Children follow the options.
 */
export function Chips({ label, options, value, onChange, wrap, children }) {
  const { stripProps, measure } = useChoiceStrip(value);
  const chips = (
    <Row wrap={wrap} role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          aria-checked={option.value === value}
          selected={option.value === value}
          wrap={wrap}
          onLayout={measure(option.value)}
          onPress={() => onChange(option.value)}
        />
      ))}
      {children}
    </Row>
  );
  if (wrap) return chips;
  return (
    <ScrollView {...stripProps} style={styles.strip} contentContainerStyle={styles.stripContent}>
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.pill + 2,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.track,
  },
  wrapping: { maxWidth: "100%", paddingVertical: space.small },
  selected: { borderColor: tint(colors.cyan, 0.5), backgroundColor: tint(colors.cyan, 0.1) },
  label: { flexShrink: 1 },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  stripContent: { paddingHorizontal: space.gutter },
});
