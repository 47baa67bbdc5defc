import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useWatch } from "react-hook-form";
import { minuteAt } from "../../../functions/domain/match/clock.js";
import { MAX_UPDATE_LENGTH, updateSchema } from "../../../functions/domain/match/commentary.js";
import { Button } from "../../components/Button.js";
import { FormPage } from "../../components/forms/FormPage.js";
import { TextField } from "../../components/forms/TextField.js";
import { useKeptForm } from "../../components/forms/useKeptForm.js";
import { useSchemaForm } from "../../components/forms/useSchemaForm.js";
import { ErrorNotice } from "../../components/Notice.js";
import { useServices } from "../../hooks/useServices.js";
import { newId } from "../../lib/newId.js";
import { useCoveredMatch } from "../coveredMatch/useCoveredMatch.js";
import { MinuteStepper } from "./MinuteStepper.js";
import { momentMeantBy } from "./moments.js";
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
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const { match, saveUpdate } = useCoveredMatch();
  const stored = useUpdates().find(({ id }) => id === updateId);
  const [update] = useState(() => stored ?? blankUpdate(match));
  const form = useSchemaForm(updateSchema, update);
  const kept = useKeptForm(form, "update", updateId ?? match.id);
  const { minute, addedTime, text } = useWatch({ control: form.control });
  const removal = useMutation({
    mutationFn: () => saveUpdate(updateId, null),
    onSuccess: kept.forget,
  });

  // Leaving waits for the render that lifts the guard.
  useEffect(() => {
    if (removal.isSuccess) navigation.goBack();
  }, [removal.isSuccess, navigation]);

  function setMoment(moment) {
    form.setValue("minute", moment.minute, { shouldDirty: true, shouldValidate: true });
    form.setValue("addedTime", moment.addedTime, { shouldDirty: true });
  }

  function save(fields) {
    saveUpdate(update.id, { ...fields, ...momentMeantBy(fields, match, Date.now()) });
  }

  async function remove() {
    if (await dialogs.confirm(REMOVE_QUESTION)) removal.mutate();
  }

  return (
    <FormPage
      title={title}
      form={form}
      kept={kept}
      guarded={!removal.isSuccess}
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
      <ErrorNotice error={removal.error} />
      {updateId && (
        <Button
          variant="destructive"
          icon="trash-outline"
          label="Togli l'aggiornamento"
          onPress={remove}
        />
      )}
    </FormPage>
  );
}
