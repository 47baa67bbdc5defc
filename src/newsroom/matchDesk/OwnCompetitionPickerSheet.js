import { useState } from "react";
import { CompetitionRow } from "../../football/pickers/EntityRows.js";
import { PickerSheet } from "../../football/pickers/PickerSheet.js";
import { useSettledValue } from "../../hooks/useSettledValue.js";
import { useOwned } from "../desk/useOwned.js";

const NONE = {
  icon: "trophy-outline",
  title: "Nessuna competizione trovata",
  sentence: "Puoi aggiungere partite solo alle tue competizioni.",
};

export function OwnCompetitionPickerSheet(sheet) {
  const [typed, type] = useState("");
  const query = useOwned("competitions", { typed: useSettledValue(typed) });
  return (
    <PickerSheet
      search={{ typed, type, query }}
      searchLabel="Cerca per nome"
      EntityRow={CompetitionRow}
      empty={NONE}
      {...sheet}
    />
  );
}
