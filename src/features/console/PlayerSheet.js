import { useState } from "react";
import { ScrollView } from "react-native";
import { sideOf } from "../../../functions/domain/match/sides.js";
import { Button } from "../../components/Button.js";
import { Stack } from "../../components/Layout.js";
import { Sheet } from "../../components/Sheet.js";
import { Text } from "../../components/Text.js";
import { colors, space } from "../../theme/tokens.js";
import { PlayerFinder } from "../lineups/PlayerFinder.js";
import { candidatesFor } from "./candidates.js";
import { PlayerGrid, PlayerTile } from "./PlayerGrid.js";
import { useCoveredMatch } from "./useCoveredMatch.js";

const QUESTIONS = {
  goal: "Chi ha segnato?",
  penaltyGoal: "Chi ha segnato?",
  ownGoal: "Chi ha fatto autogol?",
  penaltyMiss: "Chi ha sbagliato il rigore?",
  yellow: "Chi è stato ammonito?",
  red: "Chi è stato espulso?",
  substitution: "Chi entra?",
};
const SOMEONE_ELSE = "Altro giocatore";

function Candidates({ groups, onPick, onFind }) {
  if (groups.length === 0) {
    return (
      <>
        <Text color={colors.secondary}>Nessun giocatore da proporre: cercalo o aggiungilo.</Text>
        <Button variant="secondary" icon="search-outline" label={SOMEONE_ELSE} onPress={onFind} />
      </>
    );
  }
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <Stack>
        {groups.map(({ title, players }, index) => (
          <Stack key={title} gap={space.small}>
            <Text variant="label">{title}</Text>
            <PlayerGrid players={players} onPick={onPick}>
              {index === 0 && (
                <PlayerTile
                  player={{ name: SOMEONE_ELSE }}
                  icon="search-outline"
                  onPress={onFind}
                />
              )}
            </PlayerGrid>
          </Stack>
        ))}
      </Stack>
    </ScrollView>
  );
}

/** Asks who an event's `field` is. `children` stand under the players. */
export function PlayerSheet({ event, field = "playerId", subtitle, onPick, onClose, children }) {
  const { match, sheet, rosters } = useCoveredMatch();
  const [isFinding, setIsFinding] = useState(false);
  const title = field === "playerOutId" ? "Chi esce?" : QUESTIONS[event.type];

  function pickFound(player) {
    setIsFinding(false);
    onPick(player);
  }

  // Both returns are the same Sheet to React: iOS cannot present a modal while another is leaving.
  if (isFinding) {
    return (
      <Sheet tall title={title} subtitle={subtitle} onClose={() => setIsFinding(false)}>
        <PlayerFinder side={sideOf(match, event.teamId)} onPick={pickFound} />
      </Sheet>
    );
  }
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <Candidates
        groups={candidatesFor({ match, sheet }, event, field, rosters)}
        onPick={onPick}
        onFind={() => setIsFinding(true)}
      />
      {children}
    </Sheet>
  );
}
