import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { CATEGORY_LABELS } from "../../../functions/domain/teams/categories.js";
import { Icon } from "../../components/Icon.js";
import { Row, Stack } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { Touchable } from "../../components/Touchable.js";
import { Crest } from "../../football/teams/Crest.js";
import { colors, space } from "../../theme/tokens.js";

function Link({ label, route }) {
  const navigation = useNavigation();
  return (
    <Touchable role="link" onPress={() => navigation.navigate(...route)} style={styles.link}>
      <Text variant="strong" color={colors.cyan}>
        {label}
      </Text>
      <Icon name="chevron-forward" size={14} />
    </Touchable>
  );
}

export function TeamHeading({ team }) {
  return (
    <Row gap={space.gutter}>
      <Crest team={team} size={72} />
      <Stack grow gap={2}>
        <Text variant="title" role="heading">
          {team.name}
        </Text>
        <Text color={colors.secondary}>{CATEGORY_LABELS[team.category]}</Text>
        <Row wrap gap={space.gutter}>
          <Link label="Calendario" route={["TeamCalendar", { teamId: team.id }]} />
          {team.clubId && <Link label="Società" route={["Club", { clubId: team.clubId }]} />}
        </Row>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: space.tiny,
    marginVertical: -space.small,
  },
});
