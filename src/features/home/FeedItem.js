import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { formatDeciders, formatFullScore } from "../../../functions/domain/match/resultLabels.js";
import { SIDES, teamOn } from "../../../functions/domain/match/sides.js";
import { resultFor, resultOf } from "../../../functions/domain/standings/result.js";
import { Card } from "../../components/Card.js";
import { Icon } from "../../components/Icon.js";
import { Row, Stack } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { isLoser } from "../../football/matches/isLoser.js";
import {
  scoreNoteOf,
  formatRound,
  matchTitleOf,
  scorelineOf,
} from "../../football/matches/labels.js";
import { TieNotes } from "../../football/matches/TieNotes.js";
import { Crest } from "../../football/teams/Crest.js";
import { useToday } from "../../hooks/useNow.js";
import { colors, sizes, space } from "../../theme/tokens.js";
import { capitalize, formatShortDay } from "../../utils/dates.js";
import { ColumnCard } from "../columns/ColumnCard.js";
import { IconDisc } from "../follows/TargetPicture.js";
import { scorerLineOf } from "./scorerLine.js";

/** News that there is more to see in a `tab` of a match. */
function MatchNewsCard({ match, tab, icon, heading, title, label }) {
  const navigation = useNavigation();
  return (
    <Card label={label} onPress={() => navigation.navigate("Match", { matchId: match.id, tab })}>
      <Row gap={space.medium}>
        <IconDisc icon={icon} size={sizes.target} />
        <Stack grow gap={2}>
          <Text variant="label" color={colors.cyan}>
            {heading}
          </Text>
          <Text variant="cardTitle">{title}</Text>
          <Text variant="meta">{`${match.competition.name} · ${formatRound(match)}`}</Text>
        </Stack>
        <Icon name="chevron-forward" color={colors.secondary} size={16} />
      </Row>
    </Card>
  );
}

const fixtureOf = ({ homeTeam, awayTeam }) => `${homeTeam.shortName} – ${awayTeam.shortName}`;

function ReportCard({ match }) {
  return (
    <MatchNewsCard
      match={match}
      tab="report"
      icon="newspaper-outline"
      heading="Cronaca"
      title={`Com'è andata ${fixtureOf(match)}`}
      label={`Cronaca: ${scorelineOf(match)}`}
    />
  );
}

function PhotosCard({ match }) {
  return (
    <MatchNewsCard
      match={match}
      tab="media"
      icon="camera-outline"
      heading="Foto"
      title={`Le foto di ${fixtureOf(match)}`}
      label={`Foto: ${matchTitleOf(match)}`}
    />
  );
}

function Side({ item: { match, goals }, side }) {
  const team = teamOn(match, side);
  const { gf } = resultFor(side, resultOf(match));
  const color = isLoser(side, match) ? colors.secondary : colors.text;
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

function FeedResultCard({ item }) {
  const navigation = useNavigation();
  const today = useToday();
  const { match } = item;
  const heading = match.awarded ? "A tavolino" : "Risultato";
  const caption = `${capitalize(formatShortDay(match.day, today))} · ${match.competition.name}`;
  const note = scoreNoteOf(match);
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
      {formatDeciders(match) && <Text variant="pill">{formatFullScore(match)}</Text>}
      <TieNotes match={match} />
      {note ? <Text variant="meta">{note}</Text> : null}
    </Card>
  );
}

export const FeedItem = memo(function FeedItem({ item }) {
  if (item.kind === "result") return <FeedResultCard item={item} />;
  if (item.kind === "report") return <ReportCard match={item.match} />;
  if (item.kind === "photos") return <PhotosCard match={item.match} />;
  return item.kind === "column" ? <ColumnCard column={item.column} /> : null;
});

const styles = StyleSheet.create({
  caption: { flex: 1 },
  goals: { minWidth: space.gutter },
});
