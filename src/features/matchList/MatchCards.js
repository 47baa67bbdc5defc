import { useNavigation } from "@react-navigation/native";
import { Fragment } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { groupBy } from "../../../functions/domain/groupBy.js";
import { CATEGORY_LABELS } from "../../../functions/domain/teams/categories.js";
import { Button, IconButton } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Icon } from "../../components/Icon.js";
import { Divider, Row, Stack } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { Touchable } from "../../components/Touchable.js";
import { formatRound } from "../../football/matches/labels.js";
import { MatchRow } from "../../football/matches/MatchRow.js";
import { inListOrder } from "../../football/matches/inListOrder.js";
import { colors, sizes, space } from "../../theme/tokens.js";
import { countOf } from "../../utils/numbers.js";

function Rows({ matches, ...shown }) {
  return matches.map((match) => (
    <Fragment key={match.id}>
      <Divider />
      <MatchRow compact match={match} {...shown} />
    </Fragment>
  ));
}

/** What stands in for matches that have not arrived. While they load, it keeps their room. */
function Placeholder({ query, matchCount }) {
  const isOffline = query.fetchStatus === "paused";
  if (!isOffline && !query.error) {
    const height = matchCount * sizes.row;
    return <ActivityIndicator aria-label="Caricamento" color={colors.cyan} style={{ height }} />;
  }
  return (
    <Row style={styles.problem}>
      <Text color={isOffline ? colors.amber : colors.red} style={styles.grow}>
        {isOffline ? "Serve la connessione" : "Caricamento non riuscito"}
      </Text>
      {!isOffline && (
        <Button compact variant="plain" label="Riprova" onPress={() => query.refetch()} />
      )}
    </Row>
  );
}

function Heading({ section, round, onPress }) {
  const { name, category, matchCount, isOpen, isFollowed } = section;
  const categoryLabel = CATEGORY_LABELS[category];
  const details = [
    category !== "other" && !name.includes(categoryLabel) && categoryLabel,
    round,
    countOf(matchCount, "partita", "partite"),
  ].filter(Boolean);

  return (
    <Touchable
      label={[name, ...details].join(", ")}
      aria-expanded={isOpen}
      onPress={onPress}
      style={[styles.heading, styles.grow]}
    >
      <Icon name={isOpen ? "chevron-up" : "chevron-down"} color={colors.secondary} size={16} />
      <Stack grow gap={0}>
        <Text variant="cardTitle">{name}</Text>
        <Text variant="meta">{details.join(" · ")}</Text>
      </Stack>
      {isFollowed && <Icon name="star" size={14} />}
    </Touchable>
  );
}

/** One of the `sections` of `useMatchList`, with its matches by matchday while it is open. */
export function CompetitionCard({ section, showEvents, setOpen }) {
  const navigation = useNavigation();
  const { id, name, matchCount, isOpen, query } = section;
  const matches = inListOrder(query?.data ?? []);
  const rounds = [...groupBy(matches, formatRound)];
  const onlyRound = rounds.length === 1 ? formatRound(matches[0]) : null;
  const tab = matches[0]?.stage && "bracket";

  return (
    <Card flush>
      <Row gap={0}>
        <Heading section={section} round={onlyRound} onPress={() => setOpen(id, !isOpen)} />
        {isOpen && (
          <IconButton
            icon="trophy-outline"
            label={`${tab ? "Tabellone" : "Classifica"} di ${name}`}
            onPress={() => navigation.navigate("Competition", { competitionId: id, tab })}
            style={styles.link}
          />
        )}
      </Row>
      {isOpen && !query.data && <Placeholder query={query} matchCount={matchCount} />}
      {rounds.map(([round, ofRound]) => (
        <Fragment key={round}>
          {!onlyRound && (
            <Text variant="label" role="heading" style={styles.round}>
              {round}
            </Text>
          )}
          <Rows matches={ofRound} showEvents={showEvents} />
        </Fragment>
      ))}
    </Card>
  );
}

export function OwnMatchesCard({ matches, showEvents }) {
  return (
    <Card flush>
      <Row style={styles.heading}>
        <Icon name="star" size={16} />
        <Text variant="cardTitle" role="heading">
          Le tue squadre
        </Text>
      </Row>
      <Rows matches={matches} showCompetition showEvents={showEvents} />
    </Card>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-start",
    gap: space.medium,
    minHeight: sizes.target,
    paddingHorizontal: space.medium,
    paddingVertical: 6,
  },
  link: { marginRight: space.tiny },
  round: {
    paddingHorizontal: space.medium,
    paddingVertical: space.tiny,
    backgroundColor: colors.track,
  },
  problem: {
    minHeight: sizes.row,
    paddingHorizontal: space.medium,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
});
