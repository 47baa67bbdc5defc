import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { teamIdsIn, topicsOfFollows } from "../../../functions/domain/alerts/follow.js";
import { IconButton } from "../../components/Button.js";
import { TeamRow } from "../../football/pickers/EntityRows.js";
import { PickerSheet } from "../../football/pickers/PickerSheet.js";
import { usePickerSearch } from "../../football/pickers/usePickerSearch.js";
import { teamSource } from "../../football/teams/queries.js";
import { useFirestoreQueries } from "../../hooks/useFirestoreQueries.js";
import { joinQueries } from "../../lib/joinQueries.js";
import { useFollows } from "../follows/useFollows.js";

const TITLE = "Calendario di una squadra";
const MAX_SUGGESTED = 20;

const NOTHING_TYPED = {
  icon: "shield-outline",
  title: "Quale squadra?",
  sentence: "Scrivi il suo nome: trovi tutte le partite e i risultati, gratis.",
};

/** Until something is typed, it lists the teams that the reader follows. */
function TeamSheet(sheet) {
  const search = usePickerSearch("teams", { waitsForText: true });
  const { data: follows = [] } = useFollows();
  const teamIds = teamIdsIn(topicsOfFollows(follows)).slice(0, MAX_SUGGESTED);
  const teams = useFirestoreQueries(teamIds.map(teamSource));
  const followed = joinQueries(teams, (found) => found.filter(Boolean));

  return (
    <PickerSheet
      title={TITLE}
      search={search.hasText ? search : { ...search, query: followed }}
      searchLabel="Cerca una squadra"
      EntityRow={TeamRow}
      empty={search.hasText ? undefined : NOTHING_TYPED}
      {...sheet}
    />
  );
}

export function TeamCalendarButton() {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  function open(team) {
    setIsOpen(false);
    navigation.navigate("TeamCalendar", { teamId: team.id });
  }

  return (
    <>
      <IconButton icon="shirt-outline" label={TITLE} onPress={() => setIsOpen(true)} />
      {isOpen && <TeamSheet onPick={open} onClose={() => setIsOpen(false)} />}
    </>
  );
}
