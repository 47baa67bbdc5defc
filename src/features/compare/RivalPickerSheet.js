import { PlayerRow } from "../../football/pickers/EntityRows.js";
import { PickerSheet } from "../../football/pickers/PickerSheet.js";
import { usePickerSearch } from "../../football/pickers/usePickerSearch.js";
import { rosterSource } from "../../football/players/queries.js";
import { useFirestoreQuery } from "../../hooks/useFirestore.js";

/** Picks whom to compare `player` with: a team-mate, until a name is typed. */
export function RivalPickerSheet({ player, ...sheet }) {
  const search = usePickerSearch("players", { waitsForText: true });
  const teamMates = useFirestoreQuery(rosterSource(player.teamId));
  const query = search.hasText ? search.query : teamMates;

  return (
    <PickerSheet
      title="Con chi lo confronti?"
      subtitle={player.name}
      search={{ ...search, query }}
      searchLabel="Cerca un giocatore"
      items={query.data?.filter(({ id }) => id !== player.id)}
      EntityRow={PlayerRow}
      {...sheet}
    />
  );
}
