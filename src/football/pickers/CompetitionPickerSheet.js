import { CompetitionRow } from "./EntityRows.js";
import { PickerSheet } from "./PickerSheet.js";
import { usePickerSearch } from "./usePickerSearch.js";

export function CompetitionPickerSheet(sheet) {
  const search = usePickerSearch("competitions");
  return (
    <PickerSheet
      search={search}
      searchLabel="Cerca una competizione"
      EntityRow={CompetitionRow}
      {...sheet}
    />
  );
}
