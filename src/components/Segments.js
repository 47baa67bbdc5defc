import { ScrollView, StyleSheet } from "react-native";
import { colors, radius, space } from "../theme/tokens.js";
import { Text } from "./Text.js";
import { Touchable } from "./Touchable.js";
import { useChoiceStrip } from "./useChoiceStrip.js";

/** The tabs within a screen. `options` are `{ value, label }`; they scroll if they do not fit. */
export function Segments({ options, value, onChange }) {
  const { stripProps, measure } = useChoiceStrip(value);
  return (
    <ScrollView
      {...stripProps}
      role="tablist"
      style={styles.track}
      contentContainerStyle={styles.segments}
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            label={option.label}
            aria-selected={isChosen}
            onLayout={measure(option.value)}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isChosen && styles.chosen]}
          >
            <Text
              variant="pill"
              color={isChosen ? colors.page : colors.secondary}
              numberOfLines={1}
            >
              {option.label}
            </Text>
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
    alignItems: "center",
    paddingHorizontal: space.tiny,
    borderRadius: radius.control,
  },
  chosen: { backgroundColor: colors.cyan },
});
