import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";
import { FormProvider, useFormState } from "react-hook-form";
import { Button } from "../Button.js";
import { ErrorNotice, Notice } from "../Notice.js";
import { OnErrorShownContext } from "./Field.js";
import { FieldsPage } from "./FieldsPage.js";
import { useLeaveGuard } from "./useLeaveGuard.js";
import { CHECK_THE_FIELDS, submitForm } from "./useSchemaForm.js";

/**
 * A modal form around fields. `onSave` gets the parsed values; once it has worked, `onSaved` gets
 * its result, and by default the form closes. `guarded={false}` lets a changed form be left freely.
 * `kept` comes from `useKeptForm`.
 */
export function FormPage({
  form,
  kept,
  saveLabel = "Salva",
  saveVariant,
  onSave,
  onSaved,
  guarded = true,
  children,
  ...page
}) {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const [messageUnderField, setMessageUnderField] = useState(null);
  const saving = useMutation({ mutationFn: () => submitForm(form, onSave) });
  useLeaveGuard(guarded && isDirty && !saving.isSuccess, { onLeave: kept?.forget });

  // Leaving waits for the render that lifts the guard.
  const finish = useEffectEvent(() => {
    kept?.forget();
    if (onSaved) onSaved(saving.data);
    else navigation.goBack();
  });
  useEffect(() => {
    if (saving.isSuccess) finish();
  }, [saving.isSuccess]);

  const footer = (
    <>
      {saving.error?.message === messageUnderField ? (
        <Notice tone="error">{CHECK_THE_FIELDS}</Notice>
      ) : (
        <ErrorNotice error={saving.error} />
      )}
      <Button
        label={saveLabel}
        variant={saveVariant}
        busy={saving.isPending}
        onPress={() => saving.mutate()}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <FieldsPage closeLabel="Annulla" footer={footer} {...page}>
        {kept?.isRestored && (
          <Notice>Qui ci sono le modifiche che non avevi ancora salvato.</Notice>
        )}
        <OnErrorShownContext value={setMessageUnderField}>{children}</OnErrorShownContext>
      </FieldsPage>
    </FormProvider>
  );
}
