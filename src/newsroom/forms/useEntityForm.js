import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { useSchemaForm } from "../../components/forms/useSchemaForm.js";
import { newId } from "../../lib/newId.js";
import { useDeskMutation } from "../desk/useDeskMutation.js";

function valuesOf(stored, blank) {
  if (!stored) return blank;
  return Object.fromEntries(Object.keys(blank).map((name) => [name, stored[name]]));
}

/**
 * The form of a competition, team, player or match; `stored` is null for a new one, which starts
 * as `blank`. The id and the version are fixed when it opens, so saving twice makes one entity, and
 * saving over a newer version is refused.
 */
export function useEntityForm(action, schema, blank, stored) {
  const queryClient = useQueryClient();
  const saving = useDeskMutation(action);
  const form = useSchemaForm(schema, valuesOf(stored, blank));
  const [opening] = useState(() => {
    return { id: stored?.id ?? newId(), version: stored?.version ?? 0, formId: newId() };
  });

  function readNewerVersion(error) {
    if (error.code === "aborted") queryClient.invalidateQueries();
  }

  const save = (fields) =>
    saving.mutateAsync({ ...opening, fields }, { onError: readNewerVersion });
  return { id: opening.id, form, save };
}
