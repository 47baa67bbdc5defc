import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import { Field } from "../../components/forms/Field.js";
import { TextField } from "../../components/forms/TextField.js";
import { Input, inputFrame } from "../../components/Input.js";

/** A title is one line of text, which wraps so that all of it can be read. */
function TitleField() {
  const { field, fieldState } = useController({ name: "title" });
  const { ref, value, onChange, onBlur } = field;
  return (
    <Field label="Titolo" error={fieldState.error?.message}>
      <Input
        ref={ref}
        label="Titolo"
        multiline
        scrollEnabled={false}
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        invalid={fieldState.invalid}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        style={styles.title}
      />
    </Field>
  );
}

/** A long text. It grows with what is typed, so that only the page scrolls. */
export function ProseField(props) {
  return <TextField multiline scrollEnabled={false} {...props} />;
}

export function ArticleFields() {
  return (
    <>
      <TitleField />
      <ProseField
        name="body"
        label="Testo"
        hint="Vai a capo per un nuovo paragrafo. Nome e cognome di un giocatore aprono il suo profilo."
      />
    </>
  );
}

const styles = StyleSheet.create({
  title: { minHeight: inputFrame.minHeight },
});
