import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { Divider } from "../../components/Layout.js";
import { ListRow } from "../../components/ListRow.js";
import { Text } from "../../components/Text.js";
import { awardNoteOf } from "../../football/matches/labels.js";
import { Scoreboard } from "../../football/matches/Scoreboard.js";
import { colors, space } from "../../theme/tokens.js";

/** The scoreboard, with the competition and the ground under it. */
export function MatchHeader({ match }) {
  const navigation = useNavigation();
  const { competitionId, competition, venue } = match;
  const awardNote = awardNoteOf(match);
  return (
    <Scoreboard match={match}>
      {awardNote ? (
        <Text variant="pill" color={colors.amber} align="center">
          {awardNote}
        </Text>
      ) : null}
      <View style={styles.foot}>
        <Divider />
        <ListRow
          role="link"
          icon="trophy-outline"
          title={competition.name}
          subtitle={venue}
          onPress={() => navigation.navigate("Competition", { competitionId })}
        />
      </View>
    </Scoreboard>
  );
}

const styles = StyleSheet.create({
  foot: { marginBottom: -space.medium },
});
