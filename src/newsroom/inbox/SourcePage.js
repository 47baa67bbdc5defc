import { StyleSheet } from "react-native";
import { Button } from "../../components/Button.js";
import { Field } from "../../components/forms/Field.js";
import { FieldsPage } from "../../components/forms/FieldsPage.js";
import { useLeaveGuard } from "../../components/forms/useLeaveGuard.js";
import { Input } from "../../components/Input.js";
import { ListCard } from "../../components/ListCard.js";
import { ListRow } from "../../components/ListRow.js";
import { ErrorNotice } from "../../components/Notice.js";

const LABEL = "Testo da leggere";
const EXAMPLE =
  "Incolla qui messaggi o un comunicato:\nu15 Aurora - Borgo 2-1\nreti: 2 Rossi, Neri (rig)";

const SOURCES = [
  {
    icon: "chatbubbles-outline",
    title: "Messaggi",
    subtitle: "Risultati, marcatori e rinvii, in qualsiasi ordine",
  },
  {
    icon: "document-text-outline",
    title: "Comunicati",
    subtitle: "Risultati, variazioni e squalifiche, anche in PDF",
  },
  {
    icon: "calendar-outline",
    title: "Calendari e rose",
    subtitle: "Il PDF della federazione, CSV, XLSX o celle copiate",
  },
];

/** Where a text is pasted or a file is picked. Its children stand under the text. */
export function SourcePage({ reader, text, onChangeText, notices, children }) {
  const { error, isPending, readText, readFile } = reader;
  const hasText = text.trim() !== "";
  useLeaveGuard(hasText, { message: "Il testo incollato andrà perso." });

  const footer = (
    <>
      <ErrorNotice error={error} />
      {hasText ? (
        <>
          <Button label="Leggi il testo" busy={isPending} onPress={() => readText(text)} />
          <Button
            compact
            variant="plain"
            label="Svuota"
            disabled={isPending}
            onPress={() => onChangeText("")}
          />
        </>
      ) : (
        <Button
          label="Scegli un file"
          icon="document-attach-outline"
          busy={isPending}
          onPress={readFile}
        />
      )}
    </>
  );

  return (
    <FieldsPage title="In arrivo" subtitle="Per tutte le competizioni insieme" footer={footer}>
      {notices}
      <Field
        label={LABEL}
        hint="Prima di salvare vedi che cosa cambia. Testo, mittenti e numeri non vengono conservati."
      >
        <Input
          label={LABEL}
          multiline
          autoCorrect={false}
          autoCapitalize="none"
          placeholder={EXAMPLE}
          value={text}
          onChangeText={onChangeText}
          style={styles.text}
        />
      </Field>
      {children}
      <ListCard title="Che cosa puoi portare qui">
        {SOURCES.map((source) => (
          <ListRow key={source.title} {...source} />
        ))}
      </ListCard>
    </FieldsPage>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: 150, maxHeight: 220 },
});
