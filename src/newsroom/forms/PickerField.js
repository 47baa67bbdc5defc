import { useState } from "react";
import { useController } from "react-hook-form";
import { Field, PickerButton } from "../../components/forms/Field.js";

/** Its value is the id of what is chosen in a `Picker` sheet, and `textOf(id)` names it. */
export function PickerField({
  name,
  label,
  hint,
  Picker,
  pickerProps,
  textOf,
  onPicked,
  optional,
  ...button
}) {
  const { field, fieldState } = useController({ name });
  const { ref } = field;
  const [isPicking, setIsPicking] = useState(false);

  function pick(entity) {
    setIsPicking(false);
    onPicked?.(entity);
    field.onChange(entity.id);
  }

  return (
    <Field ref={ref} label={label} hint={hint} error={fieldState.error?.message}>
      <PickerButton
        label={label}
        text={field.value ? textOf(field.value) : null}
        invalid={fieldState.invalid}
        onPress={() => setIsPicking(true)}
        onClear={optional ? () => field.onChange(null) : undefined}
        {...button}
      />
      {isPicking && (
        <Picker title={label} onPick={pick} onClose={() => setIsPicking(false)} {...pickerProps} />
      )}
    </Field>
  );
}
