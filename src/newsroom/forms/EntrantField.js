import { EntrantPickerSheet } from "../../football/pickers/EntrantPickerSheet.js";
import { PickerField } from "./PickerField.js";

/** Picks one of the teams of a competition, which may still be loading, other than those `omitted`. */
export function EntrantField({ competition, omitted, ...field }) {
  return (
    <PickerField
      placeholder="Scegli la squadra"
      Picker={EntrantPickerSheet}
      pickerProps={{ competition, omitted }}
      textOf={(teamId) => competition?.teams[teamId]?.name ?? "…"}
      {...field}
    />
  );
}
