import { useState } from "react";
import { StyleSheet } from "react-native";
import { CATEGORY_LABELS } from "../../../functions/domain/categories.js";
import { Avatar } from "../../components/Avatar.js";
import { ListRow } from "../../components/ListRow.js";
import { QueryList } from "../../components/QueryList.js";
import { SearchBox } from "../../components/SearchBox.js";
import { Sheet } from "../../components/Sheet.js";
import { useSearch } from "../search/useSearch.js";

const NOBODY = {
  icon: "search-outline",
  title: "Nessun giocatore trovato",
  sentence: "Controlla il nome, oppure prova con il solo cognome.",
};

export function PlayerSearchSheet({ takenId, onPick, onClose }) {
  const [typed, setTyped] = useState("");
  const found = useSearch("players", typed);
  return (
    <Sheet tall title="Scegli un giocatore" onClose={onClose}>
      <SearchBox autoFocus label="Cerca un giocatore" value={typed} onChange={setTyped} />
      <QueryList
        divided
        query={found}
        items={found.data?.filter(({ id }) => id !== takenId)}
        empty={NOBODY}
        contentContainerStyle={styles.results}
        renderItem={({ item: player }) => (
          <ListRow
            leading={<Avatar name={player.name} photoUrl={player.photoUrl} />}
            title={player.name}
            subtitle={`${player.teamName} · ${CATEGORY_LABELS[player.category]}`}
            onPress={() => onPick(player.id)}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  results: { flexGrow: 1 },
});
