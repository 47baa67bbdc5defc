import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { IMPORT_SECONDS, requireSheetSize } from "../../../functions/domain/sheets/limits.js";
import { MINUTE, SECOND } from "../../../functions/domain/time.js";
import { useCall, useServerMutation } from "../../hooks/useServer.js";
import { useServices } from "../../hooks/useServices.js";

/** The steps of an import: check a sheet, answer the questions of its preview, then save it. */
export function useSheetImport({ competitionId, kind }) {
  const { sheetPicker } = useServices();
  const call = useCall();
  const [checked, setChecked] = useState(null);
  const saving = useServerMutation("imports.importSheet", { timeout: IMPORT_SECONDS * SECOND });

  async function pickFile() {
    const file = await sheetPicker.pick();
    if (!file) return null;
    requireSheetSize(file.size);
    return { name: file.name, base64: await file.readBase64() };
  }

  async function check({ source, answers = {} }) {
    saving.reset();
    const input = { competitionId, kind, answers, source: source ?? (await pickFile()) };
    if (!input.source) return;
    requireSheetSize(input.source.text?.length ?? 0);
    setChecked({
      input,
      preview: await call("imports.previewSheet", input, { timeout: 2 * MINUTE }),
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
