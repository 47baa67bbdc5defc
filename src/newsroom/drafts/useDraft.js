import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";
import { isSameText } from "../../../functions/domain/writing/draft.js";
import { useSchemaForm } from "../../components/forms/useSchemaForm.js";
import { useAccount } from "../../hooks/useAccount.js";
import { useCall } from "../../hooks/useServer.js";
import { newId } from "../../lib/newId.js";
import { userKeyOf } from "../../lib/queryKeys.js";

/**
 * A form over a text that lives in two places: `saved` is the query of the server's draft, and
 * `kept` holds whatever was typed since, with the version that the typing started from.
 */
export function useDraft({ id, kind, blank, saved, kept }) {
  const call = useCall();
  const queryClient = useQueryClient();
  const { userId } = useAccount();
  const savedFields = saved.data?.fields ?? blank;
  const savedVersion = saved.data?.version ?? 0;
  const version = kept.value?.version ?? savedVersion;
  const isUnsaved = kept.value !== null;
  const [formId] = useState(() => kept.value?.formId ?? newId());
  const form = useSchemaForm(kind.schema, kept.value?.fields ?? savedFields);

  const keepTyped = useEffectEvent(({ values: fields }) => {
    kept.keep(isSameText(fields, savedFields) ? null : { id, version, formId, fields });
  });
  useEffect(() => {
    return form.subscribe({ formState: { values: true }, callback: (state) => keepTyped(state) });
  }, [form]);

  const showSaved = useEffectEvent(() => form.reset(savedFields));
  useEffect(() => {
    if (!isUnsaved) showSaved();
  }, [isUnsaved, savedVersion]);

  /** `action` is "save" or "publish". What is typed while the call travels stays unsaved. */
  async function send(action, fields) {
    const typed = form.getValues();
    const draft = await call(kind.actions[action], { id, version, formId, fields });
    queryClient.setQueryData(userKeyOf(userId, kind.actions.getDraft, { id }), draft);
    const typedSince = { id, version: draft.version, formId, fields: form.getValues() };
    await kept.keep(isSameText(typed, typedSince.fields) ? null : typedSince);
  }

  return {
    form,
    send,
    isUnsaved,
    isOvertaken:
      saved.data !== undefined && savedVersion !== version && saved.data?.formId !== formId,
    keepMine: () => kept.keep({ ...kept.value, version: savedVersion }),
    discard: () => kept.keep(null),
  };
}
