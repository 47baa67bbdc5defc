import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import {
  IMPORT_SECONDS,
  requireSpreadsheetSize,
} from "../../../functions/domain/spreadsheets/limits.js";
import { MINUTE, SECOND } from "../../../functions/domain/time.js";
import { useCall } from "../../hooks/useServer.js";
import { useServices } from "../../hooks/useServices.js";

/** The steps of an import: check a spreadsheet, answer the questions of its preview, then save it. */
export function useSpreadsheetImport({ competitionId, kind }) {
  const { spreadsheetPicker } = useServices();
  const call = useCall();
  const [checked, setChecked] = useState(null);
  const saving = useMutation({
    mutationFn: (input) =>
      call("imports.importSpreadsheet", input, { timeout: IMPORT_SECONDS * SECOND }),
  });

  async function pickFile() {
    const file = await spreadsheetPicker.pick();
    if (!file) return null;
    requireSpreadsheetSize(file.size);
    return { name: file.name, base64: await file.readBase64() };
  }

  async function check({ source, answers = {} }) {
    saving.reset();
    const input = { competitionId, kind, answers, source: source ?? (await pickFile()) };
    if (!input.source) return;
    requireSpreadsheetSize(input.source.text?.length ?? 0);
    setChecked({
      input,
      preview: await call("imports.previewSpreadsheet", input, { timeout: 2 * MINUTE }),
    });
  }

  const checking = useMutation({ mutationFn: check });

  function answer(key, value) {
    const { source, answers } = checked.input;
    checking.mutate({ source, answers: { ...answers, [key]: value } });
  }

  function startOver() {
    saving.reset();
    setChecked(null);
  }

  return {
    preview: checked?.preview,
    outcome: saving.data,
    error: saving.error ?? checking.error,
    isBusy: checking.isPending || saving.isPending,
    checkFile: () => checking.mutate({}),
    checkText: (text) => checking.mutate({ source: { text } }),
    save: () => saving.mutate(checked.input),
    answer,
    startOver,
  };
}
