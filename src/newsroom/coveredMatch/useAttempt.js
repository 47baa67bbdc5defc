import { useToast } from "../../components/Toast.js";
import { useServices } from "../../hooks/useServices.js";
import { messageOf } from "../../lib/errors.js";
import { useCoveredMatch } from "./useCoveredMatch.js";

/**
 * For a button: `attempt(command, question)` asks the question if there is one, records the
 * command, and resolves to whether it did. A refusal is shown as a toast.
 */
export function useAttempt() {
  const { enqueue } = useCoveredMatch();
  const { dialogs } = useServices();
  const toast = useToast();

  return async function attempt(command, question) {
    const at = Date.now();
    if (question && !(await dialogs.confirm(question))) return false;
    try {
      enqueue([{ at, ...command }]);
      return true;
    } catch (error) {
      toast(messageOf(error), "error");
      return false;
    }
  };
}
