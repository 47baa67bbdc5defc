import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { matchesSearch } from "../../../functions/domain/search.js";
import { CATEGORY_LABELS, categoryNamesOf } from "../../../functions/domain/teams/categories.js";
import { IconButton } from "../../components/Button.js";
import { Row, Stack } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { Touchable } from "../../components/Touchable.js";
import { readingOf, roleAndYearOf } from "../../football/players/metrics.js";
import { CrestLink } from "../../football/teams/CrestLink.js";
import { colors, space } from "../../theme/tokens.js";
import { countOf } from "../../utils/numbers.js";

const PODIUM = 3;

const EVIDENCE = {
  goals: () => "gol",
  goalsPer90: ({ goalsInAppearances, minutes }) => `${goalsInAppearances} in ${minutes}'`,
  averageRating: ({ ratedMatches }) => countOf(ratedMatches, "voto", "voti"),
  minutes: ({ appearances }) => countOf(appearances, "partita", "partite"),
};

// A competition may be called just "Girone A".
function leagueNameOf({ name, category }) {
  const tellsCategory = categoryNamesOf(category).some((words) => matchesSearch(name, words));
  return tellsCategory ? name : `${CATEGORY_LABELS[category]} · ${name}`;
}

function underageNoteOf({ isUnderage, figures: { minutes } }) {
  if (!isUnderage) return null;
  return minutes === null ? "Sotto età" : `Sotto età · ${minutes} min`;
}

export function LeaderboardRow({ row, metric, isTicked, onTick }) {
  const navigation = useNavigation();
  const { playerId, rank, name, team, competition, figures } = row;
  const { label, value } = readingOf(figures, metric);
  const isOnPodium = rank <= PODIUM;
  const details = [roleAndYearOf(row), team.shortName].filter(Boolean);
  const leagueName = leagueNameOf(competition);
  const underageNote = underageNoteOf(row);
  const spoken = [`${rank}. ${name}`, `${label}: ${value}`, ...details, leagueName, underageNote];

  return (
    <Row gap={0} style={styles.row}>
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
        label={spoken.filter(Boolean).join(", ")}
        onPress={() => navigation.navigate("Player", { playerId, season: competition.season })}
        style={styles.player}
      >
        <Stack grow gap={0}>
          <Text variant="strong">{name}</Text>
          <Text variant="meta">{details.join("\n")}</Text>
          <Text variant="meta" color={colors.cyan}>
            {leagueName}
          </Text>
          {underageNote && (
            <Text variant="pill" color={colors.green}>
              {underageNote}
            </Text>
          )}
        </Stack>
        <Stack gap={0} style={styles.figure}>
          <Text variant="figure" color={isOnPodium ? colors.cyan : colors.text}>
            {value}
          </Text>
          <Text variant="meta">{EVIDENCE[metric](figures)}</Text>
        </Stack>
      </Touchable>
      <IconButton
        role="checkbox"
        aria-checked={isTicked}
        label={`Confronta ${name}`}
        icon={isTicked ? "checkbox" : "square-outline"}
        color={isTicked ? colors.cyan : colors.secondary}
        onPress={onTick}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -space.medium },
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
