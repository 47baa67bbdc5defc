import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { ErrorNotice } from "../../components/Notice.js";
import { newId } from "../../lib/newId.js";
import { useCoveredMatch } from "../coveredMatch/useCoveredMatch.js";
import { MinuteStepper } from "./MinuteStepper.js";
import { PlayerSheet } from "./PlayerSheet.js";
import { useTypedMinute } from "./useTypedMinute.js";

/** Records the change that brought on the player of a timeline's `event`. */
export function MissedChangeSheet({ event, onClose }) {
  const { teamId, playerId, playerName, minute, addedTime } = event;
  const { enqueue } = useCoveredMatch();
  const [id] = useState(newId);
  const [moment, setMoment] = useState({ minute, addedTime });
  const typedMinute = useTypedMinute(event);
  const typed = { id, type: "substitution", teamId, playerId, ...moment };

  async function takeOff(player) {
    const change = await typedMinute.confirmed({ ...typed, playerOutId: player.id });
    return enqueue([{ id, type: "addEvent", event: change }], [player]);
  }

  const substitution = useMutation({ mutationFn: takeOff, onSuccess: onClose });

  return (
    <PlayerSheet
      event={typed}
      field="playerOutId"
      subtitle={`Entra ${playerName}. Controlla prima il minuto.`}
      onPick={substitution.mutate}
      skip={{ label: "Lo indico dopo", onPress: onClose }}
      onClose={onClose}
    >
      <ErrorNotice error={substitution.error} />
      <MinuteStepper moment={moment} hint={typedMinute.hintFor(typed)} onChange={setMoment} />
    </PlayerSheet>
  );
}
