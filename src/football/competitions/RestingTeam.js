import { useNavigation } from "@react-navigation/native";
import { restingTeamIds } from "../../../functions/domain/competitions/schedule.js";
import { Text } from "../../components/Text.js";
import { Touchable } from "../../components/Touchable.js";
import { colors } from "../../theme/tokens.js";

/** Shows nothing when every team plays. `entries` are those of the competition's schedule. */
export function RestingTeam({ competition, entries, matchday }) {
  const navigation = useNavigation();
  return restingTeamIds(entries, competition, matchday).map((teamId) => (
    <Touchable
      key={teamId}
      role="link"
      onPress={() => navigation.navigate("Team", { teamId, competitionId: competition.id })}
    >
      <Text color={colors.secondary} align="center">
        Riposa: <Text variant="strong">{competition.teams[teamId].name}</Text>
      </Text>
    </Touchable>
  ));
}
