import { StyleSheet } from "react-native";
import { IconButton } from "../../components/Button.js";
import { FigureInput } from "../../components/FigureInput.js";
import { Row, Stack } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { colors, radius, sizes } from "../../theme/tokens.js";
import { useCoveredMatch } from "../coveredMatch/useCoveredMatch.js";
import { momentAfter, momentBefore } from "./moments.js";

/** Changes a `{ minute, addedTime }` a step at a time, or by typing the minute. */
export function MinuteStepper({ moment, hint, onChange }) {
  const { match } = useCoveredMatch();

  return (
    <Row>
      <Stack grow gap={0}>
        <Text variant="label" color={colors.cyan}>
          Minuto
        </Text>
        {hint && (
          <Text variant="meta" aria-live="polite">
            {hint}
          </Text>
        )}
      </Stack>
      <IconButton
        repeats
        icon="remove"
        label="Un minuto prima"
        onPress={() => onChange(momentBefore(moment))}
        style={styles.step}
      />
      <FigureInput
        label="Minuto"
        digits={3}
        value={moment.minute}
        onChange={(minute) => onChange({ minute, addedTime: 0 })}
      />
      {moment.addedTime > 0 && <Text variant="smallFigure">+{moment.addedTime}</Text>}
      <IconButton
        repeats
        icon="add"
        label="Un minuto dopo"
        onPress={() => onChange(momentAfter(moment, match))}
        style={styles.step}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  step: {
    width: sizes.button,
    alignSelf: "stretch",
    borderRadius: radius.control,
    backgroundColor: colors.hairline,
  },
});
