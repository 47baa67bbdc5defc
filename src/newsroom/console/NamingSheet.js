import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { isGoal, isSameMoment } from "../../../functions/domain/match/events.js";
import { ErrorNotice } from "../../components/Notice.js";
import { EVENT_LABELS, formatScore } from "../../football/matches/labels.js";
import { shortNameOf } from "../coveredMatch/describe.js";
import { useCoveredMatch } from "../coveredMatch/useCoveredMatch.js";
import { MinuteStepper } from "./MinuteStepper.js";
import { PlayerSheet } from "./PlayerSheet.js";
import { useTypedMinute } from "./useTypedMinute.js";

/** Names the player of an event that already counts, and corrects its minute. */
export function NamingSheet({ event, onClose }) {
  const { match, enqueue } = useCoveredMatch();
  const [moment, setMoment] = useState({ minute: event.minute, addedTime: event.addedTime });
  const typedMinute = useTypedMinute(event);
  const typed = { ...event, ...moment };
  const summary = [
    EVENT_LABELS[event.type],
    shortNameOf(match, event.teamId),
    isGoal(event) && formatScore(match),
  ];

  async function correct(player) {
    const corrected = await typedMinute.confirmed({ ...typed, playerId: player?.id ?? null });
    return enqueue(
      [{ type: "editEvent", eventId: event.id, event: corrected, base: event }],
      player ? [player] : [],
    );
  }

  const correction = useMutation({ mutationFn: correct, onSuccess: onClose });

  function leaveUnnamed() {
    if (isSameMoment(moment, event)) onClose();
    else correction.mutate(null);
  }

  return (
    <PlayerSheet
      event={typed}
      subtitle={summary.filter(Boolean).join(" · ")}
      onPick={(player) => correction.mutate(player)}
      skip={{ label: "Lo indico dopo", onPress: leaveUnnamed }}
      onClose={correction.error ? onClose : leaveUnnamed}
    >
      <ErrorNotice error={correction.error} />
      <MinuteStepper moment={moment} hint={typedMinute.hintFor(typed)} onChange={setMoment} />
    </PlayerSheet>
  );
}
