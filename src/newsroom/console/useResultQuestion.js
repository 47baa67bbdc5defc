import { formatScore } from "../../football/matches/labels.js";
import { useServices } from "../../hooks/useServices.js";

/**
 * `askingAboutResult(record)` calls `record(null)`. If that would change a stated result, it shows
 * both scores, and calls `record(newResult)` once the editor agrees. Otherwise the refusal stands.
 */
export function useResultQuestion() {
  const { dialogs } = useServices();

  return async function askingAboutResult(record) {
    try {
      await record(null);
    } catch (error) {
      if (!error.newResult) throw error;
      const isAgreed = await dialogs.confirm({
        title: "Cambiare il risultato?",
        message: error.message,
        confirmLabel: `Sì, è finita ${formatScore(error.newResult)}`,
        cancelLabel: "No",
      });
      if (!isAgreed) throw error;
      await record(error.newResult);
    }
  };
}
