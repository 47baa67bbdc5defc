import { useState } from "react";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Chips } from "../../components/Chips.js";
import { ListRow } from "../../components/ListRow.js";
import { ErrorNotice, Notice } from "../../components/Notice.js";
import { Page } from "../../components/Page.js";
import { Pill } from "../../components/Pill.js";
import { QueryList } from "../../components/QueryList.js";
import { SectionLabel } from "../../components/SectionLabel.js";
import { Text } from "../../components/Text.js";
import { colors } from "../../theme/tokens.js";
import { countOf } from "../../utils/numbers.js";

/** In the order in which they need the editor's attention. */
export const ROW_OUTCOMES = {
  wrong: { singular: "errata", plural: "errate", color: colors.red },
  kept: { singular: "protetta", plural: "protette", color: colors.amber },
  changed: { singular: "modificata", plural: "modificate", color: colors.cyan },
  new: { singular: "nuova", plural: "nuove", color: colors.green },
  unchanged: { singular: "invariata", plural: "invariate", color: colors.secondary },
  skipped: { singular: "ignorata", plural: "ignorate", color: colors.secondary },
};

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
  if (preview.questions.some(({ answer }) => answer === null)) {
    return { tone: "warning", text: "Alcuni nomi somigliano ad altre squadre: indica quali sono." };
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

function renderRow({ item: { row, outcome, title, detail } }) {
  const number = <Pill label={`Riga ${row}`} color={ROW_OUTCOMES[outcome].color} />;
  return <ListRow leading={number} title={title ?? detail} subtitle={title && detail} />;
}

function Question({ question, disabled, onAnswer }) {
  return (
    <Card list role="radiogroup" title={question.title}>
      {question.options.map(({ value, label }) => (
        <ListRow
          key={value}
          role="radio"
          aria-checked={value === question.answer}
          icon={value === question.answer ? "radio-button-on" : "radio-button-off"}
          title={label}
          trailing={null}
          disabled={disabled}
          onPress={() => onAnswer(question.key, value)}
        />
      ))}
    </Card>
  );
}

export function PreviewStep({ page, spreadsheetImport }) {
  const { preview, error, isBusy, answer, save, startOver } = spreadsheetImport;
  const [chosen, setChosen] = useState(null);
  const options = outcomeOptionsOf(preview);
  const { value: shown } = options.find(({ value }) => value === chosen) ?? options[0];
  const workCount = rowsThatAre("new", preview).length + rowsThatAre("changed", preview).length;
  const obstacle = obstacleTo(preview, workCount);

  const header = (
    <>
      {obstacle && <Notice tone={obstacle.tone}>{obstacle.text}</Notice>}
      {preview.skippedColumns.length > 0 && (
        <Notice>{`Colonne ignorate: ${preview.skippedColumns.join(", ")}.`}</Notice>
      )}
      {!obstacle && preview.idleTeamNames.length > 0 && (
        <Notice tone="warning">
          {`Iscritte ma senza partite: ${preview.idleTeamNames.join(", ")}. Se non partecipano, toglile dalla competizione.`}
        </Notice>
      )}
      {preview.questions.map((question) => (
        <Question key={question.key} question={question} disabled={isBusy} onAnswer={answer} />
      ))}
      {preview.newTeamNames.length > 0 && (
        <Card title={countOf(preview.newTeamNames.length, "squadra nuova", "squadre nuove")}>
          <Text color={colors.secondary}>{preview.newTeamNames.join(" · ")}</Text>
        </Card>
      )}
      <SectionLabel>Righe del foglio</SectionLabel>
      <Chips label="Righe del foglio" options={options} value={shown} onChange={setChosen} />
    </>
  );
  const footer = (
    <>
      <ErrorNotice error={error} />
      {!obstacle && (
        <Button
          label={`Importa ${countOf(workCount, "riga", "righe")}`}
          busy={isBusy}
          onPress={save}
        />
      )}
      <Button
        label="Cambia foglio"
        variant={obstacle ? "secondary" : "plain"}
        compact
        disabled={isBusy}
        onPress={startOver}
      />
    </>
  );

  return (
    <Page {...page} footer={footer}>
      <QueryList
        divided
        query={{ data: rowsThatAre(shown, preview) }}
        keyExtractor={({ row }) => String(row)}
        header={header}
        renderItem={renderRow}
      />
    </Page>
  );
}
