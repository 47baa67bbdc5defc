import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { Keyboard } from "react-native";
import { invalidInput } from "../../../functions/domain/refusal.js";

export const CHECK_THE_FIELDS = "Controlla i campi segnati in rosso.";

export function useSchemaForm(schema, defaultValues) {
  return useForm({ resolver: zodResolver(schema), defaultValues });
}

function showUnderFields(form, failure) {
  const messages = Object.entries(failure.fields ?? {})
    .map(([path, message]) => [path.replace(/^fields\./, ""), message])
    .filter(([name]) => name !== "" && form.getValues(name) !== undefined);
  for (const [name, message] of messages) form.setError(name, { message }, { shouldFocus: true });
}

/**
 * A form's `mutationFn`: it checks the form, gives `save` the parsed values, and resolves to its
 * result. When it throws the form keeps what was typed, and each message is under its field.
 */
export async function submitForm(form, save) {
  // A wrong field is brought into view by taking the focus, so it must not have it already.
  Keyboard.dismiss();
  let isValid = false;
  let result;
  try {
    await form.handleSubmit(async (values) => {
      isValid = true;
      result = await save(values);
    })();
  } catch (failure) {
    showUnderFields(form, failure);
    throw failure;
  }
  if (!isValid) throw invalidInput(CHECK_THE_FIELDS);
  return result;
}
