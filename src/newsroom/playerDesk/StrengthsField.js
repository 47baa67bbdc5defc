import { useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import { Field } from "../../components/forms/Field.js";
import { Input } from "../../components/Input.js";
import { sizes } from "../../theme/tokens.js";

const LABEL = "Punti di forza";

/** Its value is a list, typed as one text with commas. */
export function StrengthsField() {
  const { field, fieldState } = useController({ name: "strengths" });
  const [typed, setTyped] = useState(field.value.join(", "));
  // A fault is either the whole list's or one of its items'.
  const [error] = [fieldState.error].flat().filter(Boolean);

  function type(text) {
    setTyped(text);
    const strengths = text.split(/[,\n]/).map((strength) => strength.trim());
    field.onChange([...new Set(strengths)].filter(Boolean));
  }

  return (
    <Field label={LABEL} hint="Separali con una virgola." error={error?.message}>
      <Input
        label={LABEL}
        placeholder="Dribbling, colpo di testa"
        multiline
        invalid={fieldState.invalid}
        value={typed}
        onChangeText={type}
        style={styles.input}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 2 * sizes.target },
});
