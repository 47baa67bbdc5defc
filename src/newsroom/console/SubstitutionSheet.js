import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { ErrorNotice } from "../../components/Notice.js";
import { shortNameOf } from "../coveredMatch/describe.js";
import { useCoveredMatch } from "../coveredMatch/useCoveredMatch.js";
import { MinuteStepper } from "./MinuteStepper.js";
import { PlayerSheet } from "./PlayerSheet.js";
import { useTypedMinute } from "./useTypedMinute.js";

/** Asks who goes off and who comes on. Only then is the substitution recorded, as one event. */
export function SubstitutionSheet({ event: tapped, onClose }) {
  const { match, enqueue } = useCoveredMatch();
  const [moment, setMoment] = useState({ minute: tapped.minute, addedTime: tapped.addedTime });
  const [playerOut, setPlayerOut] = useState(null);
  const typedMinute = useTypedMinute(tapped);
  const event = { ...tapped, ...moment, playerOutId: playerOut?.id };

  async function bringOn(player) {
    const change = await typedMinute.confirmed({ ...event, playerId: player.id });
    const command = { id: event.id, type: "addEvent", event: change };
    return enqueue([command], [playerOut, player]);
  }

  const substitution = useMutation({ mutationFn: bringOn, onSuccess: onClose });

  return (
    <PlayerSheet
      event={event}
      field={playerOut ? "playerId" : "playerOutId"}
      subtitle={`${playerOut ? `Esce ${playerOut.name}` : "Sostituzione"} · ${shortNameOf(match, event.teamId)}`}
      onPick={playerOut ? substitution.mutate : setPlayerOut}
      skip={
        playerOut
          ? { label: "Cambia chi esce", onPress: () => setPlayerOut(null) }
          : { label: "Nessun cambio", onPress: onClose }
      }
      onClose={onClose}
    >
      <ErrorNotice error={substitution.error} />
      <MinuteStepper moment={moment} hint={typedMinute.hintFor(event)} onChange={setMoment} />
    </PlayerSheet>
  );
}
