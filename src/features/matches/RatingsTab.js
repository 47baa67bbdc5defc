import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { averageRating, bestFirst } from "../../../functions/domain/match/rating.js";
import { SIDES, sideOf, teamOn } from "../../../functions/domain/match/sides.js";
import { Avatar } from "../../components/Avatar.js";
import { Card } from "../../components/Card.js";
import { EmptyState } from "../../components/EmptyState.js";
import { Divider, Stack } from "../../components/Layout.js";
import { ListRow } from "../../components/ListRow.js";
import { QueryState } from "../../components/QueryState.js";
import { Text } from "../../components/Text.js";
import { performanceSummaryOf } from "../../football/ratings/performanceLabels.js";
import { RatingChip } from "../../football/ratings/RatingChip.js";
import { Crest } from "../../football/teams/Crest.js";
import { colors, space } from "../../theme/tokens.js";
import { formatDecimal } from "../../utils/numbers.js";
import { Locked } from "../billing/Locked.js";
import { useLockedMatchQuery } from "../billing/useLockedQuery.js";

const CREST_SIZE = 28;

function PerformanceRow({ performance, ...props }) {
  const navigation = useNavigation();
  const { playerId, name, shirtNumber, rating } = performance;
  return (
    <ListRow
      title={name}
      subtitle={performanceSummaryOf(performance)}
      leading={
        <Text variant="smallFigure" color={colors.secondary} align="center" style={styles.shirt}>
          {shirtNumber}
        </Text>
      }
      trailing={<RatingChip rating={rating} />}
      onPress={() => navigation.navigate("Player", { playerId })}
      {...props}
    />
  );
}

function BestPlayer({ match, performance }) {
  const team = teamOn(match, sideOf(match, performance.teamId));
  return (
    <Card list>
      <Text variant="label" role="heading" color={colors.amber} style={styles.award}>
        Migliore in campo
      </Text>
      <PerformanceRow
        performance={performance}
        subtitle={team.name}
        leading={<Avatar name={performance.name} />}
      />
    </Card>
  );
}

function TeamRatings({ team, competitionId, performances }) {
  const navigation = useNavigation();
  const ofTeam = performances.filter(({ teamId }) => teamId === team.id);
  const average = averageRating(ofTeam.map(({ rating }) => rating));
  return (
    <Card list>
      <ListRow
        title={team.name}
        subtitle={
          ofTeam.length > 0 ? `Media voto ${formatDecimal(average, 2)}` : "Distinta non disponibile"
        }
        leading={<Crest team={team} size={CREST_SIZE} />}
        onPress={() => navigation.navigate("Team", { teamId: team.id, competitionId })}
      />
      {ofTeam.map((performance) => (
        <Stack key={performance.playerId} gap={0}>
          <Divider />
          <PerformanceRow performance={performance} />
          {performance.comment && <Text style={styles.comment}>{performance.comment}</Text>}
        </Stack>
      ))}
    </Card>
  );
}

function NoRatings({ match }) {
  const sentence =
    match.status === "finished"
      ? "La redazione non ha dato i voti per questa partita."
      : "I voti si danno dopo il fischio finale.";
  return <EmptyState icon="star-outline" title="Nessuna pagella" sentence={sentence} />;
}

function Ratings({ match }) {
  const ratings = useLockedMatchQuery("reports.getRatings", match);
  if (ratings.data?.every(({ rating }) => rating === null)) return <NoRatings match={match} />;

  return (
    <QueryState query={ratings}>
      {(performances) => (
        <Stack>
          <BestPlayer match={match} performance={bestFirst(performances)[0]} />
          {SIDES.map((side) => (
            <TeamRatings
              key={side}
              team={teamOn(match, side)}
              competitionId={match.competitionId}
              performances={performances}
            />
          ))}
        </Stack>
      )}
    </QueryState>
  );
}

export function RatingsTab({ match }) {
  const isRated = match.hasRatings && match.status === "finished";
  const teaser = isRated
    ? "I voti, i giudizi e il migliore in campo di questa partita."
    : "Per questa partita non ci sono ancora. Con l'abbonamento vedi tutte quelle pubblicate.";

  return (
    <Locked title="Le pagelle sono per gli abbonati" sentence={teaser}>
      {isRated ? <Ratings match={match} /> : <NoRatings match={match} />}
    </Locked>
  );
}

const styles = StyleSheet.create({
  shirt: { minWidth: CREST_SIZE },
  comment: { marginLeft: CREST_SIZE + space.medium, paddingBottom: space.medium },
  award: { paddingTop: space.medium },
});
