import { ScrollView, StyleSheet } from "react-native";
import { colors, radius, space } from "../theme/tokens.js";
import { Icon } from "./Icon.js";
import { Text } from "./Text.js";
import { Touchable } from "./Touchable.js";
import { useChoiceStrip } from "./useChoiceStrip.js";

/**
 * The tabs within a screen. Two take half the width each, and more scroll if they do not fit.
 * `options` are `{ value, label }`. One with an `icon` has a `spokenLabel` that says what it means.
 */
export function Segments({ options, value, onChange }) {
  const { stripProps, measure } = useChoiceStrip(value);
  const isPair = options.length === 2;
  return (
    <ScrollView
      {...stripProps}
      role="tablist"
      style={styles.track}
      contentContainerStyle={isPair ? styles.fill : styles.segments}
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        const color = isChosen ? colors.page : colors.secondary;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            label={option.spokenLabel ?? option.label}
            aria-selected={isChosen}
            onLayout={measure(option.value)}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isPair && styles.fill, isChosen && styles.chosen]}
          >
            <Text variant="pill" color={color} align="center" style={styles.label}>
              {option.label}
            </Text>
            {option.icon && (
              <Icon name={option.icon} color={isChosen ? color : colors.cyan} size={13} />
            )}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  track: {
    flexGrow: 0,
    flexShrink: 0,
    borderRadius: radius.control,
    backgroundColor: colors.track,
  },
  segments: { flexGrow: 1 },
  segment: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 3,
    paddingHorizontal: space.tiny,
    borderRadius: radius.control,
  },
  fill: { flex: 1 },
  label: { flexShrink: 1 },
  chosen: { backgroundColor: colors.cyan },
});
