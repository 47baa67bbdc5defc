import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { unpackScorers } from "../../../functions/domain/standings/publicTable.js";
import { Row, Stack } from "../../components/Layout.js";
import { ListRow } from "../../components/ListRow.js";
import { QueryList } from "../../components/QueryList.js";
import { Text } from "../../components/Text.js";
import { scorersSource } from "../../football/competitions/queries.js";
import { CrestLink } from "../../football/teams/CrestLink.js";
import { useLiveQuery } from "../../hooks/useFirestore.js";
import { colors, space } from "../../theme/tokens.js";
import { countOf } from "../../utils/numbers.js";
import { CompetitionLinks } from "./CompetitionLinks.js";

const NO_SCORERS = {
  icon: "football-outline",
  title: "Ancora nessun marcatore",
  sentence: "I marcatori compaiono qui alla fine di ogni partita.",
};

function ScorerRow({ scorer, position, competition }) {
  const navigation = useNavigation();
  const { playerId, teamId, name, goals, penalties } = scorer;
  // It is missing while a saved competition is older than its scorers.
  const team = competition.teams[teamId];
  const details = [team?.name, penalties > 0 && countOf(penalties, "rigore", "rigori")].filter(
    Boolean,
  );
  return (
    <Row gap={0}>
      <Text
        aria-hidden
        variant="keyCell"
        color={colors.secondary}
        align="center"
        style={styles.position}
      >
        {position}
      </Text>
      {team && <CrestLink team={{ id: teamId, ...team }} competitionId={competition.id} />}
      <Stack grow>
        <ListRow
          role="link"
          label={[`${position}° ${name}`, `${goals} gol`, ...details].join(", ")}
          title={name}
          subtitle={details.join(" · ")}
          trailing={
            <Text
              aria-hidden
              variant="figure"
              color={position === 1 ? colors.cyan : colors.text}
              style={styles.goals}
            >
              {goals}
            </Text>
          }
          onPress={() => navigation.navigate("Player", { playerId, season: competition.season })}
        />
      </Stack>
    </Row>
  );
}

/** Equal scorers share a position. */
export function ScorersTab({ competition }) {
  const query = useLiveQuery(scorersSource(competition.id), { select: unpackScorers });
  const scorers = query.data ?? [];
  const positionOf = (scorer) => scorers.findIndex(({ goals }) => goals === scorer.goals) + 1;
  return (
    <QueryList
      divided
      query={query}
      items={scorers}
      keyExtractor={(scorer) => scorer.playerId}
      header={<CompetitionLinks competitionId={competition.id} toLeaderboard />}
      renderItem={({ item }) => (
        <ScorerRow scorer={item} position={positionOf(item)} competition={competition} />
      )}
      empty={NO_SCORERS}
    />
  );
}

const styles = StyleSheet.create({
  position: { minWidth: 26 },
  goals: { paddingRight: space.small },
});
