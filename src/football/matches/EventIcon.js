import { StyleSheet, View } from "react-native";
import { Icon } from "../../components/Icon.js";
import { colors, sizes } from "../../theme/tokens.js";

const GLYPHS = {
  goal: { name: "football", color: colors.text },
  penaltyGoal: { name: "football", color: colors.text },
  ownGoal: { name: "football", color: colors.red },
  penaltyMiss: { name: "close-circle-outline", color: colors.red },
  substitution: { name: "swap-vertical", color: colors.green },
  periodStart: { name: "play-outline", color: colors.secondary },
  periodEnd: { name: "pause-outline", color: colors.secondary },
  final: { name: "flag-outline", color: colors.secondary },
};

function Cards({ event }) {
  if (!event.secondYellow) return <View style={[styles.card, styles[event.type]]} />;
  return (
    <>
      <View style={[styles.card, styles.yellow, styles.behind]} />
      <View style={[styles.card, styles.red, styles.inFront]} />
    </>
  );
}

/** Decoration: the text beside it names the event. */
export function EventIcon({ event }) {
  const glyph = GLYPHS[event.type];
  return (
    <View aria-hidden style={styles.frame}>
      {glyph ? <Icon {...glyph} size={18} /> : <Cards event={event} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: sizes.icon, height: sizes.icon, alignItems: "center", justifyContent: "center" },
  card: { width: 11, height: 15, borderRadius: 2 },
  yellow: { backgroundColor: colors.amber },
  red: { backgroundColor: colors.red },
  behind: { position: "absolute", top: 1, left: 2 },
  inFront: { position: "absolute", bottom: 1, right: 2 },
});
