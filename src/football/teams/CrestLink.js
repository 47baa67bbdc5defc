import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Touchable } from "../../components/Touchable.js";
import { Crest } from "./Crest.js";

/** In a row that opens a match or a player, the crest opens the team. */
export function CrestLink({ team, competitionId }) {
  const navigation = useNavigation();
  return (
    <Touchable
      label={`Pagina di ${team.name}`}
      onPress={() => navigation.push("Team", { teamId: team.id, competitionId })}
      style={styles.link}
    >
      <Crest team={team} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { alignItems: "center" },
});
