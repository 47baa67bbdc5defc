import { useMutation } from "@tanstack/react-query";
import { StyleSheet } from "react-native";
import { Button } from "../../components/Button.js";
import { submitForm } from "../../components/forms/useSchemaForm.js";
import { Row } from "../../components/Layout.js";
import { ErrorNotice, Notice } from "../../components/Notice.js";
import { useServices } from "../../hooks/useServices.js";
import { DISCARD_QUESTION } from "./DraftMenu.js";
import { DraftStatus } from "./DraftStatus.js";

/** Nothing is saved over another version until its writer has chosen between the two. */
export function OvertakenFooter({ draft, isDeleted }) {
  const { dialogs } = useServices();

  async function discard() {
    if (await dialogs.confirm(DISCARD_QUESTION)) draft.discard();
  }

  return (
    <>
      <Notice tone="warning">
        {isDeleted
          ? "Nel frattempo questo testo è stato eliminato."
          : "Nel frattempo è stata salvata una versione più recente."}
      </Notice>
      <Row>
        <Button variant="destructive" label="Scarta la mia" onPress={discard} style={styles.half} />
        <Button
          variant="secondary"
          label="Tieni la mia"
          onPress={draft.keepMine}
          style={styles.half}
        />
      </Row>
    </>
  );
}

export function DraftFooter({ draft, status, onPublished, onFailed }) {
  const sending = useMutation({
    mutationFn: (action) => submitForm(draft.form, (fields) => draft.send(action, fields)),
    onSuccess: (reply, action) => action === "publish" && onPublished(),
    onError: onFailed,
  });

  const buttonFor = (action) => ({
    busy: sending.isPending && sending.variables === action,
    disabled: sending.isPending,
    onPress: () => sending.mutate(action),
    style: styles.half,
  });

  return (
    <>
      <ErrorNotice error={sending.error} />
      <DraftStatus status={status} />
      <Row>
        <Button variant="secondary" label="Salva bozza" {...buttonFor("save")} />
        <Button label="Pubblica" {...buttonFor("publish")} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
});
