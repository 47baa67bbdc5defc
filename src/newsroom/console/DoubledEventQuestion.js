import { useMutation } from "@tanstack/react-query";
import { scoringTeamId } from "../../../functions/domain/match/events.js";
import { describeEvent, oneOfKindOf, shortNameOf } from "../coveredMatch/describe.js";
import { useCoveredMatch } from "../coveredMatch/useCoveredMatch.js";
import { QuestionCard } from "./QuestionCard.js";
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

  return (
    <QuestionCard
      title={`${shortNameOf(match, scoringTeamId(event, match))}: ${oneOfKind} o due?`}
      sentence={`«${label}» per ora non conta: un altro telefono aveva appena inserito ${oneOfKind} della stessa squadra.`}
      answers={[
        { label: "È lo stesso", onPress: () => answer.mutate(true) },
        { label: "Sono due", onPress: () => answer.mutate(false) },
      ]}
      error={answer.error}
    />
  );
}
