import { useMutation } from "@tanstack/react-query";
import { StyleSheet } from "react-native";
import { scoringTeamId } from "../../../functions/domain/match/events.js";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Row, Stack } from "../../components/Layout.js";
import { ErrorNotice } from "../../components/Notice.js";
import { Text } from "../../components/Text.js";
import { colors, space, tint } from "../../theme/tokens.js";
import { describeEvent, oneOfKindOf, shortNameOf } from "../coveredMatch/describe.js";
import { useCoveredMatch } from "../coveredMatch/useCoveredMatch.js";
import { useResultQuestion } from "./useResultQuestion.js";

/** Two phones each entered such an event at about the same time. It counts once meanwhile. */
export function DoubledEventQuestion({ event }) {
  const { match, record, enqueue } = useCoveredMatch();
  const askingAboutResult = useResultQuestion();
  const player = record.people[event.playerId];
  const label = player ? `${describeEvent(event)} di ${player.name}` : describeEvent(event);
  const oneOfKind = oneOfKindOf(event);

  const answer = useMutation({
    mutationFn: (isSameEvent) =>
      askingAboutResult((newResult) =>
        enqueue([{ type: "settleDoubledEvent", eventId: event.id, isSameEvent, newResult }]),
      ),
  });
  const button = { compact: true, variant: "secondary", style: styles.answer };

  return (
    <Card style={styles.card}>
      <Stack accessible role="alert" gap={space.tiny}>
        <Text variant="cardTitle" color={colors.amber}>
          {shortNameOf(match, scoringTeamId(event, match))}: {oneOfKind} o due?
        </Text>
        <Text>{`«${label}» per ora non conta: un altro telefono aveva appena inserito ${oneOfKind} della stessa squadra.`}</Text>
      </Stack>
      <ErrorNotice error={answer.error} />
      <Row wrap>
        <Button {...button} label="È lo stesso" onPress={() => answer.mutate(true)} />
        <Button {...button} label="Sono due" onPress={() => answer.mutate(false)} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: tint(colors.amber, 0.35), borderTopColor: colors.amber },
  answer: { flexGrow: 1 },
});
