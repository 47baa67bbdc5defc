import { useState } from "react";
import { useSchemaForm } from "../../components/forms/useSchemaForm.js";
import { useCall } from "../../hooks/useServer.js";
import { newId } from "../../lib/newId.js";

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
  const call = useCall();
  const form = useSchemaForm(schema, valuesOf(stored, blank));
  const [opening] = useState(() => {
    return { id: stored?.id ?? newId(), version: stored?.version ?? 0, formId: newId() };
  });

  const save = (fields) => call(action, { ...opening, fields });
  return { id: opening.id, form, save };
}
