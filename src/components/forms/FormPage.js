import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { FormProvider, useFormState } from "react-hook-form";
import { Button } from "../Button.js";
import { ErrorNotice } from "../Notice.js";
import { ScrollPage } from "../Page.js";
import { useLeaveGuard } from "./useLeaveGuard.js";
import { useSubmit } from "./useSchemaForm.js";

/**
 * A modal form around fields. `onSave` gets the parsed values; once it has worked, `onSaved` gets
 * its result, and by default the form closes. `guarded={false}` lets a changed form be left freely.
 */
export function FormPage({
  form,
  saveLabel = "Salva",
  saveVariant,
  onSave,
  onSaved,
  guarded = true,
  children,
  ...page
}) {
  const navigation = useNavigation();
  const [saved, setSaved] = useState(null);
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const { submit, error } = useSubmit(form, async (values) => {
    setSaved({ result: await onSave(values) });
  });
  useLeaveGuard(guarded && isDirty && !saved);

  // Leaving waits for the render that lifts the guard.
  const finish = useEffectEvent(() => (onSaved ? onSaved(saved.result) : navigation.goBack()));
  useEffect(() => {
    if (saved) finish();
  }, [saved]);

  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button label={saveLabel} variant={saveVariant} busy={isSubmitting} onPress={submit} />
    </>
  );

  return (
    <FormProvider {...form}>
      <ScrollPage closeLabel="Annulla" footer={footer} {...page}>
        {children}
      </ScrollPage>
    </FormProvider>
  );
}
