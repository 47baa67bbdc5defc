import { useState } from "react";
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

/** For a sheet or a modal, which would cover a toast: `save` records and closes it, or sets `error`. */
export function useModalSave(onClose) {
  const { enqueue } = useCoveredMatch();
  const [error, setError] = useState(null);

  function save(command, players) {
    try {
      enqueue([command], players);
      onClose();
    } catch (failure) {
      setError(failure);
    }
  }

  return { save, error };
}
