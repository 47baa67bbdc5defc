import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Icon } from "../../components/Icon.js";
import { Row } from "../../components/Layout.js";
import { PickerChip } from "../../components/PickerChip.js";
import { Text } from "../../components/Text.js";
import { Touchable } from "../../components/Touchable.js";
import { colors, space } from "../../theme/tokens.js";

export function CompetitionBar({ competitions, chosen, onChoose }) {
  const navigation = useNavigation();
  const options = competitions.map(({ id, name, season }) => {
    return { value: id, label: season, detail: name };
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
        title="Stagione"
        label={chosen.season}
        options={options}
        value={chosen.id}
        onChange={onChoose}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  competition: { flex: 1, flexDirection: "row", alignItems: "center", gap: space.small },
  name: { flex: 1 },
});
