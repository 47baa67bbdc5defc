import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Row, Stack } from "../../components/Layout.js";
import { ScrollArea } from "../../components/Page.js";
import { QueryList } from "../../components/QueryList.js";
import { QueryPlaceholder } from "../../components/QueryState.js";
import { Text } from "../../components/Text.js";
import { Touchable } from "../../components/Touchable.js";
import { readingOf, roleAndYearOf } from "../../football/players/metrics.js";
import { CrestLink } from "../../football/teams/CrestLink.js";
import { colors, space } from "../../theme/tokens.js";
import { countOf } from "../../utils/numbers.js";

const NO_FILTERS = { position: null, birthYear: null, minimumMinutes: 0 };

const RULES = {
  goalsPer90: "Contano i gol e i minuti delle partite con formazione.",
  averageRating: "La media voto richiede almeno 3 partite con voto.",
  minutes: "Contano le partite con formazione, senza i minuti di recupero.",
};

const PODIUM = 3;

const EVIDENCE = {
  goalsPer90: ({ goalsInAppearances, minutes }) => `${goalsInAppearances} gol in ${minutes}'`,
  averageRating: ({ ratedMatches }) => countOf(ratedMatches, "voto", "voti"),
  minutes: ({ appearances }) => countOf(appearances, "presenza", "presenze"),
};

function emptyStateOf(filters, changeFilters) {
  const isFiltered = Object.entries(NO_FILTERS).some(([name, value]) => filters[name] !== value);
  const clear = { label: "Togli i filtri", onPress: () => changeFilters(NO_FILTERS) };
  return {
    icon: "podium-outline",
    title: isFiltered ? "Nessuno con questi filtri" : "Ancora nessuno in classifica",
    sentence: RULES[filters.metric],
    action: isFiltered && clear,
  };
}

function footnoteOf({ rows, qualifiedCount }, metric) {
  const isCut = qualifiedCount > rows.length;
  return isCut ? `I primi ${rows.length} su ${qualifiedCount}. ${RULES[metric]}` : RULES[metric];
}

function LeaderboardRow({ row, metric, competition }) {
  const navigation = useNavigation();
  const { playerId, rank, name, team, figures } = row;
  const { label, value } = readingOf(figures, metric);
  const evidence = EVIDENCE[metric](figures);
  const isOnPodium = rank <= PODIUM;

  return (
    <Row gap={0}>
      <Text
        aria-hidden
        variant="smallFigure"
        color={isOnPodium ? colors.cyan : colors.secondary}
        align="center"
        style={styles.rank}
      >
        {rank}
      </Text>
      <CrestLink team={team} competitionId={competition.id} />
      <Touchable
        label={`${rank}. ${name}, ${team.name}. ${label}: ${value}, ${evidence}`}
        onPress={() => navigation.navigate("Player", { playerId, season: competition.season })}
        style={styles.player}
      >
        <Stack grow gap={0}>
          <Text variant="strong">{name}</Text>
          <Text variant="meta">{[team.name, roleAndYearOf(row)].filter(Boolean).join("\n")}</Text>
        </Stack>
        <Stack gap={0} style={styles.figure}>
          <Text variant="figure" color={isOnPodium ? colors.cyan : colors.text}>
            {value}
          </Text>
          <Text variant="meta">{evidence}</Text>
        </Stack>
      </Touchable>
    </Row>
  );
}

export function Leaderboard({ query, filters, changeFilters }) {
  if (query.data === undefined || query.isPlaceholderData) {
    return (
      <ScrollArea>
        <QueryPlaceholder query={query} />
      </ScrollArea>
    );
  }

  const { rows, competition } = query.data;
  return (
    <QueryList
      divided
      query={query}
      items={rows}
      keyExtractor={(row) => row.playerId}
      renderItem={({ item }) => (
        <LeaderboardRow row={item} metric={filters.metric} competition={competition} />
      )}
      empty={emptyStateOf(filters, changeFilters)}
      footer={
        rows.length > 0 && <Text variant="meta">{footnoteOf(query.data, filters.metric)}</Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  player: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.small,
    paddingVertical: space.small,
  },
  rank: { minWidth: 22 },
  figure: { alignItems: "flex-end" },
});
