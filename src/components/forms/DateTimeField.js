import { useState } from "react";
import { useController } from "react-hook-form";
import { dayOf, kickoffOf, timeOf } from "../../../functions/domain/time.js";
import { useServices } from "../../hooks/useServices.js";
import { capitalize, formatLongDay, today } from "../../utils/dates.js";
import { Field, PickerButton } from "./Field.js";

const DAY_PICKER = {
  mode: "date",
  icon: "calendar-outline",
  format: (day) => capitalize(formatLongDay(day)),
  toInstant: (day) => kickoffOf(day ?? today(), "12:00"),
  fromInstant: dayOf,
};

const TIME_PICKER = {
  mode: "time",
  icon: "time-outline",
  format: (time) => time,
  toInstant: (time) => kickoffOf(today(), time ?? "15:00"),
  fromInstant: timeOf,
};

function PickedField({ picker, name, label, hint, placeholder, optional }) {
  const { DateTimePicker } = useServices();
  const { field, fieldState } = useController({ name });
  const { ref } = field;
  const [isOpen, setIsOpen] = useState(false);

  function pick(instant) {
    setIsOpen(false);
    field.onChange(picker.fromInstant(instant));
  }

  return (
    <Field ref={ref} label={label} hint={hint} error={fieldState.error?.message}>
      <PickerButton
        label={label}
        icon={picker.icon}
        text={field.value ? picker.format(field.value) : null}
        placeholder={placeholder}
        invalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
        onClear={optional ? () => field.onChange(null) : undefined}
      />
      {isOpen && (
        <DateTimePicker
          title={label}
          mode={picker.mode}
          instant={picker.toInstant(field.value)}
          onPick={pick}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

/** Its value is a day, as "2026-10-18". */
export function DayField(props) {
  return <PickedField picker={DAY_PICKER} placeholder="Scegli il giorno" {...props} />;
}

/** Its value is an Italian time, as "15:30". */
export function TimeField(props) {
  return <PickedField picker={TIME_PICKER} placeholder="Scegli l'orario" {...props} />;
}
