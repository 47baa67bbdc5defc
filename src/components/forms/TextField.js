import { useState } from "react";
import { useController, useFormContext } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { sizes } from "../../theme/tokens.js";
import { parseTypedNumber } from "../../utils/numbers.js";
import { Input } from "../Input.js";
import { Field } from "./Field.js";

/** `button` is an IconButton that sits at the end of the input. */
function InputField({ controller, label, hint, button, style, ...input }) {
  const { ref, onBlur } = controller.field;
  const { error, invalid } = controller.fieldState;
  return (
    <Field label={label} hint={hint} error={error?.message} style={style}>
      <View>
        <Input
          ref={ref}
          label={label}
          invalid={invalid}
          onBlur={onBlur}
          style={button && styles.besideButton}
          {...input}
        />
        {button && <View style={styles.button}>{button}</View>}
      </View>
    </Field>
  );
}

/** `next` names the field to which the keyboard's return key moves. */
export function TextField({ name, next, ...props }) {
  const form = useFormContext();
  const controller = useController({ name });
  const { value, onChange } = controller.field;
  const returnKey = next && {
    returnKeyType: "next",
    submitBehavior: "submit",
    onSubmitEditing: () => form.setFocus(next),
  };
  return (
    <InputField
      controller={controller}
      value={value ?? ""}
      onChangeText={onChange}
      {...returnKey}
      {...props}
    />
  );
}

/** Its value is a number, or null while it is blank. */
export function NumberField({ name, ...props }) {
  const controller = useController({ name });
  const { value = null, onChange } = controller.field;
  const [typed, setTyped] = useState("");
  // What was typed stays as it is, even when it is no number, until the form sets another value.
  const isAsTyped = Object.is(parseTypedNumber(typed), value);
  const text = isAsTyped ? typed : String(value ?? "").replace(".", ",");

  function type(newText) {
    setTyped(newText);
    onChange(parseTypedNumber(newText));
  }

  return (
    <InputField
      controller={controller}
      inputMode="numeric"
      value={text}
      onChangeText={type}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  besideButton: { paddingRight: sizes.target },
  button: { position: "absolute", top: 0, bottom: 0, right: 0, justifyContent: "center" },
});
