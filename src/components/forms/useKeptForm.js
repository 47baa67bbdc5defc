import { hashKey } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";
import { z } from "../../../functions/domain/schema.js";
import { useKeptOnPhone } from "../../hooks/useKeptOnPhone.js";

const schema = z.object({ defaultValues: z.looseObject({}), values: z.looseObject({}) });

/**
 * Lets a form's changes outlast the app; its FormPage takes the result as `kept`. The values that
 * the form started from come back too, so that a save still tells what was changed.
 */
export function useKeptForm(form, name, id) {
  // A save can change the id, as when it mends a refused tap, and must forget what it saved.
  const [firstId] = useState(id);
  const kept = useKeptOnPhone({ name, schema }, firstId);
  const { found } = kept;

  const keepChanges = useEffectEvent(({ defaultValues, values }) => {
    const isUnchanged = hashKey([values]) === hashKey([defaultValues]);
    kept.keep(isUnchanged ? null : { defaultValues, values });
  });

  useEffect(() => {
    if (found === undefined) return undefined;
    if (found) {
      form.reset(found.defaultValues);
      form.reset(found.values, { keepDefaultValues: true });
    }
    return form.subscribe({ formState: { values: true }, callback: (state) => keepChanges(state) });
  }, [form, found]);

  return { isRestored: Boolean(found && kept.value), forget: () => kept.keep(null) };
}
