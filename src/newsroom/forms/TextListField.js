import { useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import { Field } from "../../components/forms/Field.js";
import { Input } from "../../components/Input.js";
import { sizes } from "../../theme/tokens.js";

/** Its value is a list of texts, typed one a line or, `withCommas`, also in a row. */
export function TextListField({ name, label, hint, withCommas, ...input }) {
  const { field, fieldState } = useController({ name });
  const { ref } = field;
  const [typed, setTyped] = useState(field.value.join(withCommas ? ", " : "\n"));
  // A fault is either the whole list's or one of its items'.
  const [error] = [fieldState.error].flat().filter(Boolean);

  function type(text) {
    setTyped(text);
    const items = text.split(withCommas ? /[,\n]/ : "\n").map((item) => item.trim());
    field.onChange([...new Set(items)].filter(Boolean));
  }

  return (
    <Field label={label} hint={hint} error={error?.message}>
      <Input
        ref={ref}
        label={label}
        multiline
        invalid={fieldState.invalid}
        value={typed}
        onChangeText={type}
        style={styles.input}
        {...input}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 2 * sizes.target },
});
