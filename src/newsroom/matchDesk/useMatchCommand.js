import { useState } from "react";
import { useCall } from "../../hooks/useServer.js";
import { newId } from "../../lib/newId.js";

/** `send(command)`. The same command sent again after a lost reply keeps its id, so it counts once. */
export function useMatchCommand(matchId) {
  const call = useCall();
  const [unanswered, setUnanswered] = useState(null);

  return async function send(command) {
    const text = JSON.stringify(command);
    const id = unanswered?.text === text ? unanswered.id : newId();
    setUnanswered({ text, id });
    await call("matches.applyCommands", { matchId, commands: [{ ...command, id }] });
    setUnanswered(null);
  };
}
