import { INSIST } from "../../../functions/domain/spreadsheets/questions.js";
import { Button } from "../../components/Button.js";
import { ListRow } from "../../components/ListRow.js";
import { Pill } from "../../components/Pill.js";
import { ROW_OUTCOMES } from "./importTexts.js";

const WITHDRAWN = "withdrawn";

/** A row of a preview. Where the desk's own work is in its way, the editor can prefer the sheet. */
export function PreviewRow({ item, answers, onAnswer }) {
  const { row, worksheet, outcome, title, detail, insistKey } = item;
  const insists = answers[insistKey] === INSIST;
  return (
    <>
      <ListRow
        leading={<Pill label={`Riga ${row}`} color={ROW_OUTCOMES[outcome].color} />}
        title={title ?? detail}
        subtitle={[worksheet, title && detail].filter(Boolean).join(" · ")}
      />
      {insistKey && (
        <Button
          label={insists ? "Tieni i nostri dati" : "Usa i dati del foglio"}
          variant="plain"
          compact
          onPress={() => onAnswer({ [insistKey]: insists ? WITHDRAWN : INSIST })}
        />
      )}
    </>
  );
}
