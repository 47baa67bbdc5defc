import { useState } from "react";
import { isUnanswered } from "../../../functions/domain/spreadsheets/questions.js";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Chips } from "../../components/Chips.js";
import { ListRow } from "../../components/ListRow.js";
import { ErrorNotice, Notice } from "../../components/Notice.js";
import { Page } from "../../components/Page.js";
import { QueryList } from "../../components/QueryList.js";
import { SectionLabel } from "../../components/SectionLabel.js";
import { Text } from "../../components/Text.js";
import { colors } from "../../theme/tokens.js";
import { countOf } from "../../utils/numbers.js";
import { ROW_OUTCOMES } from "./importTexts.js";
import { PreviewRow } from "./PreviewRow.js";
import { Questions } from "./Questions.js";

const MOST_NAMES = 40;

function rowsThatAre(outcome, { rows }) {
  return rows.filter((row) => row.outcome === outcome);
}

function outcomeOptionsOf(preview) {
  return Object.entries(ROW_OUTCOMES)
    .map(([value, words]) => ({ value, words, count: rowsThatAre(value, preview).length }))
    .filter(({ count }) => count > 0)
    .map(({ value, words, count }) => ({
      value,
      label: countOf(count, words.singular, words.plural),
    }));
}

function obstacleTo(preview, workCount) {
  // Questions come first: until a club is recognised, its matches clash with the stored ones.
  const openCount = preview.questions.filter(isUnanswered).length;
  if (openCount > 0) {
    return {
      tone: "warning",
      text: `Prima di importare, rispondi a ${countOf(openCount, "domanda", "domande")}.`,
    };
  }
  if (rowsThatAre("wrong", preview).length > 0) {
    return {
      tone: "error",
      text: "Correggi le righe errate nel foglio: finché ce n'è una non si salva niente.",
    };
  }
  return workCount === 0
    ? { tone: "info", text: "In questo foglio non c'è niente di nuovo da salvare." }
    : null;
}

function listed(names) {
  const restCount = names.length - MOST_NAMES;
  const shown = names.slice(0, MOST_NAMES).join(", ");
  return restCount > 0 ? `${shown} e altre ${restCount}` : shown;
}

function Novelties({ names, singular, plural }) {
  if (names.length === 0) return null;
  return (
    <Card title={countOf(names.length, singular, plural)}>
      <Text color={colors.secondary}>{listed(names)}</Text>
    </Card>
  );
}

function ColumnsRow({ preview: { columns, skippedColumns }, onPress }) {
  if (columns.length === 0) return null;
  const subtitle =
    skippedColumns.length > 0 ? `Ignorate: ${listed(skippedColumns)}` : "Lette tutte";
  return (
    <Card list>
      <ListRow icon="grid-outline" title="Colonne" subtitle={subtitle} onPress={onPress} />
    </Card>
  );
}

function Warnings({ preview, isReady }) {
  const { strayTitle, skippedWorksheets, idleTeamNames } = preview;
  const keptCount = rowsThatAre("kept", preview).length;
  const texts = [
    keptCount > 0 &&
      `${countOf(keptCount, "riga protetta è diversa", "righe protette sono diverse")} dai nostri dati: guarda in fondo.`,
    strayTitle &&
      `Il foglio si intitola «${strayTitle}»: controlla che sia di questa competizione.`,
    skippedWorksheets.length > 0 && `Fogli ignorati: ${skippedWorksheets.join(", ")}.`,
    isReady &&
      idleTeamNames.length > 0 &&
      `Iscritte ma senza partite: ${listed(idleTeamNames)}. Se non partecipano, toglile dalla competizione.`,
  ];
  return texts.filter(Boolean).map((text) => (
    <Notice key={text} tone="warning">
      {text}
    </Notice>
  ));
}

export function PreviewStep({ page, spreadsheetImport, onOpenColumns, onClose }) {
  const { preview, answers, isCurrent, checkError, saving, answer, checkAgain } = spreadsheetImport;
  const [chosen, setChosen] = useState(null);
  const options = outcomeOptionsOf(preview);
  const shown = (options.find(({ value }) => value === chosen) ?? options[0])?.value;
  const workCount = rowsThatAre("new", preview).length + rowsThatAre("changed", preview).length;
  const obstacle = obstacleTo(preview, workCount);
  const isChecking = !isCurrent && !checkError;

  const header = (
    <>
      {obstacle && <Notice tone={obstacle.tone}>{obstacle.text}</Notice>}
      <Warnings preview={preview} isReady={!obstacle} />
      <Questions questions={preview.questions} answers={answers} onAnswer={answer} />
      <Novelties
        names={preview.newCompetitionNames}
        singular="competizione nuova"
        plural="competizioni nuove"
      />
      <Novelties names={preview.newTeamNames} singular="squadra nuova" plural="squadre nuove" />
      <ColumnsRow preview={preview} onPress={onOpenColumns} />
      {shown && (
        <>
          <SectionLabel>Righe del foglio</SectionLabel>
          <Chips label="Righe del foglio" options={options} value={shown} onChange={setChosen} />
        </>
      )}
    </>
  );
  const footer = (
    <>
      <ErrorNotice error={saving.error ?? checkError} />
      {checkError && <Button label="Riprova" onPress={checkAgain} />}
      {isChecking && <Button label="Controllo il foglio" busy />}
      {isCurrent && !obstacle && (
        <Button
          label={`Importa ${countOf(workCount, "riga", "righe")}`}
          busy={saving.isPending}
          onPress={() => saving.mutate()}
        />
      )}
      <Button
        label="Cambia foglio"
        variant={obstacle && isCurrent ? "secondary" : "plain"}
        compact
        disabled={saving.isPending}
        onPress={onClose}
      />
    </>
  );

  return (
    <Page {...page} footer={footer}>
      <QueryList
        divided
        query={{ data: rowsThatAre(shown, preview) }}
        keyExtractor={(_, index) => String(index)}
        header={header}
        renderItem={({ item }) => <PreviewRow item={item} answers={answers} onAnswer={answer} />}
      />
    </Page>
  );
}
