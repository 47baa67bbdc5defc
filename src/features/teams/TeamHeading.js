import { CATEGORY_LABELS } from "../../../functions/domain/teams/categories.js";
import { Row, Stack } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { Crest } from "../../football/teams/Crest.js";
import { colors, space } from "../../theme/tokens.js";

export function TeamHeading({ team }) {
  return (
    <Row gap={space.gutter}>
      <Crest team={team} size={72} />
      <Stack grow gap={2}>
        <Text variant="title" role="heading">
          {team.name}
        </Text>
        <Text color={colors.secondary}>{CATEGORY_LABELS[team.category]}</Text>
      </Stack>
    </Row>
  );
}
