import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { isLive } from "../../../functions/domain/match/status.js";
import { Button } from "../../components/Button.js";
import { Row } from "../../components/Layout.js";
import { Notice } from "../../components/Notice.js";
import { Text } from "../../components/Text.js";
import { sizes } from "../../theme/tokens.js";
import { UNDO_FINAL_QUESTION } from "../coveredMatch/questions.js";
import { earlyKickoffQuestionOf } from "../coveredMatch/unlikely.js";
import { useCoveredMatch } from "../coveredMatch/useCoveredMatch.js";
import { KeepOpenNotice } from "../outbox/KeepOpenNotice.js";
import { EventPad } from "./EventPad.js";
import { ShootOutPad } from "./ShootOutPad.js";
import { useCommandKey } from "./useCommandKey.js";

function PlayButton({ type, ...button }) {
  const { match } = useCoveredMatch();
  const key = useCommandKey();

  function play() {
    key.mutate({ command: { type }, question: earlyKickoffQuestionOf(match, Date.now()) });
  }

  return <Button icon="play" onPress={play} style={styles.play} {...button} />;
}

function ScheduledControls() {
  const { match } = useCoveredMatch();
  const navigation = useNavigation();
  if (match.competition.liveCovered) return <PlayButton type="start" label="Calcio d'inizio" />;

  return (
    <>
      <Button
        label="Inserisci risultato ed eventi"
        onPress={() => navigation.navigate("MatchEvents", { matchId: match.id })}
      />
      <PlayButton type="start" label="Calcio d'inizio" variant="secondary" style={null} />
    </>
  );
}

/** What follows the final whistle. The step that is next stands out. */
function WritingSteps() {
  const { match } = useCoveredMatch();
  const navigation = useNavigation();
  if (match.reportOwnerId !== match.ownerId) {
    return (
      <Text variant="meta" align="center">
        Pagelle e cronaca sono affidate a un collega.
      </Text>
    );
  }
  const areRatingsNext = match.hasLineups && !match.hasRatings;
  const isReportNext = !areRatingsNext && !match.reportPublishedAt;
  return (
    <Row>
      <Button
        variant={areRatingsNext ? "primary" : "secondary"}
        icon={match.hasRatings ? "checkmark" : "star-half-outline"}
        label="Pagelle"
        onPress={() => navigation.navigate("RatingsForm", { matchId: match.id })}
        style={styles.half}
      />
      <Button
        variant={isReportNext ? "primary" : "secondary"}
        icon={match.reportPublishedAt ? "checkmark" : "newspaper-outline"}
        label="Cronaca"
        onPress={() => navigation.navigate("ReportForm", { matchId: match.id })}
        style={styles.half}
      />
    </Row>
  );
}

function FinishedControls() {
  const { match, record } = useCoveredMatch();
  const navigation = useNavigation();
  const key = useCommandKey();
  const finalWhistle = record.events.find(({ type }) => type === "final");

  function undoFinalWhistle() {
    const command = { type: "removeEvent", eventId: finalWhistle.id };
    key.mutate({ command, question: UNDO_FINAL_QUESTION });
  }

  function correct() {
    const openEvents = () => navigation.navigate("MatchEvents", { matchId: match.id });
    if (match.reopened) openEvents();
    else key.mutate({ command: { type: "reopen" }, onDone: openEvents });
  }

  return (
    <>
      <KeepOpenNotice matchId={match.id} />
      {finalWhistle && (
        <Button
          compact
          variant="plain"
          icon="arrow-undo-outline"
          label="Annulla il fischio finale"
          onPress={undoFinalWhistle}
        />
      )}
      <Button
        compact
        variant="plain"
        icon="create-outline"
        label={match.reopened ? "Continua le correzioni" : "Riapri per correggere"}
        onPress={correct}
      />
      <WritingSteps />
    </>
  );
}

/** The foot of the Console: what can be done to the match as it stands. */
export function ConsoleControls() {
  const { match } = useCoveredMatch();
  if (isLive(match)) return match.shootOut ? <ShootOutPad /> : <EventPad />;
  if (match.status === "scheduled") return <ScheduledControls />;
  if (match.status === "suspended") return <PlayButton type="resume" label="Riprendi la partita" />;
  if (match.status === "finished") return <FinishedControls />;
  return (
    <Notice tone="warning">
      La partita è rinviata: potrà iniziare quando avrà una nuova data.
    </Notice>
  );
}

const styles = StyleSheet.create({
  play: { minHeight: 1.5 * sizes.button },
  half: { flex: 1 },
});
