import { StyleSheet } from "react-native";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Row, Stack } from "../../components/Layout.js";
import { ErrorNotice } from "../../components/Notice.js";
import { Text } from "../../components/Text.js";
import { colors, space } from "../../theme/tokens.js";

/** Small enough to fit above the keys with the score. Each of `answers` is `{ label, onPress }`. */
export function QuestionCard({ title, sentence, answers, error }) {
  return (
    <Card style={styles.card}>
      <Stack gap={0} accessible role="alert" aria-live="polite">
        <Text variant="cardTitle" color={colors.amber}>
          {title}
        </Text>
        <Text variant="meta" color={colors.text}>
          {sentence}
        </Text>
      </Stack>
      <ErrorNotice error={error} />
      <Row>
        {answers.map((answer) => (
          <Button
            key={answer.label}
            compact
            variant="secondary"
            style={styles.answer}
            {...answer}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.medium, gap: space.small, borderTopColor: colors.amber },
  answer: { flex: 1, alignSelf: "stretch", paddingHorizontal: space.tiny },
});
