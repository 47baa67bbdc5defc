import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/Button.js";
import { MatchRow } from "../../football/matches/MatchRow.js";
import { useAccount } from "../../hooks/useAccount.js";
import { colors, radius, tint } from "../../theme/tokens.js";
import { nextStepOf } from "./nextStep.js";

/** A match that opens its desk, with its next step one tap away. `day` is today. */
export const EditorMatchCard = memo(function EditorMatchCard({ match, day }) {
  const navigation = useNavigation();
  const step = nextStepOf(match, useAccount().userId, day);

  return (
    <View style={styles.tray}>
      <MatchRow
        match={match}
        showCompetition
        showDay={match.day !== day}
        onPress={() => navigation.navigate("MatchDesk", { matchId: match.id })}
      />
      {step && (
        <Button
          variant="plain"
          compact
          icon={step.icon}
          label={step.label}
          onPress={() => navigation.navigate(step.to, step.params)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  tray: { borderRadius: radius.card, backgroundColor: tint(colors.cyan, 0.1) },
});
