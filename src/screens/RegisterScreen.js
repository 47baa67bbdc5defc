import { Button } from "../components/Button.js";
import { FormPage } from "../components/forms/FormPage.js";
import { TextField } from "../components/forms/TextField.js";
import { useSchemaForm } from "../components/forms/useSchemaForm.js";
import { LegalLinks } from "../components/LegalLinks.js";
import { EmailField, PasswordField } from "../features/account/LoginFields.js";
import { registrationSchema } from "../features/account/schemas.js";
import { useRegistration } from "../features/account/useRegistration.js";

export default function RegisterScreen({ navigation, route }) {
  const email = route.params?.email ?? "";
  const form = useSchemaForm(registrationSchema, { displayName: "", email, password: "" });
  const register = useRegistration();

  return (
    <FormPage title="Crea un account" form={form} saveLabel="Registrati" onSave={register}>
      <TextField
        name="displayName"
        label="Nome"
        autoComplete="name"
        autoCapitalize="words"
        next="email"
      />
      <EmailField next="password" />
      <PasswordField autoComplete="new-password" hint="Almeno 8 caratteri." />
      <Button
        variant="plain"
        compact
        label="Hai già un account? Accedi"
        onPress={() => navigation.replace("SignIn", { email: form.getValues("email") })}
      />
      <LegalLinks />
    </FormPage>
  );
}
