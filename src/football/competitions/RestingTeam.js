import { useNavigation } from "@react-navigation/native";
import { entriesIn, restingTeamIds } from "../../../functions/domain/competitions/schedule.js";
import { Text } from "../../components/Text.js";
import { Touchable } from "../../components/Touchable.js";
import { colors } from "../../theme/tokens.js";

/** Shows nothing when every team plays. */
export function RestingTeam({ competition, schedule, matchday }) {
  const navigation = useNavigation();
  return restingTeamIds(entriesIn(schedule), competition, matchday).map((teamId) => (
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
