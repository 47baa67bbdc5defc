import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { Button } from "../../components/Button.js";
import { FormPage } from "../../components/forms/FormPage.js";
import { ErrorNotice } from "../../components/Notice.js";
import { useServices } from "../../hooks/useServices.js";

/** The FormPage of an event or an update. A stored one has a `removal`: `{ label, question, run }`. */
export function TimelineFormPage({ removal, kept, children, ...page }) {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const removing = useMutation({ mutationFn: () => removal.run(), onSuccess: kept.forget });

  // Leaving waits for the render that lifts the guard.
  useEffect(() => {
    if (removing.isSuccess) navigation.goBack();
  }, [removing.isSuccess, navigation]);

  async function remove() {
    if (await dialogs.confirm(removal.question)) removing.mutate();
  }

  return (
    <FormPage kept={kept} guarded={!removing.isSuccess} {...page}>
      {children}
      <ErrorNotice error={removing.error} />
      {removal && (
        <Button variant="destructive" icon="trash-outline" label={removal.label} onPress={remove} />
      )}
    </FormPage>
  );
}
