import { useMutation } from "@tanstack/react-query";
import { StyleSheet } from "react-native";
import { requireSpreadsheetSize } from "../../../functions/domain/spreadsheets/limits.js";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Field } from "../../components/forms/Field.js";
import { FieldsPage } from "../../components/forms/FieldsPage.js";
import { useLeaveGuard } from "../../components/forms/useLeaveGuard.js";
import { Input } from "../../components/Input.js";
import { Row } from "../../components/Layout.js";
import { ErrorNotice } from "../../components/Notice.js";
import { Pill } from "../../components/Pill.js";
import { Text } from "../../components/Text.js";
import { useServices } from "../../hooks/useServices.js";
import { colors } from "../../theme/tokens.js";

function ColumnNames({ label, names, color }) {
  return (
    <>
      <Text variant="label">{label}</Text>
      <Row wrap>
        {names.map((name) => (
          <Pill key={name} label={name} color={color} />
        ))}
      </Row>
    </>
  );
}

export function SourceStep({ page, texts, pastedText, onPaste, onChoose }) {
  const { spreadsheetPicker } = useServices();
  const hasText = pastedText.trim() !== "";
  useLeaveGuard(hasText);

  async function chooseFile() {
    const file = await spreadsheetPicker.pick();
    if (!file) return;
    requireSpreadsheetSize(file.size);
    onChoose({ name: file.name, base64: await file.readBase64() });
  }

  async function chooseText() {
    requireSpreadsheetSize(pastedText.length);
    onChoose({ text: pastedText });
  }

  const choosing = useMutation({ mutationFn: (choose) => choose() });
  const footer = (
    <>
      <ErrorNotice error={choosing.error} />
      {hasText && <Button label="Controlla le celle" onPress={() => choosing.mutate(chooseText)} />}
      <Button
        label="Scegli un file CSV o XLSX"
        icon="document-attach-outline"
        variant={hasText ? "plain" : "primary"}
        busy={choosing.isPending}
        onPress={() => choosing.mutate(chooseFile)}
      />
    </>
  );

  return (
    <FieldsPage {...page} footer={footer}>
      <Card title="Come preparare il foglio">
        <Text
          color={colors.secondary}
        >{`${texts.rule} Le squadre che mancano vengono create. Prima di salvare vedrai un'anteprima.`}</Text>
        <ColumnNames label="Colonne necessarie" names={texts.required} />
        <ColumnNames label="Facoltative" names={texts.optional} color={colors.secondary} />
      </Card>
      <Field label="Celle copiate dal foglio">
        <Input
          label="Celle copiate dal foglio"
          multiline
          autoCorrect={false}
          autoCapitalize="none"
          placeholder={texts.example}
          value={pastedText}
          onChangeText={onPaste}
          style={styles.cells}
        />
      </Field>
    </FieldsPage>
  );
}

const styles = StyleSheet.create({
  cells: { minHeight: 120, maxHeight: 220 },
});
