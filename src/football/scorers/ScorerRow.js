import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Row, Stack } from "../../components/Layout.js";
import { ListRow } from "../../components/ListRow.js";
import { Text } from "../../components/Text.js";
import { colors, space } from "../../theme/tokens.js";
import { countOf } from "../../utils/numbers.js";
import { CrestLink } from "../teams/CrestLink.js";

/** A list that spans gironi gives each row its `gironeName`. */
export function ScorerRow({ scorer, position, team, competitionId, season, gironeName }) {
  const navigation = useNavigation();
  const { playerId, name, goals, penalties } = scorer;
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
      {team && <CrestLink team={team} competitionId={competitionId} />}
      <Stack grow>
        <ListRow
          role="link"
          label={[`${position}° ${name}`, `${goals} gol`, ...details, gironeName]
            .filter(Boolean)
            .join(", ")}
          title={name}
          subtitle={[details.join(" · "), gironeName].filter(Boolean).join("\n")}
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
          onPress={() => navigation.navigate("Player", { playerId, season })}
        />
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  position: { minWidth: 26 },
  goals: { paddingRight: space.small },
});
