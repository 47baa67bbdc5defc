import { useState } from "react";
import { useLeaveGuard } from "../../components/forms/useLeaveGuard.js";
import { DoneStep } from "../../features/imports/DoneStep.js";
import { KIND_TEXTS } from "../../features/imports/importTexts.js";
import { PreviewStep } from "../../features/imports/PreviewStep.js";
import { SourceStep } from "../../features/imports/SourceStep.js";
import { useSheetImport } from "../../features/imports/useSheetImport.js";

export default function ImportScreen({ route }) {
  const sheetImport = useSheetImport(route.params);
  const [pastedText, setPastedText] = useState("");
  const { preview, outcome } = sheetImport;
  useLeaveGuard(!outcome && (Boolean(preview) || pastedText !== ""));

  const texts = KIND_TEXTS[route.params.kind];
  const page = { title: texts.title, closeLabel: "Annulla" };
  if (outcome) return <DoneStep page={page} texts={texts} outcome={outcome} />;
  if (preview) return <PreviewStep page={page} sheetImport={sheetImport} />;
  return (
    <SourceStep
      page={page}
      texts={texts}
      sheetImport={sheetImport}
      pastedText={pastedText}
      onPaste={setPastedText}
    />
  );
}
