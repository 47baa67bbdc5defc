import { teamIdsIn, topicsOfFollows } from "../../../functions/domain/alerts/follow.js";
import { SearchBox } from "../../components/SearchBox.js";
import { TeamRow } from "../../football/pickers/EntityRows.js";
import { NOTHING_FOUND } from "../../football/pickers/PickerSheet.js";
import { SheetList } from "../../football/pickers/SheetList.js";
import { usePickerSearch } from "../../football/pickers/usePickerSearch.js";
import { teamSource } from "../../football/teams/queries.js";
import { useFirestoreQueries } from "../../hooks/useFirestoreQueries.js";
import { joinQueries } from "../../lib/joinQueries.js";
import { useFollows } from "../follows/useFollows.js";

const MAX_SUGGESTED = 20;

const NOTHING_TYPED = {
  icon: "shield-outline",
  title: "Quale squadra?",
  sentence: "Scrivi il suo nome: trovi tutte le partite e i risultati, gratis.",
};

/** Until something is typed, it lists the teams that the reader follows. */
export function TeamFinder({ onPick }) {
  const search = usePickerSearch("teams", { waitsForText: true });
  const { data: follows = [] } = useFollows();
  const teamIds = teamIdsIn(topicsOfFollows(follows)).slice(0, MAX_SUGGESTED);
  const teams = useFirestoreQueries(teamIds.map(teamSource));
  const followed = joinQueries(teams, (found) => found.filter(Boolean));

  return (
    <>
      <SearchBox label="Cerca una squadra" value={search.typed} onChange={search.type} />
      <SheetList
        query={search.hasText ? search.query : followed}
        empty={search.hasText ? NOTHING_FOUND : NOTHING_TYPED}
        renderItem={({ item }) => <TeamRow entity={item} onPress={() => onPick(item)} />}
      />
    </>
  );
}
