import { StyleSheet } from "react-native";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Field } from "../../components/forms/Field.js";
import { FieldsPage } from "../../components/forms/FieldsPage.js";
import { Input } from "../../components/Input.js";
import { Row } from "../../components/Layout.js";
import { ErrorNotice } from "../../components/Notice.js";
import { Pill } from "../../components/Pill.js";
import { Text } from "../../components/Text.js";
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

export function SourceStep({ page, texts, spreadsheetImport, pastedText, onPaste }) {
  const { error, isBusy, checkFile, checkText } = spreadsheetImport;
  const hasText = pastedText.trim() !== "";
  const footer = (
    <>
      <ErrorNotice error={error} />
      {hasText && (
        <Button label="Controlla le celle" busy={isBusy} onPress={() => checkText(pastedText)} />
      )}
      <Button
        label="Scegli un file CSV o XLSX"
        icon="document-attach-outline"
        variant={hasText ? "plain" : "primary"}
        busy={isBusy && !hasText}
        disabled={isBusy}
        onPress={checkFile}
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
