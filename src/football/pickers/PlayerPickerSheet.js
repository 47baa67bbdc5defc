import { PlayerRow } from "./EntityRows.js";
import { PickerSheet } from "./PickerSheet.js";
import { usePickerSearch } from "./usePickerSearch.js";

export function PlayerPickerSheet(sheet) {
  const search = usePickerSearch("players");
  return (
    <PickerSheet
      search={search}
      searchLabel="Cerca un giocatore"
      EntityRow={PlayerRow}
      {...sheet}
    />
  );
}
