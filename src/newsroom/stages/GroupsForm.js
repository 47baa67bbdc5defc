import { useState } from "react";
import { useWatch } from "react-hook-form";
import { wholeNumber, z } from "../../../functions/domain/schema.js";
import {
  groupStageSchema,
  MAX_GROUP_SIZE,
  withItem,
} from "../../../functions/domain/stages/plan.js";
import { matchdayCountOf, matchdayDateOf } from "../../../functions/domain/stages/roundRobin.js";
import { ChoiceField } from "../../components/forms/ChoiceField.js";
import { DayField, TimeField } from "../../components/forms/DateTimeField.js";
import { FormPage } from "../../components/forms/FormPage.js";
import { NumberField, TextField } from "../../components/forms/TextField.js";
import { useKeptForm } from "../../components/forms/useKeptForm.js";
import { useSchemaForm } from "../../components/forms/useSchemaForm.js";
import { formatMatchday, TIME_UNKNOWN } from "../../football/matches/labels.js";
import { newId } from "../../lib/newId.js";
import { capitalize, formatLongDay } from "../../utils/dates.js";
import { datesFor } from "./dates.js";
import { entriesFor } from "./draw.js";
import { DrawField } from "./DrawField.js";
import { RemovalRow } from "./RemovalRow.js";

// The federation's gironi skip J and K.
const LETTERS = "ABCDEFGHILMNOPQRSTUVZ";
const USUAL_SIZE = 3;
const MEETINGS = [
  { value: 1, label: "Sola andata" },
  { value: 2, label: "Andata e ritorno" },
];

function countMatchdays({ groups, meetings }) {
  return Math.max(1, ...groups.map(({ sides }) => matchdayCountOf(sides.length, meetings)));
}

const schema = z.preprocess(
  (values) => ({ ...values, dates: values.dates.slice(0, countMatchdays(values)) }),
  groupStageSchema.safeExtend({ size: wholeNumber("Squadre per girone", 2, MAX_GROUP_SIZE) }),
);

function newGroup(groups) {
  const names = Array.from({ length: groups.length + 1 }, (_, index) => {
    return `Girone ${LETTERS[index] ?? index + 1}`;
  });
  const name = names.find((candidate) => groups.every((group) => group.name !== candidate));
  return { id: newId(), name, sides: [] };
}

function newStage({ stages }) {
  const name = stages.some(({ kind }) => kind === "groups") ? "Seconda fase" : "Fase a gironi";
  return { id: newId(), name, kind: "groups", meetings: 1, groups: [] };
}

function MatchdayFields() {
  const [groups, meetings, dates] = useWatch({ name: ["groups", "meetings", "dates"] });
  return dates.slice(0, countMatchdays({ groups, meetings })).map((date, index) => {
    const { day } = matchdayDateOf(dates, index + 1);
    return (
      <DayField
        key={index}
        name={`dates.${index}.day`}
        label={formatMatchday(index + 1)}
        placeholder={day ? capitalize(formatLongDay(day)) : "Da definire"}
        hint={index === 0 ? "Una giornata senza data segue di una settimana la precedente." : null}
        optional
      />
    );
  });
}

/** A stage of groups with its draw. With no `stageId` it is a new one. */
export function GroupsForm({ title, stageId, saveStages, keptId, ...stored }) {
  const { competition, plan } = stored;
  const [stage] = useState(() => plan.stages.find(({ id }) => id === stageId) ?? newStage(plan));
  const form = useSchemaForm(schema, {
    ...stage,
    size: stage.groups[0]?.sides.length ?? USUAL_SIZE,
    dates: datesFor(2 * MAX_GROUP_SIZE, stage.dates),
  });
  const kept = useKeptForm(form, "groups", keptId);
  const size = useWatch({ control: form.control, name: "size" }) || USUAL_SIZE;
  const shape = {
    size,
    maxSize: MAX_GROUP_SIZE,
    newContest: newGroup,
    titleOf: ({ name }) => name,
  };

  return (
    <FormPage
      title={title}
      subtitle={competition.name}
      form={form}
      kept={kept}
      onSave={(changed) => saveStages(withItem(plan.stages, changed))}
    >
      <TextField name="name" label="Nome della fase" placeholder="Fase autunnale" />
      <ChoiceField name="meetings" label="Formula" options={MEETINGS} />
      <NumberField name="size" label="Squadre per girone" maxLength={2} />
      <DrawField
        name="groups"
        label="Gironi"
        hint="Tocca le squadre in ordine, un girone dopo l'altro."
        entries={entriesFor(stored, { stageId: stage.id })}
        shape={shape}
      />
      <MatchdayFields />
      <TimeField name="dates.0.time" label="Orario" placeholder={TIME_UNKNOWN} optional />
      {stageId && (
        <RemovalRow
          title="Elimina la fase"
          name={stage.name}
          run={() => saveStages(plan.stages.filter(({ id }) => id !== stageId))}
        />
      )}
    </FormPage>
  );
}
