import { joinSchema } from "../../functions/domain/teams/invitation.js";
import { Button } from "../components/Button.js";
import { EmptyState } from "../components/EmptyState.js";
import { FormPage } from "../components/forms/FormPage.js";
import { TextField } from "../components/forms/TextField.js";
import { useSchemaForm } from "../components/forms/useSchemaForm.js";
import { ScrollPage } from "../components/Page.js";
import { Text } from "../components/Text.js";
import { useToast } from "../components/Toast.js";
import { useAccount } from "../hooks/useAccount.js";
import { useCall } from "../hooks/useServer.js";
import { colors } from "../theme/tokens.js";

const TITLE = "Codice d'invito";

function AccountNeeded({ navigation }) {
  const footer = (
    <>
      <Button label="Crea un account" onPress={() => navigation.navigate("Register")} />
      <Button label="Accedi" variant="secondary" onPress={() => navigation.navigate("SignIn")} />
    </>
  );
  return (
    <ScrollPage title={TITLE} closeLabel="Annulla" footer={footer}>
      <EmptyState
        icon="key-outline"
        title="Prima serve un account"
        sentence="È gratuito, e dice alla redazione chi invia i risultati. Poi torni qui per usare il codice."
      />
    </ScrollPage>
  );
}

export default function JoinClubScreen({ navigation, route }) {
  const { email } = useAccount();
  const call = useCall();
  const toast = useToast();
  const form = useSchemaForm(joinSchema, { code: route.params?.code ?? "" });

  function welcome({ clubName }) {
    toast(`Sei corrispondente di ${clubName}. Le tue partite sono nella scheda «Società».`);
    navigation.goBack();
  }

  if (!email) return <AccountNeeded navigation={navigation} />;
  return (
    <FormPage
      title={TITLE}
      form={form}
      guarded={false}
      saveLabel="Usa il codice"
      onSave={(input) => call("correspondents.join", input)}
      onSaved={welcome}
    >
      <Text color={colors.secondary}>
        Con il codice della redazione diventi corrispondente della tua società, e invii i risultati
        delle sue squadre. La redazione vedrà il tuo nome e la tua email.
      </Text>
      <TextField
        name="code"
        label="Codice"
        placeholder="XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
      />
    </FormPage>
  );
}
