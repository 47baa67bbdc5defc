import { useNavigation } from "@react-navigation/native";
import { CATEGORY_LABELS } from "../../../functions/domain/teams/categories.js";
import { Avatar } from "../../components/Avatar.js";
import { Row, Stack } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { Touchable } from "../../components/Touchable.js";
import { roleAndYearOf } from "../../football/players/metrics.js";
import { colors, space } from "../../theme/tokens.js";

/** `player` is the public document. `biography` is there only for a subscriber. */
export function PlayerHeading({ player, biography }) {
  const navigation = useNavigation();
  const details = [
    CATEGORY_LABELS[player.category],
    biography?.id === player.id && roleAndYearOf(biography),
  ];
  return (
    <Row gap={space.gutter}>
      <Avatar name={player.name} photoUrl={player.photoUrl} size={72} />
      <Stack grow gap={0}>
        <Text variant="title" role="heading">
          {player.name}
        </Text>
        <Touchable onPress={() => navigation.navigate("Team", { teamId: player.teamId })}>
          <Text variant="strong" color={colors.cyan}>
            {player.teamName}
          </Text>
          <Text variant="meta">{details.filter(Boolean).join(" · ")}</Text>
        </Touchable>
      </Stack>
    </Row>
  );
}
