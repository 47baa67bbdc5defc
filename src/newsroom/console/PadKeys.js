import { StyleSheet } from "react-native";
import { Icon } from "../../components/Icon.js";
import { Text } from "../../components/Text.js";
import { Touchable } from "../../components/Touchable.js";
import { EventIcon } from "../../football/matches/EventIcon.js";
import { EVENT_LABELS, kickOutcomeOf } from "../../football/matches/labels.js";
import { colors, radius, sizes, space, tint } from "../../theme/tokens.js";

// Solid and bright under navy text, to be read in the sun.
const TEAM_KEY_COLORS = {
  goal: colors.cyan,
  penaltyGoal: colors.cyan,
  ownGoal: colors.text,
  penaltyMiss: colors.text,
  yellow: colors.amber,
  red: colors.red,
  substitution: colors.green,
};

// The pad must leave room for the score, and "Ammonizione" has a third of the screen.
const MAX_KEY_TEXT_SCALE = 1.15;

// A single line is cut in the middle: the names of a club's two teams differ only at the end.
function KeyText(props) {
  return (
    <Text
      align="center"
      ellipsizeMode={props.numberOfLines === 1 ? "middle" : "tail"}
      maxFontSizeMultiplier={MAX_KEY_TEXT_SCALE}
      {...props}
    />
  );
}

export function TypeKey({ type, onPress }) {
  return (
    <Touchable label={EVENT_LABELS[type]} onPress={onPress} style={[styles.key, styles.typeKey]}>
      <EventIcon event={{ type }} />
      <KeyText variant="pill">{EVENT_LABELS[type]}</KeyText>
    </Touchable>
  );
}

export function WriteKey({ onPress }) {
  return (
    <Touchable
      label="Scrivi un aggiornamento"
      onPress={onPress}
      style={[styles.typeKey, styles.writeKey]}
    >
      <Icon name="chatbox-ellipses-outline" color={colors.text} />
      <KeyText variant="pill">Scrivi</KeyText>
    </Touchable>
  );
}

export function TeamKey({ type, team, onPress }) {
  return (
    <Touchable
      label={`${EVENT_LABELS[type]} ${team.name}`}
      onPress={onPress}
      style={[styles.key, styles.teamKey, { backgroundColor: TEAM_KEY_COLORS[type] }]}
    >
      {type === "goal" && (
        <KeyText variant="figure" color={colors.page}>
          GOL
        </KeyText>
      )}
      <KeyText variant="cardTitle" color={colors.page} numberOfLines={type === "goal" ? 1 : 2}>
        {team.shortName}
      </KeyText>
    </Touchable>
  );
}

export function KickKey({ team, isScored, ...touchable }) {
  const outcome = kickOutcomeOf({ isScored });
  return (
    <Touchable
      label={`Rigore ${outcome} ${team.name}`}
      style={[styles.kickKey, isScored ? styles.scored : styles.missed]}
      {...touchable}
    >
      <KeyText variant={isScored ? "figure" : "smallFigure"} color={colors.page}>
        {outcome.toUpperCase()}
      </KeyText>
      <KeyText variant={isScored ? "cardTitle" : "pill"} color={colors.page} numberOfLines={1}>
        {team.shortName}
      </KeyText>
    </Touchable>
  );
}

/** A key of the bottom row: a `title`, over a `detail` that says what it acts on. */
export function TextKey({ title, detail, color, onPress }) {
  const hue = { borderColor: tint(color, 0.5), backgroundColor: tint(color, 0.1) };
  return (
    <Touchable
      label={detail ? `${title} ${detail}` : title}
      onPress={onPress}
      style={[styles.key, styles.textKey, hue]}
    >
      <KeyText variant="cardTitle" color={color}>
        {title}
      </KeyText>
      {detail && (
        <KeyText variant="pill" numberOfLines={1}>
          {detail}
        </KeyText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  key: { flex: 1, alignSelf: "stretch", alignItems: "center", borderRadius: radius.control },
  typeKey: {
    gap: 2,
    borderWidth: 1,
    borderColor: tint(colors.text, 0.25),
    backgroundColor: colors.hairline,
  },
  writeKey: {
    width: sizes.button,
    alignSelf: "stretch",
    alignItems: "center",
    borderRadius: radius.control,
  },
  teamKey: { paddingHorizontal: space.small, paddingBottom: space.tiny },
  kickKey: { paddingHorizontal: space.small, borderRadius: radius.control },
  scored: { minHeight: 1.5 * sizes.button, backgroundColor: colors.green },
  missed: { minHeight: sizes.button, backgroundColor: colors.red },
  textKey: { borderWidth: 1, paddingHorizontal: space.tiny },
});
