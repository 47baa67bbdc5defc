import { TeamRow } from "./EntityRows.js";
import { PickerSheet } from "./PickerSheet.js";
import { usePickerSearch } from "./usePickerSearch.js";

export function TeamPickerSheet(sheet) {
  const search = usePickerSearch("teams");
  return (
    <PickerSheet search={search} searchLabel="Cerca una squadra" EntityRow={TeamRow} {...sheet} />
  );
}
