import { useState } from "react";
import { EmptyState } from "../components/EmptyState.js";
import { FormPage } from "../components/forms/FormPage.js";
import { useSchemaForm } from "../components/forms/useSchemaForm.js";
import { ScrollPage } from "../components/Page.js";
import { Text } from "../components/Text.js";
import { EmailField } from "../features/account/LoginFields.js";
import { passwordResetSchema } from "../features/account/schemas.js";
import { useAccountActions } from "../features/account/useAccountActions.js";
import { colors } from "../theme/tokens.js";

const TITLE = "Nuova password";

export default function PasswordResetScreen({ navigation, route }) {
  const form = useSchemaForm(passwordResetSchema, { email: route.params?.email ?? "" });
  const { sendPasswordReset } = useAccountActions();
  const [isSent, setIsSent] = useState(false);

  if (isSent) {
    return (
      <ScrollPage title={TITLE} closeLabel="Chiudi">
        <EmptyState
          icon="mail-outline"
          title="Controlla la posta"
          sentence="Se l'indirizzo ha un account, riceverai un link per scegliere una nuova password."
          action={{ label: "Torna all'accesso", onPress: () => navigation.goBack() }}
        />
      </ScrollPage>
    );
  }
  return (
    <FormPage
      title={TITLE}
      form={form}
      saveLabel="Invia il link"
      onSave={sendPasswordReset}
      onSaved={() => setIsSent(true)}
      guarded={false}
    >
      <Text color={colors.secondary}>
        Ti mandiamo per email un link per scegliere una nuova password.
      </Text>
      <EmailField />
    </FormPage>
  );
}
