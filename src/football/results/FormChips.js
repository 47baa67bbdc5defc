import { StyleSheet, View } from "react-native";
import { Row } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { colors, radius, space, tint } from "../../theme/tokens.js";

export const OUTCOMES = {
  won: { letter: "V", word: "vinta", color: colors.green },
  drawn: { letter: "N", word: "pareggiata", color: colors.secondary },
  lost: { letter: "P", word: "persa", color: colors.red },
};

export function spokenFormOf(form) {
  if (form.length === 0) return "Nessuna partita giocata";
  return `Ultime partite: ${form.map((outcome) => OUTCOMES[outcome].word).join(", ")}`;
}

/** `form` is outcomes ("won", "drawn" or "lost"), oldest first. The newest is outlined. */
export function FormChips({ form }) {
  return (
    <Row accessible role="img" aria-label={spokenFormOf(form)} gap={space.tiny}>
      {form.map((outcome, index) => {
        const { letter, color } = OUTCOMES[outcome];
        const isNewest = index === form.length - 1;
        const hue = {
          backgroundColor: tint(color, 0.14),
          borderColor: tint(color, isNewest ? 0.9 : 0),
        };
        return (
          <View key={index} style={[styles.chip, hue]}>
            <Text variant="pill" color={color} allowFontScaling={false}>
              {letter}
            </Text>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.small,
    borderWidth: 1,
  },
});
