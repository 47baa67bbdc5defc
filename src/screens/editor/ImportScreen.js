import { useState } from "react";
import { useLeaveGuard } from "../../components/forms/useLeaveGuard.js";
import { competitionSource } from "../../football/competitions/queries.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { DoneStep } from "../../newsroom/imports/DoneStep.js";
import { KIND_TEXTS } from "../../newsroom/imports/importTexts.js";
import { PreviewStep } from "../../newsroom/imports/PreviewStep.js";
import { SourceStep } from "../../newsroom/imports/SourceStep.js";
import { useSpreadsheetImport } from "../../newsroom/imports/useSpreadsheetImport.js";

export default function ImportScreen({ route }) {
  const { data: competition } = useFirestoreQuery(competitionSource(route.params.competitionId));
  const spreadsheetImport = useSpreadsheetImport(route.params);
  const [pastedText, setPastedText] = useState("");
  const { preview, outcome } = spreadsheetImport;
  useLeaveGuard(!outcome && (Boolean(preview) || pastedText !== ""));

  const texts = KIND_TEXTS[route.params.kind];
  const subtitle = competition && `${competition.name} · ${competition.season}`;
  const page = { title: texts.title, subtitle, closeLabel: "Annulla" };
  if (outcome) return <DoneStep page={page} texts={texts} outcome={outcome} />;
  if (preview) return <PreviewStep page={page} spreadsheetImport={spreadsheetImport} />;
  return (
    <SourceStep
      page={page}
      texts={texts}
      spreadsheetImport={spreadsheetImport}
      pastedText={pastedText}
      onPaste={setPastedText}
    />
  );
}
