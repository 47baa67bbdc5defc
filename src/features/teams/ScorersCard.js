import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Meter } from "../../components/charts/Meter.js";
import { Stack } from "../../components/Layout.js";
import { ListCard } from "../../components/ListCard.js";
import { Text } from "../../components/Text.js";
import { Touchable } from "../../components/Touchable.js";
import { space } from "../../theme/tokens.js";

function ScorerRow({ scorer: { playerId, name, goals, penalties }, maxGoals, season }) {
  const navigation = useNavigation();
  const penaltyNote = penalties > 0 ? ` (${penalties} su rigore)` : "";
  return (
    <Touchable
      label={`${name}: ${goals} gol${penaltyNote}`}
      onPress={() => navigation.navigate("Player", { playerId, season })}
      style={styles.row}
    >
      <Stack grow gap={6}>
        <Text variant="strong">
          {name}
          <Text variant="meta">{penaltyNote}</Text>
        </Text>
        <Meter share={goals / maxGoals} />
      </Stack>
      <Text variant="figure" align="right" style={styles.goals}>
        {goals}
      </Text>
    </Touchable>
  );
}

export function ScorersCard({ scorers, season }) {
  return (
    <ListCard title="Marcatori" foldAfter={5}>
      {scorers.map((scorer) => (
        <ScorerRow
          key={scorer.playerId}
          scorer={scorer}
          maxGoals={scorers[0].goals}
          season={season}
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.medium, paddingVertical: 10 },
  goals: { minWidth: 32 },
});
