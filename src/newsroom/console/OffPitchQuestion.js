import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { doubtsOf } from "../../../functions/domain/match/doubts.js";
import { areEventsOpen } from "../../../functions/domain/match/status.js";
import { describeEvent } from "../coveredMatch/describe.js";
import { useCoveredMatch } from "../coveredMatch/useCoveredMatch.js";
import { MissedChangeSheet } from "./MissedChangeSheet.js";
import { QuestionCard } from "./QuestionCard.js";
import { useCommandKey } from "./useCommandKey.js";

function Question({ doubt: { event, cause }, onMissedChange }) {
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
    <QuestionCard
      title={cause ? "Era in campo?" : "Era entrato?"}
      sentence={`${describeEvent(event)}: ${event.playerName} non risulta in campo${reason}.`}
      answers={[
        cause
          ? { label: "Sì, correggi", onPress: () => onceOpen(() => correct(cause)) }
          : { label: "Sì, era entrato", onPress: () => onceOpen(() => onMissedChange(event)) },
        { label: "No, era un altro", onPress: () => onceOpen(() => correct(event)) },
      ]}
    />
  );
}

/** Asks about the first event whose player was not on the pitch, until it is put right. */
export function OffPitchQuestion() {
  const { match, record } = useCoveredMatch();
  const [unexplained, setUnexplained] = useState(null);
  const [doubt] = doubtsOf({ match, record });

  return (
    <>
      {doubt && <Question doubt={doubt} onMissedChange={setUnexplained} />}
      {unexplained && (
        <MissedChangeSheet event={unexplained} onClose={() => setUnexplained(null)} />
      )}
    </>
  );
}
