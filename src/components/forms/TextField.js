import { useState } from "react";
import { useController } from "react-hook-form";
import { parseTypedNumber } from "../../utils/numbers.js";
import { Input } from "../Input.js";
import { Field } from "./Field.js";

function InputField({ controller, label, hint, style, ...input }) {
  const { ref, onBlur } = controller.field;
  const { error, invalid } = controller.fieldState;
  return (
    <Field label={label} hint={hint} error={error?.message} style={style}>
      <Input ref={ref} label={label} invalid={invalid} onBlur={onBlur} {...input} />
    </Field>
  );
}

export function TextField({ name, ...props }) {
  const controller = useController({ name });
  const { value, onChange } = controller.field;
  return (
    <InputField controller={controller} value={value ?? ""} onChangeText={onChange} {...props} />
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
