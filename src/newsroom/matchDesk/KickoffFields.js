import { DayField, TimeField } from "../../components/forms/DateTimeField.js";
import { TIME_UNKNOWN } from "../../football/matches/labels.js";

export function KickoffFields() {
  return (
    <>
      <DayField name="day" label="Giorno" />
      <TimeField name="time" label="Orario" placeholder={TIME_UNKNOWN} optional />
    </>
  );
}
