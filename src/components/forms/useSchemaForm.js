import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { invalidInput } from "../../../functions/domain/refusal.js";

const CHECK_FIELDS = invalidInput("Controlla i campi segnati in rosso.");

export function useSchemaForm(schema, defaultValues) {
  return useForm({ resolver: zodResolver(schema), defaultValues });
}

/**
 * `submit` checks the form, gives `save` the parsed values, and resolves to whether it worked.
 * When it fails the form keeps what was typed, and the server's messages go under their fields.
 */
export function useSubmit(form, save) {
  const [error, setError] = useState(null);

  function showUnderFields(failure) {
    const messages = Object.entries(failure.fields ?? {})
      .map(([path, message]) => [path.replace(/^fields\./, ""), message])
      .filter(([name]) => name !== "" && form.getValues(name) !== undefined);
    for (const [name, message] of messages) form.setError(name, { message }, { shouldFocus: true });
  }

  async function submit() {
    let isSaved = false;
    setError(null);
    try {
      const saveValues = async (values) => {
        await save(values);
        isSaved = true;
      };
      await form.handleSubmit(saveValues, () => setError(CHECK_FIELDS))();
    } catch (failure) {
      showUnderFields(failure);
      setError(failure);
    }
    return isSaved;
  }

  return { submit, error };
}
