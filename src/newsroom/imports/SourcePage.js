import { useMutation } from "@tanstack/react-query";
import { StyleSheet } from "react-native";
import { requireTextSize } from "../../../functions/domain/notices/limits.js";
import { Button } from "../../components/Button.js";
import { Field } from "../../components/forms/Field.js";
import { FieldsPage } from "../../components/forms/FieldsPage.js";
import { useLeaveGuard } from "../../components/forms/useLeaveGuard.js";
import { Input } from "../../components/Input.js";
import { ErrorNotice } from "../../components/Notice.js";
import { useServices } from "../../hooks/useServices.js";

/**
 * Where a text is pasted or a file is picked. `onChoose` gets that source, a `{ text }` or a
 * `{ name, base64 }`, and may take time or fail. `notices` stand above the text, and children under it.
 */
export function SourcePage({
  labels,
  text,
  onChangeText,
  requireFileSize,
  onChoose,
  notices,
  children,
  ...page
}) {
  const { spreadsheetPicker } = useServices();
  const hasText = text.trim() !== "";
  useLeaveGuard(hasText, { message: "Il testo incollato andrà perso." });

  async function chooseText() {
    requireTextSize(text.length);
    await onChoose({ text });
  }

  async function chooseFile() {
    const file = await spreadsheetPicker.pick();
    if (!file) return;
    requireFileSize(file.size);
    await onChoose({ name: file.name, base64: await file.readBase64() });
  }

  const choosing = useMutation({ mutationFn: hasText ? chooseText : chooseFile });
  const footer = (
    <>
      <ErrorNotice error={choosing.error} />
      <Button
        label={hasText ? labels.textButton : labels.fileButton}
        icon={hasText ? null : "document-attach-outline"}
        busy={choosing.isPending}
        onPress={() => choosing.mutate()}
      />
      {hasText && (
        <Button
          compact
          variant="plain"
          label="Svuota"
          disabled={choosing.isPending}
          onPress={() => onChangeText("")}
        />
      )}
    </>
  );

  return (
    <FieldsPage {...page} footer={footer}>
      {notices}
      <Field label={labels.field} hint={labels.hint}>
        <Input
          label={labels.field}
          multiline
          autoCorrect={false}
          autoCapitalize="none"
          placeholder={labels.example}
          value={text}
          onChangeText={onChangeText}
          style={styles.text}
        />
      </Field>
      {children}
    </FieldsPage>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: 150, maxHeight: 220 },
});
