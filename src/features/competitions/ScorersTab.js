import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Row } from "../../components/Layout.js";
import { ListRow } from "../../components/ListRow.js";
import { QueryList } from "../../components/QueryList.js";
import { Text } from "../../components/Text.js";
import { colors, space } from "../../theme/tokens.js";
import { countOf } from "../../utils/numbers.js";
import { Crest } from "../teams/Crest.js";
import { CompetitionLinks } from "./CompetitionLinks.js";

const NO_SCORERS = {
  icon: "football-outline",
  title: "Ancora nessun marcatore",
  sentence: "I marcatori compaiono qui alla fine di ogni partita.",
};

// `team` is missing while a saved competition is older than its standings.
function ScorerRow({ scorer, position, team }) {
  const navigation = useNavigation();
  const { playerId, name, goals, penalties } = scorer;
  const details = [team?.name, penalties > 0 && countOf(penalties, "rigore", "rigori")].filter(
    Boolean,
  );
  return (
    <ListRow
      role="link"
      label={[`${position}° ${name}`, `${goals} gol`, ...details].join(", ")}
      leading={
        <Row>
          <Text variant="keyCell" color={colors.secondary} align="center" style={styles.position}>
            {position}
          </Text>
          {team && <Crest team={team} />}
        </Row>
      }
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
      onPress={() => navigation.navigate("Player", { playerId })}
    />
  );
}

/** `standings` is the query of the competition's standings. Equal scorers share a position. */
export function ScorersTab({ competition, standings }) {
  const scorers = standings.data?.scorers ?? [];
  const positionOf = (scorer) => scorers.findIndex(({ goals }) => goals === scorer.goals) + 1;
  return (
    <QueryList
      divided
      query={standings}
      items={scorers}
      keyExtractor={(scorer) => scorer.playerId}
      header={<CompetitionLinks competitionId={competition.id} toLeaderboard />}
      renderItem={({ item }) => (
        <ScorerRow
          scorer={item}
          position={positionOf(item)}
          team={competition.teams[item.teamId]}
        />
      )}
      empty={NO_SCORERS}
    />
  );
}

const styles = StyleSheet.create({
  position: { minWidth: 26 },
  goals: { paddingRight: space.small },
});
