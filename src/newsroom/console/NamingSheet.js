import { useState } from "react";
import { isGoal } from "../../../functions/domain/match/events.js";
import { ErrorNotice } from "../../components/Notice.js";
import { EVENT_LABELS, formatScore } from "../../football/matches/labels.js";
import { shortNameOf } from "../coveredMatch/describe.js";
import { useModalSave } from "../coveredMatch/useAttempt.js";
import { useCoveredMatch } from "../coveredMatch/useCoveredMatch.js";
import { MinuteStepper } from "./MinuteStepper.js";
import { PlayerSheet } from "./PlayerSheet.js";

/** Names the player of an event that already counts, and corrects its minute. */
export function NamingSheet({ event, onClose }) {
  const { match } = useCoveredMatch();
  const { save, error } = useModalSave(onClose);
  const [moment, setMoment] = useState({ minute: event.minute, addedTime: event.addedTime });
  const summary = [
    EVENT_LABELS[event.type],
    shortNameOf(match, event.teamId),
    isGoal(event) && formatScore(match),
  ];

  function correct(playerId, players) {
    save(
      { type: "editEvent", eventId: event.id, event: { ...event, ...moment, playerId } },
      players,
    );
  }

  function leaveUnnamed() {
    const isAsTapped = moment.minute === event.minute && moment.addedTime === event.addedTime;
    if (isAsTapped) onClose();
    else correct(null);
  }

  return (
    <PlayerSheet
      event={{ ...event, ...moment }}
      subtitle={summary.filter(Boolean).join(" · ")}
      onPick={(player) => correct(player.id, [player])}
      skip={{ label: "Lo indico dopo", onPress: leaveUnnamed }}
      onClose={error ? onClose : leaveUnnamed}
    >
      <ErrorNotice error={error} />
      <MinuteStepper moment={moment} onChange={setMoment} />
    </PlayerSheet>
  );
}
