import { useState } from "react";
import { competitionSource } from "../../football/competitions/queries.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";
import { KIND_TEXTS } from "../../newsroom/imports/importTexts.js";
import { SheetImport } from "../../newsroom/imports/SheetImport.js";
import { SourceStep } from "../../newsroom/imports/SourceStep.js";

export default function ImportScreen({ route }) {
  const { competitionId, kind } = route.params;
  const { data: competition } = useFirestoreQuery(competitionSource(competitionId));
  const [pastedText, setPastedText] = useState("");
  const [source, setSource] = useState(null);

  const texts = KIND_TEXTS[kind];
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
      />
    );
  }
  return (
    <SourceStep
      page={{ title: texts.title, ...frame }}
      texts={texts}
      pastedText={pastedText}
      onPaste={setPastedText}
      onChoose={setSource}
    />
  );
}
