import { StyleSheet, View } from "react-native";
import { addDays, mondayOf } from "../../../functions/domain/time.js";
import { Row } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { Touchable } from "../../components/Touchable.js";
import { colors, space, tint } from "../../theme/tokens.js";
import { formatLongDay, partsOfDay } from "../../utils/dates.js";

const CIRCLE = 34;

function Day({ day, isToday, isChosen, hasMatches, onPress }) {
  const parts = partsOfDay(day);
  const spoken = [isToday && "oggi", formatLongDay(day), hasMatches && "con partite"];
  return (
    <Touchable
      role="radio"
      label={spoken.filter(Boolean).join(", ")}
      aria-checked={isChosen}
      onPress={onPress}
      style={styles.day}
    >
      <Text variant="label" color={isChosen ? colors.cyan : undefined} maxFontSizeMultiplier={1.3}>
        {parts.weekday.slice(0, 3)}
      </Text>
      <View style={[styles.circle, isToday && styles.today, isChosen && styles.chosen]}>
        <Text variant="strong" color={isChosen ? colors.page : colors.text}>
          {parts.day}
        </Text>
      </View>
      <View style={[styles.dot, !hasMatches && styles.unseen]} />
    </Touchable>
  );
}

/** The week of `day`, Monday first. */
export function DayStrip({ day, today, daysWithMatches, onChange }) {
  const monday = mondayOf(day);
  const week = Array.from({ length: 7 }, (_, index) => addDays(monday, index));
  return (
    <Row role="radiogroup" aria-label="Giorno" gap={0}>
      {week.map((weekDay) => (
        <Day
          key={weekDay}
          day={weekDay}
          isToday={weekDay === today}
          isChosen={weekDay === day}
          hasMatches={daysWithMatches.includes(weekDay)}
          onPress={() => onChange(weekDay)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  day: { flex: 1, alignItems: "center", gap: space.tiny },
  circle: {
    width: CIRCLE,
    height: CIRCLE,
    borderRadius: CIRCLE / 2,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderColor: tint(colors.cyan, 0),
  },
  today: { borderColor: colors.cyan },
  chosen: { backgroundColor: colors.cyan },
  dot: { width: 5, height: 5, borderRadius: 3, backgroundColor: colors.cyan },
  unseen: { opacity: 0 },
});
