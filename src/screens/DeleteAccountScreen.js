import { useMutation } from "@tanstack/react-query";
import { Button } from "../components/Button.js";
import { Card } from "../components/Card.js";
import { ListRow } from "../components/ListRow.js";
import { ErrorNotice, Notice } from "../components/Notice.js";
import { ScrollPage } from "../components/Page.js";
import { useToast } from "../components/Toast.js";
import { useAccountActions } from "../features/account/useAccountActions.js";
import { useServices } from "../hooks/useServices.js";

const QUESTION = {
  title: "Eliminare l'account?",
  message: "Non si può tornare indietro.",
  confirmLabel: "Elimina",
  destructive: true,
};

export default function DeleteAccountScreen({ navigation }) {
  const { dialogs } = useServices();
  const toast = useToast();
  const deletion = useMutation({ mutationFn: useAccountActions().deleteAccount });

  function leave() {
    toast("Il tuo account è stato eliminato.");
    navigation.goBack();
  }

  async function askAndDelete() {
    if (await dialogs.confirm(QUESTION)) deletion.mutate(undefined, { onSuccess: leave });
  }

  const footer = (
    <>
      <ErrorNotice error={deletion.error} />
      <Button
        label="Elimina definitivamente"
        variant="destructive"
        busy={deletion.isPending}
        onPress={askAndDelete}
      />
    </>
  );

  return (
    <ScrollPage title="Elimina account" closeLabel="Annulla" footer={footer}>
      <Notice tone="warning">
        {
          "Se hai un abbonamento, continua a rinnovarsi finché non lo disdici nell'App Store o in Google Play."
        }
      </Notice>
      <Card list title="Che cosa succede">
        <ListRow
          icon="person-remove-outline"
          title="Cancelliamo i tuoi dati"
          subtitle="Profilo, email, chi segui, i tuoi invii da corrispondente e i telefoni che ricevono le notifiche."
        />
        <ListRow
          icon="images-outline"
          title="Perdi foto e video acquistati"
          subtitle="Salva prima sul telefono le foto che vuoi tenere."
        />
        <ListRow
          icon="receipt-outline"
          title="Le ricevute restano, senza il tuo nome"
          subtitle="Servono per i conti con lo store."
        />
      </Card>
    </ScrollPage>
  );
}
