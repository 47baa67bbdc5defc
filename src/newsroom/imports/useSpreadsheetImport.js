import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useCall } from "../../hooks/useServer.js";

/**
 * Keeps the preview of a spreadsheet in step with the editor's answers, and saves it. Answers that
 * are given during a check all go with the next one.
 */
export function useSpreadsheetImport({ source, competitionId = null, kind = null, acceptanceId }) {
  const call = useCall();
  const [choices, setChoices] = useState({ kind, answers: {} });
  const [checked, setChecked] = useState(null);
  const inputWith = (chosen) => ({ source, competitionId, acceptanceId, ...chosen });

  const checking = useMutation({
    mutationFn: (chosen) => call("imports.previewSpreadsheet", inputWith(chosen)),
    onSuccess: (preview, chosen) => setChecked({ preview, choices: chosen }),
  });
  const saving = useMutation({
    mutationFn: () => call("imports.importSpreadsheet", inputWith(choices)),
  });

  const { mutate: check, isPending: isChecking, variables: lastTried } = checking;
  useEffect(() => {
    if (!isChecking && lastTried !== choices) check(choices);
  }, [check, choices, isChecking, lastTried]);

  function choose(changes) {
    if (saving.isPending) return;
    saving.reset();
    setChoices({ ...choices, ...changes });
  }

  return {
    preview: checked?.preview,
    answers: choices.answers,
    isCurrent: checked?.choices === choices,
    checkError: checking.error,
    saving,
    answer: (answers) => choose({ answers: { ...choices.answers, ...answers } }),
    chooseKind: (other) => choose({ kind: other }),
    checkAgain: () => choose({}),
  };
}
