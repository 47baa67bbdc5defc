import { useToast } from "../../components/Toast.js";
import { sendDeskCommand } from "../coveredMatch/deskCommands.js";
import { useOutbox } from "../outbox/useOutbox.js";

const STILL_WAITING = "Ancora sul telefono: parte appena possibile, con l'app aperta.";

/** `send(command, done)` shows the sentence `done` only if the server has the command. */
export function useSendCommand(match) {
  const outbox = useOutbox();
  const toast = useToast();

  return async function send(command, done) {
    const { isSent } = await sendDeskCommand(outbox, match, command);
    if (!isSent) toast(STILL_WAITING, "warning");
    else if (done) toast(done);
  };
}
