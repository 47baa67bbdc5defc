import { useState } from "react";
import { requireSpreadsheetSize } from "../../../functions/domain/spreadsheets/limits.js";
import { competitionSource } from "../../football/competitions/queries.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { UndoneNotice } from "../../newsroom/desk/UndoneNotice.js";
import { KIND_TEXTS } from "../../newsroom/imports/importTexts.js";
import { SheetGuide } from "../../newsroom/imports/SheetGuide.js";
import { SheetImport } from "../../newsroom/imports/SheetImport.js";
import { SourcePage } from "../../newsroom/imports/SourcePage.js";

const LABELS = {
  field: "Celle copiate dal foglio",
  hint: "Prima di salvare vedi che cosa cambia.",
  textButton: "Controlla le celle",
  fileButton: "Scegli un file CSV o XLSX",
};

export default function ImportScreen({ route }) {
  const { competitionId, kind } = route.params;
  const { data: competition } = useFirestoreQuery(competitionSource(competitionId));
  const [text, setText] = useState("");
  const [source, setSource] = useState(null);
  const [undone, setUndone] = useState(null);

  function choose(chosen) {
    setUndone(null);
    setSource(chosen);
  }

  function showUndone(reply) {
    setUndone(reply);
    setSource(null);
  }

  const { title, example } = KIND_TEXTS[kind];
  const subtitle = competition && `${competition.name} · ${competition.season}`;
  const frame = { subtitle, closeLabel: "Annulla" };
  if (source) {
    return (
      <SheetImport
        source={source}
        competitionId={competitionId}
        kind={kind}
        frame={frame}
        onClose={() => setSource(null)}
        onUndone={showUndone}
      />
    );
  }
  return (
    <SourcePage
      {...frame}
      title={title}
      labels={{ ...LABELS, example }}
      text={text}
      onChangeText={setText}
      requireFileSize={requireSpreadsheetSize}
      onChoose={choose}
      notices={undone && <UndoneNotice {...undone} />}
    >
      <SheetGuide kind={kind} />
    </SourcePage>
  );
}
