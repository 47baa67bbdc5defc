import { Linking } from "react-native";
import { EmptyState } from "../components/EmptyState.js";
import { Notice } from "../components/Notice.js";
import { ScrollPage } from "../components/Page.js";
import { useAccount } from "../hooks/useAccount.js";
import { useServices } from "../hooks/useServices.js";

export default function UpdateAppScreen() {
  const { storeUrl } = useServices();
  const { isEditor } = useAccount();

  return (
    <ScrollPage title="Aggiornamento" closeLabel="Più tardi">
      <EmptyState
        icon="arrow-up-circle-outline"
        title="Serve la nuova versione"
        sentence="Questa versione di Tribunetta non può più salvare, acquistare né aprire i contenuti per abbonati. Account, seguiti e acquisti restano tuoi."
        action={{ label: "Aggiorna l'app", onPress: () => Linking.openURL(storeUrl) }}
      />
      {isEditor && (
        <Notice icon="cloud-upload-outline">
          {
            "Puoi continuare a seguire la partita: ciò che inserisci resta sul telefono e parte dopo l'aggiornamento. Non disinstallare l'app."
          }
        </Notice>
      )}
    </ScrollPage>
  );
}
