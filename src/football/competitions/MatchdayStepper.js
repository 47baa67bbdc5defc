import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { IconButton } from "../../components/Button.js";
import { Chips } from "../../components/Chips.js";
import { Icon } from "../../components/Icon.js";
import { Row } from "../../components/Layout.js";
import { Sheet } from "../../components/Sheet.js";
import { Text } from "../../components/Text.js";
import { Touchable } from "../../components/Touchable.js";
import { colors, space } from "../../theme/tokens.js";
import { formatMatchday } from "../matches/labels.js";

/**
 * Moves among `matchdays`, which are numbers in order: a step at a time, or straight to any. Those
 * of a stage take their names from the schedule's `entries`.
 */
export function MatchdayStepper({ matchdays, entries = [], value, onChange }) {
  const [isListOpen, setIsListOpen] = useState(false);
  const roundOf = (matchday) => entries.find((entry) => entry.matchday === matchday)?.round;
  const label = roundOf(value) ?? formatMatchday(value);
  const options = matchdays.map((matchday) => ({
    value: matchday,
    label: roundOf(matchday) ?? `${matchday}ª`,
  }));

  function stepBy(steps) {
    const matchday = matchdays[matchdays.indexOf(value) + steps];
    return { disabled: matchday === undefined, onPress: () => onChange(matchday) };
  }

  function choose(matchday) {
    setIsListOpen(false);
    onChange(matchday);
  }

  return (
    <Row gap={0}>
      <IconButton repeats icon="chevron-back" label="Giornata precedente" {...stepBy(-1)} />
      <Touchable label={label} onPress={() => setIsListOpen(true)} style={styles.current}>
        <Text variant="cardTitle" align="center" style={styles.label}>
          {label}
        </Text>
        <Icon name="chevron-down" color={colors.secondary} size={14} />
      </Touchable>
      <IconButton repeats icon="chevron-forward" label="Giornata successiva" {...stepBy(1)} />
      {isListOpen && (
        <Sheet title="Scegli la giornata" onClose={() => setIsListOpen(false)}>
          <ScrollView>
            <Chips wrap label="Giornata" options={options} value={value} onChange={choose} />
          </ScrollView>
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  current: { flex: 1, flexDirection: "row", alignItems: "center", gap: space.tiny },
  label: { flexShrink: 1 },
});
