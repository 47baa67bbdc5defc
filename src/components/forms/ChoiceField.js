import { useController } from "react-hook-form";
import { Chips } from "../Chips.js";
import { SwitchRow } from "../SwitchRow.js";
import { Field } from "./Field.js";

/** `{ u15: "Under 15" }` as the options of Chips, Segments or a ChoiceField. */
export function optionsOf(labels) {
  return Object.entries(labels).map(([value, label]) => ({ value, label }));
}

export function ChoiceField({ name, label, hint, options, wrap = true }) {
  const { field, fieldState } = useController({ name });
  const { ref } = field;
  return (
    <Field ref={ref} label={label} hint={hint} error={fieldState.error?.message}>
      <Chips
        wrap={wrap}
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

export function SwitchField({ name, ...props }) {
  const { field } = useController({ name });
  return <SwitchRow value={field.value} onChange={field.onChange} {...props} />;
}
