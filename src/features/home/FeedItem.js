import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { Card } from "../../components/Card.js";
import { Icon } from "../../components/Icon.js";
import { Row, Stack } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { formatMatchday, scorelineOf } from "../../football/matches/labels.js";
import { colors, sizes, space } from "../../theme/tokens.js";
import { ColumnCard } from "../columns/ColumnCard.js";
import { IconDisc } from "../follows/TargetPicture.js";
import { FeedResultCard } from "./FeedResultCard.js";

function ReportCard({ match }) {
  const navigation = useNavigation();
  return (
    <Card
      label={`Cronaca: ${scorelineOf(match)}`}
      onPress={() => navigation.navigate("Match", { matchId: match.id, tab: "report" })}
    >
      <Row gap={space.medium}>
        <IconDisc icon="newspaper-outline" size={sizes.target} />
        <Stack grow gap={2}>
          <Text variant="label" color={colors.cyan}>
            Cronaca
          </Text>
          <Text variant="cardTitle">{`Com'è andata ${match.homeTeam.shortName} – ${match.awayTeam.shortName}`}</Text>
          <Text variant="meta">{`${match.competition.name} · ${formatMatchday(match.matchday)}`}</Text>
        </Stack>
        <Icon name="chevron-forward" color={colors.secondary} size={16} />
      </Row>
    </Card>
  );
}

export const FeedItem = memo(function FeedItem({ item }) {
  if (item.kind === "result") return <FeedResultCard item={item} />;
  if (item.kind === "report") return <ReportCard match={item.match} />;
  return item.kind === "column" ? <ColumnCard column={item.column} /> : null;
});
