import { useState } from "react";
import { entrantsOf } from "../../../functions/domain/competitions/competition.js";
import { matchesSearch } from "../../../functions/domain/search.js";
import { TeamRow } from "./EntityRows.js";
import { PickerSheet } from "./PickerSheet.js";

const NO_ENTRANT = {
  icon: "shield-outline",
  title: "Nessuna squadra trovata",
  sentence: "Qui ci sono solo le squadre iscritte alla competizione.",
};

export function EntrantPickerSheet({ competition, omitted = [], ...sheet }) {
  const [typed, type] = useState("");
  const data = entrantsOf(competition)
    .filter((team) => !omitted.some(({ id }) => id === team.id))
    .filter((team) => matchesSearch(team.name, typed));
  return (
    <PickerSheet
      search={{ typed, type, query: { data } }}
      searchLabel="Cerca una squadra"
      EntityRow={TeamRow}
      empty={NO_ENTRANT}
      {...sheet}
    />
  );
}
