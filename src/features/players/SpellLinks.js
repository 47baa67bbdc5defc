import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Row } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { Touchable } from "../../components/Touchable.js";
import { colors, space } from "../../theme/tokens.js";

/** The team that a player played for, and the competition or stage in which they did. */
export function SpellLinks({ team, competition, stage }) {
  const navigation = useNavigation();
  const competitionId = competition.id;
  return (
    <Row>
      <Touchable
        onPress={() => navigation.navigate("Team", { teamId: team.id, competitionId })}
        style={styles.team}
      >
        <Text variant="strong" color={colors.cyan}>
          {team.name}
        </Text>
      </Touchable>
      <Touchable
        onPress={() =>
          navigation.navigate("Competition", { competitionId, tab: stage && "bracket" })
        }
        style={styles.competition}
      >
        <Text variant="meta" align="right">
          {stage ? `${competition.name} · ${stage.name}` : competition.name}
        </Text>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  team: { flex: 1, paddingVertical: space.small },
  competition: { maxWidth: "45%", paddingVertical: space.small },
});
