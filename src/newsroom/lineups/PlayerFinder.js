import { useState } from "react";
import { ScrollView } from "react-native";
import { teamIdOn } from "../../../functions/domain/match/sides.js";
import { matchesSearch } from "../../../functions/domain/search.js";
import { Button } from "../../components/Button.js";
import { Stack } from "../../components/Layout.js";
import { SearchBox } from "../../components/SearchBox.js";
import { Text } from "../../components/Text.js";
import { colors } from "../../theme/tokens.js";
import { uniqueById } from "../../utils/uniqueById.js";
import { listedPlayersOn } from "../coveredMatch/candidates.js";
import { useCoveredMatch } from "../coveredMatch/useCoveredMatch.js";
import { FoundPlayers } from "./FoundPlayers.js";
import { NewPlayerForm } from "./NewPlayerForm.js";
import { useOtherPlayers } from "./useOtherPlayers.js";

/**
 * The content of a tall Sheet: finds any player for a team, starting with those who are `known`, or
 * adds one whom nobody has listed. `addPlayer(fields)` gives the new player to pick.
 */
export function PlayerSearch({ teamId, known, addPlayer, onPick }) {
  const [typed, setTyped] = useState("");
  const [isAdding, setIsAdding] = useState(false);
  const { others, isOutOfReach } = useOtherPlayers(typed, known);

  if (isAdding) {
    return (
      <NewPlayerForm
        teamId={teamId}
        typedName={typed}
        known={known}
        addPlayer={addPlayer}
        onPick={onPick}
      />
    );
  }
  return (
    <>
      <SearchBox
        label="Cerca per cognome"
        autoCapitalize="words"
        value={typed}
        onChange={setTyped}
      />
      <ScrollView keyboardShouldPersistTaps="handled">
        <Stack>
          <FoundPlayers
            title="Della squadra"
            players={known.filter(({ name }) => matchesSearch(name, typed))}
            onPick={onPick}
          />
          <FoundPlayers title="Di altre squadre" players={others} onPick={onPick} />
          <Text color={colors.secondary}>
            {isOutOfReach
              ? "Per cercare nelle altre squadre serve il segnale."
              : "La ricerca trova anche chi sale da un'altra squadra. Se non c'è, aggiungilo."}
          </Text>
        </Stack>
      </ScrollView>
      <Button
        variant="secondary"
        icon="person-add-outline"
        label="Nuovo giocatore"
        onPress={() => setIsAdding(true)}
      />
    </>
  );
}

/** The search for one side of the covered match. */
export function PlayerFinder({ side, onPick }) {
  const { match, record, rosters, addPlayer } = useCoveredMatch();
  const known = uniqueById([...listedPlayersOn(record, side), ...rosters[side]]);
  return (
    <PlayerSearch
      teamId={teamIdOn(match, side)}
      known={known}
      addPlayer={addPlayer}
      onPick={onPick}
    />
  );
}
