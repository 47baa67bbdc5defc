import { useState } from "react";
import { useToast } from "../../components/Toast.js";
import { useServices } from "../../hooks/useServices.js";

/**
 * The state of something that is done with one tap. `start({ question, run, done, onDone })` asks
 * the question if there is one, awaits `run()`, and then shows the sentence `done`.
 */
export function useTask() {
  const { dialogs } = useServices();
  const toast = useToast();
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState(null);

  async function start({ question, run, done, onDone }) {
    if (question && !(await dialogs.confirm(question))) return;
    setError(null);
    setIsBusy(true);
    try {
      const reply = await run();
      if (done) toast(done);
      onDone?.(reply);
    } catch (failure) {
      setError(failure);
    }
    setIsBusy(false);
  }

  return { start, isBusy, error };
}
