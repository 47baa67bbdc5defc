import { useState } from "react";
import { useWatch } from "react-hook-form";
import { minuteAt } from "../../../functions/domain/match/clock.js";
import { MAX_UPDATE_LENGTH, updateSchema } from "../../../functions/domain/match/commentary.js";
import { TextField } from "../../components/forms/TextField.js";
import { useKeptForm } from "../../components/forms/useKeptForm.js";
import { useSchemaForm } from "../../components/forms/useSchemaForm.js";
import { newId } from "../../lib/newId.js";
import { useCoveredMatch } from "../coveredMatch/useCoveredMatch.js";
import { MinuteStepper } from "./MinuteStepper.js";
import { momentMeantBy } from "./moments.js";
import { TimelineFormPage } from "./TimelineFormPage.js";
import { useUpdates } from "./useUpdates.js";

const FIRST_MINUTE = { minute: 1, addedTime: 0 };

const REMOVE_QUESTION = {
  title: "Togliere l'aggiornamento?",
  message: "Sparisce anche per i lettori, e non si può recuperare.",
  confirmLabel: "Togli",
  destructive: true,
};

function blankUpdate(match) {
  const moment = match.clock ? minuteAt(match, Date.now()) : FIRST_MINUTE;
  return { id: newId(), ...moment, text: "" };
}

/** The form of a new update at the clock's minute, or of the one with `updateId`. */
export function UpdateForm({ title, updateId }) {
  const { match, saveUpdate } = useCoveredMatch();
  const stored = useUpdates().find(({ id }) => id === updateId);
  const [update] = useState(() => stored ?? blankUpdate(match));
  const form = useSchemaForm(updateSchema, update);
  const kept = useKeptForm(form, "update", updateId ?? match.id);
  const { minute, addedTime, text } = useWatch({ control: form.control });
  const removal = {
    label: "Togli l'aggiornamento",
    question: REMOVE_QUESTION,
    run: () => saveUpdate(updateId, null),
  };

  function setMoment(moment) {
    form.setValue("minute", moment.minute, { shouldDirty: true, shouldValidate: true });
    form.setValue("addedTime", moment.addedTime, { shouldDirty: true });
  }

  function save(fields) {
    saveUpdate(update.id, { ...fields, ...momentMeantBy(fields, match, Date.now()) });
  }

  return (
    <TimelineFormPage
      title={title}
      form={form}
      kept={kept}
      removal={updateId && removal}
      saveLabel="Pubblica"
      onSave={save}
    >
      <MinuteStepper
        moment={{ minute, addedTime }}
        hint={form.formState.errors.minute?.message}
        onChange={setMoment}
      />
      <TextField
        multiline
        autoFocus={!updateId}
        name="text"
        label="Testo"
        placeholder="Un'occasione, una parata, come sta andando"
        hint={`${text.length} caratteri su ${MAX_UPDATE_LENGTH}. Lo leggono gli abbonati, senza notifica.`}
      />
    </TimelineFormPage>
  );
}
