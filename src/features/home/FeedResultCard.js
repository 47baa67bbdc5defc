import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { SIDES, teamOn } from "../../../functions/domain/match/sides.js";
import { resultFor, resultOf } from "../../../functions/domain/standings/result.js";
import { Card } from "../../components/Card.js";
import { Row, Stack } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { awardNoteOf, scorelineOf } from "../../football/matches/labels.js";
import { Crest } from "../../football/teams/Crest.js";
import { colors, space } from "../../theme/tokens.js";
import { capitalize, formatShortDay } from "../../utils/dates.js";
import { scorerLineOf } from "./scorerLine.js";

function Side({ item: { match, goals }, side }) {
  const team = teamOn(match, side);
  const { gf, outcome } = resultFor(side, resultOf(match));
  const color = outcome === "lost" ? colors.secondary : colors.text;
  const scorers = match.awarded ? "" : scorerLineOf(goals, team.id);
  return (
    <Row gap={space.medium}>
      <Crest team={team} size={32} />
      <Stack grow gap={0}>
        <Text variant="cardTitle" color={color}>
          {team.name}
        </Text>
        {scorers ? <Text variant="meta">{scorers}</Text> : null}
      </Stack>
      <Text variant="figure" color={color} align="center" style={styles.goals}>
        {gf}
      </Text>
    </Row>
  );
}

export function FeedResultCard({ item }) {
  const navigation = useNavigation();
  const { match } = item;
  const heading = match.awarded ? "A tavolino" : "Risultato";
  const caption = `${capitalize(formatShortDay(match.day))} · ${match.competition.name}`;
  const note = awardNoteOf(match);
  return (
    <Card
      label={`${heading}: ${scorelineOf(match)}, ${caption}`}
      onPress={() => navigation.navigate("Match", { matchId: match.id })}
    >
      <Row>
        <Text variant="label" color={match.awarded ? colors.amber : colors.cyan}>
          {heading}
        </Text>
        <Text variant="meta" align="right" numberOfLines={1} style={styles.caption}>
          {caption}
        </Text>
      </Row>
      <Stack gap={space.small}>
        {SIDES.map((side) => (
          <Side key={side} item={item} side={side} />
        ))}
      </Stack>
      {note ? <Text variant="meta">{note}</Text> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  caption: { flex: 1 },
  goals: { minWidth: space.gutter },
});
