import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { isLive } from "../../../functions/domain/match/status.js";
import { Card } from "../../components/Card.js";
import { Row } from "../../components/Layout.js";
import { Pill } from "../../components/Pill.js";
import { Text } from "../../components/Text.js";
import { Touchable } from "../../components/Touchable.js";
import { useMatch } from "../../football/matches/useMatch.js";
import { useToday } from "../../hooks/useNow.js";
import { colors, space } from "../../theme/tokens.js";
import { capitalize, formatShortDay } from "../../utils/dates.js";
import { tieNoteOf } from "./bracketLabels.js";
import { BracketSide, sideNameOf } from "./BracketSide.js";

const LEG_NAMES = ["Andata", "Ritorno"];
const STATUS_LABELS = { live: "In corso", suspended: "Sospesa", postponed: "Rinviata" };

function legStatusOf({ status, day, time, isAwarded }, today) {
  if (isAwarded) return "A tavolino";
  if (STATUS_LABELS[status]) return STATUS_LABELS[status];
  if (day === null) return "Data da definire";
  const date = capitalize(formatShortDay(day, today));
  return status === "scheduled" && time ? `${date} · ${time}` : date;
}

function figuresHeadingOf([first, second]) {
  if (!first.scores) return second.scores && "Solo il ritorno";
  if (!second.scores) return first.status === "live" ? "Andata" : "Dopo l'andata";
  return second.shootOut ? "And. Rit. Tot. Rig." : "And. Rit. Tot.";
}

function spokenTieOf({ name, sides, legs, winnerId }, note, teams, today) {
  const names = sides.map((side) => sideNameOf(side, teams));
  const results = legs.flatMap((leg) => [
    leg.scores && STATUS_LABELS[leg.status],
    leg.scores?.join(" a ") ?? legStatusOf(leg, today),
    leg.shootOut && `rigori ${leg.shootOut.join(" a ")}`,
  ]);
  const verdict = note ?? (winnerId && `Vince ${sideNameOf({ teamId: winnerId }, teams)}`);
  return [`${name}: ${names.join(" contro ")}`, ...results, verdict].filter(Boolean).join(", ");
}

function LegStatus({ leg }) {
  const label = legStatusOf(leg, useToday());
  if (leg.status === "live") return <Pill label={label} color={colors.red} pulsing />;
  return (
    <Text variant="meta" align="center">
      {label}
    </Text>
  );
}

/** One side's goals so far: in each leg once both are played, in all, and in the shoot-out. */
function Figures({ legs, index, color }) {
  const goals = legs.filter(({ scores }) => scores).map(({ scores }) => scores[index]);
  const shootOut = legs.at(-1)?.shootOut;
  if (goals.length === 0) return null;

  return (
    <>
      {goals.length > 1 &&
        goals.map((count, leg) => (
          <Text key={leg} variant="cell" color={colors.secondary} style={styles.legGoals}>
            {count}
          </Text>
        ))}
      <Text variant="smallFigure" color={color} style={styles.total}>
        {goals.reduce((sum, count) => sum + count, 0)}
      </Text>
      {shootOut && <Text variant="keyCell" color={color}>{`(${shootOut[index]})`}</Text>}
    </>
  );
}

function Sides({ tie: { sides, legs, winnerId, reason }, teams }) {
  return sides.map((side, index) => {
    const isThrough = winnerId !== null && side.teamId === winnerId;
    const isOut = reason !== null && !isThrough;
    const plainColor = isOut ? colors.secondary : colors.text;
    return (
      <View key={index} style={styles.inset}>
        {isThrough && <View style={styles.throughMark} />}
        <BracketSide side={side} teams={teams} isThrough={isThrough} isOut={isOut}>
          <Figures legs={legs} index={index} color={isThrough ? colors.cyan : plainColor} />
        </BracketSide>
      </View>
    );
  });
}

function ShownTie({ tie, round, teams, isHighlighted }) {
  const navigation = useNavigation();
  const today = useToday();
  const { legs } = tie;
  const onlyLeg = legs.length === 1 ? legs[0] : null;
  const note = tieNoteOf(tie, round, teams);
  const linkTo = (leg) =>
    leg?.matchId
      ? { role: "link", onPress: () => navigation.navigate("Match", { matchId: leg.matchId }) }
      : { accessible: true };
  const Body = onlyLeg?.matchId ? Touchable : View;

  return (
    <Card flush style={[styles.card, isHighlighted && styles.highlighted]}>
      <Body
        {...linkTo(onlyLeg)}
        aria-label={spokenTieOf(tie, note, teams, today)}
        style={styles.body}
      >
        <Row wrap gap={space.tiny} style={[styles.inset, styles.heading]}>
          <Text variant="label">{tie.name}</Text>
          {onlyLeg && <LegStatus leg={onlyLeg} />}
          {legs.length > 1 && <Text variant="meta">{figuresHeadingOf(legs)}</Text>}
        </Row>
        <Sides tie={tie} teams={teams} />
        {note && (
          <Text variant="meta" color={colors.cyan} style={[styles.inset, styles.note]}>
            {note}
          </Text>
        )}
      </Body>
      {legs.length > 1 && (
        <Row gap={0} style={styles.legs}>
          {legs.map((leg, index) => {
            const Leg = leg.matchId ? Touchable : View;
            return (
              <Leg key={index} {...linkTo(leg)} style={[styles.leg, index > 0 && styles.secondLeg]}>
                <Text variant="pill" color={leg.matchId ? colors.cyan : colors.secondary}>
                  {LEG_NAMES[index]}
                </Text>
                <LegStatus leg={leg} />
              </Leg>
            );
          })}
        </Row>
      )}
    </Card>
  );
}

// A bracket has only final scores, so that a goal need not write it.
function LiveTie({ tie, liveLeg, ...card }) {
  const { data: match } = useMatch(liveLeg.matchId);
  if (!match || !isLive(match)) return <ShownTie tie={tie} {...card} />;

  const inOrder = ({ homeScore, awayScore }) =>
    match.homeTeamId === tie.sides[0].teamId ? [homeScore, awayScore] : [awayScore, homeScore];
  const figures = { scores: inOrder(match), shootOut: match.shootOut && inOrder(match.shootOut) };
  const legs = tie.legs.map((leg) => (leg === liveLeg ? { ...leg, ...figures } : leg));
  return <ShownTie tie={{ ...tie, legs }} {...card} />;
}

/** A tie, with the side that goes through in bold. It opens its match, or each leg has a button. */
export function TieCard(card) {
  const liveLeg = card.tie.legs.find(({ status }) => status === "live");
  return liveLeg ? <LiveTie {...card} liveLeg={liveLeg} /> : <ShownTie {...card} />;
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  highlighted: { borderColor: colors.cyan, borderTopColor: colors.cyan },
  body: { paddingVertical: 10 },
  inset: { paddingHorizontal: space.medium },
  heading: { justifyContent: "space-between", marginBottom: space.tiny },
  throughMark: {
    position: "absolute",
    left: 0,
    top: space.tiny,
    bottom: space.tiny,
    width: 3,
    borderRadius: 2,
    backgroundColor: colors.cyan,
  },
  legGoals: { minWidth: 18, textAlign: "center" },
  total: { minWidth: 20, textAlign: "right" },
  note: { marginTop: space.tiny },
  legs: { alignItems: "stretch", borderTopWidth: 1, borderTopColor: colors.hairline },
  leg: { flex: 1, alignItems: "center", justifyContent: "center", gap: 2, padding: 6 },
  secondLeg: { borderLeftWidth: 1, borderLeftColor: colors.hairline },
});
