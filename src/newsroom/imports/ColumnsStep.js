import { useState } from "react";
import { IGNORED } from "../../../functions/domain/spreadsheets/questions.js";
import { Button } from "../../components/Button.js";
import { ListCard } from "../../components/ListCard.js";
import { ListRow } from "../../components/ListRow.js";
import { ErrorNotice, Notice } from "../../components/Notice.js";
import { ScrollPage } from "../../components/Page.js";
import { PickerChip } from "../../components/PickerChip.js";
import { Segments } from "../../components/Segments.js";

const KINDS = [
  { value: "calendar", label: "Partite" },
  { value: "roster", label: "Giocatori" },
];

function ColumnRow({ column, field, options, onChange }) {
  const picker = (
    <PickerChip
      title={`Colonna «${column.title}»`}
      label={options.find(({ value }) => value === field).label}
      options={options}
      value={field}
      selected={field !== IGNORED}
      onChange={onChange}
    />
  );
  return <ListRow title={column.title} subtitle={column.sample} trailing={picker} />;
}

/** Where the editor says what each column holds. With `choosesKind`, also what the rows are. */
export function ColumnsStep({ page, spreadsheetImport, choosesKind, onDone, onClose }) {
  const { preview, isCurrent, checkError, answer, chooseKind } = spreadsheetImport;
  const [picked, setPicked] = useState({});
  const fields = Object.fromEntries(
    preview.columns.map(({ key, field }) => [key, picked[key] ?? field]),
  );
  const options = [{ value: IGNORED, label: "Ignora" }, ...preview.fields];
  const missing = preview.missingColumns.map((name) => `«${name}»`).join(" e ");

  // Two columns cannot hold the same thing, so they trade places.
  function pick(key, field) {
    const holder = Object.keys(fields).find(
      (other) => field !== IGNORED && fields[other] === field,
    );
    setPicked({ ...picked, ...(holder && { [holder]: fields[key] }), [key]: field });
  }

  function confirm() {
    answer(fields);
    onDone();
  }

  const footer = (
    <>
      <ErrorNotice error={checkError} />
      <Button label="Conferma le colonne" busy={!isCurrent && !checkError} onPress={confirm} />
      <Button label="Cambia foglio" variant="plain" compact onPress={onClose} />
    </>
  );
  const toolbar = choosesKind && (
    <Segments options={KINDS} value={preview.kind} onChange={chooseKind} />
  );

  return (
    <ScrollPage {...page} toolbar={toolbar} footer={footer}>
      {missing ? (
        <Notice tone="warning">{`Indica quale colonna ha ${missing}.`}</Notice>
      ) : (
        <Notice>{"Controlla che cosa c'è in ogni colonna: l'app se lo ricorderà."}</Notice>
      )}
      <ListCard>
        {preview.columns.map((column) => (
          <ColumnRow
            key={column.key}
            column={column}
            field={fields[column.key]}
            options={options}
            onChange={(field) => pick(column.key, field)}
          />
        ))}
      </ListCard>
    </ScrollPage>
  );
}
