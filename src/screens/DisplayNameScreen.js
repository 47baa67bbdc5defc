import { FormPage } from "../components/forms/FormPage.js";
import { TextField } from "../components/forms/TextField.js";
import { useSchemaForm } from "../components/forms/useSchemaForm.js";
import { displayNameSchema } from "../features/account/schemas.js";
import { useAccountActions } from "../features/account/useAccountActions.js";
import { useAccount } from "../hooks/useAccount.js";

export default function DisplayNameScreen() {
  const form = useSchemaForm(displayNameSchema, { displayName: useAccount().displayName ?? "" });
  const { saveDisplayName } = useAccountActions();

  return (
    <FormPage title="Il tuo nome" form={form} onSave={saveDisplayName}>
      <TextField
        name="displayName"
        label="Nome"
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
      />
    </FormPage>
  );
}
