import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Icon } from "../../components/Icon.js";
import { Row } from "../../components/Layout.js";
import { PickerChip } from "../../components/PickerChip.js";
import { QueryPlaceholder } from "../../components/QueryState.js";
import { Text } from "../../components/Text.js";
import { Touchable } from "../../components/Touchable.js";
import { colors, space } from "../../theme/tokens.js";

function CompetitionBar({ competitions, chosen, onChoose }) {
  const navigation = useNavigation();
  const options = competitions.map(({ id, name, season }) => {
    return { value: id, label: name, detail: season };
  });
  return (
    <Row gap={space.medium}>
      <Touchable
        onPress={() => navigation.navigate("Competition", { competitionId: chosen.id })}
        style={styles.competition}
      >
        <Icon name="trophy-outline" />
        <Text variant="strong" color={colors.cyan} style={styles.name}>
          {chosen.name}
        </Text>
      </Touchable>
      <PickerChip
        title="Competizione e stagione"
        label={chosen.season}
        options={options}
        value={chosen.id}
        onChange={onChoose}
      />
    </Row>
  );
}

/** The choice of a competition in a team's profile `query`, and its `children` once it is read. */
export function CompetitionSection({ query, competitionId, onChooseCompetition, children }) {
  const { competitions, competition } = query.data;
  const chosen = competitions.find(({ id }) => id === competitionId) ?? competition;
  return (
    <>
      <CompetitionBar competitions={competitions} chosen={chosen} onChoose={onChooseCompetition} />
      {query.isPlaceholderData ? <QueryPlaceholder query={query} /> : children}
    </>
  );
}

const styles = StyleSheet.create({
  competition: { flex: 1, flexDirection: "row", alignItems: "center", gap: space.small },
  name: { flex: 1 },
});
