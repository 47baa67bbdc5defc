import { useState } from "react";
import { useFormState } from "react-hook-form";
import { StyleSheet } from "react-native";
import { Button } from "../../components/Button.js";
import { useSubmit } from "../../components/forms/useSchemaForm.js";
import { Row } from "../../components/Layout.js";
import { ErrorNotice, Notice } from "../../components/Notice.js";
import { useTask } from "../desk/useTask.js";
import { DISCARD_QUESTION } from "./DraftMenu.js";
import { DraftStatus } from "./DraftStatus.js";

/** Nothing is saved over another version until its writer has chosen between the two. */
export function OvertakenFooter({ draft, isDeleted }) {
  const task = useTask();
  const discard = () => task.start({ question: DISCARD_QUESTION, run: draft.discard });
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
  const [lastAction, setLastAction] = useState("save");
  const { isSubmitting } = useFormState({ control: draft.form.control });
  const submits = {
    save: useSubmit(draft.form, (fields) => draft.send("save", fields)),
    publish: useSubmit(draft.form, (fields) => draft.send("publish", fields)),
  };

  async function submit(action) {
    setLastAction(action);
    const hasWorked = await submits[action].submit();
    if (!hasWorked) onFailed();
    else if (action === "publish") onPublished();
  }

  const buttonFor = (action) => ({
    busy: isSubmitting && lastAction === action,
    disabled: isSubmitting,
    onPress: () => submit(action),
    style: styles.half,
  });

  return (
    <>
      <ErrorNotice error={submits[lastAction].error} />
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
