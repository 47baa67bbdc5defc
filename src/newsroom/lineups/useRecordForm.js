import { useEffect, useEffectEvent } from "react";
import { useSchemaForm } from "../../components/forms/useSchemaForm.js";
import { useCoveredMatch } from "../coveredMatch/useCoveredMatch.js";

/**
 * A form of `values` taken from the covered match's record. It opens on the phone's copy, so until
 * something is typed it follows the server's, which may turn out to be newer.
 */
export function useRecordForm(schema, values) {
  const { revision } = useCoveredMatch().record;
  const form = useSchemaForm(schema, values);
  const { isDirty } = form.formState;

  const followServer = useEffectEvent(() => {
    if (!isDirty) form.reset(values);
  });
  useEffect(() => followServer(), [revision]);

  return form;
}
