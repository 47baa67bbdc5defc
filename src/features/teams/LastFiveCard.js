import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Card } from "../../components/Card.js";
import { Row } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { Touchable } from "../../components/Touchable.js";
import { formatDayAndMonth } from "../../football/results/labels.js";
import { ResultChip } from "../../football/results/ResultChip.js";
import { spokenResultOf } from "../../football/results/TeamMatchRow.js";
import { Crest } from "../../football/teams/Crest.js";
import { space } from "../../theme/tokens.js";

/** `matches` are oldest first, as the form is in a table. */
export function LastFiveCard({ matches }) {
  const navigation = useNavigation();
  if (matches.length === 0) return null;
  return (
    <Card title="Ultimi risultati">
      <Row gap={0} style={styles.results}>
        {matches.map((match) => (
          <Touchable
            key={match.matchId}
            label={spokenResultOf(match)}
            onPress={() => navigation.navigate("Match", { matchId: match.matchId })}
            style={styles.result}
          >
            <Crest team={match.opponent} size={34} />
            <ResultChip match={match} />
            <Text variant="meta" align="center">
              {formatDayAndMonth(match.day)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  results: { alignItems: "flex-start", marginHorizontal: -space.tiny },
  result: { width: "20%", alignItems: "center", gap: 6, paddingHorizontal: 2 },
});
