import { useState } from "react";
import { useServerMutation } from "../../hooks/useServer.js";
import { newId } from "../../lib/newId.js";

/** `send(command)`. The same command sent again after a lost reply keeps its id, so it counts once. */
export function useMatchCommand(matchId) {
  const applyCommands = useServerMutation("matches.applyCommands");
  const [unanswered, setUnanswered] = useState(null);

  return async function send(command) {
    const text = JSON.stringify(command);
    const id = unanswered?.text === text ? unanswered.id : newId();
    setUnanswered({ text, id });
    await applyCommands.mutateAsync({ matchId, commands: [{ ...command, id }] });
    setUnanswered(null);
  };
}
