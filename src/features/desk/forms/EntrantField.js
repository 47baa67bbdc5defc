import { EntrantPickerSheet } from "../../pickers/EntrantPickerSheet.js";
import { PickerField } from "./PickerField.js";

/** Picks one of the teams of a competition, which may still be loading. */
export function EntrantField({ competition, ...field }) {
  return (
    <PickerField
      placeholder="Scegli la squadra"
      Picker={EntrantPickerSheet}
      pickerProps={{ competition }}
      textOf={(teamId) => competition?.teams[teamId]?.name ?? "…"}
      {...field}
    />
  );
}
