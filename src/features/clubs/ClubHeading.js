import { Row, Stack } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { Crest } from "../../football/teams/Crest.js";
import { colors, space } from "../../theme/tokens.js";

export function ClubHeading({ club }) {
  const former = club.formerNames.at(-1);
  return (
    <Row gap={space.gutter}>
      <Crest team={club} size={72} />
      <Stack grow gap={2}>
        <Text variant="title" role="heading">
          {club.name}
        </Text>
        {club.town ? <Text color={colors.secondary}>{club.town}</Text> : null}
        {former && <Text variant="meta">{`Fino al ${former.lastSeason}: ${former.name}`}</Text>}
      </Stack>
    </Row>
  );
}
