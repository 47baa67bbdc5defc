import { useMutation } from "@tanstack/react-query";
import { useToast } from "../../components/Toast.js";
import { useServices } from "../../hooks/useServices.js";
import { messageOf } from "../../lib/errors.js";
import { useCoveredMatch } from "../coveredMatch/useCoveredMatch.js";

/**
 * The mutation behind a key of the Console. `mutate({ command, question, onDone })` asks the
 * question if there is one, and puts the command in the outbox. A question with `options` gives the
 * commands to put there instead, and `onDone` gets the last. A refusal is shown as a toast.
 */
export function useCommandKey() {
  const { enqueue } = useCoveredMatch();
  const { dialogs } = useServices();
  const toast = useToast();

  async function commandsAgreedTo(command, question) {
    if (question.options) return dialogs.choose(question);
    return (await dialogs.confirm(question)) ? [command] : null;
  }

  return useMutation({
    async mutationFn({ command, question, onDone }) {
      const at = Date.now();
      const commands = question ? await commandsAgreedTo(command, question) : [command];
      if (!commands) return;
      enqueue(commands.map((agreed) => ({ at, ...agreed })));
      onDone?.(commands.at(-1));
    },
    onError: (error) => toast(messageOf(error), "error"),
  });
}
