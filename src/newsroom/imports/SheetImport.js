import { useState } from "react";
import { Button } from "../../components/Button.js";
import { EmptyState } from "../../components/EmptyState.js";
import { useLeaveGuard } from "../../components/forms/useLeaveGuard.js";
import { ScrollPage } from "../../components/Page.js";
import { Loading } from "../../components/QueryState.js";
import { messageOf } from "../../lib/errors.js";
import { newId } from "../../lib/newId.js";
import { colors } from "../../theme/tokens.js";
import { ColumnsStep } from "./ColumnsStep.js";
import { DoneStep } from "./DoneStep.js";
import { KIND_TEXTS } from "./importTexts.js";
import { PreviewStep } from "./PreviewStep.js";
import { useSpreadsheetImport } from "./useSpreadsheetImport.js";

function ReadingStep({ page, spreadsheetImport: { checkError, checkAgain }, onClose }) {
  const retry = { label: "Riprova", onPress: checkAgain };
  return (
    <ScrollPage
      {...page}
      footer={<Button label="Cambia foglio" variant="secondary" onPress={onClose} />}
    >
      {checkError ? (
        <EmptyState
          icon="alert-circle-outline"
          color={colors.red}
          title="Il foglio non è stato letto"
          sentence={messageOf(checkError)}
          action={checkError.code === "invalid-argument" ? null : retry}
        />
      ) : (
        <Loading />
      )}
    </ScrollPage>
  );
}

/**
 * The pages that take a `source` from its columns to its saving. With no `competitionId` or `kind`,
 * the spreadsheet tells them. `onClose` goes back to where the source was chosen.
 */
export function SheetImport({ source, competitionId, kind, frame, onClose, onUndone }) {
  const [acceptanceId] = useState(newId);
  const spreadsheetImport = useSpreadsheetImport({ source, competitionId, kind, acceptanceId });
  const [wantsColumns, setWantsColumns] = useState(false);
  const { preview, saving } = spreadsheetImport;
  useLeaveGuard(!saving.isSuccess);

  const texts = KIND_TEXTS[preview?.kind ?? kind];
  const page = { title: texts?.title ?? "Importa un foglio", ...frame };
  const step = { page, spreadsheetImport, onClose };
  if (!preview) return <ReadingStep {...step} />;
  if (saving.isSuccess)
    return <DoneStep {...step} texts={texts} undo={{ acceptanceId, onUndone }} />;

  const isUnsure =
    preview.missingColumns.length > 0 || preview.columns.some(({ isDoubt }) => isDoubt);
  if (!isUnsure && !wantsColumns) {
    return <PreviewStep {...step} onOpenColumns={() => setWantsColumns(true)} />;
  }
  return (
    <ColumnsStep
      {...step}
      key={preview.kind}
      choosesKind={!kind}
      onDone={() => setWantsColumns(false)}
    />
  );
}
