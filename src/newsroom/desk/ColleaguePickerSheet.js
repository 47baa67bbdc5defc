import { useState } from "react";
import { matchesSearch } from "../../../functions/domain/search.js";
import { ColleagueRow } from "../../football/pickers/EntityRows.js";
import { PickerSheet } from "../../football/pickers/PickerSheet.js";
import { useAccount } from "../../hooks/useAccount.js";
import { useStaff } from "./useStaff.js";

const NO_COLLEAGUE = {
  icon: "people-outline",
  title: "Nessun collega trovato",
  sentence: "Un collega compare qui dopo che l'amministratore gli ha dato il ruolo di redattore.",
};

export function ColleaguePickerSheet(sheet) {
  const { userId } = useAccount();
  const [typed, type] = useState("");
  const isShown = ({ id, displayName, email }) =>
    id !== userId && matchesSearch(`${displayName} ${email}`, typed);
  const query = useStaff({ select: (staff) => staff.filter(isShown) });

  return (
    <PickerSheet
      search={{ typed, type, query }}
      searchLabel="Cerca un collega"
      EntityRow={ColleagueRow}
      empty={NO_COLLEAGUE}
      {...sheet}
    />
  );
}
