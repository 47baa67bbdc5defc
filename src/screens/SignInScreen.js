import { Button } from "../components/Button.js";
import { FormPage } from "../components/forms/FormPage.js";
import { useSchemaForm } from "../components/forms/useSchemaForm.js";
import { EmailField, Masthead, PasswordField } from "../features/account/LoginFields.js";
import { signInSchema } from "../features/account/schemas.js";
import { useAccountActions } from "../features/account/useAccountActions.js";

export default function SignInScreen({ navigation, route }) {
  const form = useSchemaForm(signInSchema, { email: route.params?.email ?? "", password: "" });
  const { signIn } = useAccountActions();
  const resetPassword = () =>
    navigation.navigate("PasswordReset", { email: form.getValues("email") });

  return (
    <FormPage title="Bentornato" form={form} saveLabel="Accedi" onSave={signIn} guarded={false}>
      <Masthead />
      <EmailField next="password" />
      <PasswordField autoComplete="current-password" />
      <Button variant="plain" compact label="Password dimenticata?" onPress={resetPassword} />
      <Button
        variant="plain"
        compact
        label="Non hai un account? Registrati"
        onPress={() => navigation.replace("Register", { email: form.getValues("email") })}
      />
    </FormPage>
  );
}
