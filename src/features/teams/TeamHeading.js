import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { CATEGORY_LABELS } from "../../../functions/domain/teams/categories.js";
import { Icon } from "../../components/Icon.js";
import { Row, Stack } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { Touchable } from "../../components/Touchable.js";
import { Crest } from "../../football/teams/Crest.js";
import { colors, space } from "../../theme/tokens.js";

export function TeamHeading({ team }) {
  const navigation = useNavigation();
  return (
    <Row gap={space.gutter}>
      <Crest team={team} size={72} />
      <Stack grow gap={2}>
        <Text variant="title" role="heading">
          {team.name}
        </Text>
        <Text color={colors.secondary}>{CATEGORY_LABELS[team.category]}</Text>
        {team.clubId && (
          <Touchable
            role="link"
            onPress={() => navigation.navigate("Club", { clubId: team.clubId })}
            style={styles.link}
          >
            <Text variant="strong" color={colors.cyan}>
              Vai alla società
            </Text>
            <Icon name="chevron-forward" size={14} />
          </Touchable>
        )}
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
