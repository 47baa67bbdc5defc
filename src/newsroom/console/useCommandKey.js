import { useMutation } from "@tanstack/react-query";
import { useToast } from "../../components/Toast.js";
import { useServices } from "../../hooks/useServices.js";
import { messageOf } from "../../lib/errors.js";
import { useCoveredMatch } from "../coveredMatch/useCoveredMatch.js";

/**
 * The mutation behind a key of the Console. `mutate({ command, question, onDone })` asks the
 * question if there is one, and puts the command in the outbox. A refusal is shown as a toast.
 */
export function useCommandKey() {
  const { enqueue } = useCoveredMatch();
  const { dialogs } = useServices();
  const toast = useToast();

  return useMutation({
    async mutationFn({ command, question, onDone }) {
      const at = Date.now();
      if (question && !(await dialogs.confirm(question))) return;
      enqueue([{ at, ...command }]);
      onDone?.();
    },
    onError: (error) => toast(messageOf(error), "error"),
  });
}
