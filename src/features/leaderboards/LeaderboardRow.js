import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Row, Stack } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { Touchable } from "../../components/Touchable.js";
import { readingOf, roleAndYearOf } from "../../football/players/metrics.js";
import { CrestLink } from "../../football/teams/CrestLink.js";
import { colors, space } from "../../theme/tokens.js";
import { countOf } from "../../utils/numbers.js";

const PODIUM = 3;

const EVIDENCE = {
  goalsPer90: ({ goalsInAppearances, minutes }) => `${goalsInAppearances} gol in ${minutes}'`,
  averageRating: ({ ratedMatches }) => countOf(ratedMatches, "voto", "voti"),
  minutes: ({ appearances }) => countOf(appearances, "presenza", "presenze"),
};

export function LeaderboardRow({ row, metric, competition }) {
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
