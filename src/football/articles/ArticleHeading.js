import { StyleSheet } from "react-native";
import { MINUTE } from "../../../functions/domain/time.js";
import { Avatar } from "../../components/Avatar.js";
import { Row, Stack } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { useNow } from "../../hooks/useNow.js";
import { colors, space } from "../../theme/tokens.js";
import { capitalize, formatAge } from "../../utils/dates.js";
import { readingMinutesOf } from "./prose.js";

export function bylineOf({ authorName }) {
  return authorName ?? "La redazione";
}

/** An article that is only being previewed has no `publishedAt`. */
export function ArticleHeading({ kicker, article }) {
  const { title, body, publishedAt, correctedAt } = article;
  const now = useNow(MINUTE);
  const date = publishedAt ? capitalize(formatAge(publishedAt, now)) : "Anteprima";

  return (
    <Stack style={styles.heading}>
      <Stack gap={space.tiny}>
        <Text variant="label" color={colors.cyan}>
          {kicker}
        </Text>
        <Text variant="title" role="heading">
          {title || "Senza titolo"}
        </Text>
      </Stack>
      <Row gap={space.medium}>
        <Avatar name={bylineOf(article)} size={36} />
        <Stack grow gap={0}>
          <Text variant="strong">{bylineOf(article)}</Text>
          <Text variant="meta">{`${date} · ${readingMinutesOf(body)} min di lettura`}</Text>
          {correctedAt ? (
            <Text variant="meta">{`Aggiornato ${formatAge(correctedAt, now)}`}</Text>
          ) : null}
        </Stack>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.small },
});
