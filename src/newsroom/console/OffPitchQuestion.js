import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { doubtsOf } from "../../../functions/domain/match/doubts.js";
import { areEventsOpen } from "../../../functions/domain/match/status.js";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Row, Stack } from "../../components/Layout.js";
import { Text } from "../../components/Text.js";
import { colors, space } from "../../theme/tokens.js";
import { describeEvent } from "../coveredMatch/describe.js";
import { useCoveredMatch } from "../coveredMatch/useCoveredMatch.js";
import { MissedChangeSheet } from "./MissedChangeSheet.js";
import { useCommandKey } from "./useCommandKey.js";

function QuestionCard({ doubt: { event, cause }, onMissedChange }) {
  const { match } = useCoveredMatch();
  const navigation = useNavigation();
  const key = useCommandKey();
  const correct = ({ id }) => navigation.navigate("EventForm", { matchId: match.id, eventId: id });
  const reason = cause ? ` (${describeEvent(cause)})` : "";

  function onceOpen(onDone) {
    if (areEventsOpen(match)) onDone();
    else key.mutate({ command: { type: "reopen" }, onDone });
  }

  return (
    <Card style={styles.card}>
      <Stack gap={0} accessible role="alert" aria-live="polite">
        <Text variant="cardTitle" color={colors.amber}>
          {cause ? "Era in campo?" : "Era entrato?"}
        </Text>
        <Text variant="meta" color={colors.text}>
          {`${describeEvent(event)}: ${event.playerName} non risulta in campo${reason}.`}
        </Text>
      </Stack>
      <Row>
        <Button
          compact
          variant="secondary"
          label={cause ? "Sì, correggi" : "Sì, era entrato"}
          onPress={() => onceOpen(() => (cause ? correct(cause) : onMissedChange(event)))}
          style={styles.answer}
        />
        <Button
          compact
          variant="secondary"
          label="No, era un altro"
          onPress={() => onceOpen(() => correct(event))}
          style={styles.answer}
        />
      </Row>
    </Card>
  );
}

/** Asks about the first event whose player was not on the pitch, until it is put right. */
export function OffPitchQuestion() {
  const { match, record } = useCoveredMatch();
  const [unexplained, setUnexplained] = useState(null);
  const [doubt] = doubtsOf({ match, record });

  return (
    <>
      {doubt && <QuestionCard doubt={doubt} onMissedChange={setUnexplained} />}
      {unexplained && (
        <MissedChangeSheet event={unexplained} onClose={() => setUnexplained(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.medium, gap: space.small, borderTopColor: colors.amber },
  answer: { flex: 1, alignSelf: "stretch", paddingHorizontal: space.tiny },
});
